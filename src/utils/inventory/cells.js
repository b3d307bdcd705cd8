import { tidy } from "@/src/utils/monitors/fields";
import { squeeze } from "@/src/utils/network/address";

// What a spreadsheet may take for a formula, a number, a truth value or a date.
const NOT_PLAIN = [
  /^[^\p{L}]/u,
  /^(true|false|wahr|falsch|vrai|faux|verdadero|falso)$/i,
  /^(jan|ene|f[eé]b|fév|m[aä]r|mrz|a[pbv]r|ma[iy]|ju[nli]|aug|ago|aoû|sep|o[ck]t|nov|d[eéi][cz])[a-z]*[\s.,/-]*\d/i,
];

const needsGuard = (text) => NOT_PLAIN.some((pattern) => pattern.test(text));

/** Puts an apostrophe before text that a spreadsheet would change or run. */
export const guard = (text) => (needsGuard(text) ? `'${text}` : text);

/** Undoes `guard` and nothing more, so a typed "'t Lokaal" keeps its apostrophe. */
export const unguard = (cell) =>
  cell.startsWith("'") && needsGuard(cell.slice(1)) ? cell.slice(1) : cell;

/** True for a mistyped address too: it tells monitors' rows from titles and headers. */
export const looksLikeAddress = (cell) =>
  /^\d+([.,]\d+){3}(:\d*)?$/.test(squeeze(cell));

/** A cell's text. Some tools write `="007"` where others write `'007`. */
export const readCell = (cell) => {
  const text = tidy(cell);
  return /^="([^"]*)"$/.exec(text)?.[1] ?? unguard(text);
};
