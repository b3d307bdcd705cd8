import MonitorLink from "@/src/monitor/link/MonitorLink";
import Switchboard from "@/src/monitor/Switchboard";
import { receiveLink } from "@/src/store/linkStore";
import { learnPacing } from "@/src/store/monitorActions";
import { followPhone, refreshNetwork } from "@/src/store/phoneStore";
import { followRoom } from "@/src/store/roomStore";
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
  runtime.switchboard.on("paced", learnPacing);

  const [link] = await Promise.all([
    services.links.initial(),
    runtime.savedData.load(),
    refreshNetwork(),
  ]);
  activate(useSavedStore.getState().prefs.activeMonitorId);
  const stops = [
    followPhone(),
    followActiveMonitor(),
    followRoom(),
    followTask(),
    services.links.subscribe(receiveLink),
  ];
  receiveLink(link);
  return () => stops.forEach((stop) => stop());
}
