import { tolerate } from "@/src/monitor/MonitorError";

// How long a monitor is given before the same command is sent again.
const AFTER_REFUSAL_MS = 3000;
const AFTER_SENDING_MS = 15_000;

/** Whether the monitor took the value. */
const offer = (remote, key, value) =>
  remote.write(key, value).then(
    () => true,
    tolerate(({ code }) => ["refused", "unreadable"].includes(code), false),
  );

const wakeDisplay = (remote) => offer(remote, "videoMute", false);

async function switchOn(remote) {
  const taken = await offer(remote, "power", "on");
  // A sleeping display may read as off, and refuses the power command.
  if (!taken) await wakeDisplay(remote);
  return taken;
}

/** Brings a monitor that answers from any state to "on", a step at a time. */
export default class Starter {
  /** What became of the latest command: "sent", "refused", or null before the first. */
  request = null;
  #dueAt = new Map();

  /** Acts on a fresh read of `power`, and tells whether the monitor is ready. */
  async step(remote, power) {
    if (remote.switchingOff) return false;
    if (power !== "on") return this.#ask(remote, switchOn);

    const asleep = await remote.read("videoMute");
    if (asleep) return this.#ask(remote, wakeDisplay);
    if (asleep === null) {
      // Either it is still starting, or this model won't tell its video mute.
      const woken = await wakeDisplay(remote);
      if (!woken && (await remote.read("input")) === null) return false;
    }
    await remote.verify();
    return true;
  }

  async #ask(remote, send) {
    if (Date.now() < this.#dueAt.get(send)) return false;
    this.request = "sent";
    this.#dueAt.set(send, Date.now() + AFTER_SENDING_MS);
    if (await send(remote))
      return this.step(remote, await remote.read("power"));
    this.request = "refused";
    this.#dueAt.set(send, Date.now() + AFTER_REFUSAL_MS);
    return false;
  }
}
