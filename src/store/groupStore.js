import { create } from "zustand";

import { noteDetails, REDRAW_MS } from "@/src/store/findingStore";
import { saveLearnt } from "@/src/store/learning";
import { runOnMany } from "@/src/store/longWork";
import { obstacle } from "@/src/store/phoneStore";
import { runtime } from "@/src/store/runtime";
import { useSavedStore } from "@/src/store/savedStore";
import Throttle from "@/src/utils/async/Throttle";
import { nextFrame } from "@/src/utils/async/waits";
import { inListOrder } from "@/src/utils/monitors/listing";

// `results` has `{ outcome, error }` by id. Once a run has ended, every monitor has one.
const NO_RUN = {
  action: null,
  monitors: [],
  results: {},
  running: false,
  startedAt: null,
  stoppedBy: null,
};

/** The latest Check all. */
export const useCheckStore = create(() => NO_RUN);
/** The latest action on a selection. */
export const useGroupRunStore = create(() => NO_RUN);

// One for both stores, so that their connections never add up.
let controller = null;

export const cancelRun = () => controller?.abort();

async function run(store, action, monitors, earlier = {}) {
  cancelRun();
  controller = new AbortController();
  const { signal } = controller;
  const results = { ...earlier };
  const redraw = new Throttle(REDRAW_MS);
  const publish = (changes) => {
    if (store.getState().monitors === monitors)
      store.setState({ results: { ...results }, ...changes });
  };
  store.setState({
    ...NO_RUN,
    action,
    monitors,
    results: earlier,
    running: true,
    startedAt: Date.now(),
  });

  // Setting out on thousands of monitors takes a slow phone a while.
  await nextFrame();
  const remaining = monitors.filter(({ id }) => !earlier[id]);
  for (const monitor of remaining)
    runtime.registry.stateOf(monitor).startAfresh();
  const stoppedBy = await runOnMany(remaining, action, {
    signal,
    onProgress: (monitor, { facts }) => facts && noteDetails(monitor, facts),
    onResult({ id }, result) {
      results[id] = result;
      redraw.run(publish);
    },
  });
  redraw.cancel();
  saveLearnt();
  publish({ running: false, stoppedBy });
}

export async function checkAll() {
  if (obstacle() || useGroupRunStore.getState().running) return;
  await run(
    useCheckStore,
    { type: "check" },
    inListOrder(useSavedStore.getState().monitors),
  );
}

/** Looks at some monitors as Check all does, and resolves once their findings are there. */
export async function checkMonitors(monitors, signal) {
  await runOnMany(monitors, { type: "check" }, { signal, onResult() {} });
  await saveLearnt();
}

export function runOnGroup(action, ids, earlier = {}) {
  const chosen = new Set(ids);
  const monitors = useSavedStore
    .getState()
    .monitors.filter(({ id }) => chosen.has(id));
  // Those that a retry is about come first, where the user can watch them.
  const ordered = inListOrder(monitors).sort(
    (a, b) => (a.id in earlier) - (b.id in earlier),
  );
  return run(useGroupRunStore, action, ordered, earlier);
}

/** Runs the action again on those where it came to nothing, as they are saved now. */
export function retryFailed() {
  const { action, monitors, results } = useGroupRunStore.getState();
  const done = Object.entries(results).filter(([, result]) => !result.error);
  return runOnGroup(
    action,
    monitors.map(({ id }) => id),
    Object.fromEntries(done),
  );
}
