import AsyncStorage from "@react-native-async-storage/async-storage";

/** AsyncStorage's own web build, with `prefix` before each key. */
export function createStorage(prefix) {
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    multiSet: (pairs) =>
      AsyncStorage.multiSet(pairs.map(([key, value]) => [prefix + key, value])),
  };
}
