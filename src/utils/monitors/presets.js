import { keysWhere, PARAMS } from "@/constants/params";
import { nameKey } from "@/src/utils/monitors/fields";

// A preset always switches the monitor on and wakes its display.
const isKept = ({ key, readable }) =>
  readable && !["power", "videoMute"].includes(key);

/** What a preset can hold. */
export const PRESET_KEYS = keysWhere(isKept);

/** The input with the preset's name for it on this monitor, or else the same socket. */
export function inputFor(preset, { inputs }) {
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

/** The monitor's present value, or one to start from while that is unknown. */
export function startingValue(key, present) {
  const { codes, min, max } = PARAMS[key];
  return present[key] ?? codes?.[0].value ?? (min + max) / 2;
}

/** A preset's `values` and `inputName` with one value changed, or with null dropped. */
export function withValue({ values, inputName }, key, value, monitor) {
  const changed = { ...values, [key]: value };
  const kept = PRESET_KEYS.filter((each) => (changed[each] ?? null) !== null);
  return {
    values: Object.fromEntries(kept.map((each) => [each, changed[each]])),
    inputName:
      key === "input" ? (monitor.inputs[value]?.name ?? null) : inputName,
  };
}

/** A new preset that keeps what Control shows. */
export const presetFrom = (present, monitor, name) =>
  PRESET_KEYS.filter((key) => PARAMS[key].onControl).reduce(
    (preset, key) => ({
      name,
      ...withValue(preset, key, present[key], monitor),
    }),
    { values: {}, inputName: null },
  );
