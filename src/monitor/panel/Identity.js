/**
 * The MACs that the panel at an address told last. They outlast a socket, because a panel in
 * standby cannot tell them again.
 */
export default class Identity {
  wiredMac = null;
  /** Undefined until it has been asked for, and null if the panel won't say. */
  wifiMac = undefined;

  /** `otherMac` is one that was found here in an earlier run of the app. */
  constructor(otherMac) {
    if (otherMac) Object.assign(this, { wiredMac: otherMac, wifiMac: null });
  }

  /** Takes the answer to any query. No answer never replaces a MAC that was told. */
  note(key, mac) {
    if (key === "wifiMac") this.wifiMac = mac ?? this.wifiMac ?? null;
    if (key === "wiredMac" && mac && mac !== this.wiredMac)
      Object.assign(this, { wiredMac: mac, wifiMac: undefined });
  }

  /** The queries that tell whether this is the panel with the saved MAC. */
  questionsFor(savedMac) {
    const differs = savedMac && this.wiredMac && this.wiredMac !== savedMac;
    return differs ? ["wiredMac", "wifiMac"] : ["wiredMac"];
  }

  /**
   * The panel's MAC if it is not the monitor's own, or null. With no MAC saved, that is known
   * only when `isTaken(mac)` finds the MAC in another monitor's record.
   */
  otherMacThan(savedMac, isTaken) {
    const macs = [this.wiredMac, this.wifiMac].filter(Boolean);
    if (macs.includes(savedMac)) return null;
    if (!savedMac) return macs.find(isTaken) ?? null;
    return macs.find(isTaken) ?? this.wiredMac;
  }
}
