import { INPUTS } from "@/constants/inputs";
import { cleanInputs, inputsText } from "@/src/utils/inventory/inputSettings";
import InventoryError from "@/src/utils/inventory/InventoryError";
import { readDraft } from "@/src/utils/monitors/draft";
import { tidy } from "@/src/utils/monitors/fields";
import { inputsToShow } from "@/src/utils/monitors/inputs";

const BROKEN = { code: "brokenLink" };

// From this length a QR code is too fine to be read from most photos.
const TOO_FINE = 250;
// Twice the longest link that the app writes. Tidying a far longer one can take minutes.
const MAX_LENGTH = 2200;

const PARAMETERS = Object.entries({
  name: "name",
  ip: "host",
  port: "port",
  mac: "mac",
  group: "group",
  id: "deviceId",
  wake: "wakeAddress",
});

function linkOf(pairs) {
  const query = new URLSearchParams(pairs)
    .toString()
    .replace(/\+/g, "%20")
    // In a message, a last dot would be taken for the end of the sentence.
    .replace(/\.$/, "%2E");
  return `boardwand://monitor?${query}`;
}

/** A monitor's link, with the names of as many of its shown inputs as fit. */
export function monitorLink({ inputs = {}, ...monitor }) {
  const values = { ...monitor, mac: monitor.mac?.replace(/:/g, "") };
  const pairs = PARAMETERS.filter(([, field]) => values[field]).map(
    ([key, field]) => [key, String(values[field])],
  );
  for (const input of inputsToShow({ inputs })) {
    const name = inputs[input]?.name;
    if (name && linkOf([...pairs, [input, name]]).length < TOO_FINE)
      pairs.push([input, name]);
  }
  return linkOf(pairs);
}

/** True for broken links too, so that they get a message. */
export const isMonitorLink = (url) =>
  /^\s*boardwand:(?!\/*expo-development-client)/i.test(url ?? "");

function draftFrom(url) {
  const query = /^boardwand:\/*monitor\/?\?([^#]+)/i.exec(url.trim())?.[1];
  if (!query || query.length > MAX_LENGTH) return null;

  const parameters = new URLSearchParams(query.replace(/&amp;/g, "&"));
  const textOf = (key) => tidy(parameters.get(key) ?? "");
  const fields = PARAMETERS.filter(([key]) => parameters.has(key));
  const inputs = INPUTS.map(({ value }) => value).filter(textOf);
  // U+FFFD is what is left of a letter whose escape was cut short.
  const isDamaged = (key) =>
    parameters.getAll(key).length > 1 || textOf(key).includes("\uFFFD");
  if ([...fields.map(([key]) => key), ...inputs].some(isDamaged)) return null;

  return {
    ...Object.fromEntries(fields.map(([key, field]) => [field, textOf(key)])),
    inputs: Object.fromEntries(
      inputs.map((input) => [input, { name: textOf(input), shown: true }]),
    ),
  };
}

/** A link's monitor with its `inputs`, validated as in the editors. Throws an InventoryError. */
export function readLink(url) {
  const draft = draftFrom(url) ?? {};
  const { values } = readDraft(draft);
  if (!values) throw new InventoryError(BROKEN);
  return { ...values, inputs: cleanInputs(draft.inputs).value };
}

/** The links in the lines of a message, as `{ line, text, draft, problem }`. */
export const findLinks = (lines) =>
  lines.flatMap((words, index) =>
    (words.match(/boardwand:\/[^\s<>"]*/gi) ?? []).map((url) => {
      const draft = draftFrom(url.replace(/[.,;!?)\]']{1,3}$/, ""));
      return {
        line: index + 1,
        text: url,
        draft: draft ? { ...draft, inputs: inputsText(draft.inputs) } : {},
        problem: draft ? null : BROKEN,
      };
    }),
  );
