import { v4 as uuid } from "uuid";

import { DEFAULT_PORT } from "@/src/utils/monitors/fields";

export const MONITOR_DEFAULTS = {
  port: DEFAULT_PORT,
  mac: null,
  // True when the MAC came from the monitor itself, not from the user.
  macLearnt: false,
  group: null,
  deviceId: 0,
  wakeAddress: null,
  // True once the monitor has proved to need a gap between commands.
  paced: false,
  // Only what the user changed: { hdmi1: { name: "Laptop" }, vga: { shown: false } }.
  inputs: {},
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

/** Applies the user's changes. What was learnt at an address does not follow to another. */
export function revisedMonitor(monitor, changes) {
  const moved = ["host", "deviceId"].some(
    (field) => field in changes && changes[field] !== monitor[field],
  );
  const next = {
    ...monitor,
    paced: monitor.paced && !moved,
    ...changes,
    updatedAt: new Date().toISOString(),
  };
  if (next.mac !== monitor.mac) {
    return { ...next, macLearnt: changes.macLearnt ?? false };
  }
  return moved && next.macLearnt && !changes.macLearnt
    ? { ...next, mac: null, macLearnt: false }
    : next;
}

/** The values that differ, so that an open form undoes nothing that was saved meanwhile. */
export function editsTo(original, values) {
  const edits = Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== original[field],
    ),
  );
  const { mac, macLearnt } = values;
  return "host" in edits || "mac" in edits
    ? { ...edits, mac, macLearnt }
    : edits;
}
