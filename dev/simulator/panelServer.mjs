import { once } from "node:events";
import net from "node:net";

export const LOOPBACK = "127.0.0.1";

/** Puts a panel behind a real TCP server on a free loopback port. */
export async function servePanel(panel) {
  const sockets = new Set();
  const server = net.createServer({ noDelay: true }, (socket) => {
    // A reset by the client is followed by "close", which is all that matters here.
    socket.on("error", () => {});
    if (panel.reachability !== "open") return socket.resetAndDestroy();

    const client = panel.accept({
      // A flood must not pile up here behind a client that has stopped reading.
      write: (bytes) => socket.writableNeedDrain || socket.write(bytes),
      close: () => socket.end(),
    });
    sockets.add(socket);
    socket.on("data", (bytes) => client.receive(bytes));
    socket.on("end", () => client.close());
    socket.on("close", () => {
      sockets.delete(socket);
      client.close();
    });
  });
  await once(server.listen(0, LOOPBACK), "listening");

  return {
    port: server.address().port,
    async close() {
      panel.stop();
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), "close");
    },
  };
}
