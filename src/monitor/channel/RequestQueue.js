import MonitorError from "@/src/monitor/MonitorError";
import { onAbort } from "@/src/utils/async/signals";

/** Requests in the order of their arrival, with the urgent ones first. One has its turn at a time. */
export default class RequestQueue {
  // A request that is between two turns keeps its place, with null for its wait.
  #waits = new Map();
  #current = null;
  #failedId = null;

  /** The `{ request, spaced }` to serve now, if any. */
  get next() {
    if (this.#current) return null;
    const all = [...this.#waits.keys()];
    const others = all.filter(({ deviceId }) => deviceId !== this.#failedId);
    const requests = others.length > 0 ? others : all;
    return this.#waits.get(
      requests.find(({ urgent }) => urgent) ?? requests[0],
    );
  }

  wait(request, spaced) {
    if (this.#current === request) this.#current = null;
    const turn = new Promise((resolve, reject) => {
      this.#waits.set(request, { request, spaced, resolve, reject });
    });
    return turn.finally(
      onAbort(request.signal, () =>
        this.reject(new MonitorError("cancelled"), (one) => one === request),
      ),
    );
  }

  grantNext() {
    const { request, resolve } = this.next;
    this.#current = request;
    this.#waits.set(request, null);
    resolve();
  }

  /** Fails the wait of each request that passes `test`. */
  reject(error, test) {
    for (const [request, wait] of this.#waits) {
      if (!wait || !test(request)) continue;
      this.#waits.set(request, null);
      wait.reject(error);
    }
  }

  /** Fails one device ID's waits, and has it give way to one request of another ID. */
  failDevice(deviceId, error) {
    this.#failedId = deviceId;
    this.reject(error, (request) => request.deviceId === deviceId);
  }

  remove(request) {
    if (request.deviceId !== this.#failedId) this.#failedId = null;
    if (this.#current === request) this.#current = null;
    this.#waits.delete(request);
  }
}
