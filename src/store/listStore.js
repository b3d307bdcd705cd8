import { create } from "zustand";

import { runtime } from "@/src/store/runtime";

/** The list's search text and selected ids, each null while that mode is off, and the row that it is scrolled to. */
export const useListStore = create(() => ({
  query: null,
  selected: null,
  topRow: 0,
}));

export const setTopRow = (topRow) => useListStore.setState({ topRow });
export const setQuery = (query) => useListStore.setState({ query, topRow: 0 });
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
  if (useListStore.getState().selected) stopSelecting();
  else setQuery(null);
  return true;
}

/** Has Back end the selection, or else the search, until the returned function is called. */
export function endListModeOnBack() {
  const listener = runtime.services.backButton.addEventListener(
    "hardwareBackPress",
    endListMode,
  );
  return () => listener.remove();
}

/** Ends both modes when too few monitors are left, and a search that could hide a new monitor. */
export function fitListModes(monitors, before) {
  if (monitors.length > before.length) setQuery(null);
  if (monitors.length < 2)
    useListStore.setState({ query: null, selected: null });
}
