import { keysWhere, PARAMS } from "@/constants/params";
import { nameKey } from "@/src/utils/monitors/fields";

// A preset always switches the monitor on and wakes its display.
const isKept = ({ key, readable }) =>
  readable && !["power", "videoMute"].includes(key);

/** What a preset can hold. */
export const PRESET_KEYS = keysWhere(isKept);

const inputNamed = (name, { inputs }) =>
  Object.keys(inputs).find(
    (input) =>
      inputs[input].name && nameKey(inputs[input].name) === nameKey(name),
  );

// Former names go first, so that a renaming changes nothing in the other rooms.
const inputNamesOf = ({ formerInputNames = [], inputName }) =>
  [...formerInputNames, inputName].filter(Boolean);

const namedInputFor = (preset, monitor) =>
  inputNamesOf(preset)
    .map((name) => inputNamed(name, monitor))
    .find(Boolean);

/** A preset's values on this monitor: the input with the preset's name for it, or else the same socket. */
export function valuesFor(preset, monitor) {
  const input = namedInputFor(preset, monitor);
  return input && preset.values.input
    ? { ...preset.values, input }
    : preset.values;
}

/** The values to set on this monitor. Modes go first, as they can change the levels. */
export function presetSteps(preset, monitor) {
  const values = valuesFor(preset, monitor);
  const keys = PRESET_KEYS.filter((key) => key in values);
  const isMode = (key) => PARAMS[key].kind === "choice";
  return [...keys.filter(isMode), ...keys.filter((key) => !isMode(key))].map(
    (key) => ({ key, value: values[key] }),
  );
}

/**
 * The preset once a monitor's inputs have been renamed from `before` to `after`. It takes
 * its input's new name, and keeps the former names that `others` still use.
 */
export function followRenaming(preset, before, after, others) {
  const { input } = valuesFor(preset, before);
  const nameOn = ({ inputs }) => inputs[input]?.name ?? null;
  // A name that has only moved to another socket takes the preset with it.
  if (
    nameOn(before) === nameOn(after) ||
    (namedInputFor(preset, after) ?? input) !== input
  )
    return preset;
  const inputName = nameOn(after);
  return {
    ...preset,
    inputName,
    formerInputNames: inputNamesOf(preset).filter(
      (name) =>
        name !== inputName && others.some((other) => inputNamed(name, other)),
    ),
    values: inputName ? preset.values : { ...preset.values, input },
  };
}

/** The monitor's present value, or one to start from while that is unknown. */
export function startingValue(key, present) {
  const { codes, min, max } = PARAMS[key];
  return present[key] ?? codes?.[0].value ?? (min + max) / 2;
}

/** The preset with one value changed, or with null dropped. */
export function withValue(preset, key, value, monitor) {
  const changed = { ...preset.values, [key]: value };
  const kept = PRESET_KEYS.filter((each) => (changed[each] ?? null) !== null);
  return {
    ...preset,
    values: Object.fromEntries(kept.map((each) => [each, changed[each]])),
    ...(key === "input" && {
      inputName: monitor.inputs[value]?.name ?? null,
      formerInputNames: [],
    }),
  };
}

/** A new preset that keeps what Control shows. */
export const presetFrom = (present, monitor, name) =>
  PRESET_KEYS.filter((key) => PARAMS[key].onControl).reduce(
    (preset, key) => withValue(preset, key, present[key], monitor),
    { name, values: {} },
  );
