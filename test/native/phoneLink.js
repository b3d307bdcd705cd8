import "./doubles/phone";

import tcp from "react-native-tcp-socket";
import udp from "react-native-udp";

import { createNetwork } from "@/src/device/network";
import MonitorLink from "@/src/monitor/link/MonitorLink";

let network;

// No time limit runs out unless a test moves the clock.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  network = createNetwork();
});
afterEach(() => jest.useRealTimers());

/** A MonitorLink over the services that index.js hands to the app. */
export const phoneLink = () => new MonitorLink({ tcp, udp, network });

/** "done", or the code of the error. */
export const outcome = (promise) =>
  promise.then(
    () => "done",
    (error) => error.code ?? error,
  );
