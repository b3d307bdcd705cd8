import { AppState } from "react-native";
import { create } from "zustand";

import { runtime } from "@/src/store/runtime";
import { measureTimeAway } from "@/src/utils/async/clock";

const OFFLINE_RECHECK_MS = 3000;

/** The phone's side of things: its network, and whether the app is in front. */
export const usePhoneStore = create(() => ({
  inFront: true,
  local: true,
  address: null,
  netmask: null,
  vpn: false,
}));

/** Why no monitor may be contacted now, as a problem code, or null. */
export function obstacle({ inFront, local } = usePhoneStore.getState()) {
  if (!inFront) return "interrupted";
  return local ? null : "offline";
}

export async function refreshNetwork() {
  const { local, address, netmask, vpn } =
    await runtime.services.network.read();
  usePhoneStore.setState({ local, address, netmask, vpn });
}

let countTimeAway = null;

function setInFront(inFront) {
  countTimeAway?.();
  countTimeAway = inFront ? null : measureTimeAway();
  usePhoneStore.setState({ inFront });
}

/** Keeps the store current, until the returned function is called. */
export function listenToPhone() {
  // This store outlives an activity, and the next one comes to the front before it listens.
  setInFront(AppState.currentState !== "background");
  const stopListening = runtime.services.network.subscribe(refreshNetwork);
  const appState = AppState.addEventListener("change", (state) => {
    // Timers stop in the background, so subscribers close their sockets within this call.
    setInFront(state === "active");
    if (state === "active") refreshNetwork();
  });
  // Joining a Wi-Fi that has no internet fires no event.
  const recheck = setInterval(
    () => obstacle() === "offline" && refreshNetwork(),
    OFFLINE_RECHECK_MS,
  );
  return () => {
    stopListening();
    appState.remove();
    clearInterval(recheck);
  };
}
