import EventEmitter from "eventemitter3";

import Connection from "@/src/monitor/link/Connection";
import WakeSender from "@/src/monitor/link/WakeSender";
import MonitorError from "@/src/monitor/MonitorError";
import ReplyReader from "@/src/monitor/protocol/ReplyReader";

export const REPLY_TIMEOUT_MS = 1500;
const BYTES_PER_COMMAND_LIMIT = 8192;
// A timeout or a missing host, as Android and Node word them. Any other failure is the phone's.
const NO_HOST = /after \d+ms$|timed ?out|EHOST|No route|Host unreachable/i;

/**
 * One connection to a monitor, over any sockets shaped like Node's. Emits "notice", "stray"
 * and "noise" for unasked lines, and "close" with the cause when an open link fails.
 */
export default class MonitorLink extends EventEmitter {
  #services;
  #wakeSender;
  #reader = new ReplyReader();
  #connection = null;
  #open = false;
  #failure = null;
  #waiter = null;
  #silenceTimer = null;
  #bytes = 0;
  #heardMonitor = false;
  #greeting = "";

  constructor({ tcp, udp, network }) {
    super();
    this.#services = { tcp, network };
    this.#wakeSender = new WakeSender({ udp, network });
  }

  async connect(host, port, timeoutMs) {
    const { network } = this.#services;
    const { local, address, pinWifi } = await network.read();
    if (!local) throw new MonitorError("offline");
    try {
      await this.#await(timeoutMs, "unreachable", () =>
        this.#dial({ host, port, connectTimeout: timeoutMs }, pinWifi),
      );
    } catch (cause) {
      if (cause.code !== "unreachable") throw cause;
      // A timeout says nothing of the monitor if the phone's network changed meanwhile.
      const after = await network.read();
      const unchanged = after.local && after.address === address;
      throw unchanged ? cause : new MonitorError("offline", { cause });
    }
  }

  /** How the monitor ends its values: "CR", "CRLF" and so on, "none", or null until it is known. */
  get lineEnding() {
    return this.#reader.lineEnding;
  }

  /** Resolves to the reply line. A timeout ends the link: a late reply would answer the next. */
  send(line) {
    return this.#await(REPLY_TIMEOUT_MS, "silent", () => {
      this.#bytes = 0;
      this.#reader.echo = line;
      this.#connection.write(`${line}\r`);
    });
  }

  /** Takes effect at once. The promise tells when the socket is gone. */
  async close() {
    this.#open = false;
    this.#fail("cancelled");
    await this.#connection?.closed;
  }

  wake(mac, broadcast, port) {
    return this.#wakeSender.wake(mac, broadcast, port);
  }

  #await(timeoutMs, code, start) {
    return new Promise((resolve, reject) => {
      if (this.#failure) throw this.#failure;
      const timer = setTimeout(() => {
        this.#endLine();
        if (this.#waiter) this.#fail(code);
      }, timeoutMs);
      this.#waiter = { resolve, reject, timer };
      try {
        start();
      } catch (error) {
        this.#fail(this.#open ? "dropped" : "noSocket", error);
      }
    });
  }

  #takeWaiter() {
    const waiter = this.#waiter;
    this.#waiter = null;
    clearTimeout(waiter?.timer);
    return waiter;
  }

  #dial(options, pinWifi) {
    const pinned = pinWifi ? { ...options, interface: "wifi" } : options;
    this.#connection = new Connection(this.#services.tcp, pinned, {
      onData: (bytes) => this.#receive(bytes),
      onConnect: () => {
        this.#open = true;
        this.#takeWaiter().resolve();
      },
      onEnd: (error) => {
        this.#endLine();
        // Native errors have a message and no code. A VPN forbids choosing the Wi-Fi.
        if (this.#open || !error) this.#fail("dropped", error);
        else if (/refused/i.test(error.message)) this.#fail("blocked", error);
        else if (pinWifi && /EPERM|unreachable/.test(error.message))
          this.#dial(options, false);
        else
          this.#fail(
            NO_HOST.test(error.message) ? "unreachable" : "noSocket",
            error,
          );
      },
    });
  }

  #receive(bytes) {
    clearTimeout(this.#silenceTimer);
    this.#bytes += bytes.length;
    if (this.#bytes > BYTES_PER_COMMAND_LIMIT) {
      this.#fail("notMonitor");
      return;
    }
    this.#deliver(this.#reader.push(bytes));
    const { silenceMs } = this.#reader;
    if (silenceMs && !this.#failure)
      this.#silenceTimer = setTimeout(() => this.#endLine(), silenceMs);
  }

  /** Some monitors end a line with nothing but silence or a close. */
  #endLine() {
    if (this.#reader.peek().some(({ noise }) => !noise))
      this.#deliver(this.#reader.flush());
  }

  #deliver(messages) {
    for (const { reply, notice, noise, remainder } of messages) {
      if (!noise) this.#heardMonitor = true;
      else if (!this.#heardMonitor) this.#greeting += noise;

      if (noise) this.emit("noise", noise);
      if (notice) this.emit("notice", notice);
      if (remainder) this.emit("stray", remainder);
      if (!reply) continue;
      if (this.#open && this.#waiter) this.#takeWaiter().resolve(reply);
      else this.emit("stray", reply);
    }
  }

  /** Whether the device has spoken, and said nothing that a monitor would. */
  #seemsForeign() {
    const said = this.#greeting + (this.#reader.peek().at(-1)?.noise ?? "");
    return !this.#heardMonitor && said !== "" && !/optoma/i.test(said);
  }

  #fail(code, cause) {
    if (this.#failure) return;
    const wasOpen = this.#open;
    this.#open = false;
    const failure = new MonitorError(code, { cause });
    this.#failure =
      wasOpen && this.#seemsForeign()
        ? new MonitorError("notMonitor", { cause: failure })
        : failure;
    clearTimeout(this.#silenceTimer);
    this.#connection?.close();
    this.#takeWaiter()?.reject(this.#failure);
    if (wasOpen) this.emit("close", this.#failure);
  }
}
