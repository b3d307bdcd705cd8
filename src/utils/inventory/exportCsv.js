import { inputsText } from "@/src/utils/inventory/settings";
import { writeCsv } from "@/src/utils/inventory/writeCsv";

// Not TRUE, which Excel translates. Blank, so that an old file unlearns nothing.
const flag = (on) => (on ? "yes" : "");

const COLUMNS = {
  name: ({ name }) => name,
  ip: ({ host }) => host,
  port: ({ port }) => port,
  mac: ({ mac }) => mac,
  group: ({ group }) => group,
  "device id": ({ deviceId }) => deviceId,
  "wake address": ({ wakeAddress }) => wakeAddress,
  "input settings": ({ inputs }) => inputsText(inputs),
  paced: ({ paced }) => flag(paced),
  "mac learnt": ({ macLearnt }) => flag(macLearnt),
};

/** Monitors with all their settings. Excel expects ";" where decimals have a comma. */
export function exportCsv(monitors, { decimalSeparator } = {}) {
  const rows = monitors.map((monitor) =>
    Object.values(COLUMNS).map((cell) => cell(monitor)),
  );
  return writeCsv([Object.keys(COLUMNS), ...rows], { decimalSeparator });
}
