import MonitorError, {
  isLinkFailure,
  tolerate,
} from "@/src/monitor/MonitorError";
import { pause } from "@/src/utils/async/waits";

export const WAKE_ATTEMPTS = 20;
const ATTEMPT_MS = 3000;
export const POWER_ON_LIMIT_MS = WAKE_ATTEMPTS * ATTEMPT_MS;
const READY_POLL_MS = 400;

const isRefusal = ({ code }) => code === "refused";

/** Brings a monitor that answers from any state to "on", a step at a time. */
class Starter {
  answeredAt = null;
  refused = false;
  #askedAt = {};

  /** Decides from a fresh read, and tells whether the monitor is ready. */
  async step(remote, onAnswer) {
    const power = await remote.read("power");
    this.answeredAt ??= Date.now();
    onAnswer();
    const wakeDisplay = () => remote.write("videoMute", false);
    const again = () => this.step(remote, onAnswer);

    if (power !== "on") {
      const switchOn = async () => {
        this.refused = await remote
          .write("power", "on")
          .catch(tolerate(isRefusal, true));
        if (this.refused) await wakeDisplay();
      };
      return (await this.#ask("power", switchOn)) && again();
    }
    const asleep = await remote.read("videoMute");
    if (asleep) return (await this.#ask("videoMute", wakeDisplay)) && again();
    if (asleep === null) {
      // Either it is still starting, or this model won't tell its video mute.
      if ((await remote.read("input")) === null) return false;
      await wakeDisplay().catch(tolerate(isRefusal));
    }
    await remote.verify();
    return true;
  }

  /** Sends a command, unless the monitor has had too little time since the last. */
  async #ask(key, send) {
    if (
      Date.now() - (this.#askedAt[key] ?? -Infinity) <
      (this.refused ? 1 : 5) * ATTEMPT_MS
    ) {
      return false;
    }
    this.#askedAt[key] = Date.now();
    this.refused = false;
    if (await send().catch(tolerate(isRefusal, true))) this.refused = true;
    return true;
  }
}

/**
 * The one Power On. Resolves when the monitor is on and its display awake.
 * - `visit(errand)` runs an errand with the monitor's remote.
 * - `wake()` sends the magic packets; it is null with no MAC.
 * - `answering` says that the monitor has a live socket, which is tried before a wake.
 * - `onProgress` gets `{ stage: "waking", attempt }` and `{ stage: "starting" }`.
 */
export async function powerOn({
  visit,
  wake,
  answering,
  signal,
  onProgress,
  deadline = Infinity,
}) {
  const starter = new Starter();
  const step = () =>
    visit((remote) => {
      // In a group, the turn may come only after the deadline.
      if (Date.now() >= deadline) throw new MonitorError("unreachable");
      return starter.step(remote, () => onProgress({ stage: "starting" }));
    });
  const tryStep = () => step().catch(tolerate(isLinkFailure, false));
  let ready = false;

  if (!wake) {
    ready = await step().catch((error) => {
      if (starter.answeredAt !== null)
        return tolerate(isLinkFailure, false)(error);
      throw ["unreachable", "blocked"].includes(error.code)
        ? new MonitorError("noMac")
        : error;
    });
  } else if (answering) {
    ready = await tryStep();
  }

  const startedAt = Date.now();
  let woken = false;
  for (let attempt = 1; starter.answeredAt === null;) {
    if (attempt > WAKE_ATTEMPTS || Date.now() >= deadline)
      throw new MonitorError("noWake");
    onProgress({ stage: "waking", attempt });
    // After a change of Wi-Fi, Android sends no UDP until a TCP connect has been tried.
    if (attempt === 1)
      woken = await wake().then(
        () => true,
        () => false,
      );
    else if (!woken) woken = await wake().then(() => true);
    ready = await tryStep();
    if (starter.answeredAt !== null) break;
    await pause(startedAt + attempt * ATTEMPT_MS - Date.now(), signal);
    if (signal.aborted) throw new MonitorError("cancelled");
    attempt =
      Math.max(attempt, Math.floor((Date.now() - startedAt) / ATTEMPT_MS)) + 1;
  }

  const giveUpAt = Math.min(deadline, starter.answeredAt + POWER_ON_LIMIT_MS);
  while (!ready) {
    if (Date.now() >= giveUpAt)
      throw new MonitorError(starter.refused ? "refused" : "notReady");
    await pause(READY_POLL_MS, signal);
    ready = await tryStep();
  }
}
