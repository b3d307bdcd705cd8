import { create } from "zustand";

import { reportBug } from "@/src/store/bugStore";
import { receiveLink } from "@/src/store/linkStore";
import { runtime } from "@/src/store/runtime";
import { readCard } from "@/src/utils/scanning/readCard";
import ScanError from "@/src/utils/scanning/ScanError";

/**
 * The open `scan`, or null. It has a `step`, "waiting" or "reading", or the last try's `problem`.
 * No screen holds it, because turning the phone for the photo can replace the screen.
 */
export const useScanStore = create(() => ({ scan: null }));

const show = (scan) => useScanStore.setState({ scan });

export const openScan = () => show({});
export const closeScan = () => show(null);

export const canTakePhotos = () => runtime.services.photos.canTake;
export const openCameraSettings = () => runtime.services.photos.openSettings();

async function findCard(source, onStep) {
  try {
    onStep("waiting");
    const photo = await runtime.services.photos[source]();
    if (!photo) return {};
    onStep("reading");
    return { link: await readCard(photo).finally(photo.discard) };
  } catch (error) {
    if (error instanceof ScanError) return { problem: error.code };
    reportBug(error);
    return {};
  }
}

/** Follows the card in a photo, unless the scan is closed first. `source` is "take" or "choose". */
export async function scanCard(source) {
  let closed = false;
  const stopWatching = useScanStore.subscribe(({ scan }) => (closed ||= !scan));
  const { link, problem } = await findCard(source, (step) => {
    if (!closed) show({ step });
  });
  stopWatching();
  if (closed) return;
  if (!link) return show({ problem });
  closeScan();
  receiveLink(link);
}
