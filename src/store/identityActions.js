import { findingOf, useFindingStore } from "@/src/store/findingStore";
import { checkMonitors } from "@/src/store/groupStore";
import { tell } from "@/src/store/noticeStore";
import { findMonitor, save, useSavedStore } from "@/src/store/savedStore";
import { withSame } from "@/src/utils/monitors/matching";
import { applyMoves, findMoves, withPanelIn } from "@/src/utils/monitors/moves";

const findingFor = (monitor) => findingOf(useFindingStore.getState(), monitor);

export const knownMoves = (monitors) => findMoves(monitors, findingFor);

/**
 * Looks at the saved address of the panel with this MAC, which has answered elsewhere, then at
 * that of the panel found there, and so on. That finds the whole of a swap or a cycle.
 */
export async function followMoves(otherMac, signal) {
  const macs = new Set([otherMac]);
  for (const mac of macs) {
    const [owner] = withSame("mac", { mac }, useSavedStore.getState().monitors);
    if (!owner || signal.aborted) return;
    await checkMonitors([owner], signal);
    macs.add(findingFor(owner)?.otherMac);
  }
}

export async function fixAddresses(moves) {
  const outcome = await save(({ monitors }) => ({
    monitors: applyMoves(moves, monitors),
  }));
  if (outcome.errors) return outcome;
  tell("identity.fixed", { count: moves.length });
  const moved = moves.flatMap(({ monitor }) => findMonitor(monitor.id) ?? []);
  checkMonitors(moved, new AbortController().signal);
  return outcome;
}

/** Makes the panel with this MAC the monitor's own, and no other's. */
export const acceptPanel = ({ id }, mac) =>
  save(({ monitors }) => ({ monitors: withPanelIn(id, mac, monitors) }));
