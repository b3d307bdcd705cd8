import Papa from "papaparse";

import { looksLikeAddress, readCell } from "@/src/utils/inventory/cells";
import { fieldsNamed } from "@/src/utils/inventory/headings";
import InventoryError from "@/src/utils/inventory/InventoryError";
import { MAX_MONITORS, TOO_MANY } from "@/src/utils/inventory/limits";

const SEPARATORS = ["\t", ";", ",", "|"];
const SEPARATOR_LINE = /^"?sep=([^"\n]).*/i;
const SAMPLE_LINES = 50;
// Stops a huge file early, with room for titles and headers. Monitors are counted later.
const MAX_ROWS = 2 * MAX_MONITORS;

const parseLine = (line, delimiter) => {
  const { data, errors } = Papa.parse(line, { delimiter, newline: "\n" });
  return { cells: (data[0] ?? []).map(readCell), broken: errors.length > 0 };
};

// Papa's own guess counts cells, which titles and commas in names mislead.
// The right separator is the one that sets addresses and headings free.
function guessSeparator(text) {
  const lines = text.split(/\n+/, SAMPLE_LINES);
  const scores = SEPARATORS.map((separator) => {
    const cells = lines
      .filter((line) => line.includes(separator))
      .flatMap((line) => parseLine(line.slice(0, 1000), separator).cells);
    return cells.filter(looksLikeAddress).length + fieldsNamed(cells).size;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

/** The rows that hold a letter or digit, as `{ line, cells, broken }`. */
export function splitRows(text) {
  const delimiter = SEPARATOR_LINE.exec(text)?.[1] ?? guessSeparator(text);
  const body = text
    .replace(SEPARATOR_LINE, "")
    // Papa takes a quote for an opening one only straight after the separator.
    .replace(/(^|[^ ]) +"(?!")/g, (match, before) =>
      ["", "\n", delimiter].includes(before) ? `${before}"` : match,
    );
  const looksLikeRow = (line) =>
    line.includes(delimiter) && line.split(delimiter).some(looksLikeAddress);

  const rows = [];
  const add = (row) => {
    if (row.cells.some((cell) => /[\p{L}\d]/u.test(cell))) rows.push(row);
    if (rows.length > MAX_ROWS) throw new InventoryError(TOO_MANY);
  };

  let line = 1;
  let start = 0;
  Papa.parse(body, {
    delimiter,
    newline: "\n",
    step({ data, errors, meta }) {
      const lines = body.slice(start, meta.cursor).split("\n");
      // A stray quote takes in the rows below it, and a second one hides the error.
      if (
        errors.length > 0 ||
        data.some((cell) => cell.split("\n").slice(1).some(looksLikeRow))
      ) {
        lines.forEach((each, index) =>
          add({ line: line + index, ...parseLine(each, delimiter) }),
        );
      } else {
        add({ line, cells: data.map(readCell), broken: false });
      }
      line += lines.length - 1;
      start = meta.cursor;
    },
  });
  return rows;
}
