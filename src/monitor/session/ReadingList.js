import { CONTROL_KEYS, READABLE_KEYS } from "@/constants/params";
import Nap from "@/src/utils/async/Nap";

const POLL_MS = 1000;
const IDLE_POLL_MS = 10_000;
const IDLE_AFTER_MS = 60_000;

/** Stands in the list for the MAC check. */
export const IDENTITY = "identity";
const ORDER = [...new Set([...CONTROL_KEYS, IDENTITY, ...READABLE_KEYS])];

/** What a session has yet to read, and when it is time for another round. */
export default class ReadingList {
  #due = new Set();
  #watched = [];
  #touchedAt = Date.now();
  #nap = new Nap();

  /** The next key, which leaves the list, or undefined when the round is over. */
  take(onlyPower) {
    const key = (onlyPower ? ["power"] : ORDER).find((each) =>
      this.#due.has(each),
    );
    this.#due.delete(key);
    return key;
  }

  tick(key) {
    this.#due.delete(key);
  }

  add(keys = ORDER) {
    for (const key of keys) this.#due.add(key);
    this.#nap.interrupt();
  }

  /** Sets the keys that the visible screen shows. */
  watch(keys) {
    this.#watched = keys;
    if (keys.length > 0) this.#nap.interrupt();
  }

  touch() {
    if (this.#isIdle()) this.#nap.interrupt();
    this.#touchedAt = Date.now();
  }

  /** Waits until something is due. */
  async rest(alsoPoll) {
    await this.#nap.take(this.#isIdle() ? IDLE_POLL_MS : POLL_MS);
    for (const key of ["power", ...this.#watched, ...alsoPoll()])
      this.#due.add(key);
  }

  #isIdle() {
    return Date.now() - this.#touchedAt >= IDLE_AFTER_MS;
  }
}
