import { withinLimit } from "@/src/store/monitorActions";
import { tell, tellFailure } from "@/src/store/noticeStore";
import { runtime } from "@/src/store/runtime";
import { save, useSavedStore } from "@/src/store/savedStore";
import { applyImport } from "@/src/utils/inventory/applyImport";
import { exportCsv } from "@/src/utils/inventory/exportCsv";
import { applySettings } from "@/src/utils/inventory/importSettings";
import { writeSetup } from "@/src/utils/inventory/setupFile";
import { inListOrder } from "@/src/utils/monitors/listing";

const notShared = () => tellFailure("sharing.failed");

/** The file that the user picks, still unread, or null if they pick none. */
export const pickFile = () => runtime.services.files.pick();

/** Saves a preview's ticked `rows` and `settings` in one transaction. */
export async function saveImport({ rows, settings }) {
  let imported;
  const outcome = await save(({ monitors, prefs }) => {
    imported = applyImport(rows, monitors);
    return {
      ...withinLimit(imported.monitors),
      prefs: applySettings(settings, prefs),
    };
  });
  if (!outcome.errors) {
    const key = settings.length > 0 ? "importing.setupDone" : "importing.done";
    tell(key, { count: imported.count });
  }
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

export const shareSetup = (monitors) =>
  shareFile({
    name: "boardwand-setup.json",
    mimeType: "application/json",
    text: writeSetup(inListOrder(monitors), useSavedStore.getState().prefs),
  });

export const shareText = (text) =>
  runtime.services.sharing.text(text).catch(notShared);
