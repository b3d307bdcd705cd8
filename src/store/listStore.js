import { create } from "zustand";

import { runtime } from "@/src/store/runtime";

// The search text, the total that filters the list and the selected ids are null while that mode is off.
const NO_MODE = { query: null, filter: null, selected: null };

/** The list's modes, the row that it is scrolled to, and whether a run's results are open. */
export const useListStore = create(() => ({
  ...NO_MODE,
  topRow: 0,
  resultsOpen: false,
}));

export const setTopRow = (topRow) => useListStore.setState({ topRow });
export const setQuery = (query) => useListStore.setState({ query, topRow: 0 });
export const setFilter = (filter) =>
  useListStore.setState({ filter, topRow: 0 });
export const startSelecting = () =>
  useListStore.setState({ selected: new Set() });
export const stopSelecting = () => useListStore.setState({ selected: null });
export const setResultsOpen = (resultsOpen) =>
  useListStore.setState({ resultsOpen });

export const inListMode = ({ query, filter, selected }) =>
  (selected ?? query ?? filter) !== null;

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
  const { selected, query } = useListStore.getState();
  if (selected) stopSelecting();
  else if (query !== null) setQuery(null);
  else setFilter(null);
  return true;
}

/** Has Back end the selection, then the search, then the filter, until the returned function is called. */
export function endListModeOnBack() {
  const listener = runtime.services.backButton.addEventListener(
    "hardwareBackPress",
    endListMode,
  );
  return () => listener.remove();
}

/** Ends every mode when too few monitors are left, and those that could hide a new monitor. */
export function fitListModes(monitors, before) {
  if (monitors.length > before.length)
    useListStore.setState({ query: null, filter: null, topRow: 0 });
  if (monitors.length < 2) useListStore.setState(NO_MODE);
}
