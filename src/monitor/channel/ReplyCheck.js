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

  /** A `disputed` reply is always read again, and a `suspect` one if it differs from the last. */
  believes({ command, reply, problem, replyMs, suspect, disputed }) {
    const previous = this.#previous;
    const sameCommand = previous?.command.line === command.line;
    const sameReply = previous?.reply === reply;
    const confirmed =
      sameCommand && sameReply && (!disputed || previous.disputed);
    const isNews = this.#believed.get(command.line) !== reply;

    // Only a MAC query gets a MAC. And a shifted reply would have repeated the one before it.
    const isMarker = asksForMac(command) && !asksForMac(previous?.command);
    if ((isMarker && !problem) || (confirmed && previous.differed))
      this.inStep = true;
    else if (problem === "unreadable" && isNews && !confirmed)
      this.inStep = false;

    const differed = Boolean(previous) && !sameCommand && !sameReply;
    this.#previous = { command, reply, differed, disputed };

    if (command.type !== "query") return true;
    const doubtful = disputed || (isNews && (suspect || sameReply));
    if (confirmed || (this.inStep && !doubtful)) {
      this.#believed.set(command.line, reply);
      this.#usualMs = replyMs;
      return true;
    }
    const quietMs = sameCommand
      ? Infinity
      : 2 * Math.max(this.#usualMs, replyMs);
    this.quietUntil = now() + Math.min(quietMs, REPLY_TIMEOUT_MS - replyMs);
    return false;
  }

  /** Tells whether an unasked reply may have shifted others. A copy of the last one has not. */
  isShifted(stray) {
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
    this.quietUntil = 0;
    this.#previous = null;
    this.#believed.clear();
  }
}
