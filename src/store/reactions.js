import { reportBug } from "@/src/store/bugStore";
import {
  learnFinding,
  learnMac,
  learnPacing,
  saveLearnt,
  unlearnEdited,
} from "@/src/store/learning";
import { receiveLink } from "@/src/store/linkStore";
import { fitListModes } from "@/src/store/listStore";
import {
  listenToPhone,
  obstacle,
  refreshNetwork,
  usePhoneStore,
} from "@/src/store/phoneStore";
import { leaveRoom, reconsiderRoom } from "@/src/store/roomStore";
import { useSavedStore } from "@/src/store/savedStore";
import {
  closeSession,
  refreshSession,
  useSessionStore,
} from "@/src/store/sessionStore";
import { cancelTaskOfOtherRoom, resumeTask } from "@/src/store/taskStore";
import { idAndAddressOf } from "@/src/utils/network/address";

/** Calls each reaction with the new and the old value, when what `pick` gives of a store changes. */
const onChange = (store, pick, ...reactions) =>
  store.subscribe((state, previous) => {
    const [value, before] = [pick(state), pick(previous)];
    if (value !== before) reactions.forEach((react) => react(value, before));
  });

/** Calls each reaction when `test` becomes true of a store. */
const onTrue = (store, test, ...reactions) =>
  onChange(
    store,
    test,
    (holds) => holds && reactions.forEach((react) => react()),
  );

/** All that reacts to something else, in the order in which it does. Gives the functions that stop it. */
// prettier-ignore
export function startReactions({ services, registry }) {
  registry
    .on("finding", learnFinding)
    .on("mac", learnMac)
    .on("paced", learnPacing)
    .on("bug", reportBug);

  return [
    onChange(useSavedStore, ({ monitors }) => monitors, refreshSession, unlearnEdited, fitListModes),

    onChange(useSessionStore, ({ monitor }) => idAndAddressOf(monitor), cancelTaskOfOtherRoom),
    // Leaving a Wi-Fi that has no internet fires no event.
    onTrue(useSessionStore, ({ lastError }) => lastError === "offline", refreshNetwork),

    // A socket from the phone's old address is dead, and would take seconds to show it.
    onChange(usePhoneStore, ({ address }) => address, closeSession, refreshSession),
    onChange(usePhoneStore, obstacle, refreshSession, resumeTask),
    onTrue(usePhoneStore, ({ inFront }) => inFront, reconsiderRoom),
    onTrue(usePhoneStore, ({ inFront }) => !inFront, leaveRoom, saveLearnt),

    listenToPhone(),
    services.links.subscribe(receiveLink),
  ];
}
