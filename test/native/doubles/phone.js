// Import this before anything that loads a native library: they take their module
// from NativeModules as they load. It resets after each test, and fails a test that
// would have crashed a phone.
import { randomBytes } from "node:crypto";

import { provideModules } from "./modules";
import { Radios } from "./Radios";
import { Storage } from "./Storage";
import { TcpSockets } from "./TcpSockets";
import { UdpSockets } from "./UdpSockets";

// Collected and not thrown, since the app could catch a throw but not the Java's.
const faults = [];
const fault = (message) => void faults.push(message);

const radios = new Radios();
const tcp = new TcpSockets(radios, fault);
const udp = new UdpSockets(radios, fault);
const storage = new Storage();

export const phone = { radios, tcp, udp, storage, faults };

provideModules({
  RNCAsyncStorage: storage.module,
  RNCNetInfo: radios.module,
  RNGetRandomValues: {
    getRandomBase64: (length) => randomBytes(length).toString("base64"),
  },
  TcpSockets: tcp.module,
  UdpSockets: udp.module,
});

// react-native-udp narrates each socket's life in a development build.
const { log } = console;
console.log = (...parts) => /^socket-\d+$/.test(parts[0]) || log(...parts);

afterEach(() => {
  [tcp, udp, storage, radios].forEach((part) => part.reset());
  expect(faults.splice(0)).toEqual([]);
});
