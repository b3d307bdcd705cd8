import { NativeModules } from "react-native";

/** Puts doubles where a library looks for its Java. It takes its module as it loads. */
export function provideModules(modules) {
  for (const [name, value] of Object.entries(modules)) {
    Object.defineProperty(NativeModules, name, { configurable: true, value });
  }
}

// jest-expo would prefer the empty mocks that some packages ship.
const core = jest.requireMock("expo-modules-core");
const { requireNativeModule } = core;
const expoModules = {};
core.requireNativeModule = (name) =>
  expoModules[name] ?? requireNativeModule(name);

/** The same for Expo's packages. */
export const provideExpoModules = (modules) =>
  Object.assign(expoModules, modules);
