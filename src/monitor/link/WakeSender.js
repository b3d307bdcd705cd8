import MonitorError from "@/src/monitor/MonitorError";
import { pause, within } from "@/src/utils/async/waits";

const PACKETS = 3;
const PACKET_GAP_MS = 100;
const BURST_LIMIT_MS = 90_000;
const NATIVE_CALL_LIMIT_MS = 3000;
const NO_CALLBACK = new Error("The UDP socket did not call back");

function magicPacket(mac) {
  const address = mac.split(":").map((pair) => parseInt(pair, 16));
  return Uint8Array.from(
    [Array(6).fill(0xff), ...Array(16).fill(address)].flat(),
  );
}

/** Gives the error of a native call, whether it is thrown, passed to `done` or never reported. */
const callNative = (call) =>
  within(
    NATIVE_CALL_LIMIT_MS,
    new Promise(call).catch((error) => error),
    NO_CALLBACK,
  );

/** Sends Wake-on-LAN packets. Wakes that overlap share one UDP socket. */
export default class WakeSender {
  #udp;
  #network;
  #opening = null;
  #users = 0;

  constructor({ udp, network }) {
    this.#udp = udp;
    this.#network = network;
  }

  async wake(mac, address, port) {
    const packet = magicPacket(mac);
    this.#users += 1;
    const { socket, error } = await (this.#opening ??= this.#open());
    const cause = error ?? (await this.#burst(socket, packet, address, port));
    this.#users -= 1;
    if (this.#users === 0) {
      this.#opening = null;
      socket?.close();
    }
    if (cause) throw new MonitorError("wakeNotSent", { cause });
  }

  async #open() {
    // Unless bound to the Wi-Fi address, a broadcast can leave by mobile data. A VPN may take it even then.
    const { address } = await this.#network.read();
    const bound = address && (await this.#bind(address));
    return bound?.socket ? bound : this.#bind("0.0.0.0");
  }

  /** Gives `{ socket }` or `{ error }`. */
  async #bind(address) {
    let socket;
    const error = await callNative((done) => {
      socket = this.#udp.createSocket({ type: "udp4" });
      // This listener stays: an error with nobody listening is thrown.
      socket.on("error", done);
      socket.on("listening", () => done());
      socket.bind(0, address);
    });
    if (error) {
      socket?.close();
      return { error };
    }
    socket.setBroadcast(true);
    return { socket };
  }

  /** Gives the error if no packet could be sent. */
  async #burst(socket, packet, address, port) {
    const sends = [];
    const startedOn = Date.now();
    while (sends.length < PACKETS) {
      if (sends.length > 0) await pause(PACKET_GAP_MS);
      // Timers stop in the background, and the rest must not wake the monitor the next morning.
      if (Date.now() - startedOn > BURST_LIMIT_MS) break;
      sends.push(
        // react-native-udp silently sends nothing for the shorter forms of this call.
        callNative((done) =>
          socket.send(packet, 0, packet.length, port, address, done),
        ),
      );
    }
    const errors = await Promise.all(sends);
    return errors.every(Boolean) ? errors[0] : null;
  }
}
