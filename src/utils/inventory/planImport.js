import { agreeOn, PORTABLE_FIELDS } from "@/src/utils/inventory/exportCsv";
import {
  findSaved,
  givensOf,
  withGroupsInNames,
} from "@/src/utils/inventory/matchRows";
import { readEntry } from "@/src/utils/inventory/readEntry";
import {
  haveSame,
  otherWithSame,
  withSame,
} from "@/src/utils/monitors/matching";
import { MONITOR_DEFAULTS } from "@/src/utils/monitors/record";

const SHOWN_LENGTH = 80;

function kindOf(changed, { saved, certain }, values, takesNames) {
  if (changed.length === 0) return "unchanged";
  const isOtherPanel = changed.includes("mac") && (saved.mac || !certain);
  const isOtherRoom =
    !haveSame("name", saved, values) && !(certain && takesNames);
  if (isOtherPanel || isOtherRoom) return "conflict";
  if (changed.includes("host")) return certain ? "moved" : "conflict";
  return "changed";
}

function compare(given, match, origin, takesNames) {
  const { saved, certain } = match;
  if (!saved) {
    const values = { ...MONITOR_DEFAULTS, name: given.host, ...given };
    return { kind: "new", values, saved, changed: [] };
  }
  const values = { ...saved, ...given };
  // Another tool may know only host names, and a link may be old and lack some input names.
  const isKnown = certain || haveSame("name", saved, given);
  if (origin !== "boardwand" && isKnown && !takesNames)
    values.name = saved.name;
  if (origin === "links" && !agreeOn("inputs", saved, MONITOR_DEFAULTS))
    values.inputs = saved.inputs;
  const changed = PORTABLE_FIELDS.filter(
    (field) => !agreeOn(field, saved, values),
  );
  const kind = kindOf(changed, match, values, takesNames);
  return { kind, values, saved, changed };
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
 * changed, atSavedAddress, problems, warnings }`. `values` is the monitor as it would be saved,
 * and `changed` the fields in which that differs from the `saved` one. With `takesNames`, the
 * user has asked for the source's names in place of the saved ones.
 */
export function planImport({ entries, origin }, savedMonitors, takesNames) {
  const read = withGroupsInNames(entries.map(readEntry), savedMonitors);
  const matches = findSaved(givensOf(read), savedMonitors);
  const rows = read.map(({ entry, given, problems, warnings }) => {
    const match = matches.get(given);
    const { kind, values, saved, changed } = given
      ? compare(given, match, origin, takesNames)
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
      atSavedAddress: match?.atSavedAddress,
      problems,
      warnings,
    };
  });
  return withWarnings(refuseRepeats(rows), savedMonitors);
}
