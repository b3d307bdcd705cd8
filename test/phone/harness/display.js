// The native halves of what draws: views, insets, gestures, animation and the keyboard.
import "react-native-gesture-handler/jestSetup";

import { DeviceEventEmitter, Dimensions } from "react-native";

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

const wakeLocks = new Set();

export const display = {
  get keptOn() {
    // A development build holds Expo's own throughout.
    return [...wakeLocks].some((tag) => tag !== "ExpoKeepAwakeDefaultTag");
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

provideExpoModules({
  ExpoKeepAwake: {
    activate: async (tag) => void wakeLocks.add(tag),
    deactivate: async (tag) => void wakeLocks.delete(tag),
  },
  ExpoLocalization: {
    getLocales: () => LOCALES,
    addListener: () => ({ remove() {} }),
  },
});
