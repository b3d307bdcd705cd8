import { tell } from "@/src/store/noticeStore";
import { save, useSavedStore } from "@/src/store/savedStore";
import { applyMoves, findMoves, withPanelIn } from "@/src/utils/monitors/moves";

export const knownMoves = ({ monitors } = useSavedStore.getState()) =>
  findMoves(monitors, ({ finding }) => finding);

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
