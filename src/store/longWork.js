import MonitorError, { isCancelled } from "@/src/monitor/MonitorError";
import { runAction } from "@/src/monitor/tasks/runAction";
import { testConnection } from "@/src/monitor/tasks/testConnection";
import { obstacle, usePhoneStore } from "@/src/store/phoneStore";
import { runtime } from "@/src/store/runtime";
import { useSavedStore } from "@/src/store/savedStore";
import { onAbort } from "@/src/utils/async/signals";

// All work with monitors, apart from the session, is run here.

/**
 * Runs `work(signal, explain)`, and aborts it too when the app is left or the network changes.
 * `explain` turns the "cancelled" error that this causes into one that says why.
 */
async function whilePhoneAllows(signal, work) {
  const controller = new AbortController();
  const { address } = usePhoneStore.getState();
  let stoppedBy = obstacle();
  if (stoppedBy) controller.abort();

  const stops = [
    onAbort(signal, () => controller.abort()),
    usePhoneStore.subscribe((phone) => {
      if (controller.signal.aborted) return;
      // Not "offline", as the message may still be on the screen when the network is back.
      if (!phone.local || phone.address !== address) stoppedBy = "networkLost";
      if (!phone.inFront) stoppedBy = "interrupted";
      if (stoppedBy) controller.abort();
    }),
  ];
  const explain = (cause) =>
    stoppedBy && isCancelled(cause)
      ? new MonitorError(stoppedBy, { cause })
      : cause;
  try {
    return { value: await work(controller.signal, explain), stoppedBy };
  } finally {
    stops.forEach((stop) => stop());
  }
}

/** Runs an action on monitors. Gives the code of what the phone stopped it for, or null. */
export async function runOnMany(monitors, action, options) {
  const { stoppedBy } = await whilePhoneAllows(
    options.signal,
    (signal, explain) =>
      runAction(runtime.registry, monitors, action, {
        ...options,
        signal,
        prefs: useSavedStore.getState().prefs,
        phone: usePhoneStore.getState(),
        onResult: (monitor, result) =>
          options.onResult(monitor, {
            ...result,
            error: explain(result.error),
          }),
      }),
  );
  return stoppedBy;
}

/** Runs an action on one monitor, and gives its result. */
export async function runOnOne(monitor, action, options) {
  let result;
  const onResult = (_monitor, given) => (result = given);
  await runOnMany([monitor], action, { ...options, onResult });
  return result;
}

/** Test connection, for values that need not be saved. */
export async function tryAddress(values, signal) {
  const { value } = await whilePhoneAllows(signal, (allowed, explain) =>
    testConnection(runtime.registry, values, allowed).catch((error) => {
      throw explain(error);
    }),
  );
  return value;
}
