import EventEmitter from "eventemitter3";

import Channel from "@/src/monitor/channel/Channel";
import { isCancelled, isMonitorError } from "@/src/monitor/MonitorError";
import PanelState from "@/src/monitor/panel/PanelState";
import { findingFrom } from "@/src/monitor/panel/status";
import { withChildSignal } from "@/src/utils/async/signals";
import { otherWithSame, withSame } from "@/src/utils/monitors/matching";
import { endpointOf } from "@/src/utils/network/address";

/**
 * Has one Channel for each address, so that a monitor never sees two sockets, and one
 * PanelState for each device ID there, which it tells what happens on the channel. Emits:
 * - "finding" (monitor, finding) for the list
 * - "mac" (monitor, mac) with a MAC that the monitor's record lacks
 * - "paced" (endpoint) for one that has proved to need a gap between commands
 * - "bug" (error) for an error that is not a MonitorError
 */
export default class PanelRegistry extends EventEmitter {
  #endpoints = new Map();
  #newLink;
  #wakeLink;
  #savedMonitors;

  constructor(newLink, savedMonitors = () => []) {
    super();
    this.#newLink = newLink;
    this.#wakeLink = newLink();
    this.#savedMonitors = savedMonitors;
  }

  channelTo(monitor) {
    return this.#endpointOf(monitor).channel;
  }

  stateOf(monitor) {
    const { panels } = this.#endpointOf(monitor);
    if (!panels.has(monitor.deviceId)) {
      // Two records may have this address, and only one of them may know of another panel.
      const findings = withSame(
        "address",
        monitor,
        this.#savedMonitors(),
      ).flatMap(({ finding }) => finding ?? []);
      const finding = findings.find(({ otherMac }) => otherMac) ?? findings[0];
      panels.set(monitor.deviceId, new PanelState(finding));
    }
    return panels.get(monitor.deviceId);
  }

  /** The MAC last heard at a monitor's address, if that is another panel's, or null. */
  otherMacAt(monitor) {
    const panel = this.stateOf(monitor);
    if (monitor.mac && panel.isBeingIdentified) return null;
    const isTaken = (mac) =>
      otherWithSame("mac", { id: monitor.id, mac }, this.#savedMonitors());
    return panel.identity.otherMacThan(monitor.mac, isTaken);
  }

  reportFinding(monitor) {
    const finding = findingFrom(
      this.stateOf(monitor),
      this.otherMacAt(monitor),
    );
    if (finding) this.emit("finding", monitor, finding);
  }

  /** Logs why something that the user asked for came to nothing. */
  reportFailure(monitor, what, error) {
    if (!isMonitorError(error)) this.emit("bug", error);
    else if (!isCancelled(error))
      this.channelTo(monitor).log.addFailure(what, error);
  }

  /** Runs `work` with the monitor's socket held, and leaves none behind however it ends. */
  async withSocket(monitor, signal, work) {
    const channel = this.channelTo(monitor);
    try {
      return await withChildSignal(signal, (held) => {
        channel.hold(held);
        return work().finally(() => this.reportFinding(monitor));
      });
    } finally {
      if (!signal.aborted) await channel.closed();
    }
  }

  wake(mac, address, port) {
    return this.#wakeLink.wake(mac, address, port);
  }

  #endpointOf({ host, port }) {
    const name = endpointOf({ host, port });
    if (!this.#endpoints.has(name))
      this.#endpoints.set(name, this.#newEndpoint({ host, port }));
    return this.#endpoints.get(name);
  }

  #newEndpoint(endpoint) {
    const channel = new Channel(endpoint, this.#newLink);
    const panels = new Map();
    channel
      .on("reply", (command, result) =>
        panels.get(command.deviceId).noteReply(command, result),
      )
      .on("unconfirmedReply", ({ deviceId }) =>
        panels.get(deviceId).link.noteUnconfirmedReply(),
      )
      .on("unanswered", (command) =>
        panels.get(command.deviceId).noteUnanswered(command),
      )
      .on("lost", (error, command) =>
        panels.forEach((panel, deviceId) => {
          if (
            error.code === "unreachable" &&
            panel.power.isOff &&
            this.#isShared(endpoint, panels)
          )
            panel.power.forgetShutdown();
          if (command && command.deviceId !== deviceId)
            panel.queries.forgetSocket();
          else panel.noteLoss(error, command);
        }),
      )
      .on("notice", (notice) => {
        const isShared = notice.power && this.#isShared(endpoint, panels);
        for (const panel of panels.values()) {
          if (isShared) panel.noteSharedNotice(notice);
          else panel.noteNotice(notice);
        }
      })
      .on("shifted", () => panels.forEach((panel) => panel.emit("outdated")))
      .on("released", () => panels.forEach((panel) => panel.noteReleased()))
      .on("paced", () => this.emit("paced", endpointOf(endpoint)));
    return { channel, panels };
  }

  /** Whether more than one device ID at the endpoint is saved or has answered. */
  #isShared({ host, port }, panels) {
    const saved = this.#savedMonitors()
      .filter((monitor) => monitor.host === host && monitor.port === port)
      .map(({ deviceId }) => deviceId);
    const heard = [...panels.keys()].filter((id) => panels.get(id).answeredAt);
    return new Set([...saved, ...heard]).size > 1;
  }
}
