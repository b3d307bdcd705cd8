import { once } from "node:events";
import net from "node:net";

import { laptopState } from "@/dev/bridge/LanNetwork.mjs";
import { checkPortsFree, readOptions } from "@/dev/launcher/options.mjs";

test("the bridge takes the port after the app's", () => {
  expect(readOptions([], {})).toMatchObject({
    appPort: 8081,
    bridgePort: 8082,
    lan: false,
  });
  expect(readOptions(["--lan"], { PORT: "9000" })).toMatchObject({
    appPort: 9000,
    bridgePort: 9001,
    lan: true,
  });
});

test.each(["abc", "0", "80", "65535", "8e3"])(
  "PORT=%s is explained",
  (PORT) => {
    expect(() => readOptions([], { PORT })).toThrow(
      `1024 to 65534, not "${PORT}"`,
    );
  },
);

test("a wrong or misplaced flag is explained", () => {
  expect(() => readOptions(["--wan"], {})).toThrow('Unknown option "--wan"');
  expect(() => readOptions([], { npm_config_lan: "true" })).toThrow(
    "npm run dev -- --lan",
  );
});

test("a busy port is named", async () => {
  const server = net.createServer((socket) => socket.destroy());
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address();
  await expect(
    checkPortsFree([port]).finally(() => server.close()),
  ).rejects.toThrow(`Port ${port} is in use`);
});

test("--lan reports the real adapter before a virtual one", () => {
  const adapter = (address, internal = false) => [
    { family: "IPv4", address, netmask: "255.255.0.0", internal },
  ];
  const lo = adapter("127.0.0.1", true);
  expect(laptopState({ lo })).toEqual({
    local: false,
    address: null,
    netmask: null,
  });
  expect(
    laptopState({
      lo,
      docker0: adapter("172.17.0.1"),
      wlan0: adapter("10.2.0.9"),
    }),
  ).toEqual({
    local: true,
    address: "10.2.0.9",
    netmask: "255.255.0.0",
  });
});
