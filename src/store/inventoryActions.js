import { tell, tellFailure } from "@/src/store/noticeStore";
import { runtime } from "@/src/store/runtime";
import { save } from "@/src/store/savedStore";
import { exportCsv } from "@/src/utils/inventory/exportCsv";
import { applyImport } from "@/src/utils/inventory/planImport";
import { readFile } from "@/src/utils/inventory/readFile";
import { roomCardsHtml } from "@/src/utils/inventory/roomCards";
import { inListOrder } from "@/src/utils/monitors/listing";

const notShared = () => tellFailure("sharing.failed");

/** The text of a file that the user picks, or null if they pick none. */
export async function chooseFile() {
  const file = await runtime.services.files.pick();
  return file && readFile(file);
}

export async function importRows(rows) {
  const outcome = await save(({ monitors }) => ({
    monitors: applyImport(rows, monitors),
  }));
  if (!outcome.errors) tell("importing.done", { count: rows.length });
  return outcome;
}

/** Offers `{ name, mimeType, text }` in the share sheet, and tells the user of a failure. */
export const shareFile = (file) =>
  runtime.services.sharing.file(file).catch(notShared);

export const exportMonitors = (monitors, { decimalSeparator }) =>
  shareFile({
    name: "boardwand-monitors.csv",
    mimeType: "text/csv",
    text: exportCsv(inListOrder(monitors), { decimalSeparator }),
  });

export const shareText = (text) =>
  runtime.services.sharing.text(text).catch(notShared);

export const printCards = (monitors, wording) =>
  roomCardsHtml(inListOrder(monitors), wording)
    .then((html) => runtime.services.printer.print(html))
    .catch(() => tellFailure("sharing.notPrinted"));
