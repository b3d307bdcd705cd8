import { create } from "zustand";

import { reportBug } from "@/src/store/bugStore";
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
    if (error instanceof StorageError) tellFailure(`storage.${error.code}`);
    else reportBug(error);
    return { errors: {} };
  }
}

/** For what the app notes by itself, and would note again: a failure troubles nobody. */
export const remember = (change) =>
  runtime.savedData.update(change).catch((error) => {
    if (!(error instanceof StorageError)) reportBug(error);
  });

export const savePrefs = (changes) =>
  save(({ prefs }) => ({ prefs: { ...prefs, ...changes } }));

export const dismissTrouble = () => useSavedStore.setState({ trouble: null });

export const reload = () => runtime.savedData.load();
