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
  #everAnswered = false;
  #exchange = null;
  #closing = new Set();
  #closedAt = -Infinity;

  constructor({ host, port }, newLink) {
    super();
    this.#endpoint = { host, port };
    this.#newLink = newLink;
  }

  get isOpen() {
    return this.#open;
  }

  /** Gives `{ error }` if it fails. */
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
    link.on("close", (error) => {
      if (this.#exchange) this.#exchange.error = error;
      else this.emit("close", this.#failed(error));
    });
    const { host, port } = this.#endpoint;
    const connecting = link.connect(host, port, CONNECT_TIMEOUT_MS);
    return this.#outcome(link, connecting, () => {
      this.#open = true;
      this.#note("*", "open");
    });
  }

  /** Gives `{ reply }` or `{ error }`, or both if the link failed right behind its reply. */
  send(text) {
    this.#note(">", text);
    return this.#outcome(this.#link, this.#link.send(text), (reply) => {
      this.#note("<", reply);
      this.answered = true;
      this.#everAnswered = true;
    });
  }

  close(cause = "closed") {
    const link = this.#link;
    if (!link) return;
    if (this.#open) this.#closedAt = Date.now();
    this.#link = null;
    this.#open = false;
    this.#note("*", cause);
    link.removeAllListeners();
    const closing = link.close().then(() => this.#closing.delete(closing));
    this.#closing.add(closing);
  }

  /** Waits until every closed socket is gone. One that takes too long is given up on. */
  async closed() {
    const awaited = [...this.#closing];
    if (awaited.length > 0) await within(CLOSE_LIMIT_MS, Promise.all(awaited));
    for (const closing of awaited) this.#closing.delete(closing);
  }

  // A link's "close" can overtake its promise, so the two are reported together.
  async #outcome(link, pending, onSuccess) {
    const exchange = {};
    this.#exchange = exchange;
    try {
      exchange.reply = await pending;
      if (link === this.#link) onSuccess(exchange.reply);
    } catch (error) {
      exchange.error = error;
    }
    this.#exchange = null;
    if (link !== this.#link) return { error: new MonitorError("cancelled") };
    const { reply, error } = exchange;
    return { reply, error: error && this.#failed(error) };
  }

  #failed(error) {
    // A monitor that greets and then stalls seems foreign, until it is known better.
    const symptom = this.#everAnswered && error.details?.symptom;
    const failure = symptom ? new MonitorError(symptom) : error;
    this.close(failure.code);
    return failure;
  }

  #note(mark, text) {
    this.log.push({ at: Date.now(), mark, text });
    if (this.log.length > LOG_LIMIT) this.log.shift();
  }
}
