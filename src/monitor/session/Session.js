import EventEmitter from "eventemitter3";

import { PARAMS } from "@/constants/params";
import { isLinkFailure, tolerate } from "@/src/monitor/MonitorError";
import { clamp } from "@/src/monitor/protocol/commands";
import LiveValues, { DEFAULT_VALUES } from "@/src/monitor/session/LiveValues";
import ReadingList, { IDENTITY } from "@/src/monitor/session/ReadingList";
import ReconnectBudget from "@/src/monitor/session/ReconnectBudget";
import Streak from "@/src/utils/async/Streak";
import Throttle from "@/src/utils/async/Throttle";

const SLIDE_INTERVAL_MS = 200;
const SAME_FAILURE_MS = 1000;

export const NO_SESSION = {
  status: "disconnected",
  lastError: null,
  // The wired MAC of another panel that has this monitor's address.
  strangerMac: null,
  overheating: false,
  values: DEFAULT_VALUES,
};

/**
 * Keeps the active monitor's state true. It hears every reply on the monitor's channel,
 * whoever asked. Emits "change" with the state, and "failure" with the code of a tap
 * that came to nothing.
 */
export default class Session extends EventEmitter {
  reading = new ReadingList();
  #switchboard;
  #monitor;
  #channel;
  #state = NO_SESSION;
  #values = new LiveValues();
  #throttles = {};
  #failures = new Streak(SAME_FAILURE_MS);
  #remote = null;
  #budget = null;
  #listening = false;
  #mistrusted = false;

  constructor(switchboard, monitor) {
    super();
    this.#switchboard = switchboard;
    this.#monitor = monitor;
    this.#channel = switchboard.channelTo(monitor);
  }

  /** Takes a newer record of the same monitor at the same address. */
  update(monitor) {
    if (monitor.mac !== this.#monitor.mac) {
      this.reading.add(this.#state.strangerMac ? undefined : [IDENTITY]);
      this.#publish({ strangerMac: null });
    }
    this.#monitor = monitor;
    if (this.#remote) this.#remote.monitor = monitor;
  }

  open() {
    if (this.#listening) return;
    this.#listen("on");
    this.#start();
  }

  /** Closes the socket at once and drops all that is queued. Set-only values stay. */
  close() {
    this.#listen("off");
    this.#stop(null);
  }

  reconnect() {
    this.close();
    this.#channel.answers.includeAll();
    this.open();
  }

  dismissOverheating() {
    this.#publish({ overheating: false });
  }

  /** A tap, or the end of a drag. */
  set(key, value) {
    this.#throttles[key]?.cancel();
    this.#change(key, value, (send) => send());
  }

  /** A value in the middle of a drag. */
  slide(key, value) {
    const throttle = (this.#throttles[key] ??= new Throttle(SLIDE_INTERVAL_MS));
    this.#failures.prolong();
    this.#change(key, value, (send) => throttle.run(send));
  }

  #change(key, wanted, schedule) {
    const remote = this.#remote;
    if (!remote) {
      if (this.#state.lastError) this.#report(this.#state.lastError);
      return;
    }
    const value = clamp(key, wanted);
    const withdraw = this.#values.want(key, value);
    this.#publish();
    schedule(async () => {
      await remote.write(key, value).catch(({ code }) => {
        // A tap that went down with the link failed; one that was replaced did not.
        const failure = code === "cancelled" ? this.#state.lastError : code;
        if (failure) this.#report(failure);
      });
      withdraw();
      this.#publish();
    });
  }

  /** A refused drag, or several taps lost with one link, is one piece of news. */
  #report(code) {
    if (this.#failures.begins(code)) this.emit("failure", code);
  }

  #listen(method) {
    this.#listening = method === "on";
    this.#channel[method]("reply", this.#onReply, this);
    this.#channel[method]("lost", this.#onLost, this);
    this.#channel[method]("notice", this.#onNotice, this);
    this.#channel[method]("recovered", this.reading.add, this.reading);
    this.#channel[method]("stray", this.#onStray, this);
  }

  #start() {
    this.#remote = this.#switchboard.remoteFor(this.#monitor);
    this.#budget = new ReconnectBudget();
    this.#mistrusted = false;
    this.reading.add();
    this.#publish({ ...NO_SESSION, status: "connecting" });
    this.#keepReading(this.#remote);
  }

  #stop(lastError) {
    this.#remote?.close();
    this.#remote = null;
    this.reading.add([]);
    for (const throttle of Object.values(this.#throttles)) throttle.cancel();
    this.#values.forget();
    this.#publish({ status: "disconnected", strangerMac: null, lastError });
  }

  async #keepReading(remote) {
    while (remote === this.#remote) {
      const key = this.reading.take(
        this.#values.isOff || this.#state.strangerMac,
      );
      if (key) {
        // Values arrive by #onReply, and failures by #onLost.
        await this.#read(remote, key).catch(tolerate(() => true));
      } else {
        this.#budget.markHealthy();
        await this.reading.rest(() => this.#values.unsettledKeys);
      }
    }
  }

  async #read(remote, key) {
    if (key === IDENTITY) {
      const { mac, stranger } = await remote.identify({ urgent: false });
      if (remote !== this.#remote) return;
      if (stranger) this.#publish({ strangerMac: mac });
      return;
    }
    const query = { deviceId: this.#monitor.deviceId, key };
    const wasLeftOut = this.#channel.answers.isLeftOut(query);
    await remote.read(key, { urgent: false });
    if (!this.#channel.answers.isLeftOut(query)) return;

    this.#values.observe(key, null);
    this.#publish();
    if (wasLeftOut) return;
    // Tells a query that it does not know from a monitor that answers once per socket.
    await remote.read("power", { urgent: false, spaced: true });
    await remote.read("power", { urgent: false, spaced: true });
  }

  #onReply({ type, key, deviceId }, { value, problem }) {
    if (deviceId !== this.#monitor.deviceId) return;
    // Someone else, such as Power On, has reached a monitor that we had given up on.
    if (!this.#remote) this.#start();
    this.#watchingPower(() => {
      if (!PARAMS[key]) return;
      if (type === "query") {
        this.reading.tick(key);
        if (!this.#values.observe(key, value)) this.#report("notApplied");
      } else if (!problem) {
        this.#values.accept(key, value, this.#remote.busy);
        // Only the user sets values, so a fresh budget cannot feed a loop.
        this.#budget = new ReconnectBudget();
      }
    });
    this.#publish({ status: "connected" });
  }

  #onNotice({ power, overheating }) {
    if (power) this.#watchingPower(() => this.#values.announce("power", power));
    this.#publish(overheating && { overheating });
  }

  /** The replies before an extra one may each have answered the wrong query. */
  #onStray() {
    if (!this.#mistrusted) this.reading.add();
    this.#mistrusted = true;
  }

  #onLost(loss) {
    if (!this.#remote) return;
    const { code, command } = loss;
    const wentOff = this.#values.isShuttingDown && isLinkFailure(loss);
    const hungUp = wentOff && code === "dropped";
    const notOurs = command && command.deviceId !== this.#monitor.deviceId;
    if (notOurs || (!hungUp && this.#budget.allows(loss, this.#remote.busy))) {
      this.reading.add();
      this.#publish({ status: "disconnected" });
      this.#publish({ status: "connecting", strangerMac: null });
    } else {
      this.#stop(wentOff ? null : code);
    }
  }

  #watchingPower(update) {
    const wasOff = this.#values.isOff;
    update();
    if (wasOff && !this.#values.isOff) this.reading.add();
  }

  #publish(changes) {
    const state = { ...this.#state, ...changes };
    const values = state.strangerMac ? DEFAULT_VALUES : this.#values.shown;
    this.#state = { ...state, values };
    this.emit("change", this.#state);
  }
}
