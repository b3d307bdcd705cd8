import MonitorLink from "@/src/monitor/link/MonitorLink";
import Switchboard from "@/src/monitor/Switchboard";
import { followFindings } from "@/src/store/findings";
import { learnMac, learnPacing } from "@/src/store/learning";
import { receiveLink, useLinkStore } from "@/src/store/linkStore";
import { followPhone, refreshNetwork } from "@/src/store/phoneStore";
import { startReactions } from "@/src/store/reactions";
import { reconsiderRoom } from "@/src/store/roomStore";
import { runtime } from "@/src/store/runtime";
import { useSavedStore } from "@/src/store/savedStore";
import { activate, followActiveMonitor } from "@/src/store/sessionStore";
import { followTask } from "@/src/store/taskStore";
import SavedData from "@/src/utils/storage/SavedData";

/** Loads what is saved and connects to the last monitor. Resolves to a function that stops it all. */
export async function startApp(services) {
  runtime.services = services;
  runtime.savedData = new SavedData(services.storage, useSavedStore.setState);
  runtime.switchboard = new Switchboard(() => new MonitorLink(services));
  runtime.switchboard.on("paced", learnPacing).on("mac", learnMac);

  const [link] = await Promise.all([
    services.links.initial(),
    runtime.savedData.load(),
    refreshNetwork(),
  ]);
  receiveLink(link);
  activate(
    useLinkStore.getState().savedId ??
      useSavedStore.getState().prefs.activeMonitorId,
  );
  reconsiderRoom();
  const stops = [
    followActiveMonitor(),
    followPhone(),
    ...startReactions(),
    followTask(),
    followFindings(),
    services.links.subscribe(receiveLink),
  ];
  return () => stops.forEach((stop) => stop());
}
