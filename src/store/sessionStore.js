import { create } from "zustand";
import { shallow } from "zustand/shallow";

import Session from "@/src/monitor/session/Session";
import { NO_SESSION } from "@/src/monitor/session/sessionState";
import { tellProblem } from "@/src/store/noticeStore";
import { obstacle, refreshNetwork } from "@/src/store/phoneStore";
import { runtime } from "@/src/store/runtime";
import { findMonitor } from "@/src/store/savedStore";
import { idAndAddressOf } from "@/src/utils/network/address";

/** The active monitor, its connection and its values. */
export const useSessionStore = create(() => ({ monitor: null, ...NO_SESSION }));

let session = null;
let watchedKeys = [];

/** Most polls change nothing, and then nothing is drawn. */
function show(state) {
  const shown = useSessionStore.getState();
  const changes = Object.entries(state).filter(
    ([field, value]) => !shallow(value, shown[field]),
  );
  if (changes.length > 0) useSessionStore.setState(Object.fromEntries(changes));
}

function replaceSession(monitor) {
  session?.removeAllListeners().close();
  session = monitor && new Session(runtime.registry, monitor);
  session?.on("change", show).on("failure", tellProblem).watch(watchedKeys);
  useSessionStore.setState({ monitor, ...NO_SESSION });
}

/** Makes a monitor, or none, the active one, connected whenever the phone allows. */
export function activate(id) {
  const monitor = findMonitor(id);
  const previous = useSessionStore.getState().monitor;
  if (idAndAddressOf(monitor) !== idAndAddressOf(previous)) {
    replaceSession(monitor);
  } else if (monitor !== previous) {
    useSessionStore.setState({ monitor });
    session.update(monitor);
  }
  if (obstacle()) session?.close();
  else session?.open();
}

/** Brings the session into step with the saved record and the phone. */
export const refreshSession = () =>
  activate(useSessionStore.getState().monitor?.id);

export function reconnect() {
  if (!obstacle()) session?.reconnect();
  refreshNetwork();
}

/** Polls these keys in place of any others, until the returned function is called. */
export function watchKeys(keys) {
  const own = [...keys];
  watchedKeys = own;
  session?.watch(own);
  return () => {
    // The next screen may have taken over before this one lets go.
    if (watchedKeys === own) watchKeys([]);
  };
}

export const closeSession = () => session?.close();
export const noteTouch = () => session?.touch();
export const dismissOverheating = () => session?.dismissOverheating();
export const setValue = (key, value) => session?.set(key, value);
export const slideValue = (key, value) => session?.slide(key, value);
export const pressKey = (menuKey) => session?.press(menuKey);
