import InventoryError from "@/src/utils/inventory/InventoryError";

const MEGABYTE = 1024 * 1024;

export const MAX_BYTES = 5 * MEGABYTE;
export const MAX_ROWS = 20_000;
export const MAX_COLUMNS = 256;
/** Longer than any field allows. The time to tidy a run of combining marks grows with its square. */
export const MAX_CELL = 2000;
/** What a workbook's XML may come to once it is unzipped. */
export const MAX_UNZIPPED_BYTES = 32 * MEGABYTE;

export function checkSize(bytes) {
  if (bytes > MAX_BYTES)
    throw new InventoryError({ code: "tooBig", limit: MAX_BYTES / MEGABYTE });
}

export function checkRowCount(count) {
  if (count > MAX_ROWS)
    throw new InventoryError({ code: "tooManyRows", limit: MAX_ROWS });
}
