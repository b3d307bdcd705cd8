import { isPowerOff } from "@/src/monitor/protocol/commands";

/**
 * What each device has said on the present socket: a value, null for a query that it
 * would not answer, undefined for one not asked. Another panel may answer the next
 * socket, so only the queries that are left out outlast this one.
 */
export default class Answers {
  #heard = {};
  #leftOut = {};

  get({ deviceId, key }) {
    return this.isLeftOut({ deviceId, key })
      ? null
      : this.#heard[deviceId]?.[key];
  }

  record(command, { value, problem }) {
    const heard = (this.#heard[command.deviceId] ??= {});
    if (command.type === "query") {
      heard[command.key] = value;
    } else if (!problem) {
      this.#leftOut[command.deviceId]?.delete(command.key);
      // "On" is believed only once it has been read.
      if (command.key === "power")
        heard.power = isPowerOff(command) ? "off" : undefined;
    }
  }

  forgetPower() {
    for (const heard of Object.values(this.#heard)) heard.power = undefined;
  }

  forgetSocket() {
    this.#heard = {};
  }

  leaveOut({ deviceId, key }) {
    (this.#leftOut[deviceId] ??= new Set()).add(key);
  }

  isLeftOut({ deviceId, key }) {
    return Boolean(this.#leftOut[deviceId]?.has(key));
  }

  includeAll() {
    this.#leftOut = {};
  }
}
