import { agreeOn } from "@/src/utils/inventory/exportCsv";
import { otherWithSame } from "@/src/utils/monitors/matching";
import { newMonitor, revisedMonitor } from "@/src/utils/monitors/record";

/**
 * The list with these rows merged in, and the `count` of monitors that they added or changed.
 * Whatever was edited, added or deleted after the rows were planned stays as it is now.
 */
export function applyImport(rows, savedMonitors) {
  const byId = new Map(savedMonitors.map((monitor) => [monitor.id, monitor]));

  function merge({ values, saved, changed }) {
    const isNameTaken = Boolean(otherWithSame("name", values, savedMonitors));
    if (!saved) return isNameTaken ? [] : newMonitor(values);

    const current = byId.get(saved.id);
    const changes = changed
      .filter((field) => current && agreeOn(field, current, saved))
      .filter((field) => field !== "name" || !isNameTaken)
      .map((field) => [field, values[field]]);
    return changes.length > 0
      ? revisedMonitor(current, Object.fromEntries(changes))
      : [];
  }

  const merged = rows.flatMap(merge);
  for (const monitor of merged) byId.set(monitor.id, monitor);
  return { monitors: [...byId.values()], count: merged.length };
}
