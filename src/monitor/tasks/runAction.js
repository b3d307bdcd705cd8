import pLimit from "p-limit";

import MonitorError, { isMonitorError } from "@/src/monitor/MonitorError";
import Remote from "@/src/monitor/Remote";
import { ACTIONS } from "@/src/monitor/tasks/actions";
import { outcomeOf } from "@/src/monitor/tasks/outcomes";
import { onAbort } from "@/src/utils/async/signals";
import {
  isOnOtherSubnet,
  LOCAL_BROADCAST,
  wakeAddressReaches,
} from "@/src/utils/network/address";

// With Control's socket, which never waits for a turn, that is 64.
const SOCKET_LIMIT = 63;
// A monitor that is there connects in a few ms.
const FIRST_TRY_MS = 300;

/** Makes the `inTurn` of a monitor that shares the run's sockets with too many others. */
function takingTurns(registry, remote, limit) {
  const inTurn = (work) =>
    limit(() => registry.withSocket(remote.monitor, remote.signal, work));
  let hasTried = false;
  return async (work) => {
    if (hasTried) return inTurn(work);
    hasTried = true;
    // Dead hosts would hold every socket for 3 s, so they get their full try after the others.
    const first = await inTurn(
      async () =>
        (await remote.connectsWithin(FIRST_TRY_MS)) && { value: await work() },
    );
    return first ? first.value : inTurn(work);
  };
}

/** Resolves if packets could be sent to any of the addresses that may reach the monitor. */
async function wake(registry, { mac, host, wakeAddress }, { prefs, phone }) {
  const address = wakeAddress ?? prefs.wolBroadcast;
  const reaches =
    address === LOCAL_BROADCAST
      ? !isOnOtherSubnet(host, phone)
      : wakeAddressReaches(address, host);
  // A router that still remembers the monitor passes on a packet to its own address.
  const addresses = reaches ? [address] : [address, host];
  const sends = await Promise.allSettled(
    addresses.map((to) => registry.wake(mac, to, prefs.wolPort)),
  );
  if (sends.every(({ reason }) => reason)) throw sends[0].reason;
}

async function runOn(registry, remote, action, limit, options) {
  const { monitor, signal } = remote;
  const { sent = {} } = options;
  const task = {
    remote,
    sent,
    inTurn: limit ? takingTurns(registry, remote, limit) : (work) => work(),
    onProgress: (progress) => options.onProgress?.(monitor, progress),
    wake:
      monitor.mac &&
      (async () => {
        if (!sent.packets) await wake(registry, monitor, options);
        sent.packets = true;
      }),
  };
  const act = () => ACTIONS[action.type](task, action);
  try {
    if (signal.aborted) throw new MonitorError("cancelled");
    const acting = limit ? act() : registry.withSocket(monitor, signal, act);
    return { outcome: await acting };
  } catch (thrown) {
    registry.reportFailure(monitor, action.type, thrown);
    const error = isMonitorError(thrown)
      ? thrown
      : new MonitorError("unexpected", { cause: thrown });
    const mayHaveActed = sent.packets || remote.changesSent > 0;
    return {
      outcome: outcomeOf(error, mayHaveActed),
      error,
      woken: sent.packets,
    };
  }
}

/**
 * Runs an action on one monitor or many, and gives each one's result. The options are the
 * `signal`; `onProgress` and `onResult`, which get the monitor first; and for waking, the `prefs`,
 * the `phone`'s address, and what was `sent` by a run that this one resumes. Where there are more
 * monitors than sockets, each holds one only while it is spoken to, never while it starts or stops.
 */
export async function runAction(registry, monitors, action, options) {
  const limit = monitors.length > SOCKET_LIMIT && pLimit(SOCKET_LIMIT);
  // Each has a signal of its own, as thousands of listeners would make one signal slow.
  const controllers = monitors.map(() => new AbortController());
  const stopListening = onAbort(options.signal, () =>
    controllers.forEach((controller) => controller.abort()),
  );
  const runs = monitors.map(async (monitor, index) => {
    const remote = new Remote(registry, monitor, controllers[index].signal);
    const result = await runOn(registry, remote, action, limit, options);
    options.onResult?.(monitor, result);
    return result;
  });
  return Promise.all(runs).finally(stopListening);
}
