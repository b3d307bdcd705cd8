import pLimit from "p-limit";

import { ACTIONS } from "@/src/monitor/tasks/actions";
import { POWER_ON_LIMIT_MS } from "@/src/monitor/tasks/powerOn";

// With Control's socket, which never waits for a turn, that is 32.
const CONNECTION_LIMIT = 31;

/** Runs an action on one monitor, over one socket from start to end. */
export function runOnOne(
  switchboard,
  monitor,
  action,
  { prefs, signal, onProgress },
) {
  return switchboard.visit(monitor, signal, (remote) =>
    ACTIONS[action.type](
      {
        visit: async (errand) => errand(remote),
        wake: monitor.mac && (() => switchboard.wake(monitor, prefs)),
        mayBeUp:
          switchboard.isAnswering(monitor) ||
          switchboard.isSwitchingOff(monitor),
        signal,
        onProgress,
      },
      action,
    ),
  );
}

/**
 * Runs an action on many, and calls `onResult(monitor, { value } or { error })` for each.
 * A monitor holds a connection only while it is spoken to, never while it is waited for.
 */
export async function runOnMany(
  switchboard,
  monitors,
  action,
  { prefs, signal, onResult },
) {
  const run = ACTIONS[action.type];
  const inTurn = pLimit(CONNECTION_LIMIT);
  const deadline = Date.now() + POWER_ON_LIMIT_MS;
  // Wakes start together, so they share a socket and the last to start is the last to end.
  let lastWake = null;
  const runs = monitors.map((monitor) => {
    const means = {
      visit: (errand) =>
        inTurn(async () => {
          await Promise.allSettled([lastWake]);
          return switchboard.visit(monitor, signal, errand);
        }),
      wake:
        monitor.mac && (() => (lastWake = switchboard.wake(monitor, prefs))),
      mayBeUp: switchboard.isSwitchingOff(monitor),
      signal,
      deadline,
      onProgress: () => {},
    };
    return run(means, action).then(
      (value) => onResult(monitor, { value }),
      (error) => onResult(monitor, { error }),
    );
  });
  await Promise.all(runs);
}
