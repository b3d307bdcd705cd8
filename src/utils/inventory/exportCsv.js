import { inputsText } from "@/src/utils/inventory/inputSettings";
import { writeCsv } from "@/src/utils/inventory/writeCsv";

const HEADINGS = {
  name: "name",
  host: "ip",
  port: "port",
  mac: "mac",
  group: "group",
  deviceId: "device id",
  wakeAddress: "wake address",
  inputs: "input settings",
  paced: "paced",
  note: "note",
  starred: "starred",
};

/** What is exported and imported of a monitor. */
export const PORTABLE_FIELDS = Object.keys(HEADINGS);

/** The headings that every export begins with. */
export const USUAL_HEADINGS = Object.values(HEADINGS).slice(0, 5);

function cellOf(monitor, field) {
  const value = monitor[field];
  // Not TRUE, which Excel translates. Blank, so that an old file takes nothing away.
  if (typeof value === "boolean") return value ? "yes" : null;
  return field === "inputs" ? inputsText(value) : value;
}

/** Whether two monitors would be exported with the same cell for a field. */
export const agreeOn = (field, one, other) =>
  cellOf(one, field) === cellOf(other, field);

/** Monitors with all their settings. The options are those of `writeCsv`. */
export function exportCsv(monitors, options) {
  const rows = monitors.map((monitor) =>
    PORTABLE_FIELDS.map((field) => cellOf(monitor, field)),
  );
  return writeCsv([Object.values(HEADINGS), ...rows], options);
}
