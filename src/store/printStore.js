import { create } from "zustand";

import { tellFailure } from "@/src/store/noticeStore";
import { runtime } from "@/src/store/runtime";
import { roomCardsHtml } from "@/src/utils/inventory/roomCards";
import { inListOrder } from "@/src/utils/monitors/listing";

/** `progress` is `{ done, total, cancel }` while many room cards are being made. */
export const usePrintStore = create(() => ({ progress: null }));

export async function printCards(monitors, wording) {
  const job = new AbortController();
  const onProgress = (done) =>
    usePrintStore.setState({
      progress: { done, total: monitors.length, cancel: () => job.abort() },
    });
  const html = await roomCardsHtml(inListOrder(monitors), wording, {
    onProgress,
    signal: job.signal,
  }).finally(() => usePrintStore.setState({ progress: null }));
  if (html === null) return;
  await runtime.services.printer
    .print(html)
    .catch(() => tellFailure("sharing.notPrinted"));
}
