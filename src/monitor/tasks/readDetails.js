import MonitorError from "@/src/monitor/MonitorError";

export const DETAILS = [
  "model",
  "serial",
  "firmware",
  "hours",
  "temperature",
  "resolution",
  "standby",
  "dhcp",
];

/** Calls `onFact(key, value)` as each detail arrives, with null for one that it won't tell. */
export async function readDetails(remote, onFact) {
  if ((await remote.read("power")) === "off") throw new MonitorError("standby");
  await remote.verify();
  for (const key of DETAILS) onFact(key, await remote.read(key));
}
