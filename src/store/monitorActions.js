import { tellFailure } from "@/src/store/noticeStore";
import { findMonitor, remember, save } from "@/src/store/savedStore";
import { otherWithSame } from "@/src/utils/monitors/matching";
import {
  editsTo,
  MAX_MONITORS,
  newMonitor,
  revisedMonitor,
} from "@/src/utils/monitors/record";

function revise({ monitors }, ids, changes) {
  const chosen = new Set(ids);
  return {
    monitors: monitors.map((each) =>
      chosen.has(each.id) ? revisedMonitor(each, changes) : each,
    ),
  };
}

function withinLimit(monitors) {
  if (monitors.length <= MAX_MONITORS) return { monitors };
  tellFailure("storage.full", { limit: MAX_MONITORS });
  return { errors: {} };
}

/**
 * Saves clean values as changes to the `original` that they began as, or as a new monitor
 * if that has no id. Gives `{ id }` or `{ errors }`.
 */
export async function saveMonitor(values, original = {}) {
  const added = original.id ? null : newMonitor({ ...original, ...values });
  const { id } = added ?? original;
  const outcome = await save((data) => {
    if (otherWithSame("name", { id, name: values.name }, data.monitors))
      return { errors: { name: "nameTaken" } };
    return added
      ? withinLimit([...data.monitors, added])
      : revise(data, [id], editsTo(original, values));
  });
  return { id, ...outcome };
}

export const reviseMonitors = (ids, changes) =>
  save((data) => revise(data, ids, changes));

export function deleteMonitors(ids) {
  const chosen = new Set(ids);
  return save(({ monitors, prefs }) => ({
    monitors: monitors.filter(({ id }) => !chosen.has(id)),
    prefs: chosen.has(prefs.activeMonitorId)
      ? { ...prefs, activeMonitorId: null }
      : prefs,
  }));
}

export function markUsed(id) {
  const lastUsedAt = new Date().toISOString();
  return remember((data) =>
    findMonitor(id, data)
      ? {
          monitors: data.monitors.map((each) =>
            each.id === id ? { ...each, lastUsedAt } : each,
          ),
          prefs: { ...data.prefs, activeMonitorId: id },
        }
      : {},
  );
}
