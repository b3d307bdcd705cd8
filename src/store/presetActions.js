import { v4 as uuid } from "uuid";

import { findMonitor, save } from "@/src/store/savedStore";
import { FIELDS, formReader, isNameTaken } from "@/src/utils/monitors/fields";
import { followRenaming } from "@/src/utils/monitors/presets";
import { revisedMonitor } from "@/src/utils/monitors/record";

const readName = formReader({ name: FIELDS.name });

/** Saves a preset, which is new if it has no id. */
export async function savePreset({ id = uuid(), ...draft }) {
  const read = readName(draft);
  if (read.errors) return read;
  const preset = { id, ...draft, ...read.values };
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

/** Saves a monitor's inputs, and in the same write has the presets follow any that were renamed. */
export const saveInputs = (id, inputs) =>
  save(({ monitors, prefs }) => {
    const before = findMonitor(id, { monitors });
    if (!before) return {};
    const after = revisedMonitor(before, { inputs });
    const others = monitors.filter((each) => each !== before);
    const presets = prefs.presets.map((preset) =>
      followRenaming(preset, before, after, others),
    );
    return {
      monitors: monitors.map((each) => (each === before ? after : each)),
      prefs: { ...prefs, presets },
    };
  });
