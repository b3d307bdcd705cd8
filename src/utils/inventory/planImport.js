import { agreeOn, PORTABLE_FIELDS } from "@/src/utils/inventory/exportCsv";
import { readEntry } from "@/src/utils/inventory/readEntry";
import { nameKey } from "@/src/utils/monitors/fields";
import {
  haveSame,
  matchMonitor,
  otherWithSame,
  withSame,
} from "@/src/utils/monitors/matching";
import { MONITOR_DEFAULTS } from "@/src/utils/monitors/record";

/** What people named stays as it is, where the source has only a machine's names or a few. */
const KEPT = { boardwand: [], otherTool: ["name"], links: ["name", "inputs"] };

const SHOWN_LENGTH = 80;

/** A row with a monitor's name and IP address is about it, whatever port and device ID it states. */
function matchRow(given, savedMonitors) {
  const { port, deviceId } = withSame("name", given, savedMonitors)[0] ?? given;
  return matchMonitor({ ...given, port, deviceId }, savedMonitors);
}

/** Puts the group in front of a name that a monitor in another group has too. */
function withGroupsInNames(rows, savedMonitors) {
  const givens = rows.flatMap(({ given }) => given ?? []);
  const groupsByName = new Map();
  const note = ({ name, group }) => {
    if (!name || !group) return;
    const groups = groupsByName.get(nameKey(name)) ?? new Set();
    groupsByName.set(nameKey(name), groups.add(nameKey(group)));
  };
  for (const given of givens) {
    note(given);
    note(matchRow(given, savedMonitors).namesake ?? {});
  }

  return rows.map((row) => {
    const { name, group } = row.given ?? {};
    if (!name || !group || groupsByName.get(nameKey(name)).size === 1)
      return row;
    const draft = { ...row.draft, name: `${group} ${name}` };
    const { same } = matchRow(row.given, savedMonitors);
    const ownsName = same && haveSame("name", same, row.given);
    return ownsName ? row : { ...row, draft, ...readEntry({ draft }) };
  });
}

/** The saved monitor that a row is about, and whether that is `certain`. */
function findSaved(given, savedMonitors, givens) {
  const { same, namesake, neighbour } = matchRow(given, savedMonitors);
  if (namesake) return { saved: namesake, certain: false };
  // When a panel is carried to another room, its old room has a row of its own.
  const [claim = given] = same ? withSame("name", same, givens) : [];
  if (same && (claim === given || haveSame("name", same, given)))
    return { saved: same, certain: true };
  return { saved: given.name ? null : neighbour, certain: false };
}

function kindOf(changed, { saved, certain }, values) {
  if (changed.length === 0) return "unchanged";
  const isOtherPanel = changed.includes("mac") && (saved.mac || !certain);
  if (isOtherPanel || !haveSame("name", saved, values)) return "conflict";
  if (changed.includes("host")) return certain ? "moved" : "conflict";
  return "changed";
}

function compare(given, match, origin) {
  const { saved } = match;
  if (!saved) {
    const values = { ...MONITOR_DEFAULTS, name: given.host, ...given };
    return { kind: "new", values, saved, changed: [] };
  }
  const values = { ...saved, ...given };
  for (const field of KEPT[origin]) {
    if (!agreeOn(field, saved, MONITOR_DEFAULTS)) values[field] = saved[field];
  }
  const changed = PORTABLE_FIELDS.filter(
    (field) => !agreeOn(field, saved, values),
  );
  return { kind: kindOf(changed, match, values), values, saved, changed };
}

/** A row that imports nothing. Its `values` are only to show it and to search it by. */
function refused({ draft, text, skipped }) {
  const [name, host] = [draft.name || text, draft.host ?? ""].map((cell) =>
    cell.slice(0, SHOWN_LENGTH),
  );
  return {
    kind: skipped ? "skipped" : "wrong",
    values: { ...MONITOR_DEFAULTS, name, host },
    saved: null,
    changed: [],
  };
}

const isUsable = ({ problems }) => problems.length === 0;
const monitorsOf = (rows) => rows.filter(isUsable).map(({ values }) => values);

/** Refuses each row that has the name of an earlier one, or is about the same saved monitor. */
function refuseRepeats(rows) {
  const monitors = monitorsOf(rows);
  const firstFor = new Map();
  return rows.map((row) => {
    if (!isUsable(row)) return row;
    const first =
      firstFor.get(row.saved) ?? withSame("name", row.values, monitors)[0];
    if (row.saved) firstFor.set(row.saved, first);
    if (first === row.values) return row;
    const code = row.saved ? "monitorTwice" : "nameTwice";
    const problem = { code, name: row.saved?.name, host: first.host };
    return { ...row, ...refused(row), problems: [problem] };
  });
}

/** Warns of an address or MAC that another monitor would have too, with every row imported. */
function withWarnings(rows, savedMonitors) {
  const replaced = new Set(rows.map(({ saved }) => saved));
  const monitors = [
    ...savedMonitors.filter((monitor) => !replaced.has(monitor)),
    ...monitorsOf(rows),
  ];
  return rows.map((row) => {
    if (!isUsable(row)) return row;
    const shared = ["address", "mac"].flatMap((trait) => {
      const other = otherWithSame(trait, row.values, monitors);
      return other ? { code: `${trait}Twice`, name: other.name } : [];
    });
    return { ...row, warnings: [...row.warnings, ...shared] };
  });
}

/**
 * What importing a source's entries would do: for each, a row of `{ line, kind, values, saved,
 * changed, problems, warnings }`. `values` is the monitor as it would be saved, and `changed`
 * the fields in which that differs from the `saved` one.
 */
export function planImport({ entries, origin }, savedMonitors) {
  const read = withGroupsInNames(
    entries.map((entry) => ({ ...entry, ...readEntry(entry) })),
    savedMonitors,
  );
  const givens = read.flatMap(({ given }) => given ?? []);
  const rows = read.map((row) => ({
    ...row,
    ...(row.given
      ? compare(row.given, findSaved(row.given, savedMonitors, givens), origin)
      : refused(row)),
  }));
  return withWarnings(refuseRepeats(rows), savedMonitors);
}
