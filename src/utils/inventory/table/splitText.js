import Papa from "papaparse";

import InventoryError from "@/src/utils/inventory/InventoryError";

import {
  collectRows,
  hasWords,
  looksLikeAddress,
  looksLikeMac,
  readCells,
  TOO_WIDE,
} from "@/src/utils/inventory/table/cells";
import { namesAddress } from "@/src/utils/inventory/table/headings";
import {
  spacedCells,
  spacedRows,
} from "@/src/utils/inventory/table/spacedText";

export const SPACE = " ";
const SEPARATORS = ["\t", ";", ",", "|"];
const SEPARATOR_LINE = /^"?sep=([^"\r\n]).*/i;
// Byte order marks, and the colour codes in a terminal's output.
const UNSEEN = /\uFEFF|\u001B\[[\d;]*m/g;
const SAMPLE_LINES = 50;

// Room for all the empty columns that Excel can write after a row's cells.
const MAX_LINE = 32_000;

function parse(text, delimiter) {
  if (!text.includes('"'))
    return { cells: text.split(delimiter), broken: false };
  const { data, errors } = Papa.parse(
    // Papa takes a quote for an opening one only straight after the separator.
    text.replace(/(^|[^ ]) +"(?!")/g, (match, before) =>
      ["", delimiter].includes(before) ? `${before}"` : match,
    ),
    { delimiter, newline: "\n" },
  );
  return { cells: data[0], broken: errors.length > 0 || data.length > 1 };
}

const worthOf = (rows) =>
  rows.filter((cells) => cells.some(looksLikeAddress)).length +
  rows.filter((cells) => cells.some(looksLikeMac)).length;

const isHeader = (cells) => cells.some(namesAddress) && worthOf([cells]) === 0;

/**
 * What divides the cells of these lines. Papa's own guess counts cells, which titles and commas
 * in names mislead: the right separator is the one that sets addresses, MACs and headings free.
 */
export function findSeparator(lines) {
  const declared = SEPARATOR_LINE.exec(lines[0])?.[1];
  if (declared) return declared;

  const sample = lines.filter(hasWords).slice(0, SAMPLE_LINES);
  const scores = SEPARATORS.map((separator) => {
    const rows = sample
      .filter((line) => line.includes(separator))
      .map((line) => readCells(parse(line, separator).cells));
    return worthOf(rows) + Number(rows.some(isHeader));
  });
  const best = Math.max(...scores);
  const spaced = sample.map((line) => readCells(spacedCells(line)));
  return best > 0 && best >= worthOf(spaced)
    ? SEPARATORS[scores.indexOf(best)]
    : SPACE;
}

/** The line that closes a quote left open on line `start`, or -1 if a monitor's row comes first. */
function endOfQuote(lines, start, separator) {
  for (let at = start + 1; at < lines.length; at += 1) {
    const [quoted, ...rest] = lines[at].replaceAll('""', "").split('"');
    const cells = quoted.split(separator);
    if (cells.length > 1 && cells.some(looksLikeAddress)) break;
    if (rest.length > 0) return at;
  }
  return -1;
}

// Line by line, as in one pass a stray quote would take in all the rows below it.
function* separatedRecords(lines, separator) {
  for (let at = 0; at < lines.length; at += 1) {
    if (!hasWords(lines[at]) || (at === 0 && SEPARATOR_LINE.test(lines[0])))
      continue;
    const record = { line: at + 1, ...parse(lines[at], separator) };
    const isOpen = record.broken && lines[at].split('"').length % 2 === 0;
    const end = isOpen ? endOfQuote(lines, at, separator) : -1;
    const whole =
      end > 0 && parse(lines.slice(at, end + 1).join("\n"), separator);
    if (whole && !whole.broken) {
      Object.assign(record, whole);
      at = end;
    }
    yield record;
  }
}

export function splitLines(text) {
  const lines = text.replace(UNSEEN, "").split(/\r\r?\n|[\r\n]/);
  if (lines.some(({ length }) => length > MAX_LINE))
    throw new InventoryError(TOO_WIDE);
  return lines;
}

/** The rows of a text's lines, as `{ line, cells, broken }`. */
export const splitRows = (lines, separator) =>
  separator === SPACE
    ? spacedRows(lines)
    : collectRows(separatedRecords(lines, separator));
