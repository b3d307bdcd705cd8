import { BUSY_MS } from "@/src/monitor/channel/Activity";
import { isPowerOff } from "@/src/monitor/protocol/commands";

const TRIES = 2;

const nameOf = ({ deviceId, key }) => `${deviceId} ${key}`;

/**
 * What each device has said on the present socket: a value, null for a query that it
 * would not answer, undefined for one not asked. Another panel may answer the next
 * socket, so only the queries that are left out outlast this one.
 */
export default class Answers {
  #heard = {};
  #misses = new Map();

  get(query) {
    return this.isLeftOut(query)
      ? null
      : this.#heard[query.deviceId]?.[query.key];
  }

  failedBefore(command) {
    return command.type === "query" && this.get(command) === null;
  }

  record(command, { value, problem }) {
    const heard = (this.#heard[command.deviceId] ??= {});
    if (command.type === "query") {
      heard[command.key] = value;
      this.#misses.delete(nameOf(command));
    } else if (!problem) {
      // A parameter that can be set gets one more chance to be read.
      const misses = this.#misses.get(nameOf(command));
      if (misses) misses.until = 0;
      // "On" is believed only once it has been read.
      if (command.key === "power")
        heard.power = isPowerOff(command) ? "off" : undefined;
    }
  }

  doubtPowerUnless(power) {
    for (const heard of Object.values(this.#heard))
      if (heard.power && heard.power !== power) heard.power = undefined;
  }

  forgetSocket() {
    this.#heard = {};
  }

  /** Makes what it would not say worth asking again, unless that is left out for good. */
  forgetFailures() {
    for (const heard of Object.values(this.#heard))
      for (const key in heard) if (heard[key] === null) delete heard[key];
    for (const [name, { until }] of this.#misses)
      if (until < Infinity) this.#misses.delete(name);
  }

  /** Each miss costs a socket, so a query is soon left out: for good, or only `forNow`. */
  noteUnanswered(command, forNow) {
    if (command.type !== "query" || command.key === "power") return;
    this.#misses.set(nameOf(command), {
      count: (this.#misses.get(nameOf(command))?.count ?? 0) + 1,
      until: forNow ? Date.now() + BUSY_MS : Infinity,
    });
  }

  isLeftOut(query) {
    const misses = this.#misses.get(nameOf(query));
    return misses?.count >= TRIES && Date.now() < misses.until;
  }

  includeAll() {
    this.#misses.clear();
  }
}
