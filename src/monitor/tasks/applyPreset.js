import { BUSY_MS } from "@/src/monitor/channel/Activity";
import MonitorError, { isLostReply } from "@/src/monitor/MonitorError";
import { presetSteps } from "@/src/utils/monitors/presets";

const BUSY_RETRY_MS = 500;

/** The step failed, but the monitor is still there. */
const isSetback = (error) =>
  ["refused", "unreadable"].includes(error.code) || isLostReply(error);

/** Tries again for as long as the monitor may be busy with what came before. */
async function writeWhenReady(remote, key, value) {
  const until = Date.now() + BUSY_MS;
  for (;;) {
    const patient = remote.busy && Date.now() < until;
    try {
      return await remote.write(key, value);
    } catch (error) {
      if (!patient || !isSetback(error)) throw error;
    }
    await remote.pause(BUSY_RETRY_MS);
  }
}

/** Sets a preset's values on a monitor that is on. A step that fails stops no other. */
export async function applyPreset(remote, preset, onProgress) {
  const steps = presetSteps(preset, remote.monitor);
  const failed = [];
  for (const [index, { key, value }] of steps.entries()) {
    onProgress({ stage: "setting", key, share: index / steps.length });
    try {
      await writeWhenReady(remote, key, value);
    } catch (error) {
      if (["cancelled", "stranger"].includes(error.code)) throw error;
      failed.push(key);
      if (isSetback(error)) continue;
      failed.push(...steps.slice(index + 1).map((step) => step.key));
      break;
    }
  }
  if (failed.length > 0) throw new MonitorError("steps", { keys: failed });
}
