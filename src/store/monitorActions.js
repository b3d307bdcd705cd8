import { tell, tellFailure } from "@/src/store/noticeStore";
import { findMonitor, remember, save } from "@/src/store/savedStore";
import { MAX_MONITORS } from "@/src/utils/inventory/limits";
import { readDraft } from "@/src/utils/monitors/draft";
import { isNameTaken } from "@/src/utils/monitors/fields";
import { newMonitor, revisedMonitor } from "@/src/utils/monitors/record";
import { endpointOf } from "@/src/utils/network/address";

/** A change that revises the monitors that pass `test`, and is empty if none does. */
const revising =
  (test, changes) =>
  ({ monitors }) =>
    monitors.some(test)
      ? {
          monitors: monitors.map((each) =>
            test(each) ? revisedMonitor(each, changes) : each,
          ),
        }
      : {};

/** Saves typed text as the monitor with this id, or as a new one. Gives `{ id }` or `{ errors }`. */
export async function saveMonitor(draft, id) {
  const read = readDraft(draft);
  if (read.errors) return read;
  const values = { ...read.values, macLearnt: Boolean(draft.macLearnt) };
  const added = id ? null : newMonitor(values);
  const outcome = await save((data) => {
    if (isNameTaken(values.name, data.monitors, id))
      return { errors: { name: "nameTaken" } };
    if (id) return revising((monitor) => monitor.id === id, values)(data);
    if (data.monitors.length < MAX_MONITORS)
      return { monitors: [...data.monitors, added] };
    tellFailure("storage.full", { limit: MAX_MONITORS });
    return { errors: {} };
  });
  return { id: id ?? added.id, ...outcome };
}

export function reviseMonitors(ids, changes) {
  const chosen = new Set(ids);
  return save(revising(({ id }) => chosen.has(id), changes));
}

export function deleteMonitors(ids) {
  const chosen = new Set(ids);
  return save(({ monitors, prefs }) => ({
    monitors: monitors.filter(({ id }) => !chosen.has(id)),
    prefs: chosen.has(prefs.activeMonitorId)
      ? { ...prefs, activeMonitorId: null }
      : prefs,
  }));
}

export async function learnMac({ id, host }, mac) {
  // The user may have edited the monitor since it was asked.
  const lacksIt = (monitor) =>
    monitor.id === id && monitor.host === host && !monitor.mac;
  await remember(revising(lacksIt, { mac, macLearnt: true }));
  if (findMonitor(id)?.mac === mac) tell("control.macLearnt");
}

// A group action can find hundreds at once: the first write takes all that are waiting.
const newlyPaced = new Set();

export function learnPacing(endpoint) {
  newlyPaced.add(endpoint);
  return remember((data) => {
    const parts = revising((monitor) => newlyPaced.has(endpointOf(monitor)), {
      paced: true,
    })(data);
    newlyPaced.clear();
    return parts;
  });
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
