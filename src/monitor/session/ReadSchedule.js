import { CONTROL_KEYS, READABLE_KEYS } from "@/constants/params";
import { lookAgainInMs } from "@/src/monitor/retry";
import { now } from "@/src/utils/async/clock";

// The time for one poll of all that is on screen, unless the gaps between polls make it longer.
const ROUND_MS = 1000;
const IDLE_ROUND_MS = 3000;
const IDLE_AFTER_MS = 60_000;
// One tap is often followed by another, which should find the monitor free.
const POLL_AFTER_TAP_MS = 600;
const RETRY_AFTER_TAP_MS = 3000;

const IDENTITY_KEYS = ["wiredMac", "wifiMac"];
const ALL_KEYS = [
  ...new Set([...CONTROL_KEYS, "wiredMac", ...READABLE_KEYS, "standby"]),
];

/** Decides what a session reads next, and when. */
export default class ReadSchedule {
  #panel;
  #unread = new Set();
  #watched = [];
  #round = [];
  #roundLength = 1;
  #lastKey = null;
  #readAt = -Infinity;
  #touchedAt = now();
  #tappedAt = -Infinity;

  constructor(panel) {
    this.#panel = panel;
  }

  /** What is still unread stays ahead, so that a link that keeps failing starves no value. */
  readEverything() {
    for (const key of ALL_KEYS) this.#unread.add(key);
  }

  start() {
    this.#unread = new Set(ALL_KEYS);
    this.noteTouch();
  }

  /** Sets the keys that the visible screen shows. */
  watch(keys) {
    this.#watched = keys;
    this.#round = [];
  }

  noteTouch() {
    this.#touchedAt = now();
  }

  noteTap() {
    this.#tappedAt = now();
    this.noteTouch();
  }

  /** The `key` to read `at` a time, and whether as a `poll`. Another panel is asked only who it is. */
  next(isOtherPanel) {
    const { link, power } = this.#panel;
    if (link.name === "failed") {
      const isAwaited = this.#watched.length > 0 || power.isRestarting;
      const at = isAwaited ? this.#readAt + lookAgainInMs(link) : Infinity;
      return { key: "power", at, poll: false };
    }
    if (link.name !== "answering") return { key: "power", at: 0, poll: false };

    const mayRead = (key) =>
      key === "power" ||
      (!power.isOff && (!isOtherPanel || IDENTITY_KEYS.includes(key)));
    const unread = this.#unreadKey(mayRead);
    if (unread) return { key: unread, at: 0, poll: false };

    this.#round = this.#round.filter(mayRead);
    if (this.#round.length === 0) this.#planRound(mayRead);
    const key = this.#overdueKey(mayRead) ?? this.#round[0];
    return { key, at: this.#nextPollAt(), poll: true };
  }

  noteReadBegun() {
    this.#readAt = now();
  }

  noteReadEnded(key) {
    this.#lastKey = key;
    this.#unread.delete(key);
    this.#round = this.#round.filter((other) => other !== key);
  }

  /** A value that is missing on screen does not wait for those that nobody sees. */
  #unreadKey(mayRead) {
    const unread = [...this.#unread].filter(mayRead);
    const isMissed = (key) =>
      this.#watched.includes(key) && !(key in this.#panel.values.read);
    return unread.find(isMissed) ?? unread[0];
  }

  #planRound(mayRead) {
    const { queries } = this.#panel;
    const polled = this.#watched.filter((key) => !queries.isLeftOut(key));
    this.#round = [...new Set(["power", ...polled])].filter(mayRead);
    this.#roundLength = this.#round.length;
  }

  /** An unanswered query holds everything up for seconds, so none follows a tap or another. */
  #overdueKey(mayRead) {
    const { queries } = this.#panel;
    const isFree =
      now() - this.#tappedAt >= RETRY_AFTER_TAP_MS &&
      !queries.isLeftOut(this.#lastKey);
    return [...ALL_KEYS, "wifiMac"].find(
      (key) => isFree && mayRead(key) && queries.isDue(key),
    );
  }

  #nextPollAt() {
    const isIdle = now() - this.#touchedAt >= IDLE_AFTER_MS;
    const roundMs = isIdle ? IDLE_ROUND_MS : ROUND_MS;
    return Math.max(
      this.#readAt + roundMs / this.#roundLength,
      this.#tappedAt + POLL_AFTER_TAP_MS,
    );
  }
}
