import EventEmitter from "eventemitter3";

import Channel from "@/src/monitor/channel/Channel";
import MonitorError from "@/src/monitor/MonitorError";
import Remote from "@/src/monitor/Remote";
import { endpointOf } from "@/src/utils/network/address";

/**
 * Gives everyone who talks to an address the same channel, so that a monitor never sees
 * two sockets. Emits "paced" with an endpoint that has proved to need a gap, and
 * "mac" with a monitor and the MAC that its record lacks.
 */
export default class Switchboard extends EventEmitter {
  #channels = new Map();
  #newLink;
  #wakeLink;

  constructor(newLink) {
    super();
    this.#newLink = newLink;
    this.#wakeLink = newLink();
  }

  channelTo(monitor) {
    const endpoint = endpointOf(monitor);
    if (!this.#channels.has(endpoint)) {
      const channel = new Channel(monitor, this.#newLink);
      channel.on("paced", () => this.emit("paced", endpoint));
      this.#channels.set(endpoint, channel);
    }
    return this.#channels.get(endpoint);
  }

  /** The caller closes it. */
  remoteFor(monitor) {
    const channel = this.channelTo(monitor);
    if (monitor.paced) channel.pacer.slowDown();
    return new Remote(channel, monitor, (...found) =>
      this.emit("mac", ...found),
    );
  }

  /** Runs `errand(remote)`, and leaves no socket behind however it ends. */
  async visit(monitor, signal, errand) {
    if (signal.aborted) throw new MonitorError("cancelled");
    const remote = this.remoteFor(monitor);
    const close = () => remote.close();
    signal.addEventListener("abort", close);
    try {
      return await errand(remote);
    } finally {
      signal.removeEventListener("abort", close);
      close();
      if (!signal.aborted) await this.channelTo(monitor).line.closed();
    }
  }

  isAnswering(monitor) {
    const { line } = this.channelTo(monitor);
    return line.isOpen && line.answered;
  }

  isSwitchingOff(monitor) {
    return this.channelTo(monitor).activity.switchingOff;
  }

  wake({ mac, wakeAddress }, { wolBroadcast, wolPort }) {
    return this.#wakeLink.wake(mac, wakeAddress ?? wolBroadcast, wolPort);
  }
}
