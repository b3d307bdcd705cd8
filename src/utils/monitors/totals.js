import { concernsOf } from "@/src/utils/monitors/concerns";

// The totals are counted again for each batch of a check's results, which changes few monitors.
const counted = new WeakMap();

/** The list's totals that a monitor counts in: that of its status, and "concern" if it has any. */
export function totalsOf(monitor, finding, site) {
  const last = counted.get(monitor);
  if (last?.site === site && last.finding === finding) return last.totals;
  const totals = [finding?.status ?? "unchecked"];
  if (concernsOf(monitor, finding, site).length > 0) totals.push("concern");
  counted.set(monitor, { site, finding, totals });
  return totals;
}

/** How often each key occurs. */
export function countsOf(keys) {
  const counts = {};
  for (const key of keys) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}
