import { v4 as uuid } from "uuid";

import { save } from "@/src/store/savedStore";
import { FIELDS, formReader, isNameTaken } from "@/src/utils/monitors/fields";

const readName = formReader({ name: FIELDS.name });

/** Saves a preset, which is new if it has no id. */
export async function savePreset({ id = uuid(), name, values, inputName }) {
  const read = readName({ name });
  if (read.errors) return read;
  const preset = { id, name: read.values.name, values, inputName };
  return save(({ prefs }) => {
    if (isNameTaken(preset.name, prefs.presets, id))
      return { errors: { name: "nameTaken" } };
    const byId = new Map(prefs.presets.map((each) => [each.id, each])).set(
      id,
      preset,
    );
    return { prefs: { ...prefs, presets: [...byId.values()] } };
  });
}

export const deletePreset = (id) =>
  save(({ prefs }) => ({
    prefs: {
      ...prefs,
      presets: prefs.presets.filter((preset) => preset.id !== id),
    },
  }));
