import { isPowerOff } from "@/src/monitor/protocol/commands";

/** How long a monitor may ignore or refuse commands after a change of power or input. */
export const BUSY_MS = 8000;
// The same after it comes on, for as long as it answers nothing but power.
const WARM_UP_MS = 60_000;

/** What a monitor may be in the middle of. Unlike its answers, this outlasts a socket. */
export default class Activity {
  /** "on" or "off" as last told, "absent" if it vanished without a word, or null. */
  power = null;
  #switchedBy = 0;
  #warmBy = 0;
  #offBy = 0;
  #unchecked = null;
  #refuted = null;

  get busyUntil() {
    return Math.max(this.#switchedBy, this.#warmBy);
  }

  get busy() {
    return Date.now() < this.busyUntil;
  }

  get warmingUp() {
    return Date.now() < this.#warmBy;
  }

  /** While this holds, power that reads "on" may be only the old state. */
  get switchingOff() {
    return Date.now() < this.#offBy;
  }

  noteSuccess(command, value) {
    if (command.key !== "power") this.#warmBy = 0;
    else if (command.type === "query") this.#noteReading(value);
    if (command.slow) this.noteSwitch(command);
  }

  /** A change of power or input has, or may have, reached the monitor. */
  noteSwitch(command) {
    this.#switchedBy = Date.now() + BUSY_MS;
    if (isPowerOff(command) && this.power !== "off")
      this.#offBy = this.#switchedBy;
  }

  /** Tells whether to believe it. One that a read has refuted is not, until a read agrees. */
  noteNotice(notice) {
    if (notice === this.#refuted) return false;
    this.#unchecked = notice;
    this.#notePower(notice);
    return true;
  }

  noteAbsence() {
    if (this.power !== "off") this.power = "absent";
    this.#offBy = 0;
  }

  #noteReading(power) {
    const notice = this.#unchecked ?? this.#refuted;
    this.#refuted = notice?.power === power ? null : notice;
    this.#unchecked = null;
    this.#notePower({ power });
  }

  #notePower({ power, underWay }) {
    // Some monitors repeat a notice with every reply: only a change makes one busy.
    if (this.power && this.power !== power) {
      this.#switchedBy = Date.now() + BUSY_MS;
      this.#warmBy = power === "on" ? Date.now() + WARM_UP_MS : 0;
    }
    if (power === "off" && !underWay) this.#offBy = 0;
    this.power = power;
  }
}
