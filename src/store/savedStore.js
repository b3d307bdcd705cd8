import { create } from "zustand";

import { tellFailure } from "@/src/store/noticeStore";
import { runtime } from "@/src/store/runtime";
import { NOTHING_SAVED } from "@/src/utils/storage/SavedData";
import StorageError from "@/src/utils/storage/StorageError";

/** What is in storage. It changes only once a write has succeeded. */
export const useSavedStore = create(() => ({
  ...NOTHING_SAVED,
  trouble: null,
}));

export const findMonitor = (id, { monitors } = useSavedStore.getState()) =>
  monitors.find((monitor) => monitor.id === id) ?? null;

/** What to tell the user of a failed save. Anything but a StorageError is a bug, and is logged. */
function explain(error) {
  if (error instanceof StorageError) return `storage.${error.code}`;
  console.error(error);
  return "storage.fault";
}

/**
 * Stores what `change(data)` returns. `change` sees the latest data, and may return
 * `{ errors }` to refuse. Resolves to `{ errors }` if nothing was saved, and else to `{}`.
 */
export async function save(change) {
  let refusal = {};
  try {
    await runtime.savedData.update((data) => {
      const { errors, ...parts } = change(data);
      if (errors) refusal = { errors };
      return errors ? {} : parts;
    });
    return refusal;
  } catch (error) {
    tellFailure(explain(error));
    return { errors: {} };
  }
}

/** For what the app notes by itself, and would note again: a failure troubles nobody. */
export const remember = (change) =>
  runtime.savedData.update(change).catch((error) => void explain(error));

export const savePrefs = (changes) =>
  save(({ prefs }) => ({ prefs: { ...prefs, ...changes } }));

export const dismissTrouble = () => useSavedStore.setState({ trouble: null });

export const reload = () => runtime.savedData.load();
