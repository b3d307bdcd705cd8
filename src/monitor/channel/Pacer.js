import { now } from "@/src/utils/async/clock";

// Some monitors need 200 ms from one command to the next. The rest covers jitter.
const GAP_MS = 215;
// A command sent this soon arrives inside those 200 ms, whatever the jitter.
const CLEARLY_HURRIED_MS = 150;
const SLOW_SPELL_MS = 30_000;
const CONNECTIONS_FOR_PROOF = 3;

/**
 * Decides when the next command may go: at once, unless the monitor seems to need a gap.
 * A lost reply looks the same as that need, so one failure slows the pace only for a while.
 */
export default class Pacer {
  #onGapProved;
  #sentAt = -Infinity;
  #gapMs = Infinity;
  #repliedAt = -Infinity;
  #slowUntil = 0;
  #straysUntil = 0;
  #lastFailed = false;
  #tookLastHurried = false;
  #everTookHurried = false;
  #failedWhenHurried = null;
  #proofs = new Set();

  constructor(onGapProved) {
    this.#onGapProved = onGapProved;
  }

  /** Whether the latest command went within the gap. */
  get wasHurried() {
    return this.#gapMs < GAP_MS;
  }

  /** When a command may be sent, which may itself ask to be `spaced`. */
  nextSendAt(spaced) {
    // An extra reply would answer the next command, so it is given time to arrive.
    if (now() < this.#straysUntil) return this.#repliedAt + GAP_MS;
    const slow = spaced || this.#lastFailed || now() < this.#slowUntil;
    return slow ? this.#sentAt + GAP_MS : 0;
  }

  noteSend() {
    this.#gapMs = now() - this.#sentAt;
    this.#sentAt = now();
  }

  noteStray() {
    this.#straysUntil = now() + SLOW_SPELL_MS;
  }

  noteReply() {
    this.#repliedAt = now();
  }

  /** `taken` is false for a command that was ignored or refused. `connection` numbers the socket. */
  noteResult(line, taken, connection) {
    this.noteReply();
    this.#lastFailed = !taken && this.wasHurried;
    if (!this.wasHurried) {
      if (line === this.#failedWhenHurried) this.#judgeRetry(taken, connection);
    } else if (!taken) {
      if (!this.#tookLastHurried) {
        this.#failedWhenHurried = line;
        this.#slowUntil = now() + SLOW_SPELL_MS;
      }
      this.#tookLastHurried = false;
    } else if (this.#gapMs < CLEARLY_HURRIED_MS) {
      this.#tookLastHurried = true;
      this.#everTookHurried = true;
    }
  }

  /** Goes back to full speed, which the next hurried command puts to the test. */
  speedUp() {
    this.#slowUntil = 0;
  }

  #judgeRetry(taken, connection) {
    this.#failedWhenHurried = null;
    if (!taken) this.speedUp();
    if (!taken || this.#everTookHurried) return;
    if (this.#proofs.add(connection).size < CONNECTIONS_FOR_PROOF) return;
    this.#proofs.clear();
    this.#onGapProved();
  }
}
