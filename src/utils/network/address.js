import ipaddr from "ipaddr.js";

const BLANKS = /[\s\u200B-\u200F\u202A-\u202E\u2060]/g;

/** Drops spaces and the invisible marks that come along with pasted text. */
export const squeeze = (text) => text.normalize("NFKC").replace(BLANKS, "");

/**
 * An IPv4 address as people type it, in plain decimal, or null. Leading zeros are
 * decimal here (ipaddr.js would take them for octal), and a keypad's commas are dots.
 */
export function parseAddress(text) {
  // A space between digits is a slip: "192.168.1.4 0" may mean either room.
  if (/\d\s+\d/.test(text)) return null;
  const parts = squeeze(text).split(/[.,]/);
  const valid =
    parts.length === 4 &&
    parts.every((part) => /^\d{1,3}$/.test(part) && Number(part) <= 255);
  return valid ? parts.map(Number).join(".") : null;
}

/** A MAC address as AA:BB:CC:DD:EE:FF, or null. */
export function parseMac(text) {
  const digits = squeeze(text)
    .replace(/[:.\-\u2010-\u2015]/g, "")
    .toUpperCase();
  return /^[0-9A-F]{12}$/.test(digits) ? digits.match(/../g).join(":") : null;
}

/** What a panel reports for a network port that it lacks or has switched off. */
export const EMPTY_MAC = "00:00:00:00:00:00";

export const endpointOf = ({ host, port }) => `${host}:${port}`;

/** Where a panel is reached. Panels on one serial line differ only in their device ID. */
export const addressOf = (monitor) =>
  `${endpointOf(monitor)} ${monitor.deviceId}`;

/** Two versions of a saved monitor with the same result mean the same panel. */
export const panelOf = (monitor) =>
  monitor && `${monitor.id} ${addressOf(monitor)}`;

/** True only when the phone's own subnet is known and does not hold `host`. */
export function isOnOtherSubnet(host, { address, netmask }) {
  const { IPv4 } = ipaddr;
  if (![address, netmask].every((part) => part && IPv4.isValid(part))) {
    return false;
  }
  const prefix = IPv4.parse(netmask).prefixLengthFromSubnetMask();
  return (
    prefix !== null && !IPv4.parse(host).match(IPv4.parse(address), prefix)
  );
}
