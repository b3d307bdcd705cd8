import MonitorLink from "@/src/monitor/link/MonitorLink";
import PanelRegistry from "@/src/monitor/PanelRegistry";
import { cancelRun, useGroupRunStore } from "@/src/store/groupStore";
import { saveLearnt } from "@/src/store/learning";
import { receiveLink, useLinkStore } from "@/src/store/linkStore";
import { useListStore } from "@/src/store/listStore";
import { refreshNetwork } from "@/src/store/phoneStore";
import { startReactions } from "@/src/store/reactions";
import { enterRoom, reconsiderRoom } from "@/src/store/roomStore";
import { runtime } from "@/src/store/runtime";
import { useSavedStore } from "@/src/store/savedStore";
import { activate } from "@/src/store/sessionStore";
import { cancelTaskOfOtherRoom } from "@/src/store/taskStore";
import SavedData from "@/src/utils/storage/SavedData";

/** Loads what is saved and connects to the last monitor. Resolves to a function that stops it all. */
export async function startApp(services) {
  runtime.services = services;
  runtime.savedData = new SavedData(services.storage, useSavedStore.setState);
  runtime.registry = new PanelRegistry(
    () => new MonitorLink(services),
    () => useSavedStore.getState().monitors,
  );

  const [link] = await Promise.all([
    services.links.initial(),
    runtime.savedData.load(),
    refreshNetwork(),
  ]);
  receiveLink(link);
  const { savedId } = useLinkStore.getState();
  if (savedId) enterRoom(savedId);
  else activate(useSavedStore.getState().prefs.activeMonitorId);
  cancelTaskOfOtherRoom();
  reconsiderRoom();

  // Nothing reacts to opening and closing the session here, so a task outlives a recreated activity.
  const stops = startReactions(runtime);
  return () => {
    stops.forEach((stop) => stop());
    activate(null);
    saveLearnt();
  };
}

/** Closes whatever was open, so that the screens can start again from the plain list. */
export function startOver() {
  activate(null);
  cancelRun();
  for (const store of [useGroupRunStore, useLinkStore, useListStore])
    store.setState(store.getInitialState());
}
