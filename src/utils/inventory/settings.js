import * as z from "zod/mini";

import { INPUTS } from "@/constants/inputs";
import { FIELDS } from "@/src/utils/monitors/fields";

const SOURCES = INPUTS.map(({ value }) => value);

const FLAG = z.stringbool();
const INPUT_SETTINGS = z.partialRecord(
  z.enum(SOURCES),
  z.strictObject({
    name: z.optional(z.pipe(z.string(), FIELDS.label)),
    shown: z.optional(z.boolean()),
  }),
);

function readInputs(text) {
  try {
    return INPUT_SETTINGS.parse(
      JSON.parse(text, (_, value) => value ?? undefined),
    );
  } catch {
    return undefined;
  }
}

const readFlag = (text) => FLAG.safeParse(text).data;

/** Readers for the cells that the editor has no field for. Bad text gives undefined. */
export const SETTINGS = {
  inputs: readInputs,
  paced: readFlag,
  macLearnt: readFlag,
};

/** JSON with its keys in a fixed order, so that equal settings have equal text. */
export const inputsText = (inputs = {}) =>
  Object.keys(inputs).length > 0
    ? JSON.stringify(inputs, [...SOURCES, "name", "shown"])
    : "";
