import { onAbort } from "@/src/utils/async/signals";

/** Waits for `ms`, which may be Infinity, or until the signal aborts. */
export function pause(ms, signal) {
  let timer;
  let stopListening;
  return new Promise((resolve) => {
    if (ms < Infinity) timer = setTimeout(resolve, Math.max(ms, 0));
    if (signal) stopListening = onAbort(signal, resolve);
  }).then(() => {
    clearTimeout(timer);
    stopListening?.();
  });
}

/** The promise's result, or `late` once `ms` have passed. */
export function within(ms, promise, late) {
  let timer;
  const limit = new Promise((resolve) => {
    timer = setTimeout(resolve, ms, late);
  });
  return Promise.race([promise, limit]).finally(() => clearTimeout(timer));
}

/** Waits until what has been drawn so far is on the screen. */
export const nextFrame = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
