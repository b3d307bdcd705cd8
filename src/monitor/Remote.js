import { isStranger, nextQuestion } from "@/src/monitor/identity";
import MonitorError, {
  isLostReply,
  tolerate,
} from "@/src/monitor/MonitorError";
import {
  keyCommand,
  messageCommand,
  queryCommand,
  restartCommand,
  setCommand,
} from "@/src/monitor/protocol/commands";
import { PARAMS } from "@/src/monitor/protocol/params";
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
  #closing = new AbortController();

  constructor(channel, monitor) {
    this.#channel = channel;
    this.monitor = monitor;
    channel.hold(this);
  }

  /** Whether the monitor may still be at work on a change of power or input. */
  get busy() {
    return this.#channel.pacer.busy;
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
    const leftOut = () => this.#channel.answers.isLeftOut(command);
    if (leftOut()) return null;
    return this.#send(command, options).catch(
      tolerate(
        (error) =>
          NO_VALUE.includes(error.code) || (isLostReply(error) && leftOut()),
        null,
      ),
    );
  }

  async write(key, value) {
    const command = setCommand(this.monitor.deviceId, key, value);
    try {
      await this.#send(command);
    } catch (error) {
      const inDoubt = isLostReply(error) || error.code === "unreadable";
      if (!(
        inDoubt &&
        PARAMS[key].readable &&
        (await this.#tookEffect(command))
      ))
        throw error;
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
    return {
      mac: this.#heard("wiredMac") ?? null,
      stranger: isStranger(this.#heard, this.monitor.mac),
    };
  }

  async verify() {
    if ((await this.identify()).stranger) throw new MonitorError("stranger");
  }

  #heard = (key) =>
    this.#channel.answers.get({ deviceId: this.monitor.deviceId, key });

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
    if (this.#heard("power") === "off") throw new MonitorError("standby");
    return this.#heard("power") === undefined ? "power" : null;
  }

  #beforeChanging() {
    const { mac } = this.monitor;
    if (isStranger(this.#heard, mac)) throw new MonitorError("stranger");
    if (mac) return nextQuestion(this.#heard, mac);
    return this.#heard("power") === undefined ? "power" : null;
  }

  async #tookEffect({ key, value, slow }) {
    for (;;) {
      const actual = await this.read(key).catch(tolerate(isLostReply));
      if (actual === value) return true;
      if (!slow || !this.busy) return false;
      await this.pause(READ_BACK_MS);
    }
  }
}
