import dgram from "node:dgram";
import { EventEmitter } from "node:events";
import os from "node:os";
import { isDeepStrictEqual } from "node:util";

import { timedSocket } from "./sockets.mjs";

const POLL_MS = 2000;
// Containers, virtual machines and VPNs have addresses too, and no panel behind them.
const VIRTUAL_ADAPTER =
  /^(docker|br-|bridge|virbr|veth|vmnet|vmware|vbox|virtualbox|u?tun|tap|wg|tailscale|zt)/i;

/** The adapter most likely to share a network with the panels, from os.networkInterfaces(). */
export function laptopState(adapters) {
  const usable = Object.entries(adapters)
    .flatMap(([name, entries]) => entries.map((entry) => ({ name, ...entry })))
    .filter(({ family, internal }) => family === "IPv4" && !internal);
  const best =
    usable.find(
      ({ name, address }) =>
        !VIRTUAL_ADAPTER.test(name) && !address.startsWith("169.254."),
    ) ?? usable[0];
  return {
    local: Boolean(best),
    address: best?.address ?? null,
    netmask: best?.netmask ?? null,
  };
}

/** This computer's real network, in the shape of SimulatedNetwork. */
export class LanNetwork extends EventEmitter {
  name = "lan";
  state = laptopState(os.networkInterfaces());

  constructor() {
    super();
    // Node has no event for a change of network.
    setInterval(() => this.#refresh(), POLL_MS).unref();
  }

  createConnection({ host, port, connectTimeout }) {
    return timedSocket(connectTimeout).connect(port, host);
  }

  createSocket() {
    return dgram.createSocket("udp4");
  }

  #refresh() {
    const state = laptopState(os.networkInterfaces());
    if (isDeepStrictEqual(state, this.state)) return;
    this.state = state;
    this.emit("change");
  }
}
