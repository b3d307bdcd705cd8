import ScanError from "@/src/utils/scanning/ScanError";

import { pickFile } from "./pickFile";

async function scaledJpeg(bitmap, width) {
  const height = Math.ceil((bitmap.height * width) / bitmap.width);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d").drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 });
  return new Uint8Array(await blob.arrayBuffer());
}

async function choose() {
  const file = await pickFile({ accept: "image/*" });
  if (!file) return null;
  const bitmap = await createImageBitmap(file).catch((cause) => {
    throw new ScanError("badPicture", { cause });
  });
  return {
    width: bitmap.width,
    height: bitmap.height,
    jpeg: (width) => scaledJpeg(bitmap, width),
    discard: () => bitmap.close(),
  };
}

/** Stands in for the camera app and the picture picker: both ask for a file. */
export const photos = {
  canTake: true,
  async take() {
    // Blocking the camera in the browser's site settings stands for Android's refusal.
    const { state } = await navigator.permissions.query({ name: "camera" });
    if (state === "denied") throw new ScanError("denied");
    return choose();
  },
  choose,
  openSettings: () => window.alert("Allow the camera in the site settings."),
};
