import { useShallow } from "zustand/react/shallow";

import { isDone } from "@/src/monitor/tasks/outcomes";
import { useGroupRunStore } from "@/src/store/groupStore";
import { countsOf } from "@/src/utils/monitors/totals";

/** A run's totals, those that need the user first. */
export const RUN_TOTALS = [
  "failed",
  "notConfirmed",
  "skipped",
  "notReached",
  "noAnswer",
  "accepted",
  "done",
  "working",
];

function totalOf(result) {
  if (!result) return "working";
  return isDone(result) ? "done" : result.outcome;
}

/** How many of the latest run's monitors each total has. */
export const useRunCounts = () =>
  useGroupRunStore(
    useShallow(({ monitors, results }) =>
      countsOf(monitors.map(({ id }) => totalOf(results[id]))),
    ),
  );

/** The latest run's monitors, or those of the total `filter`. Failures move up once it has ended, and not under a finger. */
export const useRunMonitors = (filter) =>
  useGroupRunStore(
    useShallow(({ monitors, results, running }) => {
      const inTotal = (total) =>
        monitors.filter(({ id }) => totalOf(results[id]) === total);
      if (filter) return inTotal(filter);
      return running ? monitors : RUN_TOTALS.flatMap(inTotal);
    }),
  );
