import { strFromU8, Unzip, UnzipInflate, unzipSync, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";

import InventoryError from "@/src/utils/inventory/InventoryError";
import {
  MAX_COLUMNS,
  MAX_ROWS,
  MAX_UNZIPPED_BYTES,
} from "@/src/utils/inventory/limits";
import { collectRows } from "@/src/utils/inventory/table/cells";

const TOO_BIG = { code: "workbookTooBig" };
// Deflate packs at most a thousandfold, so this bounds the work between two checks.
const STEP_BYTES = 8192;

const isXml = ({ name }) => /\.(xml|rels)$/.test(name);

/** The archive's XML files by name. The sizes that it declares are checked, then enforced. */
function unzipXml(bytes) {
  const files = {};
  let total = 0;
  unzipSync(bytes, {
    filter(entry) {
      if (!isXml(entry)) return false;
      total += entry.originalSize;
      if (total > MAX_UNZIPPED_BYTES) throw new InventoryError(TOO_BIG);
      files[entry.name] = new Uint8Array(entry.originalSize);
      return false;
    },
  });

  // unzipSync itself would go on inflating past a size that is declared too small.
  const unzip = new Unzip((entry) => {
    let filled = 0;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      total -= chunk.length;
      if (total < 0) throw new InventoryError(TOO_BIG);
      files[entry.name].set(chunk, filled);
      filled += chunk.length;
    };
    if (isXml(entry)) entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    const end = start + STEP_BYTES;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
  }
  return files;
}

const columnNumber = (letters) =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

/** The cells that the reader will make of a sheet: it fills in all up to the furthest. */
function areaOf(xml) {
  let [lastRow, height, width] = [0, 0, 0];
  const places = /\sr=["']([A-Z]*)(\d+)["']([^<>]*)/g;
  for (const [, letters, row, rest] of xml.matchAll(places)) {
    lastRow = Math.max(lastRow, row);
    if (!letters || rest.endsWith("/")) continue;
    height = Math.max(height, row);
    width = Math.max(width, columnNumber(letters));
  }
  return Math.max(lastRow, height * width);
}

async function readSheets(bytes) {
  const files = unzipXml(bytes);
  const area = Object.values(files).reduce(
    (sum, xml) => sum + areaOf(strFromU8(xml)),
    0,
  );
  if (area > MAX_ROWS * MAX_COLUMNS) throw new InventoryError(TOO_BIG);
  // The reader inflates large files in a Worker, which Hermes lacks, so it gets them stored.
  return readXlsxFile(zipSync(files, { level: 0 }));
}

const textOf = (value) =>
  value instanceof Date
    ? (value.toJSON() ?? "")
        .slice(0, 19)
        .replace("T00:00:00", "")
        .replace("T", " ")
    : String(value ?? "");

function* recordsOf(data) {
  for (const [index, values] of data.entries()) {
    if (values.some((value) => value !== null))
      yield { line: index + 1, cells: values.map(textOf) };
  }
}

/** An .xlsx file's sheets, as `{ name, rows }`. Throws an InventoryError. */
export async function readWorkbook(bytes) {
  const sheets = await readSheets(bytes).catch((cause) => {
    if (cause instanceof InventoryError) throw cause;
    throw new InventoryError({ code: "unknownFormat" }, { cause });
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: collectRows(recordsOf(data)),
  }));
}
