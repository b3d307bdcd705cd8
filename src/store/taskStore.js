import { create } from "zustand";

import { hasCode } from "@/src/monitor/MonitorError";
import { runOnOne } from "@/src/store/longWork";
import { tell } from "@/src/store/noticeStore";
import { obstacle, refreshNetwork } from "@/src/store/phoneStore";
import { runtime } from "@/src/store/runtime";
import { useSessionStore } from "@/src/store/sessionStore";
import { now } from "@/src/utils/async/clock";
import { idAndAddressOf } from "@/src/utils/network/address";

// Any later, the lesson may have begun.
const RESUME_WITHIN_MS = 90_000;

const wasStoppedByPhone = hasCode("interrupted", "networkLost", "offline");

const NO_TASK = {
  action: null,
  // The id and address of the monitor that was active at the tap.
  room: null,
  startedAt: null,
  progress: null,
  // What has gone out so far, which the runner notes and a resumed run goes on from.
  sent: null,
  error: null,
};

/** The Power On or preset that is under way on the active monitor, or has failed. */
export const useTaskStore = create(() => NO_TASK);

export const isUnderWay = ({ action, error }) => action !== null && !error;

let controller = null;

const activeMonitor = () => useSessionStore.getState().monitor;
const activeRoom = () => idAndAddressOf(activeMonitor());

export function cancelTask() {
  controller?.abort();
  useTaskStore.setState(NO_TASK);
}

export function cancelTaskOfOtherRoom() {
  if (useTaskStore.getState().room !== activeRoom()) cancelTask();
}

async function run() {
  controller?.abort();
  controller = new AbortController();
  const { signal } = controller;
  const { action, sent } = useTaskStore.getState();
  useTaskStore.setState({ progress: null, error: null });
  const { error } = await runOnOne(action.monitor ?? activeMonitor(), action, {
    signal,
    sent,
    onProgress: (_monitor, progress) =>
      signal.aborted || useTaskStore.setState({ progress }),
  });
  if (error?.code === "offline") await refreshNetwork();
  if (signal.aborted) return;
  useTaskStore.setState(error ? { error } : NO_TASK);
  if (action.preset && !error)
    tell("presets.done", {
      name: action.preset.name,
      room: activeMonitor().name,
    });
  // Timers stop in the background, so a run that was interrupted may end only after the return.
  resumeTask();
}

export function startTask(action) {
  const task = { action, room: activeRoom(), startedAt: now(), sent: {} };
  useTaskStore.setState({ ...NO_TASK, ...task });
  return run();
}

/** Goes on with a task that leaving the app or the Wi-Fi stopped, if its tap was a short while ago. */
export function resumeTask() {
  const { error, startedAt } = useTaskStore.getState();
  const isRecent = now() - startedAt <= RESUME_WITHIN_MS;
  if (wasStoppedByPhone(error) && isRecent && !obstacle()) run();
}

/** The user says that the panel in standby is the right one, though another was last heard there. */
export function startAnyway() {
  runtime.registry.stateOf(activeMonitor()).forgetIdentity();
  return startTask(useTaskStore.getState().action);
}

/** Switches off the other panel that the task has switched on. */
export function switchOtherPanelOff() {
  const { otherMac } = useTaskStore.getState().error.details;
  const monitor = { ...activeMonitor(), id: otherMac, mac: otherMac };
  return startTask({ type: "powerOff", monitor });
}
