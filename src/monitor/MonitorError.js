const LINK_FAILURES = [
  "unreachable",
  "blocked",
  "silent",
  "dropped",
  "notMonitor",
];

/**
 * Anything that can go wrong with a monitor. `code` is a key of `problem` in the
 * locales, or "cancelled". "blocked" is a refused connection, "refused" a command.
 */
export default class MonitorError extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = "MonitorError";
    this.code = code;
    this.details = details;
  }
}

export const isLinkFailure = (error) => LINK_FAILURES.includes(error.code);

export const isNoConnection = (error) =>
  ["unreachable", "blocked"].includes(error.code);

/** The socket was open, so the command may have arrived. */
export const isLostReply = (error) =>
  ["silent", "dropped"].includes(error.code);

/** For `catch`: turns the errors that pass `test` into `value`, and rethrows the rest. */
export const tolerate = (test, value) => (error) => {
  if (error instanceof MonitorError && test(error)) return value;
  throw error;
};
