import { tell } from "@/src/store/noticeStore";
import { findMonitor, remember } from "@/src/store/savedStore";
import { revisedMonitor } from "@/src/utils/monitors/record";
import { endpointOf, panelOf } from "@/src/utils/network/address";

// A group action can learn of hundreds at once, so one write takes all that is waiting.
const macs = new Map();
const pacedEndpoints = new Set();
let nextWrite = null;

function withLessons(monitor) {
  // The user may have typed a MAC since the monitor was asked.
  const mac = !monitor.mac && macs.get(panelOf(monitor));
  const paced = pacedEndpoints.has(endpointOf(monitor));
  if (!mac && !paced) return monitor;
  return revisedMonitor(monitor, {
    ...(mac && { mac, macLearnt: true }),
    ...(paced && { paced }),
  });
}

function takeLessons({ monitors }) {
  nextWrite = null;
  const taught = monitors.map(withLessons);
  macs.clear();
  pacedEndpoints.clear();
  return taught.some((monitor, index) => monitor !== monitors[index])
    ? { monitors: taught }
    : {};
}

function storeLessons() {
  if (nextWrite) return nextWrite;
  const write = remember(takeLessons).then(() => {
    // After a failed read, the lessons were never taken.
    if (nextWrite === write) nextWrite = null;
  });
  nextWrite = write;
  return write;
}

export async function learnMac(monitor, mac) {
  macs.set(panelOf(monitor), mac);
  await storeLessons();
  if (findMonitor(monitor.id)?.mac === mac)
    tell("control.macLearnt", { name: monitor.name });
}

export function learnPacing(endpoint) {
  pacedEndpoints.add(endpoint);
  return storeLessons();
}
