/**
 * One TCP socket, handled as react-native-tcp-socket needs. That library still calls a
 * socket open after the peer has closed it, and a write then crashes the app, so only
 * our own state is trusted.
 */
export default class Connection {
  #socket;
  #connected = false;
  #ended = false;
  #markClosed;

  /** Settles once the socket is really gone. */
  closed = new Promise((resolve) => {
    this.#markClosed = resolve;
  });

  /** No listener is called after `onEnd`, or after `close()`. */
  constructor(tcp, options, { onConnect, onData, onEnd }) {
    const socket = tcp.createConnection(options);
    this.#socket = socket;

    const end = (error) => {
      const expected = this.#ended;
      this.#ended = true;
      socket.destroy();
      if (!expected) onEnd(error);
    };
    socket.on("end", () => end());
    socket.on("error", (error) => {
      // A connect that fails has opened nothing, and may get no "close".
      if (!this.#connected) this.#markClosed();
      end(error);
    });
    socket.on("close", () => {
      this.#markClosed();
      end();
    });
    socket.on("data", (bytes) => {
      if (!this.#ended) onData(bytes);
    });
    socket.on("connect", () => {
      this.#connected = true;
      if (this.#ended) socket.destroy();
      else onConnect();
    });
  }

  write(text) {
    if (!this.#ended) this.#socket.write(text);
  }

  close() {
    this.#ended = true;
    // Destroyed while connecting, a socket often stays open: its next event ends it.
    if (this.#connected) this.#socket.destroy();
  }
}
