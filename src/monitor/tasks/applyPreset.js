import MonitorError, {
  attempt,
  hasCode,
  isBadReply,
  isLinkFailure,
} from "@/src/monitor/MonitorError";
import { powerOn } from "@/src/monitor/tasks/powerOn";
import { confirm, send } from "@/src/monitor/tasks/setValue";
import { presetSteps } from "@/src/utils/monitors/presets";

const UNFREEZE = { key: "freeze", value: false };

const failsOneStep = (error) =>
  isBadReply(error) ||
  isLinkFailure(error) ||
  hasCode("notApplied", "ignored")(error);

/** Sends every step and then reads each back, so that the monitor's delays overlap. Gives each one's result by key. */
async function applySteps(remote, steps, onProgress) {
  const results = new Map();
  const unlessGone = (work) =>
    remote.panel.link.error
      ? { error: remote.panel.link.error }
      : attempt(work(), failsOneStep);

  for (const [index, { key, value }] of steps.entries()) {
    onProgress({ stage: "setting", key, share: index / steps.length });
    results.set(key, await unlessGone(() => send(remote, key, value)));
  }
  onProgress({ stage: "confirming", share: 1 });
  for (const [key, { value: change }] of results) {
    if (change)
      results.set(key, await unlessGone(() => confirm(remote, change)));
  }
  return results;
}

/** Switches the monitor on, sets a preset's values, and leaves the picture moving. A step that fails stops no other. */
export async function applyPreset(task, { preset }) {
  const { remote, inTurn, onProgress } = task;
  const started = await powerOn(task);
  const steps = presetSteps(preset, remote.monitor);
  // Unfreezing any sooner would show the class the input that is being left.
  const ordered = [
    ...steps.filter(({ key }) => key === "input"),
    UNFREEZE,
    ...steps.filter(({ key }) => key !== "input"),
  ];
  const results = await inTurn(() => applySteps(remote, ordered, onProgress));

  const keys = [...results.keys()].filter((key) => results.get(key).error);
  if (keys.length > 0) {
    const errors = keys.map((key) => results.get(key).error);
    const cause = errors.find((error) => !isLinkFailure(error)) ?? errors[0];
    throw new MonitorError("steps", { keys, cause });
  }
  const outcomes = [started, ...steps.map(({ key }) => results.get(key).value)];
  return outcomes.includes("accepted") ? "accepted" : "done";
}
