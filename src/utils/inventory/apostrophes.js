// What a spreadsheet may take for a formula, a number, a truth value or a date.
const NOT_PLAIN = [
  /^[^\p{L}]/u,
  /^(true|false|wahr|falsch|vrai|faux|verdadero|falso)$/i,
  /^(jan|ene|f[eé]b|fév|m[aä]r|mrz|a[pbv]r|ma[iy]|ju[nli]|aug|ago|aoû|sep|o[ck]t|nov|d[eéi][cz])[a-z]*[\s.,/-]*\d/i,
];

// An address, a MAC, a JSON object and a full date and time keep their meaning there.
const HARMLESS =
  /^(\d+(\.\d+){3}(:\d+)?|\w\w(:\w\w){5}|\{".*|\d{4}-\d\d-\d\d \d\d(:\d\d)+)$/;

// A spreadsheet that splits at another separator than the file's ignores the quotes
// around a cell, so a formula can also begin in the middle of one.
const BEFORE_FORMULA = /[,;|\t\r\n][ "']*(?=[=+\-@])/g;

const isPlain = (text) => !NOT_PLAIN.some((pattern) => pattern.test(text));

/** Puts an apostrophe wherever a spreadsheet would begin to change or run the text. */
export function addApostrophes(text) {
  const inside = text.replace(BEFORE_FORMULA, "$&'");
  return isPlain(text) || HARMLESS.test(text) ? inside : `'${inside}`;
}

/** Undoes `addApostrophes` and nothing more, so a typed "'t Lokaal" keeps its own. */
export function dropApostrophes(cell) {
  const text = cell.replace(BEFORE_FORMULA, (lead) => lead.replace(/'$/, ""));
  return text.startsWith("'") && !isPlain(text.slice(1)) ? text.slice(1) : text;
}
