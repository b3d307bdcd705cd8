import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { openSettings } from "expo-linking";
// eslint-disable-next-line no-restricted-imports -- This file runs only on the phone.
import { Platform } from "react-native";

import ScanError from "@/src/utils/scanning/ScanError";

const ANDROID_10 = 29;
const JPEG = { format: SaveFormat.JPEG, compress: 0.8 };

async function scaledJpeg(uri, width) {
  const context = ImageManipulator.manipulate(uri);
  let image, copy;
  try {
    image = await context.resize({ width }).renderAsync();
    copy = new File((await image.saveAsync(JPEG)).uri);
    return await copy.bytes();
  } catch (cause) {
    throw new ScanError("badPicture", { cause });
  } finally {
    // The garbage collector cannot see how large their bitmaps are.
    context.release();
    image?.release();
    copy?.delete();
  }
}

function photoOf({ type, uri, width, height }) {
  // Only an image is copied to the cache. Any other `uri` is the user's own file.
  if (type !== "image") throw new ScanError("badPicture");
  return {
    width,
    height,
    jpeg: (scaledWidth) => scaledJpeg(uri, scaledWidth),
    discard: () => new File(uri).delete(),
  };
}

/** The camera app and the picture picker. Each gives a photo, or null if the user backs out. */
export function createPhotos() {
  let answered = true;

  async function pick(launch) {
    // When Android destroys the activity behind it, the picker never answers, and it
    // reports every later call as cancelled until the process ends.
    if (!answered) throw new ScanError("notOpened");
    answered = false;
    const { canceled, assets } = await launch({ mediaTypes: ["images"] })
      .catch((cause) => {
        const missing = cause.code === "ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT";
        throw new ScanError(missing ? "noCamera" : "notOpened", { cause });
      })
      .finally(() => (answered = true));
    return canceled ? null : photoOf(assets[0]);
  }

  return {
    // Below Android 10 the picker's camera demands the storage permission too.
    get canTake() {
      return Platform.Version >= ANDROID_10;
    },

    async take() {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) throw new ScanError("denied");
      return pick(launchCameraAsync);
    },

    choose: () => pick(launchImageLibraryAsync),
    openSettings,
  };
}
