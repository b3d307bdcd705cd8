import { create } from "zustand";

import { stopSelecting } from "@/src/store/listStore";
import { markActive, markUsed } from "@/src/store/monitorActions";
import { useSavedStore } from "@/src/store/savedStore";
import { activate, reconnect, useSessionStore } from "@/src/store/sessionStore";

const AWAY_MS = 30 * 60_000;
// Marking a monitor as used rewrites the whole list, which must not hold up its values.
const MARK_AFTER_MS = 1000;

/**
 * Whether the user may have moved on from the active monitor's room, and when they were
 * last known to be in it. A card can pick a room just before the app comes to the front,
 * which is sooner than the monitor's `lastUsedAt` is stored.
 */
export const useRoomStore = create(() => ({ inDoubt: false, presentAt: null }));

const activeMonitor = () => useSessionStore.getState().monitor;

/** The user is in the active monitor's room. */
export function confirmRoom() {
  const [id, presentAt] = [activeMonitor()?.id, Date.now()];
  useRoomStore.setState({ inDoubt: false, presentAt });
  markActive(id);
  setTimeout(() => markUsed(id, presentAt), MARK_AFTER_MS);
}

/** The user has picked this monitor. */
export function enterRoom(id) {
  stopSelecting();
  activate(id);
  if (useSessionStore.getState().status === "disconnected") reconnect();
  confirmRoom();
}

/** Leaves no monitor open. */
export const closeRoom = () => activate(null);

/** Decides, on a return to the app, whether to ask which room the user is in. */
export function reconsiderRoom() {
  const used = useSavedStore
    .getState()
    .monitors.filter(({ lastUsedAt }) => lastUsedAt);
  const since =
    useRoomStore.getState().presentAt ??
    Date.parse(activeMonitor()?.lastUsedAt);
  useRoomStore.setState({
    inDoubt: used.length > 1 && Date.now() - since > AWAY_MS,
  });
}

/** Time away is counted from leaving the app. */
export function leaveRoom() {
  if (!activeMonitor() || useRoomStore.getState().inDoubt) return;
  useRoomStore.setState({ presentAt: Date.now() });
  markUsed(activeMonitor().id, Date.now());
}
