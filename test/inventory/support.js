import InventoryError from "@/src/utils/inventory/InventoryError";
import { applyImport, planImport } from "@/src/utils/inventory/planImport";

export const lines = (...rows) => rows.join("\n");

/** The list after confirming the preview as it first appears. */
export const imported = (text, saved = []) =>
  applyImport(
    planImport(text, saved).filter(({ ticked }) => ticked),
    saved,
  );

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
