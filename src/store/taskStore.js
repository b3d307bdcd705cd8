import { create } from "zustand";

import { runOnOne } from "@/src/monitor/tasks/runAction";
import Errand from "@/src/store/Errand";
import { tell } from "@/src/store/noticeStore";
import { whenInRoom } from "@/src/store/roomStore";
import { runtime } from "@/src/store/runtime";
import { useSavedStore } from "@/src/store/savedStore";
import { useSessionStore } from "@/src/store/sessionStore";
import { panelOf } from "@/src/utils/network/address";

const NO_TASK = { action: null, startedAt: null, progress: null, error: null };

/** The Power On or preset that is under way on the active monitor, or has failed. */
export const useTaskStore = create(() => NO_TASK);

export const isUnderWay = ({ action, error }) => action !== null && !error;

const errand = new Errand();

export function cancelTask() {
  errand.cancel();
  useTaskStore.setState(NO_TASK);
}

export const startTask = (action) => whenInRoom(() => run(action));

async function run(action) {
  const { monitor, lastError } = useSessionStore.getState();
  useTaskStore.setState({ ...NO_TASK, action, startedAt: Date.now() });
  // Say at once what is missing. The attempt goes on, in case the monitor is back.
  if (!monitor.mac && lastError === "unreachable") {
    useTaskStore.setState({ error: { code: "noMac" } });
  }

  const outcome = await errand.run((signal) =>
    runOnOne(runtime.switchboard, monitor, action, {
      prefs: useSavedStore.getState().prefs,
      signal,
      onProgress: (progress) =>
        signal.aborted || useTaskStore.setState({ progress, error: null }),
    }),
  );
  if (!outcome) return;
  useTaskStore.setState(outcome.error ? { error: outcome.error } : NO_TASK);
  if (action.preset && !outcome.error)
    tell("presets.done", { name: action.preset.name });
}

/** Ends the task on a change of monitor or address, until the returned function is called. */
export const followTask = () =>
  useSessionStore.subscribe(({ monitor }, before) => {
    if (panelOf(monitor) !== panelOf(before.monitor)) cancelTask();
  });
