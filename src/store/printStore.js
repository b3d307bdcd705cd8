import { create } from "zustand";

import { tellFailure } from "@/src/store/noticeStore";
import { runtime } from "@/src/store/runtime";
import { roomCardsHtml } from "@/src/utils/inventory/roomCards";
import { inListOrder } from "@/src/utils/monitors/listing";

/** `progress` is `{ done, total, cancel }` from the first batch of many room cards until the printer has them. */
export const usePrintStore = create(() => ({ progress: null }));

const show = (progress) => usePrintStore.setState({ progress });

const print = (html) =>
  runtime.services.printer
    .print(html)
    .catch(() => tellFailure("sharing.notPrinted"));

export function printCards(monitors, wording) {
  const job = new AbortController();
  function cancel() {
    job.abort();
    show(null);
  }
  return roomCardsHtml(inListOrder(monitors), wording, {
    onProgress: (done) => show({ done, total: monitors.length, cancel }),
    signal: job.signal,
  })
    .then((html) => html && print(html))
    .finally(() => show(null));
}
