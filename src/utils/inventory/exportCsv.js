import Papa from "papaparse";

import { guard } from "@/src/utils/inventory/cells";
import { inputsText } from "@/src/utils/inventory/settings";

// Without it Excel reads the file in the computer's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";

// Not TRUE, which Excel translates. Blank, so that an old file unlearns nothing.
const flag = (on) => (on ? "yes" : "");

const COLUMNS = {
  name: ({ name }) => guard(name),
  ip: ({ host }) => host,
  port: ({ port }) => port,
  mac: ({ mac }) => mac,
  group: ({ group }) => guard(group ?? ""),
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
  const table = Papa.unparse([Object.keys(COLUMNS), ...rows], {
    delimiter: decimalSeparator === "," ? ";" : ",",
    // Some spreadsheets split at both, and "a;=1+1" would give them a formula.
    quotes: (cell) => /[,;]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
