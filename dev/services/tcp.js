import EventEmitter from "eventemitter3";

/** Stands in for react-native-tcp-socket. As there, an error has a message and no code. */
export function createTcp(bridge) {
  return {
    createConnection({ host, port, connectTimeout }, onConnect) {
      const socket = new EventEmitter();
      const channel = bridge.openChannel(({ type, bytes, message }) => {
        if (type === "close") channel.release();
        if (type === "data") socket.emit(type, Uint8Array.from(bytes));
        else if (type === "error") socket.emit(type, new Error(message));
        else socket.emit(type);
      });
      if (onConnect) socket.once("connect", onConnect);
      channel.send({ type: "connect", host, port, connectTimeout });

      return Object.assign(socket, {
        write: (text) => channel.send({ type: "write", text }),
        destroy: () => channel.send({ type: "destroy" }),
      });
    },
  };
}
