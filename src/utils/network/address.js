import ipaddr from "ipaddr.js";

const { IPv4 } = ipaddr;

const INVISIBLE = /[\u200B-\u200F\u202A-\u202E\u2060]/g;

// Most text is ASCII, and an import asks about every cell.
const visible = (text) =>
  /[^ -~]/.test(text) ? text.normalize("NFKC").replace(INVISIBLE, "") : text;

/** Drops spaces and the invisible marks that come along with pasted text. */
export const squeeze = (text) => visible(text).replace(/\s/g, "");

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

/** False for what no one device can have: 0.x.x.x, and multicast and broadcast, from 224 up. */
export function isHostAddress(address) {
  const first = parseInt(address, 10);
  return first > 0 && first < 224;
}

/** The runs of characters between the separators that MAC addresses are written with. */
export const macGroups = (text) =>
  visible(text)
    .toUpperCase()
    .match(/[^\s:.\-\u2010-\u2015]+/g) ?? [];

/** A MAC address as AA:BB:CC:DD:EE:FF, or null. In uneven groups, a digit has slipped. */
export function parseMac(text) {
  const groups = macGroups(text);
  const digits = groups.join("");
  const even = groups.every(({ length }) => length === groups[0].length);
  return even && /^[0-9A-F]{12}$/.test(digits)
    ? digits.match(/../g).join(":")
    : null;
}

/** What a panel reports for a network port that it lacks or has switched off. */
export const EMPTY_MAC = "00:00:00:00:00:00";

export const BROADCAST_MAC = "FF:FF:FF:FF:FF:FF";

/** Reaches the phone's own subnet, and no other. */
export const LOCAL_BROADCAST = "255.255.255.255";

export const endpointOf = ({ host, port }) => `${host}:${port}`;

/** Where a panel is reached. Panels on one serial line differ only in their device ID. */
export const addressOf = (monitor) =>
  `${endpointOf(monitor)} ${monitor.deviceId}`;

/** Stays the same through a monitor's edits, unless one sends it to another address. */
export const idAndAddressOf = (monitor) =>
  monitor && `${monitor.id} ${addressOf(monitor)}`;

function parseSubnet({ address, netmask }) {
  if (![address, netmask].every((part) => part && IPv4.isValid(part)))
    return null;
  const prefix = IPv4.parse(netmask).prefixLengthFromSubnetMask();
  return prefix === null ? null : IPv4.parseCIDR(`${address}/${prefix}`);
}

// The list asks about every monitor, and parsing costs far more than comparing.
const subnets = new WeakMap();

/** The phone's subnet, or null if it is not known. */
function subnetOf(phone) {
  if (!subnets.has(phone)) subnets.set(phone, parseSubnet(phone));
  return subnets.get(phone);
}

/** True only when the phone's own subnet is known and does not hold `host`. */
export function isOnOtherSubnet(host, phone) {
  const subnet = subnetOf(phone);
  return (
    subnet !== null && !new IPv4(host.split(".").map(Number)).match(subnet)
  );
}

/** Only the subnet tells whether an address that ends in 255 is a broadcast or a device's. */
export function isSubnetBroadcast(host, phone) {
  const subnet = subnetOf(phone);
  return (
    subnet !== null &&
    IPv4.broadcastAddressFromCIDR(subnet.join("/")).toString() === host
  );
}

const numberOf = (address) =>
  address.split(".").reduce((sum, part) => sum * 256 + Number(part), 0);

// Subnets run from a /30 to a /8.
const [SMALLEST_SUBNET, LARGEST_SUBNET] = [2 ** 2, 2 ** 24];

/** Whether a wake address is `host` itself, or can be the broadcast of a subnet that holds it. */
export function wakeAddressReaches(wakeAddress, host) {
  if (wakeAddress === host) return true;
  if (!wakeAddress) return false;
  // A broadcast is its subnet's last address, and a subnet ends at a multiple of its size.
  const end = numberOf(wakeAddress) + 1;
  let size = LARGEST_SUBNET;
  while (end % size > 0) size /= 2;
  const distance = end - numberOf(host);
  return size >= SMALLEST_SUBNET && distance > 0 && distance < size;
}
