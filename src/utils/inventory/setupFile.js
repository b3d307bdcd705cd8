import * as z from "zod/mini";

import { agreeOn, PORTABLE_FIELDS } from "@/src/utils/inventory/exportCsv";
import InventoryError from "@/src/utils/inventory/InventoryError";
import { checkRowCount, MAX_CELL } from "@/src/utils/inventory/limits";
import { FIELDS, nameKey } from "@/src/utils/monitors/fields";
import { MONITOR_DEFAULTS } from "@/src/utils/monitors/record";
import { PREFS, PRESET } from "@/src/utils/storage/formats";

const FORMAT = "boardwand-setup";
const VERSION = 1;

const name = z.pipe(z.string().check(z.maxLength(MAX_CELL)), FIELDS.name);

const haveOwnNames = (presets) =>
  new Set(presets.map((preset) => nameKey(preset.name))).size ===
  presets.length;

// Monitors are checked one by one, as rows are, so that a bad one costs only itself.
const SETUP = z.object({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  monitors: z.array(z.looseObject({})),
  presets: z
    .array(
      z.object({
        name,
        inputName: z.nullable(name),
        formerInputNames: z.optional(z.array(name)),
        values: PRESET.shape.values,
      }),
    )
    .check(z.refine(haveOwnNames)),
  wake: z.object({ wolPort: PREFS.wolPort, wolBroadcast: PREFS.wolBroadcast }),
});

const withoutDefaults = (monitor) =>
  Object.fromEntries(
    PORTABLE_FIELDS.filter(
      (field) => !agreeOn(field, monitor, MONITOR_DEFAULTS),
    ).map((field) => [field, monitor[field]]),
  );

/** The text of a set-up file: these monitors, with the presets and wake settings. */
export function writeSetup(monitors, { presets, wolPort, wolBroadcast }) {
  const setup = {
    format: FORMAT,
    version: VERSION,
    wake: { wolPort, wolBroadcast },
    presets: presets.map(({ id, ...preset }) => preset),
    monitors: monitors.map(withoutDefaults),
  };
  return `${JSON.stringify(setup, null, "\t")}\n`;
}

/** True for a damaged one too, so that it gets its own message. */
export const isSetup = (text) =>
  new RegExp(`"format"\\s*:\\s*"${FORMAT}"`).test(text);

function entryOf(monitor) {
  const textOf = (value) =>
    (typeof value === "string" ? value : JSON.stringify(value)).slice(
      0,
      MAX_CELL,
    );
  const cells = PORTABLE_FIELDS.map((field) => [
    field,
    textOf(monitor[field] ?? ""),
  ]);
  return { text: textOf(monitor), draft: Object.fromEntries(cells) };
}

function parse(text) {
  try {
    // Pasted from a message, it has words around it.
    return JSON.parse(text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1));
  } catch (cause) {
    throw new InventoryError({ code: "brokenSetup" }, { cause });
  }
}

/** A set-up file's `{ entries, presets, wake }`. Throws an InventoryError. */
export function readSetup(text) {
  const setup = parse(text);
  if (Number.isInteger(setup.version) && setup.version > VERSION)
    throw new InventoryError({ code: "newerSetup" });
  checkRowCount(Array.isArray(setup.monitors) ? setup.monitors.length : 0);
  const { data, error } = SETUP.safeParse(setup);
  if (error)
    throw new InventoryError({ code: "brokenSetup" }, { cause: error });
  const { monitors, presets, wake } = data;
  return { entries: monitors.map(entryOf), presets, wake };
}
