import { REPLY_TIMEOUT_MS } from "@/src/monitor/link/MonitorLink";
import { now } from "@/src/utils/async/clock";

const asksForMac = (command) => command?.spec?.kind === "mac";

/**
 * Decides whether a reply really answers the command that it followed. A reply does not name
 * its command, so one that is late or comes twice shifts those behind it. A reply that may be
 * shifted is believed once the same query, asked again, gives the same.
 */
export default class ReplyCheck {
  /** False from any sign of a missing or extra reply, until replies are seen to match again. */
  inStep = true;
  /** Nothing is sent before this time, so that replies still on their way can arrive. */
  quietUntil = 0;
  #previous = null;
  #believed = new Map();
  #usualMs = 0;
  #hadStray = false;

  /** Whether a query's reply differs from the last one believed on this socket. */
  isNews({ command, reply }) {
    return this.#believed.get(command.line) !== reply;
  }

  /** A `disputed` reply is always read again, and a `suspect` one if it is news. */
  believes(heard) {
    const { command, reply, replyMs, suspect, disputed } = heard;
    const previous = this.#previous;
    const askedAgain = previous?.command.line === command.line;
    const sameReply = previous?.reply === reply;
    const confirmed =
      askedAgain && sameReply && (!disputed || previous.disputed);
    this.#judgeStep(heard, previous, confirmed);
    const differed = Boolean(previous) && !askedAgain && !sameReply;
    this.#previous = { command, reply, differed, disputed };
    if (command.type !== "query") return true;

    const needsConfirming =
      !this.inStep ||
      disputed ||
      (this.isNews(heard) && (suspect || sameReply));
    if (needsConfirming && !confirmed) {
      const quietMs = askedAgain
        ? Infinity
        : 2 * Math.max(this.#usualMs, replyMs);
      this.quietUntil = now() + Math.min(quietMs, REPLY_TIMEOUT_MS - replyMs);
      return false;
    }
    this.#believed.set(command.line, reply);
    this.#usualMs = replyMs;
    return true;
  }

  /** Tells whether an unasked reply may have shifted others. A copy of the last one has not. */
  isShifted(stray) {
    this.#hadStray = true;
    if (stray === this.#previous?.reply) return false;
    this.inStep = false;
    this.#previous = null;
    return true;
  }

  /** A reply that has not come may still come, even on the next socket. */
  noteMissingReply() {
    this.inStep = false;
  }

  forgetSocket() {
    if (this.#hadStray) this.inStep = false;
    this.#hadStray = false;
    this.quietUntil = 0;
    this.#previous = null;
    this.#believed.clear();
  }

  #judgeStep(heard, previous, confirmed) {
    const { command, problem } = heard;
    // No other query gets a MAC for its reply.
    const isMac =
      asksForMac(command) && !problem && !asksForMac(previous?.command);
    // Had the first of two like replies been shifted, it would have repeated the one before it.
    if (isMac || (confirmed && previous.differed)) this.inStep = true;
    else if (problem === "unreadable" && this.isNews(heard) && !confirmed)
      this.inStep = false;
  }
}
