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

// Punctuation inside a word belongs to it, so that "Room 1" is not found in "Room 1.2".
const wordsOf = (folded) =>
  folded.split(/(?:[\s,;()"!?]|[.:](?!\S))+/).filter(Boolean);

const phraseOf = (words) => ` ${words.join(" ")} `;

const compare = (a, b) => Number(a > b) - Number(a < b);

/** Has `read(monitor)` run once for each version of a monitor. */
function cached(read) {
  const cache = new WeakMap();
  return (monitor) => {
    if (!cache.has(monitor)) cache.set(monitor, read(monitor));
    return cache.get(monitor);
  };
}

// Many monitors share a group. Those with none come last.
const groupKeys = new Map([[null, "1"]]);

function groupKey(group = null) {
  if (!groupKeys.has(group)) groupKeys.set(group, `0${sortKey(group)}`);
  return groupKeys.get(group);
}

const sortKeysOf = cached((monitor) => ({
  monitor,
  name: sortKey(monitor.name),
  group: groupKey(monitor.group),
}));

const indexOf = cached(({ name, group, note, mac }) => {
  const fields = [name, group, note].filter(Boolean).map(fold).map(wordsOf);
  return {
    phrases: fields.map(phraseOf).join("\n"),
    words: fields.flat(),
    macDigits: mac?.replaceAll(":", "").toLowerCase() ?? "",
  };
});

/** By group, then by name. */
export const inListOrder = (monitors) =>
  monitors
    .map(sortKeysOf)
    .sort((a, b) => compare(a.group, b.group) || compare(a.name, b.name))
    .map(({ monitor }) => monitor);

/** The starred first, then the most recently used, then those never used in list order. */
export const inRecentOrder = (monitors) =>
  inListOrder(monitors).sort(
    (a, b) =>
      compare(b.starred, a.starred) ||
      compare(b.lastUsedAt ?? "", a.lastUsedAt ?? ""),
  );

/** Whether each of `wanted`, longest first, begins a word of its own: the "b" of "building b" needs a second word. */
function beginWords(wanted, words) {
  const free = [...words];
  return wanted.every((start) => {
    const at = free.findIndex((word) => word.startsWith(start));
    return at >= 0 && free.splice(at, 1);
  });
}

/**
 * Those with the query as their address, or as consecutive whole words of their name, group or
 * note. Only if there are none, those with it as part of one, or with words that its words begin.
 */
export function search(monitors, query) {
  const text = fold(query).trim();
  if (!text) return monitors;
  const words = wordsOf(text);
  if (words.length === 0) return [];
  const phrase = phraseOf(words);
  const address = parseAddress(text) ?? text;
  const whole = monitors.filter(
    (monitor) =>
      indexOf(monitor).phrases.includes(phrase) || monitor.host === address,
  );
  if (whole.length > 0) return whole;

  const part = phrase.trim();
  const starts = words.sort((a, b) => b.length - a.length);
  // Fewer digits would match most MACs by chance.
  const macDigits = /^[0-9a-f]{4,}$/.exec(text.replace(/[:.-]/g, ""))?.[0];
  return monitors.filter((monitor) => {
    const index = indexOf(monitor);
    return (
      index.phrases.includes(part) ||
      beginWords(starts, index.words) ||
      endpointOf(monitor).includes(address) ||
      (macDigits && index.macDigits.includes(macDigits))
    );
  });
}

/** An ordered list as `{ id, group, monitors }` for each group, and for those with none. */
export function inGroups(monitors) {
  const groups = [];
  for (const monitor of monitors) {
    const id = sortKeysOf(monitor).group;
    if (id !== groups.at(-1)?.id)
      groups.push({ id, group: monitor.group, monitors: [] });
    groups.at(-1).monitors.push(monitor);
  }
  return groups;
}

/**
 * The rows of an ordered list: the starred under `{ id, starred, members }`, then the others
 * under `{ id, group, members }`. A group's `members` include the ids of its starred monitors.
 */
export function withHeadings(monitors) {
  const starred = monitors.filter((monitor) => monitor.starred);
  if (starred.length === 0 && !monitors[0]?.group) return monitors;
  const section = ({ monitors: members, ...heading }, rows) =>
    rows.length > 0
      ? [{ ...heading, members: members.map(({ id }) => id) }, ...rows]
      : [];
  return [
    ...section({ id: "starred", starred: true, monitors: starred }, starred),
    ...inGroups(monitors).flatMap((group) =>
      section(
        group,
        group.monitors.filter((monitor) => !monitor.starred),
      ),
    ),
  ];
}

export const groupsOf = (monitors) =>
  inGroups(inListOrder(monitors)).flatMap(({ group }) => group ?? []);
