import { nameKey } from "@/src/utils/monitors/fields";
import { parseMac } from "@/src/utils/network/address";

const SECONDS_SINCE_1970 = /^[12]\d{9}$/;
const DATE_AND_TIME =
  /^(\d{1,4})[./-](\d\d?)[./-](\d{1,4}),?[ T](\d\d?):(\d\d)(?::(\d\d))? ?(?:([ap])\.? ?m)?/i;

export const looksLikeTime = (cell) =>
  SECONDS_SINCE_1970.test(cell) || DATE_AND_TIME.test(cell);

/** A number to order leases by. One with no time is a reservation, which outlasts them all. */
function timeOf(cell, isMonthFirst) {
  if (SECONDS_SINCE_1970.test(cell)) return Number(cell) * 1000;
  const [, a, b, c, hour, minute, second = 0, half] =
    DATE_AND_TIME.exec(cell) ?? [];
  if (!a) return Infinity;
  const yearLast = isMonthFirst ? [c, a, b] : [c, b, a];
  const [year, month, day] = a.length === 4 ? [a, b, c] : yearLast;
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  return Date.UTC(year, month - 1, day, hours, minute, second);
}

/** A number above 12 is a day. With none, AM and PM mark the American order. */
function putsMonthFirst(cells) {
  const times = cells.map((cell) => DATE_AND_TIME.exec(cell) ?? []);
  return (
    times.every(([, first]) => !(first > 12)) &&
    times.some((time) => time[2] > 12 || time[7])
  );
}

/**
 * Marks as `skipped` each entry whose device has a newer one. In a table with no times the last
 * is the newest, and the names must agree too, or the MAC may have been copied by mistake.
 */
export function skipOlderLeases(entries, { rows, columns }) {
  const clock = columns.findLast(({ values }) => values.some(looksLikeTime));
  const isMonthFirst = putsMonthFirst(clock?.values ?? []);
  const timeAt = (index) =>
    timeOf(rows[index].cells[clock?.index] ?? "", isMonthFirst);

  const devices = entries.map(({ draft: { mac = "", name = "" }, problem }) => {
    const address = !problem && parseMac(mac);
    return address && (clock ? address : `${address} ${nameKey(name)}`);
  });
  const newest = new Map();
  devices.forEach((device, index) => {
    if (!newest.has(device) || timeAt(index) >= timeAt(newest.get(device)))
      newest.set(device, index);
  });

  return entries.map((entry, index) => {
    const { line } = devices[index]
      ? entries[newest.get(devices[index])]
      : entry;
    return line === entry.line
      ? entry
      : { ...entry, skipped: { code: "olderLease", line } };
  });
}
