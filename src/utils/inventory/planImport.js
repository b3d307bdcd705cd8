import {
  refuseRepeatedNames,
  withWarnings,
} from "@/src/utils/inventory/duplicates";
import InventoryError from "@/src/utils/inventory/InventoryError";
import { MAX_MONITORS, TOO_MANY } from "@/src/utils/inventory/limits";
import { readEntries } from "@/src/utils/inventory/readEntries";
import { inputsText, SETTINGS } from "@/src/utils/inventory/settings";
import { draftOf } from "@/src/utils/monitors/draft";
import { nameKey } from "@/src/utils/monitors/fields";
import {
  MONITOR_DEFAULTS,
  newMonitor,
  revisedMonitor,
} from "@/src/utils/monitors/record";

const IMPORTED = Object.keys({ ...draftOf(), ...SETTINGS });

const byName = (list) =>
  new Map(list.map((item) => [nameKey(item.name), item]));

// A move drops a learnt MAC, but not one that the row itself states.
const merged = (saved, given) => ({
  ...revisedMonitor(saved, given),
  ...given,
});

const valuesOf = (monitor) =>
  Object.fromEntries(
    IMPORTED.map((field) => [field, monitor[field] ?? MONITOR_DEFAULTS[field]]),
  );

const changesBetween = (before, after) =>
  IMPORTED.map((field) => ({
    field,
    from: before[field],
    to: after[field],
  })).filter(({ field, from, to }) =>
    field === "inputs" ? inputsText(from) !== inputsText(to) : from !== to,
  );

const meansAnotherPanel = ({ field, from }) =>
  field === "host" || (field === "mac" && from !== null);

function compare({ given, problems }, saved) {
  if (problems.length > 0) return { kind: "wrong", values: null, changes: [] };
  if (!saved) return { kind: "new", values: valuesOf(given), changes: [] };

  const values = valuesOf(merged(saved, given));
  const changes = changesBetween(valuesOf(saved), values);
  if (changes.length === 0) return { kind: "unchanged", values, changes };
  const kind = changes.some(meansAnotherPanel) ? "conflict" : "changed";
  return { kind, values, changes };
}

/**
 * What importing `text` (a table or links) would do, a row for each monitor in it.
 * `values` is the monitor as it would be saved. Throws an InventoryError.
 */
export function planImport(text, savedMonitors) {
  const savedByName = byName(savedMonitors);
  const rows = refuseRepeatedNames(readEntries(text)).map((entry) => {
    const saved = savedByName.get(nameKey(entry.name)) ?? null;
    const outcome = compare(entry, saved);
    const ticked = ["new", "changed"].includes(outcome.kind);
    return { ...entry, ...outcome, saved, ticked };
  });

  checkRoom(
    savedMonitors,
    rows.filter(({ kind }) => kind === "new"),
  );
  return withWarnings(rows, savedMonitors);
}

/** The whole list with these rows merged in. It may have changed since the plan. */
export function applyImport(tickedRows, savedMonitors) {
  const rows = byName(tickedRows.filter(({ kind }) => kind !== "wrong"));
  const savedByName = byName(savedMonitors);
  const added = [...rows.values()].filter(
    ({ name }) => !savedByName.has(nameKey(name)),
  );
  checkRoom(savedMonitors, added);

  const kept = savedMonitors.map((saved) => {
    const row = rows.get(nameKey(saved.name));
    const differs = row && compare(row, saved).kind !== "unchanged";
    return differs ? merged(saved, row.given) : saved;
  });
  return [...kept, ...added.map(({ given }) => newMonitor(given))];
}

function checkRoom(savedMonitors, added) {
  if (savedMonitors.length + added.length > MAX_MONITORS) {
    throw new InventoryError(TOO_MANY);
  }
}
