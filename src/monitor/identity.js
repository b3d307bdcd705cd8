// Whether the panel at an address is the one that was saved. `heard(key)` gives what it
// has said on this socket: undefined if not asked, null if it won't say.

/** The next thing to ask it, or null when there is nothing more to learn. */
export function nextQuestion(heard, savedMac) {
  if (heard("power") === undefined) return "power";
  if (heard("power") === "off") return null;
  if (heard("wiredMac") === undefined) return "wiredMac";
  return wiredDiffers(heard, savedMac) && heard("wifiMac") === undefined
    ? "wifiMac"
    : null;
}

export const isStranger = (heard, savedMac) =>
  wiredDiffers(heard, savedMac) &&
  heard("wifiMac") !== undefined &&
  heard("wifiMac") !== savedMac;

const wiredDiffers = (heard, savedMac) =>
  Boolean(savedMac && heard("wiredMac")) && heard("wiredMac") !== savedMac;
