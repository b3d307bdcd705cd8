import * as z from "zod/mini";

import {
  BROADCAST_MAC,
  EMPTY_MAC,
  isHostAddress,
  macGroups,
  parseAddress,
  parseMac,
  squeeze,
} from "@/src/utils/network/address";

const NAME_LIMIT = 40;
const NOTE_LIMIT = 200;
export const DEFAULT_PORT = 23;

const SURROGATES = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

// Most text is ASCII with single spaces, and an import asks about every cell.
const MAY_BE_UNTIDY = /[^ -~]|^ | $| {2}/;

/** One line of text, without stray spaces, control characters or half an emoji, which no file can hold. */
export const tidy = (text) =>
  !MAY_BE_UNTIDY.test(text)
    ? text
    : text
        .replace(SURROGATES, "$1")
        .normalize("NFC")
        .replace(/[\s\u0000-\u001F\u007F\u200B]+/g, " ")
        .trim();

/** Names are the same when their keys are. */
export const nameKey = (name) => tidy(name).toLowerCase();

export const isNameTaken = (name, named, ownId) =>
  named.some(
    (other) => other.id !== ownId && nameKey(other.name) === nameKey(name),
  );

function numbered(name, number) {
  const suffix = ` (${number})`;
  return tidy([...name].slice(0, NAME_LIMIT - suffix.length).join("") + suffix);
}

/** The `newcomers`, each with a number after its name if one of `named` has that name. */
export function underFreeNames(newcomers, named) {
  const keysOf = (list) => new Set(list.map(({ name }) => nameKey(name)));
  const taken = keysOf(named);
  const used = keysOf([...named, ...newcomers]);
  return newcomers.map((newcomer) => {
    if (!taken.has(nameKey(newcomer.name))) return newcomer;
    let number = 2;
    while (used.has(nameKey(numbered(newcomer.name, number)))) number += 1;
    const name = numbered(newcomer.name, number);
    used.add(nameKey(name));
    return { ...newcomer, name };
  });
}

/**
 * A field that is typed as text. `read` gives the clean value, or calls `fail` with
 * a key of `invalid` in the locales.
 */
const typed = (read) =>
  z.pipe(
    z.prefault(z.string(), ""),
    z.transform((input, context) =>
      read(tidy(input), (message) => {
        context.issues.push({ code: "custom", message, input });
        return z.NEVER;
      }),
    ),
  );

function parseWhole(text, min, max) {
  const digits = /^(\d+)(?:[.,]0{1,2})?$/.exec(squeeze(text))?.[1];
  const number = Number(digits);
  return number >= min && number <= max ? number : null;
}

const withinLimit = (text, fail) =>
  [...text].length <= NAME_LIMIT ? text : fail("tooLong");

// "2.00051E+10", and with enough decimals twelve hex digits once the dot is gone.
const SPREADSHEET_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$|^\d[.,]\d+E-?\d+$/i;

/** Each input's rule, declared once for the editor, Settings, files and links. */
export const FIELDS = {
  name: typed((text, fail) =>
    text ? withinLimit(text, fail) : fail("nameMissing"),
  ),
  label: typed((text, fail) => (text ? withinLimit(text, fail) : null)),
  note: typed((text, fail) =>
    [...text].length <= NOTE_LIMIT ? text || null : fail("noteTooLong"),
  ),
  address: typed((text, fail) => {
    if (!text) return fail("addressMissing");
    const address = parseAddress(text);
    if (!address) return fail("address");
    return isHostAddress(address) ? address : fail("notOneDevice");
  }),
  optionalAddress: (fallback) =>
    typed((text, fail) =>
      text ? (parseAddress(text) ?? fail("address")) : fallback,
    ),
  port: (fallback) =>
    typed((text, fail) =>
      text ? (parseWhole(text, 1, 65535) ?? fail("port")) : fallback,
    ),
  deviceId: typed((text, fail) =>
    text ? (parseWhole(text, 0, 99) ?? fail("deviceId")) : 0,
  ),
  mac: typed((text, fail) => {
    if (!text) return null;
    if (SPREADSHEET_NUMBER.test(text)) return fail("macNumber");
    const mac = parseMac(text);
    if (mac === EMPTY_MAC) return fail("macZeros");
    if (mac === BROADCAST_MAC) return fail("macBroadcast");
    return (
      mac ?? fail(parseMac(macGroups(text).join("")) ? "macUneven" : "mac")
    );
  }),
};

/** Makes a function from typed text to `{ values }`, or to `{ errors }` by field. */
export function formReader(shape) {
  const schema = z.object(shape);
  return (draft) => {
    const { data, error } = schema.safeParse(draft);
    if (!error) return { values: data };
    const errors = error.issues.map(({ path, message }) => [path[0], message]);
    return { errors: Object.fromEntries(errors) };
  };
}
