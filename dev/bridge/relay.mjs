import { Buffer } from "node:buffer";
import net from "node:net";

function checkTarget(host, port) {
  // A name would go to a DNS server, and the app only ever dials addresses.
  if (
    !net.isIPv4(host) ||
    !Number.isInteger(port) ||
    port < 1 ||
    port > 65535
  ) {
    throw new Error(`EINVAL ${host}:${port}`);
  }
}

/**
 * Carries one browser tab's TCP and UDP sockets over its WebSocket. Each message
 * is JSON with a `type`, and the `id` that the tab gave the socket.
 */
export function relay(webSocket, network) {
  const streams = new Map();
  const datagrams = new Map();
  const tell = (message) => webSocket.send(JSON.stringify(message));
  const tellError = (id, { message }) => tell({ id, type: "error", message });
  const tellNetwork = () => tell({ type: "network", state: network.state });

  const requests = {
    connect({ id, host, port, connectTimeout }) {
      checkTarget(host, port);
      const socket = network.createConnection({ host, port, connectTimeout });
      streams.set(id, socket);
      socket.on("connect", () => tell({ id, type: "connect" }));
      socket.on("data", (bytes) => {
        // Reads no faster than the tab does, so that a flood cannot fill memory.
        socket.pause();
        webSocket.send(
          JSON.stringify({ id, type: "data", bytes: [...bytes] }),
          () => socket.resume(),
        );
      });
      socket.on("end", () => tell({ id, type: "end" }));
      socket.on("error", (error) => tellError(id, error));
      socket.on("close", () => {
        streams.delete(id);
        tell({ id, type: "close" });
      });
    },
    write: ({ id, text }) => streams.get(id)?.write(text),
    destroy: ({ id }) => streams.get(id)?.destroy(),

    bind({ id, address }) {
      if (address) checkTarget(address, 1);
      if (!datagrams.has(id)) {
        const socket = network.createSocket();
        datagrams.set(id, socket);
        socket.on("listening", () => tell({ id, type: "listening" }));
        socket.on("error", (error) => tellError(id, error));
      }
      datagrams.get(id).bind(0, address);
    },
    setBroadcast: ({ id, flag }) => datagrams.get(id).setBroadcast(flag),
    send({ id, serial, bytes, port, address }) {
      const done = (error) =>
        tell({ id, type: "sent", serial, message: error?.message });
      try {
        checkTarget(address, port);
        datagrams
          .get(id)
          .send(Buffer.from(bytes), 0, bytes.length, port, address, done);
      } catch (error) {
        done(error);
      }
    },
    unbind({ id }) {
      datagrams.get(id)?.close();
      datagrams.delete(id);
    },
  };

  webSocket.on("message", (json) => {
    let request;
    try {
      request = JSON.parse(json);
      requests[request.type](request);
    } catch (error) {
      tellError(request?.id, error);
      if (request?.type === "connect") tell({ id: request.id, type: "close" });
    }
  });
  webSocket.on("close", () => {
    network.off("change", tellNetwork);
    streams.forEach((socket) => socket.destroy());
    datagrams.forEach((socket) => socket.close());
  });
  network.on("change", tellNetwork);
  tellNetwork();
}
