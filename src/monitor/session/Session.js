import EventEmitter from "eventemitter3";

import { hasCode, isMonitorError } from "@/src/monitor/MonitorError";
import { clamp } from "@/src/monitor/protocol/commands";
import Remote from "@/src/monitor/Remote";
import ReadSchedule from "@/src/monitor/session/ReadSchedule";
import { NO_SESSION, sessionStateOf } from "@/src/monitor/session/sessionState";
import { confirmOff, sendOff } from "@/src/monitor/tasks/powerOff";
import { setValue } from "@/src/monitor/tasks/setValue";
import { now } from "@/src/utils/async/clock";
import { onAbort } from "@/src/utils/async/signals";
import Streak from "@/src/utils/async/Streak";
import Throttle from "@/src/utils/async/Throttle";
import { pause } from "@/src/utils/async/waits";

const SLIDE_INTERVAL_MS = 200;
const SAME_FAILURE_MS = 1000;
const REST_AFTER_BUG_MS = 5000;

const isWithdrawn = hasCode("cancelled", "replaced");

/**
 * Keeps the active monitor's PanelState current, and sends the user's taps. Emits "change"
 * with what Control shows, and "failure" with the code of a tap that came to nothing.
 */
export default class Session extends EventEmitter {
  #registry;
  #monitor;
  #panel;
  #schedule;
  #opened = null;
  #rest = null;
  /** The latest tap on each parameter, until it is confirmed, and the controller of the latest that was sent. */
  #wanted = new Map();
  #sending = new Map();
  #throttles = {};
  #keysSent = Promise.resolve();
  #failures = new Streak(SAME_FAILURE_MS);
  #overheating = false;

  constructor(registry, monitor) {
    super();
    this.#registry = registry;
    this.#monitor = monitor;
    this.#panel = registry.stateOf(monitor);
    this.#schedule = new ReadSchedule(this.#panel);
  }

  /** Takes a newer record of the same monitor at the same address. */
  update(monitor) {
    // Nothing was read of a panel that the new record may accept.
    if (this.#registry.otherMacAt(this.#monitor))
      this.#schedule.readEverything();
    this.#monitor = monitor;
    if (this.#opened) this.#onChange();
  }

  open() {
    if (this.#opened) return;
    this.#opened = new AbortController();
    const { signal } = this.#opened;
    const listeners = {
      change: () => this.#onChange(),
      outdated: () => this.#schedule.readEverything(),
      overheating: () => (this.#overheating = true),
    };
    for (const [event, listener] of Object.entries(listeners)) {
      this.#panel.on(event, listener);
      onAbort(signal, () => this.#panel.off(event, listener));
    }
    this.#registry.channelTo(this.#monitor).hold(signal);
    this.#schedule.start();
    this.#publish();
    this.#keepReading(signal);
  }

  /** Closes the socket at once, and drops all that is queued. */
  close() {
    if (!this.#opened) return;
    for (const throttle of Object.values(this.#throttles)) throttle.cancel();
    for (const controller of this.#sending.values()) controller.abort();
    this.#wanted.clear();
    this.#opened.abort();
    this.#opened = null;
    this.#reschedule();
    this.#publish();
  }

  reconnect() {
    this.close();
    this.#panel.startAfresh();
    this.open();
  }

  /** Sets the keys that the visible screen shows, which are polled. */
  watch(keys) {
    this.#schedule.watch(keys);
    this.#reschedule();
  }

  touch() {
    this.#schedule.noteTouch();
    this.#reschedule();
  }

  dismissOverheating() {
    this.#overheating = false;
    this.#publish();
  }

  /** A tap, or the end of a drag. Power can only be set off: Power On is an action. */
  set(key, value) {
    this.#throttles[key]?.cancel();
    this.#want(key, value, (send) => send());
  }

  /** A value in the middle of a drag. */
  slide(key, value) {
    const throttle = (this.#throttles[key] ??= new Throttle(SLIDE_INTERVAL_MS));
    this.#failures.prolong();
    this.#want(key, value, (send) => throttle.run(send));
  }

  /** Sends a menu key after those before it. None follows one that failed, as each depends on the last. */
  press(menuKey) {
    if (!this.#opened) return;
    const remote = this.#remote(this.#opened.signal);
    this.#schedule.noteTap();
    const sent = this.#keysSent.then(() => remote.press(menuKey));
    this.#keysSent = sent;
    sent.catch((error) => {
      if (this.#keysSent !== sent) return;
      this.#keysSent = Promise.resolve();
      this.#report("menuKey", error);
    });
  }

  #want(key, value, schedule) {
    if (!this.#opened) return;
    const tap = { value: clamp(key, value) };
    this.#wanted.set(key, tap);
    this.#schedule.noteTap();
    this.#publish();
    schedule(async () => {
      this.#sending.get(key)?.abort();
      this.#sending.set(key, new AbortController());
      const remote = this.#remote(this.#sending.get(key).signal);
      const applying =
        key === "power"
          ? sendOff(remote).then((change) => confirmOff(remote, change))
          : setValue(remote, key, tap.value, { poll: true });
      await applying.catch((error) => this.#report(key, error));
      if (this.#wanted.get(key) !== tap) return;
      this.#wanted.delete(key);
      this.#publish();
    });
  }

  /** A refused drag, or several taps lost with one link, is one piece of news. */
  #report(what, error) {
    this.#registry.reportFailure(this.#monitor, what, error);
    const failed = isMonitorError(error) && !isWithdrawn(error);
    if (failed && this.#failures.begins(error.code))
      this.emit("failure", error.code);
  }

  async #keepReading(signal) {
    while (!signal.aborted) {
      const remote = this.#remote(signal);
      const { key, at, poll } = this.#schedule.next(Boolean(remote.otherMac));
      if (at > now()) {
        this.#rest = new AbortController();
        await pause(Math.ceil(at - now()), this.#rest.signal);
        continue;
      }
      const options = { poll, urgent: false };
      this.#schedule.noteReadBegun();
      try {
        if (key === "wiredMac") await remote.identify(options);
        else await remote.read(key, options);
      } catch (error) {
        // The PanelState has already taken in any failure of the monitor's.
        if (!isMonitorError(error)) {
          this.#report(key, error);
          await pause(REST_AFTER_BUG_MS, signal);
        }
      }
      if (!signal.aborted) this.#schedule.noteReadEnded(key);
    }
  }

  #remote(signal) {
    return new Remote(this.#registry, this.#monitor, signal);
  }

  /** Has the schedule asked again what to read next. */
  #reschedule() {
    this.#rest?.abort();
  }

  #onChange() {
    this.#reschedule();
    this.#publish();
    this.#registry.reportFinding(this.#monitor);
  }

  #publish() {
    const otherMac = this.#registry.otherMacAt(this.#monitor);
    const state = {
      ...(this.#opened
        ? sessionStateOf(this.#panel, otherMac, this.#wanted)
        : NO_SESSION),
      overheating: this.#overheating,
    };
    this.emit("change", state);
  }
}
