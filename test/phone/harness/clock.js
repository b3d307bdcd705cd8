import { setTimeout as realPause } from "node:timers/promises";

import { act } from "@testing-library/react-native";

const TICK_MS = 20;
const PATIENCE_MS = 20_000;

// The app and the panels share a clock that moves only between turns of the sockets, so
// a slow machine makes no reply late.
export const stopClock = () =>
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });

/** One turn of the sockets, and then `ms` on the clock. */
export const tick = (ms = TICK_MS) =>
  act(async () => {
    await realPause(1);
    if (ms > 0) await jest.advanceTimersByTimeAsync(ms);
  });

/** Lets time pass until `check` stops throwing. With a `tickMs` of 0, no timer runs out. */
export async function eventually(check, tickMs = TICK_MS) {
  for (let waited = 0; waited < PATIENCE_MS; waited += TICK_MS) {
    try {
      return check();
    } catch {
      await tick(tickMs);
    }
  }
  return check();
}
