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

// Where most rows are other devices', so are most of the wrong ones.
const WRONG_LAST = [...KINDS.filter((kind) => kind !== "wrong"), "wrong"];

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

function inPreviewOrder(rows, kinds) {
  const byValues = new Map(rows.map((row) => [row.values, row]));
  const isRoutine = (row) => row.warnings.length === 0 && !lacksMac(row);
  const placeOf = (row) => 2 * kinds.indexOf(row.kind) + Number(isRoutine(row));
  return inListOrder([...byValues.keys()])
    .map((values) => byValues.get(values))
    .sort((a, b) => placeOf(a) - placeOf(b));
}

const hasOtherName = ({ given, values }) =>
  Boolean(given?.name) && given.name !== values.name;

/** The rows that the list's search would find, by their saved name or the one in the source. */
export function searchRows(rows, query) {
  const versions = rows.map((row) =>
    hasOtherName(row)
      ? [row.values, { ...row.values, name: row.given.name }]
      : [row.values],
  );
  const found = new Set(search(versions.flat(), query));
  return rows.filter((_, at) => versions[at].some((each) => found.has(each)));
}

/** Another tool's new rows may be laptops and printers if they are many, or most rows are saved already. */
function mayListOtherDevices(rows, origin) {
  const added = rows.filter(({ kind }) => kind === "new").length;
  const known = rows.filter(({ saved }) => saved).length;
  return (
    origin === "otherTool" &&
    added > 0 &&
    (added > MOST_TICKED_UNASKED || known > added)
  );
}

/**
 * All that the preview shows: what `readSource` gives, the first open `question`, the monitors'
 * `rows` in the source's order and as they are `listed`, the rows of a set-up's `settings`, and
 * the set of all that start `ticked`. `isMixed` says that new rows may be other devices, and
 * `namesKept` how many monitors keep a name that the source has otherwise, until the user
 * answers `takesNames`. Throws an InventoryError.
 */
export function previewImport(source, answers, { monitors, prefs }) {
  const contents = readSource(source, answers);
  const rows = planImport(contents, monitors, answers.takesNames);
  const settings = planSettings(contents, prefs);
  const isMixed = mayListOtherDevices(rows, contents.origin);
  const startsTicked = ({ kind, atSavedAddress }) =>
    kind === "changed" || (kind === "new" && !isMixed && !atSavedAddress);
  return {
    ...contents,
    question: Object.entries(contents.choices)
      .map(([subject, { likely }]) => ({ subject, likely }))
      .find(({ likely }) => likely.length > 1),
    rows,
    listed: inPreviewOrder(rows, isMixed ? WRONG_LAST : KINDS),
    isMixed,
    namesKept: rows.filter((row) => row.saved && hasOtherName(row)).length,
    settings,
    ticked: new Set([...rows, ...settings].filter(startsTicked)),
  };
}
