import { findingOf, useFindingStore } from "@/src/store/findingStore";
import { checkMonitor } from "@/src/store/groupStore";
import { tell } from "@/src/store/noticeStore";
import { save, useSavedStore } from "@/src/store/savedStore";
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
    await checkMonitor(owner, signal);
    macs.add(findingFor(owner)?.otherMac);
  }
}

export async function fixAddresses(moves) {
  const outcome = await save(({ monitors }) => ({
    monitors: applyMoves(moves, monitors),
  }));
  if (!outcome.errors) tell("identity.fixed", { count: moves.length });
  return outcome;
}

/** Makes the panel with this MAC the monitor's own, and no other's. */
export const acceptPanel = ({ id }, mac) =>
  save(({ monitors }) => ({ monitors: withPanelIn(id, mac, monitors) }));
