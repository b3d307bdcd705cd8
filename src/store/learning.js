import { tell } from "@/src/store/noticeStore";
import { findMonitor, remember } from "@/src/store/savedStore";
import { revisedMonitor } from "@/src/utils/monitors/record";
import { endpointOf, panelOf } from "@/src/utils/network/address";

// A group action can learn of hundreds at once, so one write takes all that is waiting.
const macs = new Map();
const pacedEndpoints = new Set();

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
  if (macs.size + pacedEndpoints.size === 0) return {};
  const taught = monitors.map(withLessons);
  macs.clear();
  pacedEndpoints.clear();
  return taught.some((monitor, index) => monitor !== monitors[index])
    ? { monitors: taught }
    : {};
}

export async function learnMac(monitor, mac) {
  macs.set(panelOf(monitor), mac);
  await remember(takeLessons);
  if (findMonitor(monitor.id)?.mac === mac)
    tell("control.macLearnt", { name: monitor.name });
}

export function learnPacing(endpoint) {
  pacedEndpoints.add(endpoint);
  return remember(takeLessons);
}
