import { looksLikeAddress } from "@/src/utils/inventory/cells";
import { findColumns, hasAddressAt } from "@/src/utils/inventory/columns";
import { fieldsNamed } from "@/src/utils/inventory/headings";
import InventoryError from "@/src/utils/inventory/InventoryError";
import { splitRows } from "@/src/utils/inventory/splitRows";

const FREE_TEXT = ["name", "group"];
const NOTHING = /^([-–—?]+|#?n\/?a|none|null|unknown)$/i;

const hasAddress = ({ cells }) => cells.some(looksLikeAddress);

/** The row that names the most fields. A title may name one, such as "Building". */
function findHeader(rows) {
  let best = { score: 1 };
  const firstMonitor = rows.find(hasAddress);
  for (const row of rows.filter((each) => !hasAddress(each))) {
    const fields = fieldsNamed(row.cells);
    // Among monitors, "Room 2,,,,Building 1" is one that lacks its address.
    if (!fields.has("host") && row.line > firstMonitor?.line) continue;
    const score = fields.size + (fields.has("host") ? 2 : 0);
    if (score > best.score) best = { row, score };
  }
  return best.row;
}

function draftFrom(cells, columns) {
  const filled = Object.entries(columns)
    .map(([field, index]) => [field, cells[index]])
    .filter(
      ([field, text]) =>
        text && (FREE_TEXT.includes(field) || !NOTHING.test(text)),
    );
  return Object.fromEntries(filled);
}

/** A table's monitors as `{ line, draft, problem }`. A draft has only the filled cells. */
export function readTable(text) {
  const rows = splitRows(text);
  if (rows.length === 0) return [];
  const header = findHeader(rows);
  if (header?.broken) {
    throw new InventoryError({ code: "brokenQuote", line: header.line });
  }
  const columns = findColumns(header, rows);

  // Sorting a sheet can put monitors above the header, and joining two repeats it.
  const isMonitor = (row) =>
    !header ||
    (row.line > header.line
      ? row.cells[columns.host] !== header.cells[columns.host]
      : hasAddressAt(row, columns.host));

  function problemOf({ line, cells, broken }) {
    if (broken) return { code: "brokenQuote", line };
    const spills = header && cells.slice(header.cells.length).some(Boolean);
    return spills ? { code: "extraCells" } : null;
  }

  return rows.filter(isMonitor).flatMap((row) => {
    const draft = draftFrom(row.cells, columns);
    const problem = problemOf(row);
    // A row with the wrong separator also fills only one column, but has an address.
    const isRemark =
      Object.keys(draft).length === 0 && !/\d(\.\d+){3}/.test(row.cells.join());
    return isRemark && !problem ? [] : { line: row.line, draft, problem };
  });
}
