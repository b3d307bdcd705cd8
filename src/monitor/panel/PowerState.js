import { nextPhase, PHASE_LIMITS_MS } from "@/src/monitor/panel/phases";
import { isPowerOff } from "@/src/monitor/protocol/commands";
import { BUSY_MS } from "@/src/monitor/retry";
import { now } from "@/src/utils/async/clock";

const LIT = ["starting", "on", "asleep"];
const SIGNS_OF_GOING_DOWN = ["inStandby", "unreachable"];

/** The power part of a PanelState: its phase, moved by the table in phases.js. */
export default class PowerState {
  /** The date in ms when it was seen or told to go off, until it is seen on again. */
  offAt;
  /** How many times it has been seen to go off. */
  shutdowns = 0;
  #phase = "unknown";
  #enteredAt = 0;
  #restartSent = false;
  #busyUntil = 0;
  #onSentAt = -Infinity;
  #uncheckedNotice = null;
  #refutedNotice = null;
  #onPowerCycle;

  constructor(offAt, onPowerCycle) {
    this.offAt = offAt ?? null;
    this.#onPowerCycle = onPowerCycle;
  }

  get phase() {
    if (now() - this.#enteredAt >= PHASE_LIMITS_MS[this.#phase])
      this.#enter(nextPhase(this.#phase, "timedOut"));
    return this.#phase;
  }

  get isLit() {
    return LIT.includes(this.phase);
  }

  /** Whether it is in standby or on its way there, where it must be asked only for power. */
  get isOff() {
    return this.phase === "standby" || this.phase === "stopping";
  }

  get isRestarting() {
    return this.phase in PHASE_LIMITS_MS && this.#restartSent;
  }

  /** Whether it may ignore or refuse commands because its power or input is changing. */
  get isBusy() {
    return this.phase in PHASE_LIMITS_MS || now() < this.#busyUntil;
  }

  /** Whether reading off may be only the state from before a Power On. */
  get isAboutToStart() {
    return now() - this.#onSentAt < BUSY_MS;
  }

  /** Whether its last word was that it has gone into standby. In Eco it then leaves the network. */
  get hasSignedOff() {
    return this.phase === "standby" && this.#uncheckedNotice?.power === "off";
  }

  note(event) {
    const wentDown = this.isRestarting && SIGNS_OF_GOING_DOWN.includes(event);
    this.#enter(nextPhase(this.phase, wentDown ? "restartBegun" : event));
  }

  noteReading(power) {
    const notice = this.#uncheckedNotice ?? this.#refutedNotice;
    this.#refutedNotice = notice?.power === power ? null : notice;
    this.#uncheckedNotice = null;
    this.note({ on: "readOn", off: "readOff" }[power] ?? "powerUnknown");
  }

  /** A notice that a read has refuted is not believed again, until a read agrees with it. */
  noteNotice(notice) {
    if (notice === this.#refutedNotice) return;
    this.#uncheckedNotice = notice;
    this.note(notice.name);
  }

  /** A change of power or input has, or may have, reached the panel. */
  noteSlowCommand(command) {
    this.#busyUntil = now() + BUSY_MS;
    if (command.key === "power" && command.value === "on") {
      this.#onSentAt = now();
    } else if (isPowerOff(command) || command.key === "restart") {
      // A restart that is under way goes on, whatever is sent meanwhile.
      const restarts = this.isRestarting || command.key === "restart";
      this.note("stopSent");
      if (this.phase !== "stopping") return;
      this.#enteredAt = now();
      this.#restartSent = restarts;
      if (restarts) this.offAt = null;
    }
  }

  /** Being switched off no longer explains its silence, once a wake has had its time. */
  noteWakeOver() {
    this.offAt = null;
  }

  /** The panel that holds a shared address may have left, with this one still lit behind it. */
  forgetShutdown() {
    if (this.phase === "stopping") this.offAt = null;
  }

  noteLoss(error, hasFailed) {
    if (this.isRestarting && error.code !== "silent") this.note("restartBegun");
    if (error.code === "unreachable") this.note("unreachable");
    // On its way out of the network a panel may refuse connections for a while.
    const isLeaving =
      this.hasSignedOff && now() - this.#enteredAt < PHASE_LIMITS_MS.stopping;
    if (hasFailed && !isLeaving && error.code !== "unreachable")
      this.note("linkFailed");
  }

  #enter(phase) {
    const before = this.#phase;
    if (phase === before) return;
    this.#phase = phase;
    this.#enteredAt = now();
    if (!(phase in PHASE_LIMITS_MS)) this.#restartSent = false;

    const wentOff =
      phase === "standby"
        ? before === "stopping" || LIT.includes(before)
        : phase === "absent" && before !== "standby" && this.offAt !== null;
    if (wentOff) this.shutdowns += 1;
    if (wentOff || phase === "stopping") this.offAt ??= Date.now();
    if (LIT.includes(phase)) {
      this.offAt = null;
      this.#onSentAt = -Infinity;
    }
    if (phase === "starting") this.#busyUntil = now() + BUSY_MS;
    if (["absent", "standby", "starting"].includes(phase)) this.#onPowerCycle();
  }
}
