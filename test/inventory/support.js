import { applyImport } from "@/src/utils/inventory/applyImport";
import { PORTABLE_FIELDS } from "@/src/utils/inventory/exportCsv";
import InventoryError from "@/src/utils/inventory/InventoryError";
import { previewImport } from "@/src/utils/inventory/previewImport";
import { DEFAULT_PREFS } from "@/src/utils/storage/formats";

export const lines = (...rows) => rows.join("\n");

export const addressNumber = (n) => `10.1.${n >> 8}.${n & 255}`;

/** The preview of pasted text, or of an opened file. */
export const preview = (
  source,
  { answers = {}, monitors = [], prefs = DEFAULT_PREFS } = {},
) =>
  previewImport(
    typeof source === "string" ? { text: source } : source,
    answers,
    {
      monitors,
      prefs,
    },
  );

/** The list after confirming the preview as it first appears, which a question would prevent. */
export function imported(source, monitors = [], answers = {}) {
  const { rows, ticked, question } = preview(source, { monitors, answers });
  expect(question).toBeUndefined();
  return applyImport(
    rows.filter((row) => ticked.has(row)),
    monitors,
  ).monitors;
}

export const portable = (monitor) =>
  Object.fromEntries(PORTABLE_FIELDS.map((field) => [field, monitor[field]]));

/** The problem that `work` is refused with, or null. */
export function refusalOf(work) {
  try {
    work();
    return null;
  } catch (error) {
    if (error instanceof InventoryError) return error.problem;
    throw error;
  }
}
