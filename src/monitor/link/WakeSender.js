import MonitorError from "@/src/monitor/MonitorError";
import { pause, within } from "@/src/utils/async/waits";

const PACKETS = 3;
const PACKET_GAP_MS = 100;
const NATIVE_CALL_LIMIT_MS = 3000;

function magicPacket(mac) {
  const address = mac.split(":").map((pair) => parseInt(pair, 16));
  return Uint8Array.from(
    [Array(6).fill(0xff), ...Array(16).fill(address)].flat(),
  );
}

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
    this.#users += 1;
    const socket = await (this.#opening ??= this.#open().catch(() => null));
    const sent =
      socket && (await this.#burst(socket, magicPacket(mac), address, port));
    this.#users -= 1;
    if (this.#users === 0) {
      this.#opening = null;
      socket?.close();
    }
    if (!sent) throw new MonitorError("wakeNotSent");
  }

  async #open() {
    // Unless bound to the Wi-Fi address, a broadcast can leave by mobile data or a VPN.
    const { address } = await this.#network.read();
    return (address && (await this.#bind(address))) || this.#bind("0.0.0.0");
  }

  async #bind(address) {
    const socket = this.#udp.createSocket({ type: "udp4" });
    const binding = new Promise((resolve) => {
      // This listener stays: an error with nobody listening is thrown.
      socket.on("error", () => resolve(false));
      socket.on("listening", () => resolve(true));
      socket.bind(0, address);
    });
    if (!(await within(NATIVE_CALL_LIMIT_MS, binding, false))) {
      socket.close();
      return null;
    }
    socket.setBroadcast(true);
    return socket;
  }

  async #burst(socket, packet, address, port) {
    const sends = [];
    while (sends.length < PACKETS) {
      if (sends.length > 0) await pause(PACKET_GAP_MS);
      const sending = new Promise((resolve) => {
        // react-native-udp silently sends nothing for the shorter forms of this call.
        socket.send(packet, 0, packet.length, port, address, (error) =>
          resolve(!error),
        );
      }).catch(() => false);
      sends.push(within(NATIVE_CALL_LIMIT_MS, sending, false));
    }
    return (await Promise.all(sends)).includes(true);
  }
}
