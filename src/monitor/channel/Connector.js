import { now } from "@/src/utils/async/clock";
import { pause, within } from "@/src/utils/async/waits";

const CLOSE_LIMIT_MS = 500;
// A monitor that takes one client needs a moment to notice that the last has left.
const RECONNECT_GAP_MS = 100;

/** Connects one link after another to an address, so that the monitor never sees two at once. */
export default class Connector {
  #endpoint;
  #connected = null;
  #closing = new Set();
  #closedAt = -Infinity;

  constructor({ host, port }) {
    this.#endpoint = { host, port };
  }

  async connect(link, timeoutMs) {
    await this.closed();
    const gapMs = this.#closedAt + RECONNECT_GAP_MS - now();
    if (gapMs > 0) await pause(gapMs);
    await link.connect(this.#endpoint.host, this.#endpoint.port, timeoutMs);
    this.#connected = link;
  }

  close(link) {
    if (link === this.#connected) this.#closedAt = now();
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
}
