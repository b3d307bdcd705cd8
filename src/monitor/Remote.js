import { PARAMS } from "@/constants/params";
import { isStranger, nextQuestion } from "@/src/monitor/identity";
import MonitorError, {
  isLostReply,
  tolerate,
} from "@/src/monitor/MonitorError";
import {
  isPowerOff,
  keyCommand,
  messageCommand,
  queryCommand,
  restartCommand,
  setCommand,
} from "@/src/monitor/protocol/commands";
import { pause } from "@/src/utils/async/waits";

const NO_VALUE = ["refused", "unreadable", "standby"];
const READ_BACK_MS = 500;

/**
 * What can be asked of one monitor. It holds the monitor's channel until closed, and
 * keeps two rules on every socket: only power is read in standby, and nothing is changed
 * on a panel with another MAC.
 */
export default class Remote {
  #channel;
  #onMac;
  #closing = new AbortController();
  #lastWrites = {};

  /** `onMac` gets the monitor and its MAC, on finding one that its record lacks. */
  constructor(channel, monitor, onMac) {
    this.#onMac = onMac;
    this.#channel = channel;
    this.monitor = monitor;
    channel.hold(this);
  }

  /** Whether the monitor may still be at work on a change of power or input. */
  get busy() {
    return this.#channel.activity.busy;
  }

  /** Whether it has had a Power Off that it has not yet been seen to finish. */
  get switchingOff() {
    return this.#channel.activity.switchingOff;
  }

  close() {
    this.#closing.abort();
    this.#channel.release(this);
  }

  /** A wait that ends when the remote is closed. */
  pause(ms) {
    return pause(ms, this.#closing.signal);
  }

  /** A parameter or a fact, or null if the monitor won't say. */
  async read(key, options) {
    const command = queryCommand(this.monitor.deviceId, key);
    if (this.#isLeftOut(key)) return null;
    const wontSay = (error) =>
      NO_VALUE.includes(error.code) ||
      (isLostReply(error) && this.#isLeftOut(key));
    return this.#send(command, options).catch(tolerate(wontSay, null));
  }

  /** A reply that is lost or garbled is no failure if the value reads back. */
  async write(key, value) {
    const command = setCommand(this.monitor.deviceId, key, value);
    this.#lastWrites[key] = command;
    try {
      await this.#send(command);
    } catch (error) {
      const inDoubt = isLostReply(error) || error.code === "unreadable";
      if (!inDoubt || !PARAMS[key].readable) throw error;
      if (!(await this.#tookEffect(command))) throw error;
    }
  }

  press(menuKey) {
    return this.#send(keyCommand(this.monitor.deviceId, menuKey));
  }

  show(text) {
    return this.#send(messageCommand(this.monitor.deviceId, text));
  }

  restart() {
    return this.#send(restartCommand(this.monitor.deviceId));
  }

  /** The panel's wired MAC, if it tells, and whether it is another than the saved one. */
  async identify(options) {
    // A query that goes unanswered costs the socket, and with it the answers before.
    for (let asked = 0; asked < 8; asked += 1) {
      const question = nextQuestion(this.#heard, this.monitor.mac);
      if (!question) break;
      await this.read(question, options);
    }
    const mac = this.#heard("wiredMac") ?? null;
    if (mac && !this.monitor.mac) this.#onMac(this.monitor, mac);
    return { mac, stranger: isStranger(this.#heard, this.monitor.mac) };
  }

  async verify() {
    if ((await this.identify()).stranger) throw new MonitorError("stranger");
  }

  #heard = (key) =>
    this.#channel.answers.get({ deviceId: this.monitor.deviceId, key });

  #isLeftOut = (key) =>
    this.#channel.answers.isLeftOut({ deviceId: this.monitor.deviceId, key });

  #send(command, { urgent = true, spaced = false } = {}) {
    return this.#channel.send(this.#guarded(command), {
      holder: this,
      urgent,
      spaced,
    });
  }

  #guarded(command) {
    const first = () => {
      const key =
        command.type === "query"
          ? this.#beforeReading(command)
          : this.#beforeChanging();
      return key && this.#guarded(queryCommand(this.monitor.deviceId, key));
    };
    return { ...command, first };
  }

  #beforeReading({ key }) {
    if (key === "power") return null;
    if (this.#isLeftOut(key)) throw new MonitorError("unreadable");
    if (this.#heard("power") === "off") throw new MonitorError("standby");
    return this.#heard("power") === undefined ? "power" : null;
  }

  #beforeChanging() {
    const { mac } = this.monitor;
    if (isStranger(this.#heard, mac)) throw new MonitorError("stranger");
    if (mac) return nextQuestion(this.#heard, mac);
    return this.#heard("power") === undefined ? "power" : null;
  }

  async #tookEffect(command) {
    const { key, value, slow } = command;
    // In Eco standby there is nothing left to read back from.
    const wentOff = () =>
      isPowerOff(command) && this.#channel.activity.power === "off";
    const passing = (error) => isLostReply(error) || wentOff();
    while (!wentOff()) {
      if (this.#lastWrites[key] !== command)
        throw new MonitorError("cancelled");
      if ((await this.read(key).catch(tolerate(passing))) === value) break;
      if (!slow || !this.busy) return false;
      await this.pause(READ_BACK_MS);
    }
    return true;
  }
}
