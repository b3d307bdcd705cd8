/** Waits for `ms`, or until the signal aborts. */
export function pause(ms, signal) {
  return new Promise((resolve) => {
    const end = () => {
      clearTimeout(timer);
      signal?.removeEventListener("abort", end);
      resolve();
    };
    const timer = setTimeout(end, signal?.aborted ? 0 : Math.max(ms, 0));
    signal?.addEventListener("abort", end);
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
