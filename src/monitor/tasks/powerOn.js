import MonitorError, {
  attempt,
  hasCode,
  isBadReply,
  isLinkFailure,
  isNoConnection,
} from "@/src/monitor/MonitorError";
import { lookWhile } from "@/src/monitor/tasks/powerOff";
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
  const taken = await takes(remote, "power", "on");
  // A sleeping display may read as off, and refuses the power command.
  if (!taken) await wakeDisplay(remote);
  return taken;
}

const COMMANDS = { switchOn, wakeDisplay };

/** One Power On, from its start to its end. */
class PowerOn {
  #task;
  #remote;
  /** By command: whether it was `taken`, and when it is `dueAt` again. */
  #commands = {};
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
      await lookWhile(() => power.phase === "stopping", this.#task);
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
        this.#task.sent.switchOn ||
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
    const staysUp = ({ answered, error }) =>
      !isNoConnection(error) && (answered || panel.power.hasSignedOff);
    if (mayBeUp) {
      if ((await this.#lookUntilReady(staysUp)).ready) return;
      this.#wasOn = false;
    }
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
      let made;
      const seen = await this.#look(() => {
        // In a large group a look waits for its turn, so it counts as the attempt in which it begins.
        made = Math.max(number, attemptAt(now()));
        if (made >= WAKE_ATTEMPTS) this.#remote.panel.power.noteWakeOver();
      });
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
    const refused = Object.values(this.#commands).some(({ taken }) => !taken);
    return new MonitorError(refused ? "refused" : "notReady");
  }

  /** Gives when it `beganAt`, whether the monitor `answered`, and `ready` or the link's `error`. */
  async #look(onBegin) {
    const seen = { answered: false };
    const looking = this.#task.inTurn(async () => {
      seen.beganAt = now();
      onBegin?.();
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
    if (cause.code !== "otherPanel" || !this.#task.sent.switchOn) return cause;
    const { otherMac } = this.#remote;
    return new MonitorError("otherPanelStarted", { cause, otherMac });
  }

  /** Acts on a fresh read of `power`, and tells whether the monitor is ready. */
  async #step(power) {
    const remote = this.#remote;
    if (remote.panel.power.phase === "stopping") return false;
    if (power !== "on") return this.#sendWhenDue("switchOn");

    let asleep = await remote.read("videoMute");
    if (asleep === null) {
      // Either it is still starting, or this model won't tell its video mute.
      const woken = await wakeDisplay(remote);
      if (!woken && (await remote.read("input")) === null) return false;
      asleep = await remote.read("videoMute");
    }
    if (asleep) return this.#sendWhenDue("wakeDisplay");
    if (!(await this.#isIdentified())) return false;
    this.#displayConfirmed = asleep === false;
    return true;
  }

  /** A panel that was started by its address alone is given time to tell its MAC. */
  async #isIdentified() {
    const { monitor, panel } = this.#remote;
    await this.#remote.verify();
    const isAwaited =
      monitor.mac && this.#task.sent.switchOn && panel.power.isBusy;
    return !isAwaited || Boolean(panel.values.read.wiredMac);
  }

  async #sendWhenDue(name) {
    if (now() < this.#commands[name]?.dueAt) return false;
    const remote = this.#remote;
    const { changesSent } = remote;
    const taken = await COMMANDS[name](remote).finally(() => {
      // A command whose reply was lost may have arrived.
      const arrived = remote.changesSent > changesSent;
      const waitMs = arrived ? AFTER_SENDING_MS : AFTER_REFUSAL_MS;
      this.#commands[name] = { taken: arrived, dueAt: now() + waitMs };
      this.#task.sent[name] ||= arrived;
    });
    return taken && this.#step(await remote.read("power"));
  }
}

/**
 * The one Power On. It is done when the monitor is on and its display awake. The task's
 * `onProgress` gets the stages "stopping", "waking" (with the `attempt`) and "starting".
 */
export const powerOn = (task) => new PowerOn(task).run();
