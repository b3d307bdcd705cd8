import { PARAMS, READABLE_KEYS } from "@/constants/params";
import { BUSY_MS } from "@/src/monitor/channel/Activity";

const SETTLE_MS = 3000;
const SHUTDOWN_MS = 30_000;

export const DEFAULT_VALUES = Object.fromEntries(
  Object.values(PARAMS).map(({ key, defaultValue }) => [key, defaultValue]),
);

/** The values to show: what the monitor has, under the taps that it has yet to answer. */
export default class LiveValues {
  #known = { ...DEFAULT_VALUES };
  #wanted = new Map();
  // After a "P" a monitor may read its old values for a while.
  #settling = new Map();
  // What the monitor would not tell, and the user has since set.
  #unconfirmed = new Set();
  #wentOffAt = -Infinity;

  get shown() {
    const values = { ...this.#known };
    for (const [key, { value }] of this.#wanted) values[key] = value;
    return values;
  }

  get isOff() {
    return this.#known.power === "off";
  }

  /** Whether losing the link now is just the monitor shutting down. */
  get isShuttingDown() {
    return this.isOff && Date.now() - this.#wentOffAt < SHUTDOWN_MS;
  }

  get unsettledKeys() {
    return [...this.#settling.keys()];
  }

  /** Shows a value ahead of the monitor's answer, until the returned function is called. */
  want(key, value) {
    const wish = { value };
    this.#wanted.set(key, wish);
    return () => this.#wanted.get(key) === wish && this.#wanted.delete(key);
  }

  /** The monitor has accepted a value. One that is `busy` is given longer to show it. */
  accept(key, value, busy) {
    // "On" waits for a read: asked anything else too early, a monitor may stop answering.
    if (key === "power" && value === "on") {
      this.#settling.delete(key);
      return;
    }
    if (PARAMS[key].readable) {
      if (key !== "power" && this.#known[key] === null)
        this.#unconfirmed.add(key);
      const old = this.#settling.get(key)?.old ?? new Set([null]);
      const until = Date.now() + (busy ? BUSY_MS : SETTLE_MS);
      this.#settling.set(key, { old: old.add(this.#known[key]), until });
    }
    this.#know(key, value);
  }

  /** A value was read. Returns false if it shows that an accepted one never took effect. */
  observe(key, value) {
    const settling = this.#settling.get(key);
    const isOld = value !== this.#known[key] && settling?.old.has(value);
    if (isOld && Date.now() < settling.until) return true;
    const kept = value === null && this.#unconfirmed.has(key);
    if (kept) this.#settling.delete(key);
    else this.announce(key, value);
    return !isOld || value === null;
  }

  /** The monitor has told a value unasked. */
  announce(key, value) {
    this.#unconfirmed.delete(key);
    this.#settling.delete(key);
    this.#know(key, value);
  }

  /** With no link nothing readable is known, except that a monitor has just gone off. */
  forget() {
    const power = this.isShuttingDown ? "off" : null;
    this.#wanted.clear();
    this.#forget(READABLE_KEYS);
    this.#known.power = power;
  }

  #know(key, value) {
    if (key === "power" && value === "off") {
      if (this.#known.power === "on") this.#wentOffAt = Date.now();
      this.#forget(READABLE_KEYS.filter((other) => other !== key));
      this.#known.freeze = false;
    }
    if (key === "power" || !this.isOff || !PARAMS[key].readable)
      this.#known[key] = value;
  }

  #forget(keys) {
    for (const key of keys) {
      this.#known[key] = null;
      this.#settling.delete(key);
    }
  }
}
