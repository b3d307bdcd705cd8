import { USUAL_HEADINGS } from "@/src/utils/inventory/exportCsv";
import { checkRowCount } from "@/src/utils/inventory/limits";
import {
  looksLikeAddress,
  looksLikeMac,
  meansNothing,
} from "@/src/utils/inventory/table/cells";
import {
  namesAddress,
  readHeading,
} from "@/src/utils/inventory/table/headings";

// This many of a column's values tell what it holds.
const SAMPLE_SIZE = 300;
const HEADER_CANDIDATES = 100;

const countFilled = ({ cells }) => cells.filter(Boolean).length;

/**
 * The header has words where the `first` monitor has its address, in whatever language.
 * Of several such rows it is the fullest, as a title fills few cells.
 */
function findHeader(rows, first) {
  const aboveAddress = (cells) =>
    cells.filter((_, at) => looksLikeAddress(first.cells[at]));
  function couldBeHeader(row) {
    const { line, cells } = row;
    const above = aboveAddress(cells);
    // Sorting a sheet can put its header among the monitors.
    if (above.some(namesAddress)) return true;
    if (line > first.line || countFilled(row) * 2 <= countFilled(first))
      return false;
    return (
      cells.some(namesAddress) ||
      (above.some((cell) => cell && !meansNothing(cell)) &&
        !cells.some((cell) => /\d/.test(cell)))
    );
  }
  const isNamed = ({ cells }) =>
    Number(cells.some(namesAddress)) +
    Number(aboveAddress(cells).some(namesAddress));
  return rows
    .slice(0, HEADER_CANDIDATES)
    .filter(couldBeHeader)
    .sort(
      (a, b) => isNamed(b) - isNamed(a) || countFilled(b) - countFilled(a),
    )[0];
}

function sampleOf(rows, index, isBlank) {
  const values = [];
  for (const { cells } of rows) {
    if (cells[index] && !isBlank(cells[index])) values.push(cells[index]);
    if (values.length === SAMPLE_SIZE) break;
  }
  return values;
}

/** Whether a table with no header can be name, ip, port, mac and group, in that order. */
function isInUsualOrder([names, hosts = [], ports = [], macs = []]) {
  const isBlankOrHas = (values, test) =>
    values.length === 0 || values.some(test);
  return (
    hosts.some(looksLikeAddress) &&
    !names.every((name) => looksLikeAddress(name) || looksLikeMac(name)) &&
    isBlankOrHas(ports, (port) => /^\d+$/.test(port)) &&
    isBlankOrHas(macs, looksLikeMac)
  );
}

/**
 * Finds the header and the columns of some rows, or gives null if none has an address.
 * A column is `{ index, heading, ranks, values }`, with the `ranks` of the fields that its
 * heading names and a sample of its `values`. The body begins on line `start`, and `span`
 * has the first and the last line with an address.
 */
export function readTable(rows) {
  const [monitors, others] = [[], []];
  for (const row of rows)
    (!row.remark && row.cells.some(looksLikeAddress) ? monitors : others).push(
      row,
    );
  if (monitors.length === 0) return null;
  checkRowCount(monitors.length);

  const header = findHeader(others, monitors[0]);
  const width = monitors.reduce(
    (widest, { cells }) => Math.max(widest, cells.length),
    0,
  );
  const isOurs = USUAL_HEADINGS.every((text, at) => header?.cells[at] === text);
  // In an export, "n/a" is a name or a group that somebody typed.
  const isBlank = (cell) => !isOurs && meansNothing(cell);
  const samples = Array.from({ length: width }, (_, index) =>
    sampleOf(monitors, index, isBlank),
  );
  const headings =
    header?.cells ?? (isInUsualOrder(samples) ? USUAL_HEADINGS : []);

  return {
    header,
    start: (header ?? monitors[0]).line,
    span: [monitors[0].line, monitors.at(-1).line],
    size: monitors.length,
    isOurs,
    rows: rows.filter((row) => row !== header),
    columns: samples
      .map((values, index) => ({
        index,
        heading: header?.cells[index],
        ranks: readHeading(headings[index]),
        values,
      }))
      .filter(({ values }) => values.length > 0),
  };
}
