import MonitorError, {
  attempt,
  hasCode,
  isBadReply,
  isLinkFailure,
  isNoConnection,
} from "@/src/monitor/MonitorError";
import { waitForShutdown } from "@/src/monitor/tasks/powerOff";
import { now } from "@/src/utils/async/clock";
import { pause } from "@/src/utils/async/waits";

export const WAKE_ATTEMPTS = 20;
const ATTEMPT_MS = 3000;
export const POWER_ON_LIMIT_MS = WAKE_ATTEMPTS * ATTEMPT_MS;
const READY_POLL_MS = 400;
// How long a monitor is given before the same command is sent again.
const AFTER_REFUSAL_MS = 3000;
const AFTER_SENDING_MS = 15_000;

/** Tells whether the monitor took the value. */
const takes = async (remote, key, value) =>
  !(await attempt(remote.write(key, value), isBadReply)).error;

const wakeDisplay = (remote) => takes(remote, "videoMute", false);

async function switchOn(remote) {
  // In standby a panel cannot tell its MAC, so the last one heard here has to decide.
  if (remote.otherMac) throw new MonitorError("maybeStranger");
  const taken = await takes(remote, "power", "on");
  // A sleeping display may read as off, and refuses the power command.
  if (!taken) await wakeDisplay(remote);
  return taken;
}

/** One Power On, from its start to its end. */
class PowerOn {
  #task;
  #remote;
  /** By command: whether it was `taken`, and when it is `dueAt` again. */
  #sent = new Map();
  #wasOn = true;
  #displayConfirmed = false;

  constructor(task) {
    this.#task = task;
    this.#remote = task.remote;
  }

  async run() {
    const { power } = this.#remote.panel;
    const wasBusy = power.isBusy;
    if (power.phase === "stopping") {
      this.#wasOn = false;
      this.#task.onProgress({ stage: "stopping" });
      await waitForShutdown(this.#task);
    }
    if (this.#task.wake) await this.#startOrWake(wasBusy);
    else await this.#startWithoutMac();

    if (!this.#displayConfirmed) return "accepted";
    return this.#wasOn && this.#remote.changesSent === 0 ? "alreadyOn" : "done";
  }

  async #startWithoutMac() {
    // A monitor may leave the network for a while as it starts.
    const { error } = await this.#lookUntilReady(
      ({ answered }) =>
        answered ||
        this.#sent.get(switchOn)?.taken ||
        this.#remote.panel.power.isRestarting,
    );
    if (isNoConnection(error))
      throw new MonitorError("noMac", { cause: error });
    if (error) throw error;
  }

  async #startOrWake(wasBusy) {
    const { panel, otherMac } = this.#remote;
    // A monitor that has not yet left the network would miss the packets.
    const mayBeUp =
      !otherMac &&
      panel.power.phase !== "absent" &&
      (panel.link.isLive || wasBusy);
    const staysUp = () => panel.link.name !== "failed";
    if (mayBeUp && (await this.#lookUntilReady(staysUp)).ready) return;
    if (!(await this.#wake()).ready) await this.#lookUntilReady(() => true);
  }

  /** Sends the packets, then looks by the clock until the monitor answers. Gives that look. */
  async #wake() {
    const { wake, onProgress } = this.#task;
    onProgress({ stage: "waking", attempt: 1 });
    const packets = await attempt(wake(), hasCode("wakeNotSent"));
    const startedAt = now();
    const attemptAt = (time) => Math.floor((time - startedAt) / ATTEMPT_MS) + 1;
    for (let number = 1; ;) {
      const seen = await this.#look();
      // In a large group a look waits for its turn, so it counts as the attempt in which it began.
      const made = Math.max(number, attemptAt(seen.beganAt));
      if (made > 1) this.#wasOn = false;
      if (seen.answered) return seen;
      // After a change of Wi-Fi, Android sends no UDP until a TCP connect has been tried.
      if (number === 1 && packets.error) await wake();
      await pause(startedAt + made * ATTEMPT_MS - now(), this.#remote.signal);
      if (made >= WAKE_ATTEMPTS)
        throw new MonitorError("noWake", { cause: seen.error });
      number = made + 1;
      onProgress({ stage: "waking", attempt: number, cause: seen.error });
    }
  }

  /** Looks until the monitor is ready, or a failed look is not `worthWaiting` after. Gives the last look. */
  async #lookUntilReady(worthWaiting) {
    let giveUpAt;
    for (;;) {
      const seen = await this.#look();
      if (seen.ready || (seen.error && !worthWaiting(seen))) return seen;
      giveUpAt ??= seen.beganAt + POWER_ON_LIMIT_MS;
      if (seen.beganAt >= giveUpAt) throw seen.error ?? this.#whyNotReady();
      await pause(READY_POLL_MS, this.#remote.signal);
    }
  }

  #whyNotReady() {
    const refused = [...this.#sent.values()].some(({ taken }) => !taken);
    return new MonitorError(refused ? "refused" : "notReady");
  }

  /** Gives when it `beganAt`, whether the monitor `answered`, and `ready` or the link's `error`. */
  async #look() {
    const seen = { answered: false };
    const looking = this.#task.inTurn(async () => {
      seen.beganAt = now();
      const power = await this.#remote.read("power");
      seen.answered = true;
      this.#task.onProgress({ stage: "starting" });
      seen.ready = await this.#step(power);
    });
    const { error } = await attempt(looking, isLinkFailure).catch((failure) => {
      throw this.#explain(failure);
    });
    return { ...seen, error };
  }

  /** Tells a panel that has been switched on and proves to be another from one that was left alone. */
  #explain(cause) {
    if (cause.code !== "stranger" || !this.#sent.get(switchOn)?.taken)
      return cause;
    const { otherMac } = this.#remote;
    return new MonitorError("strangerStarted", { cause, otherMac });
  }

  /** Acts on a fresh read of `power`, and tells whether the monitor is ready. */
  async #step(power) {
    const remote = this.#remote;
    if (remote.panel.power.phase === "stopping") return false;
    if (power !== "on") return this.#sendWhenDue(switchOn);

    let asleep = await remote.read("videoMute");
    if (asleep === null) {
      // Either it is still starting, or this model won't tell its video mute.
      const woken = await wakeDisplay(remote);
      if (!woken && (await remote.read("input")) === null) return false;
      asleep = await remote.read("videoMute");
    }
    if (asleep) return this.#sendWhenDue(wakeDisplay);
    await remote.verify();
    this.#displayConfirmed = asleep === false;
    return true;
  }

  async #sendWhenDue(command) {
    if (now() < this.#sent.get(command)?.dueAt) return false;
    // Until its reply says otherwise, a command counts as taken.
    this.#sent.set(command, { taken: true, dueAt: now() + AFTER_SENDING_MS });
    if (await command(this.#remote))
      return this.#step(await this.#remote.read("power"));
    this.#sent.set(command, { taken: false, dueAt: now() + AFTER_REFUSAL_MS });
    return false;
  }
}

/**
 * The one Power On. It is done when the monitor is on and its display awake. The task's
 * `onProgress` gets the stages "stopping", "waking" (with the `attempt`) and "starting".
 */
export const powerOn = (task) => new PowerOn(task).run();
