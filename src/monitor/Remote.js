import MonitorError, {
  attempt,
  hasCode,
  isMonitorError,
  tolerate,
} from "@/src/monitor/MonitorError";
import {
  keyCommand,
  messageCommand,
  queryCommand,
  restartCommand,
  setCommand,
} from "@/src/monitor/protocol/commands";
import { leavesInDoubt, retryInMs } from "@/src/monitor/retry";
import { now } from "@/src/utils/async/clock";
import { pause } from "@/src/utils/async/waits";

// Power, two MACs, a read-back and the command itself, each with a few replies that are not believed.
const EXCHANGES_PER_TRY = 16;

const givesNoValue = hasCode("refused", "unreadable", "standby", "leftOut");

/**
 * What can be asked of one monitor, until the signal aborts. It keeps two rules on every
 * socket: only power is read in standby, and nothing is changed on a panel with another MAC.
 */
export default class Remote {
  /** How many of its changes the monitor has taken, or may have. */
  changesSent = 0;
  #registry;
  #channel;

  constructor(registry, monitor, signal) {
    this.#registry = registry;
    this.#channel = registry.channelTo(monitor);
    this.panel = registry.stateOf(monitor);
    this.monitor = monitor;
    this.signal = signal;
  }

  /** The MAC last heard at the monitor's address, if that is another panel's. */
  get otherMac() {
    return this.#registry.otherMacAt(this.monitor);
  }

  /**
   * A parameter or a fact, or null if the monitor won't say. A read that is not `urgent` lets
   * taps go first, and a `poll`, which nobody waits for, also keeps the gap between commands.
   */
  read(key, options) {
    const query = queryCommand(this.monitor.deviceId, key);
    return this.#request(query, options).catch(tolerate(givesNoValue, null));
  }

  /** Resolves when the monitor has taken the value, which does not say that it has applied it. */
  write(key, value) {
    return this.#request(setCommand(this.monitor.deviceId, key, value));
  }

  press(menuKey) {
    return this.#request(keyCommand(this.monitor.deviceId, menuKey));
  }

  show(text) {
    return this.#request(messageCommand(this.monitor.deviceId, text));
  }

  restart() {
    return this.#request(restartCommand(this.monitor.deviceId));
  }

  /** Asks what tells this panel from another, and reports a MAC that the monitor's record lacks. */
  async identify(options) {
    const { identity, queries } = this.panel;
    for (const key of ["wiredMac", "wifiMac"]) {
      const isNeeded = identity.questionsFor(this.monitor.mac).includes(key);
      if (isNeeded && queries.needsAsking(key)) await this.read(key, options);
    }
    const mac =
      !queries.needsAsking("wiredMac") && this.panel.values.read.wiredMac;
    if (mac && !this.monitor.mac && !this.otherMac)
      this.#registry.emit("mac", this.monitor, mac);
    return mac || null;
  }

  async verify() {
    await this.identify();
    this.#refuseOtherPanel();
  }

  /** Tells whether a connection opens within `connectMs`. A no says nothing of the monitor. */
  async connectsWithin(connectMs) {
    const request = this.#newRequest({ urgent: true, connectMs });
    const turn = attempt(this.#channel.turn(request), isMonitorError);
    const { error } = await turn.finally(() => this.#channel.leave(request));
    return !error;
  }

  #refuseOtherPanel() {
    // In standby a panel cannot tell its MAC, so the last one heard here has to decide.
    const inStandby = this.panel.power.phase === "standby";
    if (this.otherMac)
      throw new MonitorError(inStandby ? "maybeOtherPanel" : "otherPanel");
  }

  #newRequest(traits) {
    return { deviceId: this.monitor.deviceId, signal: this.signal, ...traits };
  }

  async #request(command, { poll = false, urgent = !poll } = {}) {
    const { power, queries, values } = this.panel;
    // Asking for a MAC that was refused costs no socket, so the guard does it before each change.
    if (command.type !== "query" && this.monitor.mac && !values.read.wiredMac)
      queries.reopen("wiredMac");
    const [startedAt, shutdowns] = [now(), power.shutdowns];
    const request = this.#newRequest({
      command,
      urgent,
      poll,
      sends: 0,
      failures: 0,
      wasBusy: power.isBusy,
      doubt: null,
    });
    try {
      for (;;) {
        const { sends } = request;
        const { value, error } = await attempt(
          this.#try(request),
          isMonitorError,
        );
        if (!error) return value;

        const wasSent = request.sends > sends;
        request.failures += 1;
        if (wasSent && command.type === "set" && leavesInDoubt(error))
          request.doubt = error;
        const ageMs = now() - startedAt;
        const wentOff = power.shutdowns > shutdowns;
        const history = { ...request, wasSent, ageMs, wentOff };
        const waitMs = retryInMs(history, error, this.panel);
        // A monitor that is at work on the first send may refuse the second.
        if (waitMs === null)
          throw (error.code === "refused" && request.doubt) || error;
        if (waitMs === 0) continue;
        this.#channel.leave(request);
        await pause(waitMs, this.signal);
      }
    } finally {
      this.#channel.leave(request);
    }
  }

  /** Sends the command, behind the queries that this socket must answer first. */
  async #try(request) {
    const { command, poll, failures, doubt } = request;
    const isRetry = failures > 0 || this.panel.link.name === "failed";
    const spaced =
      poll || isRetry || this.monitor.paced || command.type === "action";
    for (let count = 0; count < EXCHANGES_PER_TRY; count += 1) {
      await this.#channel.turn(request, spaced);
      if (this.signal.aborted) throw new MonitorError("cancelled");
      const key = this.#queryAheadOf(request);
      const readBack = this.panel.values.read[command.readBack];
      if (!key && doubt && readBack === command.value) return readBack;

      const result = await (key
        ? this.#channel.send(queryCommand(command.deviceId, key))
        : this.#send(request));
      if (!result) continue;
      // The link can fail right behind a reply.
      if (key && this.panel.link.error) throw this.panel.link.error;
      if (key) continue;
      if (result.problem) throw new MonitorError(result.problem);
      return result.value;
    }
    throw new MonitorError("unreadable");
  }

  async #send(request) {
    const isChange = request.command.type !== "query";
    request.sends += 1;
    if (isChange) this.changesSent += 1;
    const result = await this.#channel.send(request.command, request.poll);
    if (isChange && result.problem === "refused") this.changesSent -= 1;
    return result;
  }

  /** The key to read before the request's command, if any. Throws if the command must not go. */
  #queryAheadOf({ command: { type, key, readBack }, doubt }) {
    const { queries, power, identity } = this.panel;
    const firstToAsk = (...keys) =>
      keys.find((each) => each && queries.needsAsking(each));
    if (type === "query" && key === "power") return null;
    if (firstToAsk("power")) return "power";
    const inStandby = power.phase === "standby";

    if (type === "query") {
      if (inStandby) throw new MonitorError("standby");
      if (!queries.mayAsk(key)) throw new MonitorError("leftOut");
      // A MAC has a shape of its own, so it shows that replies are in step again.
      const needsMarker = !this.#channel.inStep && key !== "wiredMac";
      return needsMarker && firstToAsk("wiredMac");
    }
    const question =
      !inStandby && firstToAsk(...identity.questionsFor(this.monitor.mac));
    if (question) return question;
    this.#refuseOtherPanel();
    return doubt && !inStandby && firstToAsk(readBack);
  }
}
