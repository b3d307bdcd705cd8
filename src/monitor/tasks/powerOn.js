import MonitorError, {
  isLinkFailure,
  isNoConnection,
} from "@/src/monitor/MonitorError";
import Starter from "@/src/monitor/tasks/Starter";
import { pause } from "@/src/utils/async/waits";

export const WAKE_ATTEMPTS = 20;
const ATTEMPT_MS = 3000;
export const POWER_ON_LIMIT_MS = WAKE_ATTEMPTS * ATTEMPT_MS;
const READY_POLL_MS = 400;

/** One visit. Gives whether the monitor `answered`, and `ready` or the link's `error`. */
async function look(starter, { visit, onProgress, deadline }) {
  let answered = false;
  const errand = async (remote) => {
    // In a group, the turn may come only after the deadline.
    if (Date.now() >= deadline) return false;
    const power = await remote.read("power");
    answered = true;
    onProgress({ stage: "starting" });
    return starter.step(remote, power);
  };
  try {
    const ready = await visit(errand);
    return { answered, ready };
  } catch (error) {
    if (!isLinkFailure(error)) throw error;
    return { answered, error };
  }
}

/** Sends the packets, then looks by the clock until the monitor answers. Gives that look. */
async function wakeUp(starter, means) {
  const { wake, signal, onProgress, deadline } = means;
  onProgress({ stage: "waking", attempt: 1 });
  const [packets] = await Promise.allSettled([wake()]);
  const startedAt = Date.now();
  let attempt = 1;
  while (attempt <= WAKE_ATTEMPTS && Date.now() < deadline) {
    if (attempt > 1) onProgress({ stage: "waking", attempt });
    const seen = await look(starter, means);
    if (seen.answered) return seen;
    // After a change of Wi-Fi, Android sends no UDP until a TCP connect has been tried.
    if (attempt === 1 && packets.status === "rejected") await wake();
    await pause(startedAt + attempt * ATTEMPT_MS - Date.now(), signal);
    if (signal.aborted) throw new MonitorError("cancelled");
    const over = Math.floor((Date.now() - startedAt) / ATTEMPT_MS);
    attempt = Math.max(attempt, over) + 1;
  }
  throw new MonitorError("noWake");
}

/** Looks until the monitor is ready, or a look fails `worthWaiting`. Gives the last look. */
async function waitUntilReady(starter, means, worthWaiting) {
  const giveUpAt = Math.min(means.deadline, Date.now() + POWER_ON_LIMIT_MS);
  while (Date.now() < giveUpAt) {
    const seen = await look(starter, means);
    if (seen.ready || (seen.error && !worthWaiting(seen))) return seen;
    await pause(READY_POLL_MS, means.signal);
  }
  throw new MonitorError(
    starter.request === "refused" ? "refused" : "notReady",
  );
}

/**
 * The one Power On. Resolves when the monitor is on and its display awake.
 * - `visit(errand)` runs an errand with the monitor's remote.
 * - `wake()` sends the magic packets; it is null with no MAC.
 * - `mayBeUp` holds the packets back until the monitor stops answering: one that is
 *   still switching off would miss them.
 * - `onProgress` gets `{ stage: "waking", attempt }` and `{ stage: "starting" }`.
 */
export async function powerOn({ deadline = Infinity, mayBeUp, ...rest }) {
  const means = { ...rest, deadline };
  const starter = new Starter();
  const wait = (worthWaiting) => waitUntilReady(starter, means, worthWaiting);

  if (!means.wake) {
    // A monitor may leave the network for a while as it starts.
    const { error } = await wait(
      ({ answered }) => answered || starter.request === "sent",
    );
    if (error) throw isNoConnection(error) ? new MonitorError("noMac") : error;
    return;
  }
  const staysUp = ({ answered, error }) => answered && !isNoConnection(error);
  if (mayBeUp && (await wait(staysUp)).ready) return;
  if (!(await wakeUp(starter, means)).ready) await wait(() => true);
}
