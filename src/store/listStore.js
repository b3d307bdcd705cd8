import { create } from "zustand";

import { runtime } from "@/src/store/runtime";
import { useSavedStore } from "@/src/store/savedStore";

/** The list's search text and selected ids. Each is null while that mode is off. */
export const useListStore = create(() => ({ query: null, selected: null }));

export const setQuery = (query) => useListStore.setState({ query });
export const startSelecting = () =>
  useListStore.setState({ selected: new Set() });
export const stopSelecting = () => useListStore.setState({ selected: null });

export const allSelected = (ids) => (state) =>
  ids.length > 0 && ids.every((id) => state.selected?.has(id));

/** Selects all of these, or none of them if all were selected. */
export const toggleSelected = (ids) =>
  useListStore.setState((state) => {
    const selected = new Set(state.selected);
    const method = allSelected(ids)(state) ? "delete" : "add";
    for (const id of ids) selected[method](id);
    return { selected };
  });

function endListMode() {
  const { query, selected } = useListStore.getState();
  if (selected) stopSelecting();
  else setQuery(null);
  return selected !== null || query !== null;
}

/** Has Back end the selection, or else the search, until the returned function is called. */
export function endListModeOnBack() {
  const listener = runtime.services.backButton.addEventListener(
    "hardwareBackPress",
    endListMode,
  );
  return () => listener.remove();
}

/** Ends both once too few monitors are left for them, until the returned function is called. */
export const followList = () =>
  useSavedStore.subscribe(({ monitors }) => {
    if (monitors.length < 2)
      useListStore.setState({ query: null, selected: null });
  });
