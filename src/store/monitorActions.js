import { tellFailure } from "@/src/store/noticeStore";
import { findMonitor, remember, save } from "@/src/store/savedStore";
import { readDraft } from "@/src/utils/monitors/draft";
import { isNameTaken } from "@/src/utils/monitors/fields";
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

/** Saves typed text as a new monitor, or as changes to the `original` it began as. Gives `{ id }` or `{ errors }`. */
export async function saveMonitor(draft, original) {
  const { values, errors } = readDraft(draft);
  if (errors) return { errors };
  const id = original?.id;
  const added = id ? null : newMonitor(values);
  const outcome = await save((data) => {
    if (isNameTaken(values.name, data.monitors, id))
      return { errors: { name: "nameTaken" } };
    if (id) return revise(data, [id], editsTo(original, values));
    if (data.monitors.length < MAX_MONITORS)
      return { monitors: [...data.monitors, added] };
    tellFailure("storage.full", { limit: MAX_MONITORS });
    return { errors: {} };
  });
  return { id: id ?? added.id, ...outcome };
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
