import {
  collectRows,
  hasWords,
  holdsMac,
  looksLikeAddress,
} from "@/src/utils/inventory/table/cells";

const ADDRESS = /\d{1,4}(?:\.\d{1,4}){3}(?:[:/]\d{1,5})?/;
// A MAC, or an identifier that is written like one, such as a DHCP client's.
const HEX =
  /[\da-f]{1,2}(?:[:-][\da-f]{1,2}){4,20}|[\da-f]{4}(?:[.-]?[\da-f]{4}){2}(?:\.?[\da-f]{2})?/;
// dnsmasq ends a line with a star where the client has no ID.
const DIVIDER = new RegExp(
  `(?<![^\\s("'])(${ADDRESS.source}|${HEX.source})(?![^\\s)",;:])|\\t|\\s\\s| \\*$`,
  "i",
);
const PUNCTUATION_AT_THE_ENDS = /^[\s",;:|)*•–—-]{1,5}|[\s",;:|(=–—-]{1,5}$/g;

/** A line's cells. An address, a MAC or a wide gap ends one, so "Room 4" stays whole. */
export const spacedCells = (line) =>
  line
    .split(DIVIDER)
    .filter((cell) => cell && hasWords(cell))
    .map((cell) => cell.replace(PUNCTUATION_AT_THE_ENDS, ""));

function kindOf(cell) {
  if (looksLikeAddress(cell)) return "address";
  return holdsMac(cell) ? "mac" : "text";
}

const countKnown = (kinds) => kinds.filter((kind) => kind !== "text").length;

/** Spaces cannot show a blank cell, so each cell goes to the next column of its kind. */
function align({ cells, kinds }, columns) {
  const free = [...columns];
  const aligned = columns.map(() => "");
  let at = 0;
  kinds.forEach((kind, index) => {
    at = [free.indexOf(kind, at), free.indexOf(kind), aligned.length].find(
      (place) => place >= 0,
    );
    aligned[at] = cells[index];
    free[at] = null;
  });
  return aligned;
}

/** A line of words is a header only if it has a word or phrase for each column. */
function asHeader({ cells }, columns) {
  const text = cells.join(" ");
  const fits = ({ length }) => length === columns.length;
  return [cells, text.split(" ")].find(fits) ?? [text];
}

const SENTENCE = /^(\S+ ){4}/;

/** A tool's own words about an address, such as its scope, above or below rows that begin with no words. */
const isRemark = ({ cells, kinds }, columns) =>
  columns[0] !== "text" &&
  kinds[0] === "text" &&
  !kinds.includes("mac") &&
  (SENTENCE.test(cells[0]) || kinds.join() === "text,address,text");

function* recordsOf(lines) {
  for (const [index, line] of lines.entries()) {
    if (hasWords(line)) yield { line: index + 1, cells: spacedCells(line) };
  }
}

/** The rows of lines that only spaces divide, in the columns of the fullest line. */
export function spacedRows(lines) {
  const rows = collectRows(recordsOf(lines)).map((row) => {
    const kinds = row.cells.map(kindOf);
    return { ...row, kinds, known: countKnown(kinds) };
  });
  const [fullest] = [...rows].sort(
    (a, b) => b.known - a.known || b.kinds.length - a.kinds.length,
  );
  return rows.map((row) => {
    const remark = isRemark(row, fullest.kinds);
    const arrange = row.known > 0 && !remark ? align : asHeader;
    return { line: row.line, cells: arrange(row, fullest.kinds), remark };
  });
}
