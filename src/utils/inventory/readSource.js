import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

import InventoryError from "@/src/utils/inventory/InventoryError";
import { checkRowCount, checkSize } from "@/src/utils/inventory/limits";
import { findLinks } from "@/src/utils/inventory/link";
import { isSetup, readSetup } from "@/src/utils/inventory/setupFile";
import { chooseColumns } from "@/src/utils/inventory/table/columns";
import { entriesOf } from "@/src/utils/inventory/table/entries";
import { readTable } from "@/src/utils/inventory/table/readTable";
import {
  findSeparator,
  SPACE,
  splitLines,
  splitRows,
} from "@/src/utils/inventory/table/splitText";

/** What a user can say that a file was saved in: the Windows code pages, and UTF-8 after all. */
const ENCODINGS = [
  ...[1252, 1250, 1251, 1253, 1254, 1257, 1255, 1256, 1258, 874].map(
    (page) => `windows-${page}`,
  ),
  "utf-8",
];

const MANY_ZEROS = 10;

function readSheets(all, answers) {
  const sheets = all
    .map(({ name, rows }) => ({ name, table: readTable(rows) }))
    .filter(({ table }) => table);
  if (sheets.length === 0) throw new InventoryError({ code: "empty" });

  const options = [...sheets.keys()];
  const likely = "sheet" in answers ? [answers.sheet] : options;
  const sheet = { chosen: likely[0], likely, options };
  const { table } = sheets[sheet.chosen];
  if (table.header?.broken)
    throw new InventoryError({ code: "brokenQuote", line: table.header.line });

  const fields = chooseColumns(table, answers);
  const used = Object.values(fields).map(({ chosen }) => chosen);
  return {
    origin: table.isOurs ? "boardwand" : "otherTool",
    entries: entriesOf(table, fields),
    choices: sheets.length > 1 ? { sheet, ...fields } : fields,
    sheets: sheets.map(({ name, table: { size } }) => ({ name, size })),
    columns: table.columns,
    unused: table.columns
      .map(({ index }) => index)
      .filter((index) => !used.includes(index)),
  };
}

function readText(text, answers) {
  checkSize(text.length);
  // Text has a stray zero at most. Pictures, PDFs and old workbooks are full of them.
  if (text.split("\0", MANY_ZEROS).length === MANY_ZEROS)
    throw new InventoryError({ code: "unknownFormat" });
  if (isSetup(text))
    return { origin: "boardwand", ...readSetup(text), choices: {} };

  const lines = splitLines(text);
  const separator = findSeparator(lines);
  // A table may have a column of links, so links count only in running text.
  const links = separator === SPACE ? findLinks(lines) : [];
  if (links.length === 0)
    return readSheets([{ rows: splitRows(lines, separator) }], answers);

  checkRowCount(links.length);
  if (links.every(({ problem }) => problem))
    throw new InventoryError(links[0].problem);
  return { origin: "links", entries: links, choices: {} };
}

function readBytes(bytes, answers) {
  const chosen = answers.encoding ?? "utf-8";
  const text = legacyHookDecode(bytes, chosen);
  const contents = readText(text, answers);
  if (!answers.encoding && !text.includes("\uFFFD")) return contents;

  const likely = answers.encoding ? [chosen] : ENCODINGS;
  const encoding = { chosen, likely, options: ENCODINGS };
  return { ...contents, choices: { encoding, ...contents.choices } };
}

/**
 * What a source holds: pasted `{ text }`, or a file's `{ bytes }` or `{ sheets }`. Gives its
 * `origin` and `entries`, with a table's `sheets`, `columns` and those `unused`, or a set-up's
 * `presets` and `wake`. Throws an InventoryError.
 *
 * `choices` has `{ chosen, likely, options }` for each subject that the user can overrule in
 * `answers`: "encoding", "sheet" and each field. Several `likely` options are a doubt.
 */
export function readSource({ text, bytes, sheets }, answers) {
  if (sheets) return readSheets(sheets, answers);
  return bytes ? readBytes(bytes, answers) : readText(text, answers);
}
