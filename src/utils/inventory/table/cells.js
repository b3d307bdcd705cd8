import { dropApostrophes } from "@/src/utils/inventory/apostrophes";
import InventoryError from "@/src/utils/inventory/InventoryError";
import {
  checkRowCount,
  MAX_CELL,
  MAX_COLUMNS,
} from "@/src/utils/inventory/limits";
import { tidy } from "@/src/utils/monitors/fields";
import { macGroups, parseMac, squeeze } from "@/src/utils/network/address";

// Titles and headers come on top of the rows that the limit counts.
const SPARE_ROWS = 100;

export const TOO_WIDE = { code: "tooWide" };

export const hasWords = (text) => /[\p{L}\p{N}]/u.test(text);

/** True for a mistyped address too: it tells monitors' rows from titles and headers. */
export const looksLikeAddress = (cell = "") =>
  /^\d+([.,]\d+){3}([:/][\d.]*)?$/.test(squeeze(cell));

/** Twelve digits and nothing else are more often a serial number or a barcode. */
export const looksLikeMac = (cell) =>
  cell.length >= 12 && /\D/.test(cell) && parseMac(cell) !== null;

/** The MAC in a DHCP client ID, which is 01 for Ethernet and then the MAC. Any other cell stays as it is. */
export function withoutClientType(cell) {
  if (!/^01.*\D/.test(cell)) return cell;
  return parseMac(macGroups(cell).join("").slice(2)) ?? cell;
}

export const holdsMac = (cell) => looksLikeMac(withoutClientType(cell));

/** What tools and people write for a value that they don't have. */
export const meansNothing = (cell) =>
  /^[[(<]?([-–—?*]+|#?n\/[as]|#[\w/]+[!?]|nan?|none|null|unknown|incomplete)[\])>]?$/i.test(
    cell,
  );

/** A cell's text. Some tools write `="007"` where others write `'007`. */
function readCell(cell) {
  const text = cell && tidy(cell.trim().slice(0, MAX_CELL));
  return /^="([^"]*)"$/.exec(text)?.[1] ?? dropApostrophes(text);
}

export const readCells = (cells) => cells.slice(0, MAX_COLUMNS).map(readCell);

/** Reads each `{ line, cells, broken }`, keeps those with a letter or digit, and stops at the limits. */
export function collectRows(records) {
  const rows = [];
  for (const { line, cells: raw, broken } of records) {
    if (raw.slice(MAX_COLUMNS).some(hasWords))
      throw new InventoryError(TOO_WIDE);
    const cells = readCells(raw);
    if (cells.some(hasWords)) rows.push({ line, cells, broken });
    checkRowCount(rows.length - SPARE_ROWS);
  }
  return rows;
}
