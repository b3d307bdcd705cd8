import AsyncStorage from "@react-native-async-storage/async-storage";

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/** AsyncStorage's own web build, with `prefix` before each key, that reads no more than Android can. */
export function createStorage(prefix) {
  return {
    async getItem(key) {
      const text = await AsyncStorage.getItem(prefix + key);
      if (new TextEncoder().encode(text ?? "").length > ANDROID_ROW_BYTES)
        throw new Error("Row too big to fit into CursorWindow");
      return text;
    },
    multiSet: (pairs) =>
      AsyncStorage.multiSet(pairs.map(([key, value]) => [prefix + key, value])),
  };
}
