import dgram from "node:dgram";

import { Gate } from "./Gate";
import { isLoopback } from "./Radios";

const ANY = "0.0.0.0";

/**
 * UdpSockets.java. Every datagram is recorded, and only those for loopback are sent.
 * Its errors are plain maps, as the Java's are.
 */
export class UdpSockets {
  clients = new Map();

  constructor(radios, fault) {
    this.radios = radios;
    this.fault = fault;
    this.reset();
  }

  reset() {
    this.clients.forEach(({ socket }) => socket?.close());
    this.clients.clear();
    this.routes = new Map();
    /** The name of every native call, in order. */
    this.calls = [];
    /** `{ bytes, address, port, from }` for every datagram. */
    this.sent = [];
    this.binding = new Gate();
    this.sending = new Gate();
    this.pool = new Gate();
    /** The phone's own addresses that a bind fails on, as when Wi-Fi has just gone. */
    this.unbindable = [];
    /** The message that every send fails with. */
    this.sendError = null;
  }

  /** Delivers what is sent to `address` ("255.255.255.255:9") to a loopback port. */
  route(address, port, host = "127.0.0.1") {
    if (!isLoopback(host)) throw new Error(`${host} is not on loopback`);
    this.routes.set(address, { host, port });
  }

  later(gate, call, id, callback, task) {
    this.calls.push(call);
    gate.run(() => {
      if (this.clients.has(id)) task(this.clients.get(id));
      else
        callback({
          key: "clientNotFound",
          message: `no client found with id ${id}`,
        });
    });
  }

  bindError(client, address) {
    const { wifi, ethernet, boundToLostWifi } = this.radios;
    if (client.address) return "Socket is already bound";
    if (boundToLostWifi)
      return "socket failed: ENONET (Machine is not on the network)";
    const own = [ANY, wifi?.ipAddress, ethernet?.ipAddress];
    if (own.includes(address) && !this.unbindable.includes(address))
      return null;
    return "bind failed: EADDRNOTAVAIL (Cannot assign requested address)";
  }

  deliver(client, { bytes, address, port }, callback) {
    const target = isLoopback(address)
      ? { host: address, port }
      : this.routes.get(`${address}:${port}`);
    if (!target) return callback();
    client.socket ??= dgram.createSocket("udp4").bind(0, "127.0.0.1");
    client.socket.send(bytes, target.port, target.host, (error) =>
      error
        ? callback({ key: "sendError", message: error.message })
        : callback(),
    );
  }

  module = {
    createSocket: (id) => {
      this.calls.push("createSocket");
      this.clients.set(id, {});
    },
    bind: (id, port, address, _options, callback) => {
      if (port !== 0) this.fault(`bind to the fixed port ${port}`);
      this.later(this.binding, "bind", id, callback, (client) => {
        const message = this.bindError(client, address);
        if (message)
          return callback({ key: "socketAlreadyBoundError", message });
        client.address = address;
        callback(null, { address, port });
      });
    },
    setBroadcast: (id, _flag, callback) => {
      this.later(this.pool, "setBroadcast", id, callback, () => callback());
    },
    send: (id, base64, port, address, callback) => {
      const bytes = Buffer.from(base64, "base64");
      if (
        !Number.isInteger(port) ||
        typeof address !== "string" ||
        !bytes.length
      ) {
        return this.fault("send without bytes, port and address");
      }
      this.later(this.sending, "send", id, callback, (client) => {
        const message = client.address
          ? this.sendError
          : "Socket is not bound.";
        if (message) return callback({ key: "sendError", message });
        const datagram = { bytes, address, port, from: client.address };
        this.sent.push(datagram);
        this.deliver(client, datagram, callback);
      });
    },
    close: (id, callback) => {
      const client = this.clients.get(id);
      if (!client || client.closing)
        return this.fault("UDP socket closed twice");
      client.closing = true;
      this.later(this.pool, "close", id, callback, () => {
        client.socket?.close();
        this.clients.delete(id);
        callback();
      });
    },
  };
}
