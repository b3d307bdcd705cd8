export const SCREEN_TEXT_LIMIT = 30;

// Letters and marks that Unicode does not take apart into ASCII.
// prettier-ignore
const SPELLED = {
  ß: "ss", æ: "ae", Æ: "AE", œ: "oe", Œ: "OE", ø: "o", Ø: "O", ł: "l", Ł: "L", đ: "d", Đ: "D",
  ı: "i", "€": "EUR", "‘": "'", "’": "'", "“": '"', "”": '"', "„": '"', "«": '"', "»": '"',
  "–": "-", "—": "-",
  // A tilde would start another command.
  "~": "-",
};

/** Text as a monitor can show it: printable ASCII, on one line, within the limit. */
export const toScreenText = (text) =>
  text
    .normalize("NFKD")
    .replace(/[^\s!-}]/g, (character) => SPELLED[character] ?? "")
    .replace(/\s+/g, " ")
    .trim()
    .slice(0, SCREEN_TEXT_LIMIT)
    .trim();
