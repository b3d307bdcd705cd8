import { looksLikeAddress } from "@/src/utils/inventory/cells";
import { COLUMN_FIELDS, readHeading } from "@/src/utils/inventory/headings";
import InventoryError from "@/src/utils/inventory/InventoryError";

const USUAL_COLUMNS = { name: 0, host: 1, port: 2, mac: 3, group: 4 };
const REQUIRED = { host: "noAddressColumn", name: "noNameColumn" };

export const hasAddressAt = (row, index) =>
  looksLikeAddress(row.cells[index] ?? "");

/** Each field's column index, from the header or, with none, from the usual order. */
export function findColumns(header, rows) {
  const holdsAddresses = (index) =>
    rows.some((row) => hasAddressAt(row, index));
  if (!header) {
    if (holdsAddresses(USUAL_COLUMNS.host)) return USUAL_COLUMNS;
    throw new InventoryError({ code: "noHeader" });
  }

  let free = header.cells.map((text, index) => ({
    text,
    index,
    ranks: readHeading(text),
  }));
  const columns = {};
  for (const field of COLUMN_FIELDS) {
    const named = free
      .filter(({ ranks }) => field in ranks)
      .sort((a, b) => a.ranks[field] - b.ranks[field] || a.index - b.index);
    // "Address" may be a street, and "Host" a computer's name.
    const proven =
      field === "host"
        ? named.filter(({ index }) => holdsAddresses(index))
        : [];
    const [best, rival] = proven.length > 0 ? proven : named;

    if (rival && rival.ranks[field] === best.ranks[field]) {
      throw new InventoryError({
        code: "ambiguousColumns",
        first: best.text,
        second: rival.text,
      });
    }
    if (best) columns[field] = best.index;
    else if (REQUIRED[field])
      throw new InventoryError({ code: REQUIRED[field], line: header.line });
    free = free.filter((column) => column !== best);
  }
  return columns;
}
