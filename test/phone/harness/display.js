// The native halves of what draws: views, insets, gestures, animation and the keyboard.
import "react-native-gesture-handler/jestSetup";

import { DeviceEventEmitter, Dimensions } from "react-native";

import { activity } from "../../native/doubles/activity";
import { provideExpoModules } from "../../native/doubles/modules";

// The real View and Text decide which of the web's props reach Android.
jest.unmock("react-native/Libraries/Components/View/View");
jest.unmock("react-native/Libraries/Text/Text");
jest.mock("react-native/Libraries/Components/View/ViewNativeComponent", () =>
  require("./NativeView"),
);
jest.mock("react-native/Libraries/ReactNative/RendererProxy", () => ({
  findNodeHandle: (view) => (view ? 1 : null),
  dispatchCommand() {},
}));
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

export const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET = { width: 1180, height: 820, scale: 2, fontScale: 2 };

export const display = {
  get keptOn() {
    return activity.window.keptOn;
  },
  resize(window) {
    // Dimensions listens only once it has been loaded.
    Dimensions.get("window");
    DeviceEventEmitter.emit("didUpdateDimensions", { window, screen: window });
  },
};

// Android 14 adds the user's regional preferences to the tag.
const LOCALES = [
  {
    languageTag: "en-GB-u-fw-mon-mu-celsius",
    languageCode: "en",
    decimalSeparator: ".",
  },
];

function currentWindow() {
  if (!activity.window)
    throw new Error("The current activity is no longer available");
  return activity.window;
}

// As in ExpoKeepAwakeManager.kt, only the first and the last tag touch the window.
const tags = new Set();
const keepAwake = {
  async activate(tag) {
    // Only a development build holds this one.
    if (tag === "ExpoKeepAwakeDefaultTag") return;
    currentWindow().keptOn ||= tags.size === 0;
    tags.add(tag);
  },
  async deactivate(tag) {
    const window = currentWindow();
    if (tags.delete(tag) && tags.size === 0) window.keptOn = false;
  },
};
beforeEach(() => tags.clear());

provideExpoModules({
  ExpoKeepAwake: keepAwake,
  ExpoLocalization: {
    getLocales: () => LOCALES,
    addListener: () => ({ remove() {} }),
  },
});
