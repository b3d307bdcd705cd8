import { endpointOf, parseAddress } from "@/src/utils/network/address";

const fold = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036F]/g, "")
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/ß/g, "ss");

// Padded numbers put Room 2 before Room 10. Hermes' Collator calls into Java for every comparison.
const sortKey = (text) =>
  fold(text).replace(/\d+/g, (digits) => digits.padStart(12, "0"));

const compare = (a, b) => Number(a > b) - Number(a < b);

const indexed = new WeakMap();

function indexOf(monitor) {
  if (!indexed.has(monitor)) {
    const { name, group, mac } = monitor;
    indexed.set(monitor, {
      name: sortKey(name),
      // Monitors with no group come last.
      group: group ? `0${sortKey(group)}` : "1",
      words: fold(`${name} ${group ?? ""}`),
      macDigits: mac?.replaceAll(":", "").toLowerCase() ?? "",
    });
  }
  return indexed.get(monitor);
}

/** By group, then by name. */
export const inListOrder = (monitors) =>
  [...monitors].sort((first, second) => {
    const [a, b] = [indexOf(first), indexOf(second)];
    return compare(a.group, b.group) || compare(a.name, b.name);
  });

/** The most recently used first, then those never used in list order. */
export const inRecentOrder = (monitors) =>
  inListOrder(monitors).sort((a, b) =>
    compare(b.lastUsedAt ?? "", a.lastUsedAt ?? ""),
  );

/** Those with every word of the query in their name or group, or all of it in an address. */
export function search(monitors, query) {
  const text = fold(query).trim();
  if (!text) return monitors;
  const words = text.split(/\s+/);
  const address = parseAddress(text) ?? text;
  // Fewer digits would match most MACs by chance.
  const macDigits = /^[0-9a-f]{4,}$/.exec(text.replace(/[:.-]/g, ""))?.[0];
  return monitors.filter((monitor) => {
    const index = indexOf(monitor);
    return (
      words.every((word) => index.words.includes(word)) ||
      endpointOf(monitor).includes(address) ||
      (macDigits && index.macDigits.includes(macDigits))
    );
  });
}

/** Puts a `{ id, group, members }` heading before each group of an ordered list that has any. */
export function withHeadings(monitors) {
  if (!monitors[0]?.group) return monitors;
  let heading = null;
  return monitors.flatMap((monitor) => {
    const id = indexOf(monitor).group;
    const starts = id !== heading?.id;
    if (starts) heading = { id, group: monitor.group, members: [] };
    heading.members.push(monitor.id);
    return starts ? [heading, monitor] : [monitor];
  });
}

export const groupsOf = (monitors) =>
  withHeadings(inListOrder(monitors))
    .filter(({ members, group }) => members && group)
    .map(({ group }) => group);
