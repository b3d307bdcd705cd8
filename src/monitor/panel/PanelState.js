import EventEmitter from "eventemitter3";

import { isPhoneFailure } from "@/src/monitor/MonitorError";
import Identity from "@/src/monitor/panel/Identity";
import LinkState from "@/src/monitor/panel/LinkState";
import PanelValues from "@/src/monitor/panel/PanelValues";
import PowerState from "@/src/monitor/panel/PowerState";
import QueryHistory from "@/src/monitor/panel/QueryHistory";

// No picture stays frozen for this long, and a panel has most likely been off meanwhile.
const OVERNIGHT_MS = 6 * 3_600_000;

/**
 * All that the app believes about the panel with one address and device ID. It does no I/O:
 * it is told what happened. Emits "change", "overheating", and "outdated" when its values
 * are worth reading again.
 */
export default class PanelState extends EventEmitter {
  link = new LinkState();
  queries = new QueryHistory();
  values = new PanelValues();
  /** Whether it has reported overheating since the app connected. */
  overheating = false;
  /** Dates in ms: its last answer, the first failure since, and the last news of any kind. */
  answeredAt;
  silentSince;
  seenAt = null;

  /** `finding` is what an earlier run of the app found here. */
  constructor(finding) {
    super();
    this.power = new PowerState(finding?.offAt, () =>
      this.values.notePowerCycle(),
    );
    this.identity = new Identity(finding?.otherMac);
    this.answeredAt = finding?.answeredAt ?? null;
    this.silentSince = finding?.silentSince ?? null;
    this.standbyMode = finding?.standbyMode ?? null;
  }

  /** Whether it has told one MAC, and is about to be asked for the other. */
  get isBeingIdentified() {
    return (
      this.identity.wifiMac === undefined &&
      this.queries.needsAsking("wifiMac") &&
      this.link.isLive &&
      this.power.isLit
    );
  }

  noteReply(command, { value, problem }) {
    this.#update(() => {
      this.link.noteAnswer();
      if (Date.now() - this.answeredAt > OVERNIGHT_MS)
        this.values.notePowerCycle();
      this.answeredAt = Date.now();
      this.silentSince = null;
      if (command.type === "query") this.#noteAnswer(command.key, value);
      else if (problem !== "refused") this.#noteChange(command);

      if (problem) return;
      if (command.type === "set") this.values.noteSet(command.key, value);
      if (!["power", "restart"].includes(command.key))
        this.power.note("answeredOther");
    });
  }

  /** A command got no reply, but may have been carried out. */
  noteUnanswered(command) {
    if (command.type !== "query") this.#update(() => this.#noteChange(command));
  }

  noteNotice(notice) {
    this.#update(() => {
      if (notice.power) {
        const { phase } = this.power;
        this.power.noteNotice(notice);
        if (this.power.phase !== phase) this.queries.reopen("power");
      } else {
        this.overheating = true;
        this.emit("overheating");
      }
    });
  }

  /** A notice names no device ID, so at a shared address only a read can tell whose it is. */
  noteSharedNotice({ power }) {
    if (power !== this.values.read.power) this.queries.reopen("power");
  }

  /** The socket failed, at this panel's `command` if there is one, or would not open. */
  noteLoss(error, command) {
    this.queries.forgetSocket();
    const key = command?.type === "query" && command.key;
    const wasLeftOut = this.queries.isLeftOut(key);
    const busy = this.power.isBusy;
    this.#update(() => {
      const missed = key && key !== "power";
      if (missed) this.queries.noteSilence(key, busy);
      if (this.queries.isLeftOut(key)) this.#noteValue(key, null);
      if (wasLeftOut) return;

      // Some panels hang up on a query that they don't know.
      const expected =
        error.code === "silent"
          ? busy
          : missed && !this.queries.wasEverAnswered(key);
      this.link.noteLoss(error, expected);
      const hasFailed = this.link.name === "failed";
      if (hasFailed) this.values.forgetReadable();
      if (isPhoneFailure(error)) return;
      if (hasFailed) this.silentSince ??= Date.now();
      this.power.noteLoss(error, hasFailed);
    });
  }

  /** Nobody talks to it any more, so what it showed will go out of date unseen. */
  noteReleased() {
    this.link = new LinkState();
    this.overheating = false;
    this.seenAt = null;
    this.queries.forgetSocket();
    this.values.forgetReadable();
    this.power.note("released");
  }

  /** Gives a failed link, and every query that gave no value, a full try again. */
  startAfresh() {
    if (this.link.name === "failed") this.link = new LinkState();
    this.queries.retryAll();
    this.emit("change");
  }

  /** The user has said which panel this is. It is asked again as soon as it can tell. */
  forgetIdentity() {
    this.identity = new Identity();
    this.queries.reopen("wiredMac");
    this.queries.reopen("wifiMac");
    this.queries.retryAll();
    this.emit("outdated");
    this.emit("change");
  }

  #noteAnswer(key, value) {
    if (key === "power") this.power.noteReading(value);
    if (key === "videoMute" && value !== null)
      this.power.note(value ? "readBlank" : "readAwake");
    this.#noteValue(key, value);
    if (value === null) this.queries.noteBadReply(key, this.power.isBusy);
    else if (this.queries.noteValue(key)) this.#askEverythingAgain();
  }

  #noteValue(key, value) {
    this.values.noteRead(key, value);
    this.identity.note(key, value);
    if (key === "standby") this.standbyMode = value ?? this.standbyMode;
  }

  #noteChange(command) {
    this.values.sent[command.key] = command.value;
    this.queries.reopen(command.readBack);
    if (command.slow) this.power.noteSlowCommand(command);
  }

  /** What it would not say while it started, its MAC above all, it may say now. */
  #askEverythingAgain() {
    this.queries.retryAll();
    this.emit("outdated");
  }

  #update(change) {
    const { phase } = this.power;
    const couldRead = this.#canRead();
    change();
    this.seenAt = Date.now();
    const isReady = this.power.isLit && this.power.phase !== "starting";
    if (phase === "starting" && isReady) this.#askEverythingAgain();
    else if (!couldRead && this.#canRead()) this.emit("outdated");
    this.emit("change");
  }

  #canRead() {
    return this.link.name === "answering" && !this.power.isOff;
  }
}
