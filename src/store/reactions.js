import { fitListModes } from "@/src/store/listStore";
import { usePhoneStore } from "@/src/store/phoneStore";
import { leaveRoom, reconsiderRoom } from "@/src/store/roomStore";
import { useSavedStore } from "@/src/store/savedStore";

/** Calls `react(now, before)` whenever the part of a store that `pick` gives has changed. */
const when = (store, pick, react) =>
  store.subscribe((state, previous) => {
    if (pick(state) !== pick(previous)) react(pick(state), pick(previous));
  });

/** What reacts to what, between the stores. Gives the functions that stop it. */
export const startReactions = () => [
  when(useSavedStore, ({ monitors }) => monitors, fitListModes),
  when(
    usePhoneStore,
    ({ inFront }) => inFront,
    (inFront) => (inFront ? reconsiderRoom() : leaveRoom()),
  ),
];
