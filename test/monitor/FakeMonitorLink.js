import EventEmitter from "eventemitter3";

import MonitorError from "@/src/monitor/MonitorError";
import { PARAMS } from "@/constants/params";

const REPLY_MS = 10;
const REPLY_TIMEOUT_MS = 1500;

/** What the app's successive FakeMonitorLinks share. Tests change it at will. */
export const fakeMonitor = ({ values, ...rest } = {}) => ({
  // prettier-ignore
  values: {
    power: "on", videoMute: false, input: "hdmi1", volume: 20, mute: false, brightness: 70,
    contrast: 48, soundMode: "movie", pictureMode: "dicom", colorTemp: "warm", aspect: "16x9",
    ...values,
  },
  /** Parameters whose commands get "F", and those whose commands get no reply. */
  refuses: [],
  ignores: [],
  /** How many connects fail before it starts listening. */
  listensAfter: 0,
  connects: [],
  lines: [],
  wakes: [],
  links: new Set(),
  ...rest,
});

function answer({ values, refuses, ignores }, body) {
  const [opcode, code] = body.split(" ");
  const spec = Object.values(PARAMS).find(
    ({ getTemplate, setTemplate }) =>
      getTemplate === body || setTemplate === `${opcode} {value}`,
  );
  if (!spec || refuses.includes(spec.key)) return "F";
  const { key, codes } = spec;
  if (ignores.includes(key)) return null;
  if (spec.getTemplate === body) {
    const entry = codes?.find(({ value }) => value === values[key]);
    return `OK${entry ? entry.read : values[key]}`;
  }
  if (body === "00 1" && values.videoMute) return "F";
  const entry = codes?.find(({ set }) => set === Number(code));
  values[key] = entry ? entry.value : Number(code);
  return "P";
}

/** A MonitorLink with no socket: it answers from its monitor's map of values. */
export default class FakeMonitorLink extends EventEmitter {
  #monitor;
  #failure = null;
  #waiter = null;

  constructor(monitor = fakeMonitor()) {
    super();
    this.#monitor = monitor;
  }

  async connect(host, port, timeoutMs) {
    const { connects, listensAfter, links } = this.#monitor;
    if (this.#failure) throw this.#failure;
    const attempt = connects.push({ host, port, timeoutMs, at: Date.now() });
    if (attempt <= listensAfter)
      await this.#after(timeoutMs, () => this.#fail("unreachable"));
    await this.#after(REPLY_MS, () => links.add(this));
  }

  async send(line) {
    if (this.#failure) throw this.#failure;
    if (this.#waiter) throw new Error(`Sent before the last reply: ${line}`);
    this.#monitor.lines.push(line);
    const reply = answer(this.#monitor, line.slice("~00".length));
    return reply
      ? this.#after(REPLY_MS, () => reply)
      : this.#after(REPLY_TIMEOUT_MS, () => this.#fail("silent"));
  }

  async close() {
    this.#monitor.links.delete(this);
    this.#fail("cancelled");
  }

  async wake(mac, broadcast, port) {
    this.#monitor.wakes.push({ mac, broadcast, port });
  }

  /** Closes from the monitor's side. */
  drop() {
    this.#fail("dropped");
  }

  #after(ms, result) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        resolve(result());
        this.#waiter = null;
      }, ms);
      this.#waiter = { reject, timer };
    });
  }

  #fail(code) {
    this.#failure ??= new MonitorError(code);
    clearTimeout(this.#waiter?.timer);
    this.#waiter?.reject(this.#failure);
    if (this.#monitor.links.delete(this)) this.emit("close", this.#failure);
  }
}
