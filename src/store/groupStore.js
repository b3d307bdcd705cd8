import { create } from "zustand";

import { runOnMany } from "@/src/monitor/tasks/runAction";
import Errand from "@/src/store/Errand";
import { obstacle } from "@/src/store/phoneStore";
import { runtime } from "@/src/store/runtime";
import { useSavedStore } from "@/src/store/savedStore";
import Throttle from "@/src/utils/async/Throttle";
import { inListOrder } from "@/src/utils/monitors/listing";
import { panelOf } from "@/src/utils/network/address";

// Drawing each of hundreds of results would hold up the replies that are still to come.
const REDRAW_MS = 80;

// `results` has `{ value }` or `{ error }` by id, for the monitors that were reached.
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
const errand = new Errand();

async function run(store, action, monitors, earlier = {}) {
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

  const outcome = await errand.run((signal) =>
    runOnMany(
      runtime.switchboard,
      monitors.filter(({ id }) => !earlier[id]),
      action,
      {
        prefs: useSavedStore.getState().prefs,
        signal,
        onResult(monitor, result) {
          if (result.error?.code !== "cancelled")
            results[monitor.id] = { ...result, panel: panelOf(monitor) };
          redraw.run(publish);
        },
      },
    ),
  );
  redraw.cancel();
  publish({ running: false, stoppedBy: outcome?.error?.code ?? null });
}

export async function checkAll() {
  if (obstacle() || useGroupRunStore.getState().running) return;
  await run(
    useCheckStore,
    { type: "check" },
    inListOrder(useSavedStore.getState().monitors),
  );
}

export function runOnGroup(action, ids, earlier) {
  const chosen = new Set(ids);
  const monitors = useSavedStore
    .getState()
    .monitors.filter(({ id }) => chosen.has(id));
  // What the last check found is about to become untrue.
  useCheckStore.setState(NO_RUN);
  return run(useGroupRunStore, action, inListOrder(monitors), earlier);
}

/** Runs the action again on those that failed or were not reached, as they are saved now. */
export function retryFailed() {
  const { action, monitors, results } = useGroupRunStore.getState();
  const done = Object.entries(results).filter(([, result]) => !result.error);
  return runOnGroup(
    action,
    monitors.map(({ id }) => id),
    Object.fromEntries(done),
  );
}

export const cancelRun = () => errand.cancel();
