import * as z from "zod/mini";

import { INPUTS } from "@/constants/inputs";
import { inputsDraftOf, readInputsDraft } from "@/src/utils/monitors/inputs";

const SOURCES = INPUTS.map(({ value }) => value);

const SHAPE = z.partialRecord(
  z.enum(SOURCES),
  z.strictObject({
    name: z.nullish(z.string()),
    shown: z.nullish(z.boolean()),
  }),
);

const MALFORMED = { error: "setting" };

// The sockets' own labels depend on the language, and a file must read the same in each.
const noLabel = () => "";

function withoutBadNames(draft) {
  const { inputs, errors } = readInputsDraft(draft, noLabel);
  if (inputs) return { value: inputs };
  const [input] = Object.keys(errors);
  return {
    ...withoutBadNames({ ...draft, [input]: "" }),
    warning: "inputNames",
  };
}

/**
 * Holds settings from a file or link to the rules of the Inputs screen. Gives `{ error }`, or
 * `{ value }` with a `warning` if a name had to be left out.
 */
export const cleanInputs = (settings) =>
  SHAPE.safeParse(settings).success
    ? withoutBadNames(inputsDraftOf({ inputs: settings }))
    : MALFORMED;

/** JSON with its keys in a fixed order, so that equal settings have equal text. */
export const inputsText = (inputs) =>
  Object.keys(inputs).length > 0
    ? JSON.stringify(inputs, [...SOURCES, "name", "shown"])
    : "";

export function readInputsText(text) {
  let settings;
  try {
    settings = JSON.parse(text);
  } catch {
    return MALFORMED;
  }
  return cleanInputs(settings);
}
