import { concernsOf } from "@/src/utils/monitors/concerns";

/** The list's totals that a monitor counts in: that of its status, and "concern" if it has any. */
export function totalsOf(monitor, finding, site) {
  const status = finding?.status ?? "unchecked";
  return concernsOf(monitor, finding, site).length > 0
    ? [status, "concern"]
    : [status];
}

/** How often each key occurs. */
export function countsOf(keys) {
  const counts = {};
  for (const key of keys) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}
