// Android's activity, as React Native and Expo hear of it. Import this before them.
import { DeviceEventEmitter } from "react-native";

import { provideExpoModules, provideModules } from "./modules";

jest.unmock("react-native/Libraries/AppState/AppState");
jest.unmock("react-native/Libraries/Linking/Linking");

let state = "active";
let firstLink = null;
let latestLink = null;

function enter(next) {
  state = next;
  DeviceEventEmitter.emit("appStateDidChange", { app_state: state });
}

export const activity = {
  /** Called when Back is left to Android, which then leaves the app. */
  leave: jest.fn(),
  openSettings: jest.fn(async () => {}),
  /** Null from the end of one activity to the start of the next. */
  window: null,

  create(link = null) {
    activity.window = { keptOn: false };
    firstLink = link;
    latestLink = link ?? latestLink;
    enter("active");
  },
  newIntent(url) {
    latestLink = url;
    DeviceEventEmitter.emit("url", { url });
  },
  pause: () => enter("background"),
  destroy: () => void (activity.window = null),
  resume: () => enter("active"),
  back: () => DeviceEventEmitter.emit("hardwareBackPress"),
};

provideModules({
  AppState: {
    getConstants: () => ({ initialAppState: state }),
    getCurrentAppState: (report) => report({ app_state: state }),
  },
  DeviceEventManager: { invokeDefaultBackPressHandler: activity.leave },
  IntentAndroid: {
    getInitialURL: async () => firstLink,
    openSettings: activity.openSettings,
  },
});
provideExpoModules({
  ExpoLinking: {
    getLinkingURL: () => latestLink,
    clearInitialURL: () => void (latestLink = null),
  },
});

afterEach(() => {
  latestLink = null;
  activity.leave.mockClear();
  activity.openSettings.mockClear();
});
