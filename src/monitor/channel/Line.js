import EventEmitter from "eventemitter3";

import MonitorError from "@/src/monitor/MonitorError";
import { pause, within } from "@/src/utils/async/waits";

const CONNECT_TIMEOUT_MS = 3000;
const CLOSE_LIMIT_MS = 500;
// A monitor that takes one client needs a moment to notice that the last has left.
const REDIAL_MS = 100;
const LOG_LIMIT = 200;

/**
 * One link after another to an address, never two at once, and a log of their traffic.
 * Passes on the open link's "notice" and "stray", and emits "close" if it fails idle.
 */
export default class Line extends EventEmitter {
  log = [];
  /** Whether the latest link has had any reply. */
  answered = false;
  #endpoint;
  #newLink;
  #link = null;
  #open = false;
  #sending = false;
  #closing = null;
  #closedAt = -Infinity;

  constructor({ host, port }, newLink) {
    super();
    this.#endpoint = { host, port };
    this.#newLink = newLink;
  }

  get isOpen() {
    return this.#open;
  }

  async open() {
    const link = this.#newLink();
    this.#link = link;
    this.answered = false;
    await this.closed();
    const rest = this.#closedAt + REDIAL_MS - Date.now();
    if (rest > 0) await pause(Math.min(rest, REDIAL_MS));

    for (const event of ["notice", "stray"]) {
      link.on(event, (text) => {
        this.#note("<", text);
        this.emit(event, text);
      });
    }
    const { host, port } = this.#endpoint;
    await this.#using(link, () => link.connect(host, port, CONNECT_TIMEOUT_MS));
    if (link !== this.#link) throw new MonitorError("cancelled");
    this.#open = true;
    this.#note("*", "open");
    link.on("close", (error) => {
      // A send in flight reports the failure itself.
      if (this.#sending) return;
      this.close(error.code);
      this.emit("close", error);
    });
  }

  async send(text) {
    const link = this.#link;
    this.#note(">", text);
    this.#sending = true;
    try {
      const reply = await this.#using(link, () => link.send(text));
      if (link !== this.#link) throw new MonitorError("cancelled");
      this.#note("<", reply);
      this.answered = true;
      return reply;
    } finally {
      this.#sending = false;
    }
  }

  close(cause = "closed") {
    const link = this.#link;
    if (!link) return;
    if (this.#open) this.#closedAt = Date.now();
    this.#link = null;
    this.#open = false;
    this.#note("*", cause);
    link.removeAllListeners();
    this.#closing = link.close();
  }

  /** Waits, within a bound, until the last socket is gone. */
  async closed() {
    if (this.#closing) await within(CLOSE_LIMIT_MS, this.#closing);
  }

  async #using(link, action) {
    try {
      return await action();
    } catch (error) {
      if (link !== this.#link) throw new MonitorError("cancelled");
      this.close(error.code);
      throw error;
    }
  }

  #note(mark, text) {
    this.log.push({ at: Date.now(), mark, text });
    if (this.log.length > LOG_LIMIT) this.log.shift();
  }
}
