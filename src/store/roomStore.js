import { create } from "zustand";

import { stopSelecting } from "@/src/store/listStore";
import { markUsed } from "@/src/store/monitorActions";
import { useSavedStore } from "@/src/store/savedStore";
import {
  activate,
  noteTouch,
  reconnect,
  useSessionStore,
} from "@/src/store/sessionStore";

const AWAY_MS = 30 * 60_000;
const MARK_EVERY_MS = 60_000;

/** Whether the user may have moved on from the active monitor's room, and the command that waits to know. */
export const useRoomStore = create(() => ({ inDoubt: false, waiting: null }));

const activeMonitor = () => useSessionStore.getState().monitor;
const unusedFor = (monitor) =>
  Date.now() - new Date(monitor.lastUsedAt).getTime();

/** The user has picked this monitor. */
export function enterRoom(id) {
  useRoomStore.setState({ inDoubt: false, waiting: null });
  stopSelecting();
  activate(id);
  if (useSessionStore.getState().status === "disconnected") reconnect();
  markUsed(id);
}

/** Runs a command for the active monitor, once the user is known to be in its room. */
export function whenInRoom(command) {
  if (useRoomStore.getState().inDoubt) {
    useRoomStore.setState({ waiting: command });
    return;
  }
  command();
  noteTouch();
  if (unusedFor(activeMonitor()) > MARK_EVERY_MS) markUsed(activeMonitor().id);
}

export function confirmRoom() {
  const { waiting } = useRoomStore.getState();
  useRoomStore.setState({ inDoubt: false, waiting: null });
  whenInRoom(waiting);
}

export const dropWaitingCommand = () =>
  useRoomStore.setState({ waiting: null });

/** Decides, on a return to the app, whether to ask which room the user is in. */
export function reconsiderRoom() {
  const monitor = activeMonitor();
  const used = useSavedStore
    .getState()
    .monitors.filter(({ lastUsedAt }) => lastUsedAt);
  const inDoubt =
    Boolean(monitor) && used.length > 1 && unusedFor(monitor) > AWAY_MS;
  useRoomStore.setState({ inDoubt, waiting: null });
}

/** Time away is counted from leaving the app. */
export function leaveRoom() {
  if (activeMonitor() && !useRoomStore.getState().inDoubt)
    markUsed(activeMonitor().id);
}
