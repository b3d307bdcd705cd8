// The Kotlin of expo-image-picker and expo-image-manipulator. Import this before them.
import { File, Paths } from "expo-file-system";
import { encode } from "jpeg-js";
import { Platform } from "react-native";

import { activity } from "./activity";
import { provideExpoModules } from "./modules";

const AS_NEW = {
  apiLevel: 34,
  hasApp: true,
  /** What the user answers when Android asks for the camera, and how often it has. */
  allowed: true,
  asked: 0,
  /** "camera" or "gallery", while one is open. */
  showing: null,
};

let answer;
let held = 0;
const cached = new Map();

export const camera = {
  ...AS_NEW,

  /** The user returns with a picture, `{ width, height, data }` in RGBA, or with none. */
  give(picture) {
    camera.showing = null;
    activity.resume();
    answer(picture);
  },

  /** What a scan has left in the cache and in native memory. */
  get leftOver() {
    const files = [...cached.keys()].filter((uri) => new File(uri).exists);
    return { files: files.length, bitmaps: held };
  },
};

const coded = (code) => Object.assign(new Error(code), { code });

function cache(bytes, picture) {
  const file = new File(Paths.cache, `picture-${cached.size}.jpg`);
  file.create({ overwrite: true });
  file.write(Uint8Array.from(bytes));
  cached.set(file.uri, picture);
  return file.uri;
}

async function show(app) {
  const CANCELLED = { canceled: true, assets: null };
  if (camera.showing) return CANCELLED;
  camera.showing = app;
  activity.pause();
  const picture = await new Promise((resolve) => (answer = resolve));
  if (!picture) return CANCELLED;
  // BitmapFactory measures what it cannot decode as -1.
  const { type = "image", width = -1, height = -1 } = picture;
  const uri = picture.uri ?? cache([], picture);
  return { canceled: false, assets: [{ type, uri, width, height }] };
}

function scaled(picture, width) {
  const step = picture.width / width;
  const height = Math.floor(picture.height / step);
  const pixels = new Uint32Array(picture.data.buffer);
  const kept = new Uint32Array(width * height).map((_, index) => {
    const row = (((index / width) | 0) * step) | 0;
    return pixels[(row * picture.width + (index % width) * step) | 0];
  });
  return { width, height, data: new Uint8Array(kept.buffer) };
}

function sharedObject(methods) {
  held += 1;
  return { ...methods, release: () => void (held -= 1) };
}

function manipulate(uri) {
  const picture = new File(uri).exists && cached.get(uri);
  let { width } = picture;
  const context = sharedObject({
    resize(size) {
      ({ width } = size);
      return context;
    },
    async renderAsync() {
      if (!picture.data) throw coded("ERR_IMAGE_LOADING_FAILED");
      if (!Number.isInteger(width) || width < 1) throw coded("ERR_UNEXPECTED");
      return sharedObject({
        saveAsync: async ({ compress }) => ({
          uri: cache(encode(scaled(picture, width), compress * 100).data),
        }),
      });
    },
  });
  return context;
}

Object.defineProperty(Platform, "Version", { get: () => camera.apiLevel });

provideExpoModules({
  ExpoImageManipulator: { manipulate },
  ExponentImagePicker: {
    async requestCameraPermissionsAsync() {
      camera.asked += 1;
      return { granted: camera.allowed };
    },
    async launchCameraAsync() {
      if (!camera.hasApp) throw coded("ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT");
      // Below API 29 it wants the storage permission too, which the manifest blocks.
      if (!camera.allowed || camera.apiLevel < 29)
        throw coded("ERR_USER_REJECTED_PERMISSIONS");
      return show("camera");
    },
    launchImageLibraryAsync: () => show("gallery"),
  },
});

afterEach(() => {
  Object.assign(camera, AS_NEW);
  cached.clear();
  held = 0;
});
