import { v4 as uuid } from "uuid";

import { DEFAULT_PORT } from "@/src/utils/monitors/fields";

export const MAX_MONITORS = 2000;

export const MONITOR_DEFAULTS = {
  port: DEFAULT_PORT,
  mac: null,
  group: null,
  deviceId: 0,
  wakeAddress: null,
  // True once the monitor has proved to need a gap between commands.
  paced: false,
  // Only what the user changed: { hdmi1: { name: "Laptop" }, vga: { shown: false } }.
  inputs: {},
  note: null,
  starred: false,
  // What was last found at the monitor's address, and when.
  finding: null,
  lastUsedAt: null,
};

export function newMonitor(values) {
  const now = new Date().toISOString();
  return {
    id: uuid(),
    ...MONITOR_DEFAULTS,
    ...values,
    createdAt: now,
    updatedAt: now,
  };
}

const changesAny = (fields, monitor, changes) =>
  fields.some((field) => field in changes && changes[field] !== monitor[field]);

/**
 * Applies the user's changes. The MAC stays when the address changes, so that a mistyped
 * address is caught. A finding does not outlast the address or the MAC that it was made with.
 */
export function revisedMonitor(monitor, changes) {
  const identity = [
    "host",
    "port",
    "deviceId",
    ...(monitor.mac ? ["mac"] : []),
  ];
  return {
    ...monitor,
    ...(changesAny(identity, monitor, changes) && { finding: null }),
    ...changes,
    updatedAt: new Date().toISOString(),
  };
}

/** The values that differ, so that an open form undoes nothing that was saved meanwhile. */
export const editsTo = (original, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== original[field],
    ),
  );
