import dgram from "node:dgram";
import { EventEmitter } from "node:events";

import { macOfMagicPacket } from "../simulator/magicPacket.mjs";
import { LOOPBACK } from "../simulator/panelServer.mjs";
import { isLoopback, timedSocket } from "./sockets.mjs";

const PHONE = { address: "192.168.1.117", netmask: "255.255.255.0" };
const OFFLINE = { local: false, address: null, netmask: null };
const REFUSAL_MS = 10;

const broadcastOf = (host) => host.replace(/\d+$/, "255");

/**
 * The school's Wi-Fi as the phone sees it. Panels' addresses lead to loopback,
 * 127.0.0.0/8 is dialled for real, and nothing is sent anywhere else. Emits
 * "change" with `state`, and "dial" and "datagram" for all that the phone tries.
 */
export class SimulatedNetwork extends EventEmitter {
  name = "simulated";
  state = { local: true, ...PHONE };
  #school;
  #sockets = new Set();

  constructor(school) {
    super();
    this.#school = school;
  }

  /** `phone` may give another address or netmask. */
  setWifi(on, phone) {
    this.state = on ? { local: true, ...PHONE, ...phone } : OFFLINE;
    this.emit("change");
    if (on) return;
    for (const socket of this.#sockets)
      socket.destroy(new Error("read ECONNABORTED"));
  }

  createConnection({ host, port, connectTimeout }) {
    this.emit("dial", { host, port });
    const socket = timedSocket(connectTimeout);
    this.#sockets.add(socket);
    socket.once("close", () => this.#sockets.delete(socket));

    if (!this.state.local)
      return socket.destroy(new Error("connect ENETUNREACH"));
    if (isLoopback(host)) return socket.connect(port, host);
    if (this.#dialPanel(socket, host, port) === "refused") {
      // On a wire a close arrives before the connect that follows it. Here a
      // panel with room for one client needs a turn of I/O to hear of it.
      setTimeout(
        () => setImmediate(() => this.#dialOrRefuse(socket, host, port)),
        REFUSAL_MS,
      );
    }
    return socket;
  }

  /** The part of a dgram socket that the phone's library shares with Node. */
  createSocket() {
    const real = dgram.createSocket("udp4");
    const socket = new EventEmitter();
    let mayBroadcast = false;
    real.on("listening", () => socket.emit("listening"));
    real.on("error", (error) => socket.emit("error", error));

    return Object.assign(socket, {
      bind: () => real.bind(0, LOOPBACK),
      close: () => real.close(),
      setBroadcast(flag) {
        mayBroadcast = flag;
      },
      send: (bytes, offset, length, port, address, callback) => {
        const packet = bytes.slice(offset, offset + length);
        this.emit("datagram", { address, port, bytes: packet });
        const fail = (code) =>
          setImmediate(callback, new Error(`send ${code}`));
        if (!this.state.local) fail("ENETUNREACH");
        else if (isLoopback(address))
          real.send(bytes, offset, length, port, address, callback);
        else if (this.#isBroadcast(address) && !mayBroadcast) fail("EACCES");
        else if (this.#reachesPanel(macOfMagicPacket(packet), address))
          real.send(
            bytes,
            offset,
            length,
            this.#school.wakePort,
            LOOPBACK,
            callback,
          );
        else setImmediate(callback);
      },
    });
  }

  /** Leaves the socket waiting for its timeout where nothing has the address. */
  #dialPanel(socket, host, port) {
    const live = this.#school
      .panelsAt(host)
      .filter(({ reachability }) => reachability !== "unreachable");
    if (live.length === 0) return "unreachable";
    const panel = live.find((candidate) => candidate.port === port);
    if (panel?.reachability !== "open") return "refused";
    socket.connect(this.#school.loopbackPort(panel), LOOPBACK);
    return "open";
  }

  #dialOrRefuse(socket, host, port) {
    if (
      !socket.destroyed &&
      this.#dialPanel(socket, host, port) === "refused"
    ) {
      socket.destroy(new Error("connect ECONNREFUSED"));
    }
  }

  #isBroadcast(address) {
    return (
      address === "255.255.255.255" ||
      address === broadcastOf(this.state.address)
    );
  }

  /** A broadcast stays in its subnet. The router passes on the rest. */
  #reachesPanel(mac, address) {
    const to = this.#isBroadcast(address)
      ? broadcastOf(this.state.address)
      : address;
    return this.#school.panels.some(
      (panel) =>
        panel.mac === mac && [panel.host, broadcastOf(panel.host)].includes(to),
    );
  }
}
