// The other tests are worth only as much as the double is strict.
import { phone } from "./doubles/phone";
import { settle, startPanel } from "./helpers";

import tcp from "react-native-tcp-socket";
import udp from "react-native-udp";

const next = (socket, event) =>
  new Promise((resolve) => socket.once(event, resolve));
const dial = ({ port }) =>
  tcp.createConnection({ host: "127.0.0.1", port, connectTimeout: 3000 });

test("a write after the peer's close is a fault, though JavaScript says open", async () => {
  const socket = dial(await startPanel({ onConnection: (peer) => peer.end() }));
  await next(socket, "close");
  expect([socket.readyState, socket.destroyed]).toEqual(["open", false]);
  socket.write("~0000 1\r");
  expect(phone.faults.splice(0)).toEqual(["write on a forgotten socket"]);
});

test("a destroy straight after the connect leaves the socket open", async () => {
  const socket = dial(await startPanel()).destroy();
  await next(socket, "connect");
  socket.destroy();
  await settle();
  expect(phone.tcp.clients.size).toBe(1);
});

test("a null option and a missing time limit are faults", () => {
  phone.tcp.connecting.hold();
  tcp.createConnection({
    host: "192.168.1.40",
    port: 23,
    timeout: 3000,
    interface: null,
  });
  expect(phone.faults.splice(0)).toEqual([
    "connect option interface is null",
    "connect has no time limit",
  ]);
});

test("Node's short form of send is a fault, and sends nothing", async () => {
  const socket = udp.createSocket({ type: "udp4" });
  socket.bind(0);
  await next(socket, "listening");
  socket.send(new Uint8Array(102), 9, "255.255.255.255", () => {});
  await settle();
  expect(phone.udp.sent).toEqual([]);
  expect(phone.faults.splice(0)).toEqual([
    "send without bytes, port and address",
  ]);
});
