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
  const startedAt = Date.now();
  await promisesSettled();
  while (!condition()) {
    if (jest.getTimerCount() === 0 || Date.now() - startedAt > limitMs)
      throw new Error(`Never came true: ${condition}`);
    jest.advanceTimersToNextTimer();
    await promisesSettled();
  }
  return Date.now() - startedAt;
}

/** Moves the clock until the promise settles. `code` is "done", or the error's. */
export async function finish(promise) {
  let outcome;
  promise.then(
    (value) => (outcome = { code: "done", value }),
    (error) => (outcome = { code: error.code ?? error, error }),
  );
  const ms = await until(() => outcome);
  return { ...outcome, ms };
}
