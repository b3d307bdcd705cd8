export const SCREEN_TEXT_LIMIT = 30;

// Letters and signs that Unicode does not take apart into ASCII of the same meaning.
// prettier-ignore
const SPELLED = {
  ä: "ae", ö: "oe", ü: "ue", ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", þ: "th", ı: "i",
  "‘": "'", "’": "'", "‚": "'", "´": "'", "“": '"', "”": '"', "„": '"', "«": '"', "»": '"', "¿": "", "¡": "",
  "‐": "-", "‑": "-", "–": "-", "—": "-", "−": "-", "·": "-", "•": "-", "→": "->", "←": "<-",
  "×": "x", "÷": "/", "⁄": "/", "±": "+/-", "≠": "!=", "≤": "<=", "≥": ">=",
};

// Signs that become a word, which must not run into the number or word beside it.
const NAMED = { "£": "GBP", "€": "EUR", "°": "deg" };

// What a character means can depend on its neighbours.
const IN_CONTEXT = [
  [/(\d)([¼-¾⅐-⅞])/g, "$1 $2"],
  [/([¼-¾⅐-⅞])(\d)/g, "$1 $2"],
  [/(\d)([²³¹⁰⁴-⁹⁻])/g, "$1^$2"],
  [/([\p{L}\d])([£€°])/gu, "$1 $2"],
  [/([£€°])([\p{L}\d])/gu, "$1 $2"],
  // The dots in Spanish "güe" and "güi" are no umlaut, and "año" without its tilde is a rude word.
  [/gü(?=[eiéí])/gi, (letters) => letters.normalize("NFD")],
  [/(\b[aA])ñ(?=os?\b)/g, "$1ny"],
  [/\bAÑ(?=OS?\b)/g, "ANY"],
];

// Printable ASCII without the tilde, which would start another command.
const SHOWABLE = /^[ -}]*$/;
const INVISIBLE = /[\p{M}\p{Cf}]/gu;

const isCapital = (letter = "") => letter !== letter.toLowerCase();

/** A character in ASCII, or null. Among capitals "Ü" is "UE", and otherwise "Ue". */
function spell(character, amongCapitals) {
  const known = NAMED[character] ?? SPELLED[character.toLowerCase()];
  if (known === undefined) {
    const plain = [...character.normalize("NFKD").replace(INVISIBLE, "")]
      .map((part) => SPELLED[part] ?? part)
      .join("");
    return SHOWABLE.test(plain) ? plain : null;
  }
  if (!isCapital(character)) return known;
  return amongCapitals
    ? known.toUpperCase()
    : known[0].toUpperCase() + known.slice(1);
}

/** Gives the `text` on one line of ASCII, at any length, and the characters that had to be `dropped`. */
export function spellForScreen(typed) {
  const dropped = new Set();
  const text = IN_CONTEXT.reduce(
    (line, [pattern, replacement]) => line.replace(pattern, replacement),
    typed.normalize("NFC").replace(/[\s\p{Cc}]/gu, " "),
  ).replace(/[^ -}]/gu, (character, index, line) => {
    const spelled = spell(
      character,
      isCapital(line[index - 1]) || isCapital(line[index + 1]),
    );
    if (spelled === null) dropped.add(character);
    // The space keeps the digits on either side from becoming one number.
    return spelled ?? " ";
  });
  return { text: text.replace(/ +/g, " ").trim(), dropped: [...dropped] };
}

/** Text as a monitor can show it: printable ASCII, on one line, within the limit. */
export const toScreenText = (typed) =>
  spellForScreen(typed).text.slice(0, SCREEN_TEXT_LIMIT).trim();
