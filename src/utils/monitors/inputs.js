import { INPUTS } from "@/constants/inputs";
import { FIELDS, formReader, nameKey } from "@/src/utils/monitors/fields";

const isInputShown = (monitor, { value, standard }) =>
  monitor.inputs[value]?.shown ?? standard;

/** The inputs to offer for a monitor. The current one is always among them. */
export const inputsToShow = (monitor, current) =>
  INPUTS.filter(
    (input) => input.value === current || isInputShown(monitor, input),
  ).map(({ value }) => value);

// A draft has each input's name under its own key, and its switch under this one.
export const shownField = (value) => `${value}Shown`;

export const inputsDraftOf = (monitor) =>
  Object.fromEntries(
    INPUTS.flatMap((input) => [
      [input.value, monitor.inputs[input.value]?.name ?? ""],
      [shownField(input.value), isInputShown(monitor, input)],
    ]),
  );

const readNames = formReader(
  Object.fromEntries(INPUTS.map(({ value }) => [value, FIELDS.label])),
);

/**
 * Gives `{ inputs }` with only what differs from the defaults, or `{ errors }`. No two inputs
 * may read the same, and one with no name reads as `labelOf(input)`.
 */
export function readInputsDraft(draft, labelOf) {
  const { values: names, errors } = readNames(draft);
  if (errors) return { errors };
  const inputs = {};
  const taken = new Set(
    INPUTS.filter(
      ({ value, standard }) =>
        !names[value] && (standard || draft[shownField(value)]),
    ).map(({ value }) => nameKey(labelOf(value))),
  );
  for (const { value, standard } of INPUTS) {
    const [name, shown] = [names[value], draft[shownField(value)]];
    if (name) {
      if (taken.has(nameKey(name))) return { errors: { [value]: "nameTaken" } };
      taken.add(nameKey(name));
      inputs[value] = { name };
    }
    if (shown !== standard) inputs[value] = { ...inputs[value], shown };
  }
  return { inputs };
}
