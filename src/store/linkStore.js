import { create } from "zustand";

import { reviseMonitors } from "@/src/store/monitorActions";
import { useSavedStore } from "@/src/store/savedStore";
import { isMonitorLink, readLink } from "@/src/utils/inventory/link";
import { openedBy } from "@/src/utils/monitors/cards";

const NO_LINK = { savedId: null, offer: null, problem: null };

/**
 * What the latest link led to: a saved monitor to open, an offer to ask about, or a problem.
 * `opened` is `{ id, card, answered }` for the saved monitor that a card last opened.
 */
export const useLinkStore = create(() => ({ ...NO_LINK, opened: null }));

export const dismissLink = () => useLinkStore.setState(NO_LINK);

export const noteAnswer = () =>
  useLinkStore.setState(({ opened }) => ({
    opened: { ...opened, answered: true },
  }));

/** A newer link may have come since, and its question stays. */
export const noteOpened = () => useLinkStore.setState({ savedId: null });

export const forgetCard = () => useLinkStore.setState({ opened: null });

function follow(card) {
  const saved = openedBy(card, useSavedStore.getState().monitors);
  if (!saved) return { offer: card };
  if (card.mac && !saved.mac) reviseMonitors([saved.id], { mac: card.mac });
  return { savedId: saved.id, opened: { id: saved.id, card } };
}

export function receiveLink(url) {
  if (!isMonitorLink(url)) return;
  try {
    useLinkStore.setState({ ...NO_LINK, ...follow(readLink(url)) });
  } catch (error) {
    if (!error.problem) throw error;
    useLinkStore.setState({ ...NO_LINK, problem: error.problem });
  }
}
