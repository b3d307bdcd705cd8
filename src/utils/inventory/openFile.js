import InventoryError from "@/src/utils/inventory/InventoryError";
import { checkSize } from "@/src/utils/inventory/limits";
import { readWorkbook } from "@/src/utils/inventory/table/readWorkbook";

// Many a ".xls" is plain text, so the bytes decide and not the name.
const ZIP_START = [0x50, 0x4b, 0x03, 0x04];

/**
 * Turns a picked file, `{ name, size, bytes() }`, into a source to import from: a workbook's
 * `{ name, sheets }`, or else `{ name, bytes }`. Throws an InventoryError.
 */
export async function openFile(file) {
  checkSize(file.size);
  const bytes = await file.bytes().catch((cause) => {
    throw new InventoryError({ code: "unreadable" }, { cause });
  });
  // Android's document providers need not report a size.
  checkSize(bytes.length);

  return ZIP_START.every((byte, index) => byte === bytes[index])
    ? { name: file.name, sheets: await readWorkbook(bytes) }
    : { name: file.name, bytes };
}
