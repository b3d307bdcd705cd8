import { tell, tellFailure, useNoticeStore } from "@/src/store/noticeStore";
import {
  findMonitor,
  remember,
  save,
  useSavedStore,
} from "@/src/store/savedStore";
import { underFreeNames } from "@/src/utils/monitors/fields";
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

/** The change that stores this list, or refuses it with a message if it is too long. */
export function withinLimit(monitors) {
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

/** Puts deleted monitors back as they were, but for a name that has been taken since. */
async function restoreMonitors(deleted, activeMonitorId) {
  let restored;
  const { errors } = await save(({ monitors, prefs }) => {
    restored = underFreeNames(deleted, monitors);
    return {
      ...withinLimit([...monitors, ...restored]),
      prefs: {
        ...prefs,
        activeMonitorId: prefs.activeMonitorId ?? activeMonitorId,
      },
    };
  });
  if (errors) return;

  // Without its MAC a monitor would lose its guard, so it keeps one that another has taken.
  const { monitors } = useSavedStore.getState();
  const twinOf = (monitor) => otherWithSame("mac", monitor, monitors);
  const twin = restored.find(twinOf);
  const renamed = restored.find(
    ({ name }, index) => name !== deleted[index].name,
  );
  if (twin)
    tellFailure("undo.sameMac", { name: twin.name, other: twinOf(twin).name });
  else if (renamed) tell("undo.renamed", { name: renamed.name });
}

/** An offer that still shows is taken into the new one, so that deletes add up. */
function offerUndo(deleted, activeMonitorId) {
  const { notice } = useNoticeStore.getState();
  const earlier = notice?.key === "undo.deleted" ? notice : null;
  const count = deleted.length + (earlier?.values.count ?? 0);
  let undoing;
  const onPress = () =>
    (undoing ??= restoreMonitors(deleted, activeMonitorId).then(
      earlier?.action.onPress,
    ));
  tell(
    "undo.deleted",
    { count, name: deleted[0]?.name },
    { key: "undo.undo", onPress },
  );
}

/** Deletes monitors, and offers to undo that. */
export async function deleteMonitors(ids) {
  const chosen = new Set(ids);
  let before;
  const outcome = await save((data) => {
    before = data;
    const { monitors, prefs } = data;
    return {
      monitors: monitors.filter(({ id }) => !chosen.has(id)),
      prefs: chosen.has(prefs.activeMonitorId)
        ? { ...prefs, activeMonitorId: null }
        : prefs,
    };
  });
  if (outcome.errors) return outcome;

  const deleted = before.monitors.filter(({ id }) => chosen.has(id));
  offerUndo(deleted, before.prefs.activeMonitorId);
  return outcome;
}

export const markActive = (id) =>
  remember((data) =>
    findMonitor(id, data)
      ? { prefs: { ...data.prefs, activeMonitorId: id } }
      : {},
  );

export function markUsed(id, time) {
  const lastUsedAt = new Date(time).toISOString();
  return remember(({ monitors }) => ({
    monitors: monitors.map((each) =>
      each.id === id ? { ...each, lastUsedAt } : each,
    ),
  }));
}
