import dgram from "node:dgram";
import { once } from "node:events";
import net from "node:net";

import { SimulatedNetwork } from "@/dev/bridge/SimulatedNetwork.mjs";
import { School } from "@/dev/simulator/School.mjs";

const WAKE_LIBRARY = Buffer.from(
  "FF".repeat(6) + "02005E100034".repeat(16),
  "hex",
);

let school;
let network;

beforeEach(async () => {
  school = await School.start({ bootMs: 1 });
  network = new SimulatedNetwork(school);
});

afterEach(() => {
  jest.restoreAllMocks();
  return school.stop();
});

async function dial(host, port = 23, connectTimeout) {
  const socket = network.createConnection({ host, port, connectTimeout });
  await once(socket, "connect");
  return socket;
}

async function ask(socket, line) {
  socket.write(`${line}\r`);
  return String(await once(socket, "data"));
}

async function wakeLibrary(address, { broadcast = true } = {}) {
  const socket = network.createSocket();
  const listening = once(socket, "listening");
  socket.bind(0);
  await listening;
  socket.setBroadcast(broadcast);
  const error = await new Promise((done) =>
    socket.send(WAKE_LIBRARY, 0, 102, 9, address, done),
  );
  socket.close();
  return error?.message;
}

test("the default school has a panel in each power state", () => {
  expect(new Set(school.panels.map(({ power }) => power))).toEqual(
    new Set(["on", "sleep", "standby", "eco"]),
  );
  expect(school.panel("192.168.1.40")).toMatchObject({
    name: "Room 4",
    power: "on",
  });
});

test("a panel answers at its school address and at its loopback port", async () => {
  const port = school.loopbackPort(school.panel("Room 4"));
  expect(await ask(await dial("192.168.1.40"), "~00121 1")).toBe("OK7\r");
  expect(await ask(await dial("127.0.0.1", port), "~00121 1")).toBe("OK7\r");
});

test("a wrong port is refused", async () => {
  await expect(dial("192.168.1.40", 4023)).rejects.toThrow("ECONNREFUSED");
});

test("Eco standby and unknown addresses time out, with nothing sent", async () => {
  const connect = jest.spyOn(net.Socket.prototype, "connect").mockReturnThis();
  const send = jest
    .spyOn(dgram.Socket.prototype, "send")
    .mockImplementation((...args) => args.at(-1)());
  await expect(dial("192.168.1.52", 23, 20)).rejects.toThrow("ETIMEDOUT");
  await expect(dial("192.0.2.1", 23, 20)).rejects.toThrow("ETIMEDOUT");
  await wakeLibrary("192.0.2.255");
  expect(connect).not.toHaveBeenCalled();
  expect(send).not.toHaveBeenCalled();
});

test("a one-client panel refuses a second, and takes one straight after a close", async () => {
  school.panel("Room 4").setFaults({ singleClient: true });
  const first = await dial("192.168.1.40");
  await ask(first, "~00124 1");
  await expect(dial("192.168.1.40")).rejects.toThrow("ECONNREFUSED");
  first.destroy();
  expect(await ask(await dial("192.168.1.40"), "~00124 1")).toBe("OK1\r");
});

test.each(["255.255.255.255", "192.168.1.255"])(
  "a magic packet to %s wakes its panel alone",
  async (address) => {
    const library = school.panel("Library");
    await wakeLibrary(address);
    while (library.power !== "on") await once(library, "change");
    expect(
      school.panels.flatMap(({ magicPackets }) => magicPackets),
    ).toHaveLength(1);
  },
);

test("a broadcast needs setBroadcast", async () => {
  expect(await wakeLibrary("255.255.255.255", { broadcast: false })).toBe(
    "send EACCES",
  );
});

test("Wi-Fi off ends connections and fails new ones", async () => {
  const failed = once(await dial("192.168.1.40"), "error");
  network.setWifi(false);
  expect(String(await failed)).toContain("ECONNABORTED");
  await expect(dial("192.168.1.40")).rejects.toThrow("ENETUNREACH");
});
