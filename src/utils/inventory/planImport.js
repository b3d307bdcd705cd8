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
  const { name, host, mac } = given;
  const { port, deviceId } = withSame("name", given, savedMonitors)[0] ?? given;
  return matchMonitor({ name, host, mac, port, deviceId }, savedMonitors);
}

const givensOf = (rows) => rows.map(({ given }) => given).filter(Boolean);

const hasNameAndGroup = (monitor) => Boolean(monitor?.name && monitor.group);

/** Puts the group in front of a name that a monitor in another group has too. */
function withGroupsInNames(rows, savedMonitors) {
  const groupsByName = new Map();
  for (const given of givensOf(rows).filter(hasNameAndGroup)) {
    const { namesake } = matchRow(given, savedMonitors);
    const groups = groupsByName.get(nameKey(given.name)) ?? new Set();
    groups
      .add(nameKey(given.group))
      .add(nameKey(namesake?.group ?? given.group));
    groupsByName.set(nameKey(given.name), groups);
  }

  return rows.map((row) => {
    const { entry, given } = row;
    if (
      !hasNameAndGroup(given) ||
      groupsByName.get(nameKey(given.name)).size === 1
    )
      return row;
    // The saved monitor that has the bare name keeps it.
    const { same } = matchRow(given, savedMonitors);
    if (same && haveSame("name", same, given)) return row;
    const name = `${given.group} ${given.name}`;
    return readEntry({ ...entry, draft: { ...entry.draft, name } });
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
    return { ...row, ...refused(row.entry), problems: [problem] };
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
    return shared.length > 0
      ? { ...row, warnings: [...row.warnings, ...shared] }
      : row;
  });
}

/**
 * What importing a source's entries would do: for each, a row of `{ line, kind, values, saved,
 * changed, problems, warnings }`. `values` is the monitor as it would be saved, and `changed`
 * the fields in which that differs from the `saved` one.
 */
export function planImport({ entries, origin }, savedMonitors) {
  const read = withGroupsInNames(entries.map(readEntry), savedMonitors);
  const givens = givensOf(read);
  const rows = read.map(({ entry, given, problems, warnings }) => {
    const { kind, values, saved, changed } = given
      ? compare(given, findSaved(given, savedMonitors, givens), origin)
      : refused(entry);
    const { line } = entry;
    return {
      line,
      entry,
      given,
      kind,
      values,
      saved,
      changed,
      problems,
      warnings,
    };
  });
  return withWarnings(refuseRepeats(rows), savedMonitors);
}
