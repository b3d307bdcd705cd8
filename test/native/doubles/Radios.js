import { DeviceEventEmitter } from "react-native";

export const isLoopback = (host) => /^127(\.\d+){3}$/.test(host);

const NETMASK = "255.255.255.0";
const MOBILE_DATA = { ipAddress: "10.64.0.7", subnet: "255.255.255.252" };

/** Android's networks, and netinfo's ConnectivityReceiver.java on top of them. */
export class Radios {
  constructor() {
    this.reset();
  }

  reset() {
    this.type = "wifi";
    this.wifi = { ipAddress: "192.168.1.20", subnet: NETMASK };
    this.ethernet = null;
    /** The Wi-Fi network that a pinned connect bound the whole process to. */
    this.boundTo = null;
    this.reads = 0;
    this.broken = false;
  }

  /**
   * `type` is the default network. `wifi` and `ethernet` are the phone's address
   * there, or null; each address given is a new network, as a rejoin is to Android.
   */
  change({ type = this.type, ...addresses }) {
    for (const [name, ipAddress] of Object.entries(addresses)) {
      this[name] = ipAddress && { ipAddress, subnet: NETMASK };
    }
    if (type === this.type) return;
    this.type = type;
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", this.state(type));
  }

  get boundToLostWifi() {
    return this.boundTo !== null && this.boundTo !== this.wifi;
  }

  state(type) {
    const details = {
      wifi: this.wifi,
      // The Java takes the first IPv4 address of any interface.
      ethernet: this.ethernet ?? this.wifi ?? MOBILE_DATA,
    };
    return {
      type,
      isConnected: !["none", "unknown"].includes(this.type),
      // isInternetReachable is left out, which invites netinfo's JavaScript to probe.
      details: { ...details[type] },
    };
  }

  module = {
    addListener() {},
    removeListeners() {},
    getCurrentState: async (requested) => {
      this.reads += 1;
      if (this.broken) throw new Error("The connectivity service died");
      return this.state(requested ?? this.type);
    },
  };
}
