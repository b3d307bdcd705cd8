import Papa from "papaparse";

import { addApostrophes } from "@/src/utils/inventory/apostrophes";

// Without it Excel reads the file in the computer's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";

/**
 * Rows of cells as a file for a spreadsheet, in which a string stays text, a number is
 * a number and null is blank. Excel expects ";" where decimals have a comma.
 */
export function writeCsv(rows, { decimalSeparator } = {}) {
  const hasComma = decimalSeparator === ",";
  const write = (cell) =>
    typeof cell === "number"
      ? String(cell).replace(".", hasComma ? "," : ".")
      : addApostrophes(cell ?? "");
  const table = Papa.unparse(
    rows.map((row) => row.map(write)),
    {
      delimiter: hasComma ? ";" : ",",
      // Some spreadsheets split at both.
      quotes: (cell) => /[,;]/.test(cell),
    },
  );
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
