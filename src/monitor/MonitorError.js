/**
 * Anything that can go wrong with a monitor. `code` is a key of `problem` in the locales,
 * or one that no user sees: "cancelled" or "leftOut". "blocked" is a refused connection,
 * "refused" a command. Any other kind of error is a bug in the app.
 */
export default class MonitorError extends Error {
  constructor(code, { cause, ...details } = {}) {
    super(code);
    this.name = "MonitorError";
    this.code = code;
    this.cause = cause;
    this.details = details;
  }
}

/** Makes a test for a MonitorError with one of these codes. */
export const hasCode =
  (...codes) =>
  (error) =>
    error instanceof MonitorError && codes.includes(error.code);

export const isMonitorError = (error) => error instanceof MonitorError;

export const isCancelled = hasCode("cancelled");

/** These say nothing about the monitor. */
export const isPhoneFailure = hasCode("offline", "noSocket");

export const isNoConnection = hasCode("unreachable", "blocked", "noSocket");

/** The socket was open, so the command may have arrived. */
export const isLostReply = hasCode("silent", "dropped", "notMonitor");

export const isLinkFailure = (error) =>
  isNoConnection(error) || isLostReply(error);

/** The monitor answered, but not with what was asked for. */
export const isBadReply = hasCode("refused", "unreadable");

/** For `catch`: turns the errors that pass `test` into `value`, and rethrows the rest. */
export const tolerate = (test, value) => (error) => {
  if (test(error)) return value;
  throw error;
};

/** Gives `{ value }`, or `{ error }` for an error that passes `test`. */
export const attempt = (promise, test) =>
  promise.then(
    (value) => ({ value }),
    (error) => tolerate(test, { error })(error),
  );
