import EventEmitter from "eventemitter3";

const RETRY_MS = 1000;
const OFFLINE = { local: false, address: null, netmask: null };

/**
 * The tab's one WebSocket to the bridge. Emits "network" with the phone's
 * network state; while the bridge is away, the phone has no network.
 */
export class BridgeClient extends EventEmitter {
  #url;
  #webSocket;
  #channels = new Map();
  #unsent = [];
  #lastId = 0;

  constructor(url) {
    super();
    this.#url = url;
    this.#dial();
  }

  /** A line to the bridge for one socket. `receive` gets that socket's messages. */
  openChannel(receive) {
    const id = ++this.#lastId;
    this.#channels.set(id, receive);
    return {
      send: (message) => {
        if (this.#channels.has(id))
          this.#send(JSON.stringify({ id, ...message }));
      },
      release: () => this.#channels.delete(id),
    };
  }

  #send(json) {
    if (this.#webSocket.readyState === WebSocket.OPEN)
      this.#webSocket.send(json);
    else this.#unsent.push(json);
  }

  #dial() {
    const webSocket = new WebSocket(this.#url);
    this.#webSocket = webSocket;
    webSocket.onopen = () =>
      this.#unsent.splice(0).forEach((json) => webSocket.send(json));
    webSocket.onmessage = ({ data }) => {
      const message = JSON.parse(data);
      if (message.type === "network") this.emit("network", message.state);
      else this.#channels.get(message.id)?.(message);
    };
    webSocket.onclose = () => {
      setTimeout(() => this.#dial(), RETRY_MS);
      const orphans = [...this.#channels.values()];
      this.#channels.clear();
      this.#unsent = [];
      this.emit("network", OFFLINE);
      for (const receive of orphans) {
        receive({ type: "error", message: "ENETDOWN" });
        receive({ type: "close" });
      }
    };
  }
}
