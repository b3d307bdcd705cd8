import net from "node:net";

import { DeviceEventEmitter } from "react-native";

import { Gate } from "./Gate";
import { isLoopback } from "./Radios";

const emit = (event, id, rest) =>
  DeviceEventEmitter.emit(event, { id, ...rest });

/**
 * TcpSocketModule.java over loopback. Whatever would throw in the unpatched Java, or
 * break a rule in docs/android.md, goes to `fault`.
 */
export class TcpSockets {
  /** The Java's socketMap. A failed connect is in it, with no socket, until destroyed. */
  clients = new Map();

  constructor(radios, fault) {
    this.radios = radios;
    this.fault = fault;
    this.reset();
  }

  reset() {
    for (const { socket, timer } of this.clients.values()) {
      socket?.destroy();
      clearTimeout(timer);
    }
    this.clients.clear();
    this.routes = new Map();
    /** The options of every connect. */
    this.connects = [];
    this.connecting = new Gate();
    this.closing = new Gate();
    /** Lets the reading thread win its race with the connecting one. */
    this.dataBeforeConnect = false;
    /** A reset of an idle socket gives no event, as without the patch. */
    this.silentResets = false;
  }

  /** Puts a loopback server at a LAN address. Other LAN addresses time out unsent. */
  route(address, port, host = "127.0.0.1") {
    if (!isLoopback(host)) throw new Error(`${host} is not on loopback`);
    this.routes.set(address, { host, port });
  }

  checkOptions(options) {
    for (const [key, value] of Object.entries(options)) {
      if (value == null) this.fault(`connect option ${key} is ${value}`);
    }
    // The Java truncates it, and takes 0 to mean for ever.
    if (!(options.connectTimeout >= 1)) this.fault("connect has no time limit");
    if ("localAddress" in options) this.fault("connect has a localAddress");
    if (!net.isIPv4(options.host)) this.fault("connect has no IPv4 host");
  }

  open(id, { host, port, connectTimeout, interface: pinned }) {
    const { radios } = this;
    const fail = (error) => emit("error", id, { error });
    if (pinned && !radios.wifi) return fail(`Interface ${pinned} unreachable`);
    if (pinned) radios.boundTo = radios.wifi;

    const client = {};
    this.clients.set(id, client);
    if (pinned && radios.type === "vpn") {
      radios.boundTo = null;
      return fail(
        "Binding socket to network 100 failed: EPERM (Operation not permitted)",
      );
    }
    if (radios.boundToLostWifi) {
      return fail("socket failed: ENONET (Machine is not on the network)");
    }

    const failed = `failed to connect to /${host} (port ${port}) from /:: (port 40000) after ${connectTimeout}ms`;
    const target = isLoopback(host)
      ? { host, port }
      : this.routes.get(`${host}:${port}`);
    if (target) this.dial(id, client, target, failed);
    else client.timer = setTimeout(() => fail(failed), connectTimeout);
  }

  dial(id, client, target, failed) {
    const socket = net.connect({ ...target, allowHalfOpen: true });
    client.socket = socket;
    let connected = false;
    const announce = () => {
      if (connected) return;
      connected = true;
      const { localAddress, localPort, remoteAddress, remotePort } = socket;
      emit("connect", id, {
        connection: { localAddress, localPort, remoteAddress, remotePort },
      });
    };
    if (!this.dataBeforeConnect) socket.on("connect", announce);
    socket.on("data", (bytes) => {
      emit("data", id, { data: bytes.toString("base64") });
      announce();
    });
    socket.on("end", () => {
      emit("end", id);
      announce();
    });
    socket.on("error", ({ code }) => {
      if (code === "ECONNREFUSED") {
        emit("error", id, {
          error: `${failed}: isConnected failed: ECONNREFUSED (Connection refused)`,
        });
      } else if (!this.silentResets) {
        emit("error", id, { error: "Connection reset" });
      }
    });
  }

  /** getTcpClient, which throws where no JavaScript can catch it. */
  known(id, method) {
    const client = this.clients.get(id);
    if (client && !client.forgotten) return client;
    this.fault(`${method} on a forgotten socket`);
    return null;
  }

  forget(id) {
    // Overtakes a connect that its thread has not begun, and so closes nothing.
    const client = this.clients.get(id);
    if (!client) return;
    client.forgotten = true;
    this.closing.run(() => {
      if (!this.clients.delete(id)) return;
      clearTimeout(client.timer);
      client.socket?.destroy();
      emit("close", id, { hadError: false });
    });
  }

  module = {
    addListener() {},
    removeListeners() {},
    connect: (id, _host, _port, options) => {
      this.checkOptions(options);
      const { connects } = this;
      connects.push(options);
      // A reset in between means that the test is over.
      this.connecting.run(
        () => connects === this.connects && this.open(id, options),
      );
    },
    write: (id, base64, msgId) => {
      const client = this.known(id, "write");
      client?.socket?.write(Buffer.from(base64, "base64"), (error) => {
        emit("written", id, { msgId, err: error ? "Broken pipe" : null });
        if (error) emit("error", id, { error: "Broken pipe" });
      });
    },
    end: (id) => this.forget(id),
    destroy: (id) => this.forget(id),
    setNoDelay: (id, on) =>
      this.known(id, "setNoDelay")?.socket?.setNoDelay(on),
    setKeepAlive: (id, on) =>
      this.known(id, "setKeepAlive")?.socket?.setKeepAlive(on),
  };
}
