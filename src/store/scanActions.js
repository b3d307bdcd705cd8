import { runtime } from "@/src/store/runtime";
import { readCard } from "@/src/utils/scanning/readCard";

export const canTakePhotos = () => runtime.services.photos.canTake;

export const openCameraSettings = () => runtime.services.photos.openSettings();

/**
 * The link on a card, or null if the user backs out. `source` is "take" or "choose", and
 * `onPhoto` is called once there is a photo to read. Throws a ScanError.
 */
export async function scanCard(source, onPhoto) {
  const photo = await runtime.services.photos[source]();
  if (!photo) return null;
  onPhoto();
  return readCard(photo).finally(photo.discard);
}
