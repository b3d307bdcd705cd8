const LIMIT = 200;
const LINE_LIMIT = 120;
const FAILURES_KEPT = 100;

/**
 * What was sent to an address and what came of it, for a bug report. An entry is
 * `{ at, lastAt, count, sent, result, failed }`, with the times as dates in ms.
 */
export default class CommandLog {
  entries = [];
  lineEnding = null;
  #replies = 0;
  #replyMsInAll = 0;

  /** The mean time that a reply takes, or null before the first. */
  get replyMs() {
    return this.#replies
      ? Math.round(this.#replyMsInAll / this.#replies)
      : null;
  }

  addReply({ command, reply, problem, replyMs, lineEnding }) {
    this.#replies += 1;
    this.#replyMsInAll += replyMs;
    this.lineEnding = lineEnding ?? this.lineEnding;
    this.#add(command.line, reply, {
      failed: Boolean(problem),
      routine: command.type === "query",
    });
  }

  addUnasked(text) {
    this.#add("unasked", text.slice(0, LINE_LIMIT), {
      failed: false,
      routine: true,
    });
  }

  addFailure(sent, error) {
    const causes = [];
    for (let cause = error; cause; cause = cause.cause)
      causes.push(cause.message ?? cause);
    this.#add(sent, causes.join(": "), { failed: true, routine: false });
  }

  /** A repeat is only counted, unless a change or a lost link has come between the two. */
  #add(sent, result, traits) {
    const at = Date.now();
    const earlier = this.entries.findLast(
      (entry) => entry.sent === sent || !entry.routine,
    );
    if (earlier?.sent === sent && earlier.result === result) {
      Object.assign(earlier, { lastAt: at, count: earlier.count + 1 });
      return;
    }
    this.entries.push({ at, lastAt: at, count: 1, sent, result, ...traits });
    if (this.entries.length > LIMIT) this.#dropOldest();
  }

  #dropOldest() {
    const failures = this.entries.filter(({ failed }) => failed).length;
    const dropFailure = failures > FAILURES_KEPT;
    const index = this.entries.findIndex(
      ({ failed }) => failed === dropFailure,
    );
    this.entries.splice(index, 1);
  }
}
