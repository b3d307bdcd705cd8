import { create } from "zustand";

import Session, { NO_SESSION } from "@/src/monitor/session/Session";
import { tellProblem } from "@/src/store/noticeStore";
import {
  obstacle,
  refreshNetwork,
  usePhoneStore,
} from "@/src/store/phoneStore";
import { runtime } from "@/src/store/runtime";
import { findMonitor, useSavedStore } from "@/src/store/savedStore";
import { panelOf } from "@/src/utils/network/address";

/** The active monitor, its connection and its values. */
export const useSessionStore = create(() => ({ monitor: null, ...NO_SESSION }));

let session = null;
let watchedKeys = [];

function replaceSession(monitor) {
  session?.removeAllListeners().close();
  session = monitor && new Session(runtime.switchboard, monitor);
  useSessionStore.setState({ monitor, ...NO_SESSION });
  session?.reading.watch(watchedKeys);
  session
    ?.on("change", (state) => {
      useSessionStore.setState(state);
      // Leaving a Wi-Fi that has no internet fires no event either.
      if (state.lastError === "offline") refreshNetwork();
    })
    .on("failure", tellProblem);
}

/** Makes a monitor, or none, the active one, connected whenever the phone allows. */
export function activate(id) {
  const monitor = findMonitor(id);
  const previous = useSessionStore.getState().monitor;
  if (panelOf(monitor) !== panelOf(previous)) {
    replaceSession(monitor);
  } else if (monitor !== previous) {
    useSessionStore.setState({ monitor });
    session.update(monitor);
  }
  if (obstacle()) session?.close();
  else session?.open();
}

/** Keeps the session in step with edits and with the phone, until the returned function is called. */
export function followActiveMonitor() {
  const refresh = () => activate(useSessionStore.getState().monitor?.id);
  const stops = [
    useSavedStore.subscribe(refresh),
    usePhoneStore.subscribe((phone, before) => {
      if (phone.address !== before.address) session?.close();
      refresh();
    }),
    () => activate(null),
  ];
  return () => stops.forEach((stop) => stop());
}

export function reconnect() {
  if (!obstacle()) session?.reconnect();
  refreshNetwork();
}

/** Polls these keys in place of any others, until the returned function is called. */
export function watchKeys(keys) {
  const own = [...keys];
  watchedKeys = own;
  session?.reading.watch(own);
  return () => {
    // The next screen may have taken over before this one lets go.
    if (watchedKeys === own) watchKeys([]);
  };
}

export const noteTouch = () => session?.reading.touch();
export const dismissOverheating = () => session?.dismissOverheating();
export const setValue = (key, value) => session?.set(key, value);
export const slideValue = (key, value) => session?.slide(key, value);
