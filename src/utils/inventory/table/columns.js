import {
  holdsMac,
  looksLikeAddress,
  looksLikeMac,
} from "@/src/utils/inventory/table/cells";
import { looksLikeTime } from "@/src/utils/inventory/table/leases";
import { DEFAULT_PORT, FIELDS } from "@/src/utils/monitors/fields";
import { isHostAddress, squeeze } from "@/src/utils/network/address";

// A column with this share of the best one's distinct values is as good as it.
const CLOSE = 0.8;

const countDistinct = ({ values }, test = Boolean) =>
  new Set(values.filter(test)).size;

const holdsMostly = ({ values }, test) =>
  values.filter(test).length * 2 > values.length;

const countHosts = (column) =>
  countDistinct(
    column,
    (value) => looksLikeAddress(value) && isHostAddress(squeeze(value)),
  );

const holdsAddresses = ({ values }) => values.some(looksLikeAddress);

/** The columns that have the most by `count`, or nearly. */
function leaders(columns, count) {
  const counts = columns.map((column) => count(column));
  const most = Math.max(...counts);
  return columns.filter((_, index) => counts[index] >= CLOSE * most);
}

/** The columns with the surest heading for a field. */
function headed(field, columns) {
  const named = columns.filter(({ ranks }) => field in ranks);
  const surest = Math.min(...named.map(({ ranks }) => ranks[field]));
  return named.filter(({ ranks }) => ranks[field] === surest);
}

/** Whether the column has no heading that the app knows. */
const isUnknown = ({ ranks }) => Object.keys(ranks).length === 0;

const orElse = (columns, others) => (columns.length > 0 ? columns : others);

/** A heading decides among the columns that fit a field. One that points elsewhere raises a doubt. */
const decideByHeading = (field, fitting, columns) =>
  orElse(headed(field, fitting), [...fitting, ...headed(field, columns)]);

/** Monitors' addresses differ, where a scope, a mask or a gateway repeats. */
function hostColumns(columns) {
  const all = columns.filter(holdsAddresses);
  // Monitors can be named after their addresses.
  const possible = orElse(
    all.filter((column) => "host" in column.ranks || isUnknown(column)),
    all,
  );
  return decideByHeading("host", leaders(possible, countHosts), possible);
}

// Only the wired port's MAC wakes a panel.
const isWireless = ({ heading = "" }) =>
  /wi-?fi|wlan|wireless|bluetooth/i.test(heading);

function macColumns(columns) {
  const holding = (test) =>
    columns.filter((column) => holdsMostly(column, test));
  const all = orElse(holding(looksLikeMac), holding(holdsMac));
  const found = decideByHeading("mac", leaders(all, countDistinct), columns);
  return found.every(isWireless) ? [null, ...found] : found;
}

const PORT = FIELDS.port(null);
const isOtherThanDefault = (value) =>
  PORT.safeParse(value).data !== DEFAULT_PORT;

// Panels listen on the default port or a high one, and a switch's ports are 12 or Gi1/0/12.
const isHighPort = (value) => /^\d{4,}([.,]0+)?$/.test(value);

/** A column that may as well be a switch's ports comes with null, for none, beside it. */
function portColumns(columns) {
  const unmistakable = columns.filter(
    (column) =>
      isUnknown(column) &&
      column.values.some(isHighPort) &&
      column.values.every((value) => /^(\d0)?23$/.test(value)),
  );
  return orElse(headed("port", columns), unmistakable).flatMap((column) => {
    const odd = countDistinct(column, isOtherThanDefault);
    if (odd === 0 || column.ranks.port === 0 || column.values.some(isHighPort))
      return [column];
    // A patch sheet names the switch too, or a VLAN or a socket.
    return odd > 1 && columns.some(isUnknown) ? [] : [null, column];
  });
}

const couldBeName = (value) =>
  !looksLikeAddress(value) &&
  !holdsMac(value) &&
  !looksLikeTime(value) &&
  !/^([\da-f]{2}[:-]){5}|^\d+ ?ms$|\d{4} \d\d?:\d\d/i.test(value);

/** With no heading to go by, names are the text that differs from monitor to monitor. */
function nameColumns(columns, { host }) {
  const monitors = countHosts(host);
  const varied = leaders(
    columns.filter(
      (column) =>
        isUnknown(column) &&
        holdsMostly(column, couldBeName) &&
        countDistinct(column) * 2 > monitors,
    ),
    countDistinct,
  );
  const worded = varied.filter(
    (column) =>
      countDistinct(column) >=
        CLOSE * Math.min(monitors, column.values.length) &&
      column.values.some((value) => /\p{L}/u.test(value)),
  );
  // Bare numbers, or words that repeat, may be no names at all.
  return orElse(headed("name", columns), orElse(worded, [...varied, null]));
}

const byHeading =
  (field, fits = Boolean) =>
  (columns) =>
    headed(
      field,
      columns.filter(({ values }) => values.some(fits)),
    );

/** Each field's candidates among the free columns, in the order in which fields take one. */
const CANDIDATES = {
  host: hostColumns,
  mac: macColumns,
  port: portColumns,
  name: nameColumns,
  group: byHeading("group"),
  note: byHeading("note"),
  // A management tool's "Device ID" is a long key of its own.
  deviceId: byHeading("deviceId", (value) => /^\d{1,3}([.,]0+)?$/.test(value)),
  wakeAddress: byHeading("wakeAddress", looksLikeAddress),
  inputs: byHeading("inputs"),
  paced: byHeading("paced"),
  starred: byHeading("starred"),
};

const indexOf = (column) => column?.index ?? null;

/**
 * Each field's column, as a choice of `{ chosen, likely, options }`: indexes, or null for none.
 * `answers` has what the user chose, by field.
 */
export function chooseColumns({ columns, isOurs }, answers) {
  const fields = Object.keys(CANDIDATES);
  const taken = Object.fromEntries(
    fields.map((field) => [
      field,
      columns.find(({ index }) => index === answers[field]),
    ]),
  );

  function candidatesFor(field) {
    if (field in answers) return [taken[field]];
    const used = Object.values(taken);
    const free = columns.filter((column) => !used.includes(column));
    const find = CANDIDATES[field];
    // No table does without addresses, whatever else their column was chosen for.
    if (field === "host") return find(columns);
    return isOurs ? headed(field, free) : find(free, taken);
  }

  const choices = {};
  for (const field of fields) {
    const likely = [...new Set(candidatesFor(field))];
    const options =
      field === "host" ? columns.filter(holdsAddresses) : [...columns, null];
    taken[field] = likely[0];
    choices[field] = {
      chosen: indexOf(likely[0]),
      likely: likely.map(indexOf),
      options: options.map(indexOf),
    };
  }
  return choices;
}
