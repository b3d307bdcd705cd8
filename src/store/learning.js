import {
  findingOf,
  forgetDetails,
  forgetFindings,
  noteFinding,
  publishFindings,
  useFindingStore,
} from "@/src/store/findingStore";
import { tell } from "@/src/store/noticeStore";
import { runtime } from "@/src/store/runtime";
import { findMonitor, remember } from "@/src/store/savedStore";
import { useSessionStore } from "@/src/store/sessionStore";
import { endpointOf, idAndAddressOf } from "@/src/utils/network/address";

// A check learns of hundreds of monitors at once, so one write takes all that has gathered.
const GATHER_MS = 10_000;

const macs = new Map();
const pacedEndpoints = new Set();
let timer = null;

function withLearnt({ monitors }) {
  const findings = useFindingStore.getState();
  const savedMacs = new Set(monitors.map(({ mac }) => mac));
  function macFor(monitor) {
    const told = macs.get(idAndAddressOf(monitor));
    // The user may have typed a MAC since the monitor was asked, and none is learnt for two.
    if (monitor.mac || !told || savedMacs.has(told)) return monitor.mac;
    savedMacs.add(told);
    return told;
  }
  const updated = monitors.map((monitor) => {
    const learnt = {
      mac: macFor(monitor),
      paced: monitor.paced || pacedEndpoints.has(endpointOf(monitor)),
      finding: findingOf(findings, monitor),
    };
    const isSaved = (field) => learnt[field] === monitor[field];
    return Object.keys(learnt).every(isSaved)
      ? monitor
      : { ...monitor, ...learnt };
  });
  macs.clear();
  pacedEndpoints.clear();
  return updated.some((monitor, index) => monitor !== monitors[index])
    ? { monitors: updated }
    : {};
}

/** Stores all that has been learnt: findings, MACs, and which monitors need a gap. */
export function saveLearnt() {
  clearTimeout(timer);
  timer = null;
  publishFindings();
  return remember(withLearnt);
}

function saveSoon() {
  timer ??= setTimeout(saveLearnt, GATHER_MS);
}

export function learnFinding(monitor, finding) {
  if (noteFinding(monitor, finding)) saveSoon();
}

export function learnPacing(endpoint) {
  pacedEndpoints.add(endpoint);
  saveSoon();
}

export async function learnMac(monitor, mac) {
  macs.set(idAndAddressOf(monitor), mac);
  if (monitor.id !== useSessionStore.getState().monitor?.id) return saveSoon();
  await saveLearnt();
  if (findMonitor(monitor.id)?.mac === mac)
    tell("control.macLearnt", { name: monitor.name });
}

/** Unlearns what an edit has made untrue. A new MAC is the user's word on which panel is there. */
export function unlearnEdited(monitors, before) {
  const earlier = new Map(before.map((monitor) => [monitor.id, monitor]));
  const [edited, replaced] = [[], []];
  for (const monitor of monitors) {
    const old = earlier.get(monitor.id);
    if (!old || old === monitor) continue;
    const hasNewMac = old.mac && old.mac !== monitor.mac;
    if (hasNewMac) runtime.registry.stateOf(monitor).forgetIdentity();
    const hasMoved = idAndAddressOf(old) !== idAndAddressOf(monitor);
    if (hasNewMac || hasMoved) edited.push(monitor.id);
    // Its MAC shows that a monitor at a new address is still the same panel.
    if (hasNewMac || (hasMoved && !old.mac)) replaced.push(monitor.id);
  }
  if (edited.length > 0) forgetFindings(edited);
  if (replaced.length > 0) forgetDetails(replaced);
}
