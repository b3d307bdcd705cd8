import { create } from "zustand";

import { noteDetails, REDRAW_MS } from "@/src/store/findingStore";
import { saveLearnt } from "@/src/store/learning";
import { runOnMany, runOnOne } from "@/src/store/longWork";
import { obstacle } from "@/src/store/phoneStore";
import { runtime } from "@/src/store/runtime";
import { useSavedStore } from "@/src/store/savedStore";
import Throttle from "@/src/utils/async/Throttle";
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

  const remaining = monitors.filter(({ id }) => !earlier[id]);
  for (const monitor of remaining)
    runtime.registry.stateOf(monitor).startAfresh();
  const stoppedBy = await runOnMany(remaining, action, {
    signal: controller.signal,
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

/** Looks at one monitor as Check all does, and resolves once its finding is there. */
export async function checkMonitor(monitor, signal) {
  await runOnOne(monitor, { type: "check" }, { signal });
  await saveLearnt();
}

export function runOnGroup(action, ids, earlier) {
  const chosen = new Set(ids);
  const monitors = useSavedStore
    .getState()
    .monitors.filter(({ id }) => chosen.has(id));
  return run(useGroupRunStore, action, inListOrder(monitors), earlier);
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
