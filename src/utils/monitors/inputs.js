import { INPUTS } from "@/src/monitor/protocol/inputs";

export const isInputShown = (monitor, { value, standard }) =>
  monitor.inputs[value]?.shown ?? standard;

/** The inputs to offer for a monitor. The current one is always among them. */
export const inputsToShow = (monitor, current) =>
  INPUTS.filter(
    (input) => input.value === current || isInputShown(monitor, input),
  ).map(({ value }) => value);
