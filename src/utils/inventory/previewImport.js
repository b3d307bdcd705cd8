import { planSettings } from "@/src/utils/inventory/importSettings";
import { planImport } from "@/src/utils/inventory/planImport";
import { readSource } from "@/src/utils/inventory/readSource";
import { inListOrder, search } from "@/src/utils/monitors/listing";

/** The kinds of row, in the preview's order: among a thousand, what needs a look would be missed. */
const KINDS = [
  "moved",
  "wrong",
  "conflict",
  "changed",
  "new",
  "unchanged",
  "skipped",
];

// A longer list from another tool is likely to have every laptop and printer in it too.
const MOST_TICKED_UNASKED = 100;

export const canBeTicked = ({ kind }) =>
  ["moved", "conflict", "changed", "new"].includes(kind);

export const lacksMac = (row) => canBeTicked(row) && !row.values.mac;

/** `[kind, count]` for each kind that the rows have, and for "noMac". */
export function totalsOf(rows) {
  const totals = new Map([...KINDS, "noMac"].map((kind) => [kind, 0]));
  const count = (kind) => totals.set(kind, totals.get(kind) + 1);
  for (const row of rows) {
    count(row.kind);
    if (lacksMac(row)) count("noMac");
  }
  return [...totals].filter(([, total]) => total > 0);
}

function inPreviewOrder(rows) {
  const byValues = new Map(rows.map((row) => [row.values, row]));
  const isRoutine = (row) => row.warnings.length === 0 && !lacksMac(row);
  const placeOf = (row) => 2 * KINDS.indexOf(row.kind) + Number(isRoutine(row));
  return inListOrder([...byValues.keys()])
    .map((values) => byValues.get(values))
    .sort((a, b) => placeOf(a) - placeOf(b));
}

/** The rows that the list's search would find, by their saved name or the one in the source. */
export function searchRows(rows, query) {
  const versions = rows.map(({ values, given }) =>
    given?.name && given.name !== values.name
      ? [values, { ...values, name: given.name }]
      : [values],
  );
  const found = new Set(search(versions.flat(), query));
  return rows.filter((_, at) => versions[at].some((each) => found.has(each)));
}

function tickedAtFirst(rows, origin) {
  const added = rows.filter(({ kind }) => kind === "new");
  if (origin === "otherTool" && added.length > MOST_TICKED_UNASKED) return [];
  return rows.filter(({ kind }) => ["new", "changed"].includes(kind));
}

/**
 * All that the preview shows: what `readSource` gives, the first open `question`, the monitors'
 * `rows` in the source's order and as they are `listed`, the rows of a set-up's `settings`, and
 * the set of all that start `ticked`. Throws an InventoryError.
 */
export function previewImport(source, answers, { monitors, prefs }) {
  const contents = readSource(source, answers);
  const rows = planImport(contents, monitors);
  const settings = planSettings(contents, prefs);
  return {
    ...contents,
    question: Object.entries(contents.choices)
      .map(([subject, { likely }]) => ({ subject, likely }))
      .find(({ likely }) => likely.length > 1),
    rows,
    listed: inPreviewOrder(rows),
    settings,
    ticked: new Set(tickedAtFirst([...rows, ...settings], contents.origin)),
  };
}
