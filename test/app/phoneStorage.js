import { runtime } from "@/src/store/runtime";
import { useSavedStore } from "@/src/store/savedStore";
import SavedData from "@/src/utils/storage/SavedData";

import { Storage } from "../native/doubles/Storage";

/** The storage service over the double of Android's, which has the same limits. */
export function phoneStorage() {
  const android = new Storage();
  const call = (method, argument) =>
    new Promise((resolve, reject) =>
      android.module[method](argument, (error, rows) =>
        error ? reject(new Error(error.message)) : resolve(rows),
      ),
    );
  return {
    android,
    getItem: async (key) => (await call("multiGet", [key]))[0][1],
    multiSet: (pairs) => call("multiSet", pairs),
  };
}

/** Loads the stores from `storage` as a launch does, and gives what they then hold. */
export async function launchWith(storage) {
  runtime.savedData = new SavedData(storage, useSavedStore.setState);
  await runtime.savedData.load();
  return useSavedStore.getState();
}

/** Starts the stores on a phone that has these monitors. */
export async function launchWithMonitors(monitors) {
  const storage = phoneStorage();
  await launchWith(storage);
  await runtime.savedData.update(() => ({ monitors }));
  return storage;
}
