import { create } from "zustand";

import { useSavedStore } from "@/src/store/savedStore";
import { isMonitorLink, readLink } from "@/src/utils/inventory/link";
import { findNamesake } from "@/src/utils/monitors/fields";
import { endpointOf } from "@/src/utils/network/address";

const NO_LINK = { savedId: null, offer: null, namesake: null, problem: null };

/** What the latest link led to: a saved monitor, a new one to accept, or a problem. */
export const useLinkStore = create(() => NO_LINK);

export const dismissLink = () => useLinkStore.setState(NO_LINK);

function follow(url) {
  const offer = readLink(url);
  const { monitors } = useSavedStore.getState();
  const here = monitors.filter(
    (each) => endpointOf(each) === endpointOf(offer),
  );
  // Panels on one serial line share an address. A link that names no ID means any of them.
  const saved =
    here.find(({ deviceId }) => deviceId === offer.deviceId) ??
    (offer.deviceId === 0 && here[0]);
  if (saved) return { savedId: saved.id };
  return { offer, namesake: findNamesake(offer.name, monitors) };
}

export function receiveLink(url) {
  if (!isMonitorLink(url)) return;
  try {
    useLinkStore.setState({ ...NO_LINK, ...follow(url) });
  } catch (error) {
    if (!error.problem) throw error;
    useLinkStore.setState({ ...NO_LINK, problem: error.problem });
  }
}
