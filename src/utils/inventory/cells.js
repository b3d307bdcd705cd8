import { dropApostrophes } from "@/src/utils/inventory/apostrophes";
import { tidy } from "@/src/utils/monitors/fields";
import { squeeze } from "@/src/utils/network/address";

/** True for a mistyped address too: it tells monitors' rows from titles and headers. */
export const looksLikeAddress = (cell) =>
  /^\d+([.,]\d+){3}(:\d*)?$/.test(squeeze(cell));

/** A cell's text. Some tools write `="007"` where others write `'007`. */
export const readCell = (cell) => {
  const text = tidy(cell);
  return /^="([^"]*)"$/.exec(text)?.[1] ?? dropApostrophes(text);
};
