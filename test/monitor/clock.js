const { setImmediate: realSetImmediate } = jest.requireActual("node:timers");
const promisesSettled = () => new Promise(realSetImmediate);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Moves the clock. Jest's own asynchronous version spends a real millisecond on each timer. */
export async function wait(ms) {
  let over = false;
  setTimeout(() => (over = true), ms);
  await promisesSettled();
  while (!over) {
    jest.advanceTimersToNextTimer();
    await promisesSettled();
  }
}

/** Moves the clock until the condition holds, and gives the time that took. */
export async function until(condition, limitMs = 130_000) {
  const startedAt = performance.now();
  await promisesSettled();
  while (!condition()) {
    if (jest.getTimerCount() === 0 || performance.now() - startedAt > limitMs)
      throw new Error(`Never came true: ${condition}`);
    jest.advanceTimersToNextTimer();
    await promisesSettled();
  }
  return performance.now() - startedAt;
}

/**
 * Moves the clock until the promise settles. `code` is that of its error, or of its result's
 * error, or else its result's outcome, or "done".
 */
export async function finish(promise) {
  let settled;
  promise.then(
    (value) => (settled = { value, ...(value?.outcome && value) }),
    (error) => (settled = { error }),
  );
  const ms = await until(() => settled);
  const { error, outcome = "done" } = settled;
  return { ...settled, code: error ? (error.code ?? error) : outcome, ms };
}
