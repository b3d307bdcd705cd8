import { keysWhere, PARAMS } from "@/src/monitor/protocol/params";
import { nameKey } from "@/src/utils/monitors/fields";

// A preset always switches the monitor on and wakes its display.
const isKept = ({ key, readable }) =>
  readable && !["power", "videoMute"].includes(key);

/** What a preset can hold. */
export const PRESET_KEYS = keysWhere(isKept);

function inputFor(preset, { inputs }) {
  const wanted = preset.inputName && nameKey(preset.inputName);
  const named = Object.keys(inputs).find(
    (input) => inputs[input].name && nameKey(inputs[input].name) === wanted,
  );
  return named ?? preset.values.input;
}

/** The values to set on this monitor. Modes go first, as they can change the levels. */
export function presetSteps(preset, monitor) {
  const keys = PRESET_KEYS.filter((key) => key in preset.values);
  const isMode = (key) => PARAMS[key].kind === "choice";
  return [...keys.filter(isMode), ...keys.filter((key) => !isMode(key))].map(
    (key) => ({
      key,
      value: key === "input" ? inputFor(preset, monitor) : preset.values[key],
    }),
  );
}
