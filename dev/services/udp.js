import EventEmitter from "eventemitter3";

/** Stands in for react-native-udp, with only the form of `send` that works there. */
export function createUdp(bridge) {
  return {
    createSocket() {
      const socket = new EventEmitter();
      const callbacks = new Map();
      let lastSerial = 0;
      const channel = bridge.openChannel(({ type, serial, message }) => {
        const error = message ? new Error(message) : undefined;
        if (type !== "sent") return socket.emit(type, error);
        callbacks.get(serial)?.(error);
        callbacks.delete(serial);
      });

      return Object.assign(socket, {
        bind: (_port, address) => channel.send({ type: "bind", address }),
        setBroadcast: (flag) => channel.send({ type: "setBroadcast", flag }),
        send(data, offset, length, port, address, callback) {
          const serial = ++lastSerial;
          const bytes = Array.from(data).slice(offset, offset + length);
          callbacks.set(serial, callback);
          channel.send({ type: "send", serial, bytes, port, address });
        },
        close() {
          channel.send({ type: "unbind" });
          channel.release();
        },
      });
    },
  };
}
