import { once } from "node:events";
import http from "node:http";

import { WebSocketServer } from "ws";

import { relay } from "./relay.mjs";

const MESSAGE_LIMIT_BYTES = 2 ** 16;

const hostsAt = (port) =>
  ["localhost", "127.0.0.1"].map(
    (name) => new URL(`http://${name}:${port}`).host,
  );
const pathOf = (request) => request.url.split("?")[0];

/**
 * Starts the bridge on loopback. Any web page can ask a browser to call
 * localhost, so it answers only to its own Host (against DNS rebinding) and to
 * pages from its own port or `appPort`.
 *
 * Each of `sites` has `get(path)`, giving { type, body } or nothing,
 * and may have `sockets`, a WebSocket handler by path.
 */
export async function startBridge({ network, port = 0, appPort, sites = [] }) {
  const server = http.createServer();
  await once(server.listen(port, "127.0.0.1"), "listening");
  const ownPort = server.address().port;

  const hosts = hostsAt(ownPort);
  const origins = [...hosts, ...hostsAt(appPort ?? ownPort)].map(
    (host) => `http://${host}`,
  );
  const trusts = ({ headers: { host, origin } }) =>
    hosts.includes(host) && (origin === undefined || origins.includes(origin));

  server.on("request", async (request, response) => {
    if (!trusts(request)) return response.writeHead(403).end("Forbidden");
    for (const site of sites) {
      const found = await site.get(pathOf(request));
      if (!found) continue;
      return response
        .writeHead(200, { "Content-Type": found.type })
        .end(found.body);
    }
    response.writeHead(404).end("Not found");
  });

  // The network's name is in the path so that a tab left open on the simulator
  // cannot send its commands to real panels after a restart with --lan.
  const handlers = new Map([
    [`/bridge/${network.name}`, (webSocket) => relay(webSocket, network)],
    ...sites.flatMap(({ sockets = {} }) => Object.entries(sockets)),
  ]);
  const webSockets = new WebSocketServer({
    noServer: true,
    maxPayload: MESSAGE_LIMIT_BYTES,
  });
  server.on("upgrade", (request, socket, head) => {
    const handler = handlers.get(pathOf(request));
    if (!handler || !request.headers.origin || !trusts(request)) {
      socket.on("error", () => socket.destroy());
      return socket.end(
        "HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n",
        () => socket.destroy(),
      );
    }
    webSockets.handleUpgrade(request, socket, head, (webSocket) => {
      webSocket.on("error", () => webSocket.terminate());
      handler(webSocket);
    });
  });

  return {
    port: ownPort,
    async stop() {
      const closed = [server, ...webSockets.clients].map((each) =>
        once(each, "close"),
      );
      server.close();
      server.closeAllConnections();
      webSockets.clients.forEach((webSocket) => webSocket.terminate());
      await Promise.all(closed);
    },
  };
}
