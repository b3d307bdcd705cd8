/** @jest-environment node */
import { on, once } from "node:events";
import http from "node:http";
import path from "node:path";

import { WebSocket } from "ws";

import { startBridge } from "@/dev/bridge/server.mjs";
import { SimulatedNetwork } from "@/dev/bridge/SimulatedNetwork.mjs";
import { staticSite } from "@/dev/bridge/staticSite.mjs";
import { School } from "@/dev/simulator/School.mjs";

const APP_PORT = 5000;

let school;
let bridge;

beforeEach(async () => {
  school = await School.start();
  bridge = await startBridge({
    network: new SimulatedNetwork(school),
    appPort: APP_PORT,
    sites: [staticSite(path.join(__dirname, "../../dev/page/client"))],
  });
});

afterEach(async () => {
  await bridge.stop();
  await school.stop();
});

async function openTab({ network = "simulated", ...options } = {}) {
  const webSocket = new WebSocket(
    `ws://127.0.0.1:${bridge.port}/bridge/${network}`,
    {
      origin: `http://localhost:${APP_PORT}`,
      ...options,
    },
  );
  const messages = on(webSocket, "message");
  await once(webSocket, "open");
  return {
    send: (message) => webSocket.send(JSON.stringify(message)),
    next: async () => JSON.parse((await messages.next()).value[0]),
    close: () => webSocket.terminate(),
  };
}

async function statusOf(options) {
  const request = http.get({
    host: "127.0.0.1",
    port: bridge.port,
    agent: false,
    ...options,
  });
  const [response] = await once(request, "response");
  return response.resume().statusCode;
}

test("carries a tab's socket to a panel, and closes it with the tab", async () => {
  const tab = await openTab();
  expect(await tab.next()).toMatchObject({
    type: "network",
    state: { local: true },
  });
  tab.send({ id: 1, type: "connect", host: "192.168.1.40", port: 23 });
  expect(await tab.next()).toEqual({ id: 1, type: "connect" });
  tab.send({ id: 1, type: "write", text: "~0081 35\r" });
  expect(await tab.next()).toEqual({
    id: 1,
    type: "data",
    bytes: [0x50, 0x0d],
  });

  const panel = school.panel("Room 4");
  tab.close();
  await once(panel, "change");
  expect(panel.connections).toEqual({ open: 0, peak: 1, total: 1 });
});

test("answers a bad request with an error, and carries on", async () => {
  const tab = await openTab();
  await tab.next();
  tab.send(null);
  expect(await tab.next()).toMatchObject({ type: "error" });
  tab.send({ id: 1, type: "connect", host: "127.0.0.1", port: 70_000 });
  expect([await tab.next(), await tab.next()]).toMatchObject([
    { id: 1, type: "error" },
    { id: 1, type: "close" },
  ]);
});

test.each([
  ["another site", { origin: "https://example.com" }],
  ["another local port", { origin: "http://localhost:3000" }],
  ["no origin", { origin: undefined }],
  ["a foreign Host", { headers: { host: "example.com" } }],
  ["a tab of the other network", { network: "lan" }],
])("refuses a WebSocket with %s", async (_case, options) => {
  await expect(openTab(options)).rejects.toThrow("403");
});

test("serves its own files, to its own Host only", async () => {
  expect(await statusOf({ path: "/" })).toBe(200);
  expect(await statusOf({ path: "/../site.mjs" })).toBe(404);
  expect(await statusOf({ path: "/", headers: { host: "example.com" } })).toBe(
    403,
  );
});
