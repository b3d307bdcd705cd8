import InventoryError from "@/src/utils/inventory/InventoryError";
import { MAX_BYTES, TOO_BIG } from "@/src/utils/inventory/limits";

const WORKBOOK_NAME = /\.(xls[xmb]|f?ods|numbers)$/i;

// A zip archive and an old Office file. Many a ".xls" is plain text, so bytes decide.
const WORKBOOK_STARTS = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

async function orRefuse(code, work) {
  try {
    return await work();
  } catch (cause) {
    throw new InventoryError({ code }, { cause });
  }
}

/** The text of a picked file, `{ name, size, bytes() }`. Throws an InventoryError. */
export async function readFile(file) {
  if (WORKBOOK_NAME.test(file.name)) {
    throw new InventoryError({ code: "workbook" });
  }
  if (file.size > MAX_BYTES) throw new InventoryError(TOO_BIG);

  const bytes = new Uint8Array(
    await orRefuse("unreadable", () => file.bytes()),
  );
  // Android's document providers need not report a size.
  if (bytes.length > MAX_BYTES) throw new InventoryError(TOO_BIG);
  if (WORKBOOK_STARTS.some((start) => start.every((b, i) => b === bytes[i]))) {
    throw new InventoryError({ code: "workbook" });
  }

  const text = await orRefuse("notUtf8", () =>
    new TextDecoder("utf-8", { fatal: true }).decode(bytes),
  );
  // UTF-16 without a mark can be valid UTF-8, with a zero beside each letter.
  if (text.includes("\0")) throw new InventoryError({ code: "notUtf8" });
  return text;
}
