import { askAgainInMs, isIgnoredTooOften } from "@/src/monitor/retry";
import { now } from "@/src/utils/async/clock";

/** Which queries a panel has answered, and when to try again those that gave no value. */
export default class QueryHistory {
  // Another panel may answer the next socket, so this holds for the present one only.
  #asked = new Set();
  #everAnswered = new Set();
  #missing = new Map();

  /** The queries that gave no value when they were last asked. */
  get missing() {
    return [...this.#missing.keys()];
  }

  /** Each unanswered query costs a socket, so one that keeps failing is left out of polls. */
  isLeftOut(key) {
    return isIgnoredTooOften(this.#missing.get(key)?.silences ?? 0);
  }

  wasEverAnswered(key) {
    return this.#everAnswered.has(key);
  }

  isDue(key) {
    return now() >= this.#missing.get(key)?.dueAt;
  }

  mayAsk(key) {
    return !this.isLeftOut(key) || this.isDue(key);
  }

  /** Whether asking could tell more than the present socket has told. */
  needsAsking(key) {
    return this.isDue(key) || !(this.#asked.has(key) || this.isLeftOut(key));
  }

  /** Tells whether this is a query that the panel had stopped answering. */
  noteValue(key) {
    const recovered =
      this.#missing.has(key) && (this.#asked.has(key) || this.isLeftOut(key));
    this.#asked.add(key);
    this.#everAnswered.add(key);
    this.#missing.delete(key);
    return recovered;
  }

  noteBadReply(key, busy) {
    this.#asked.add(key);
    this.#noteMiss(key, 0, busy);
  }

  noteSilence(key, busy) {
    const silences = this.#missing.get(key)?.silences ?? 0;
    // What a busy panel ignores makes no wait longer.
    const counts = !busy || !this.isLeftOut(key);
    this.#noteMiss(key, silences + Number(counts), busy);
  }

  /** Makes every query that gave no value due now. */
  retryAll() {
    for (const miss of this.#missing.values()) miss.dueAt = 0;
  }

  reopen(key) {
    this.#asked.delete(key);
  }

  forgetSocket() {
    this.#asked.clear();
  }

  #noteMiss(key, silences, busy) {
    const everAnswered = this.#everAnswered.has(key);
    const waitMs = askAgainInMs({ silences, everAnswered, busy });
    this.#missing.set(key, { silences, dueAt: now() + waitMs });
  }
}
