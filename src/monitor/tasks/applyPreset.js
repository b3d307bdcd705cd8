import MonitorError, { isLostReply } from "@/src/monitor/MonitorError";
import { presetSteps } from "@/src/utils/monitors/presets";

const BUSY_RETRY_MS = 500;

async function writeWhenReady(remote, key, value) {
  try {
    await remote.write(key, value);
  } catch (error) {
    if (error.code !== "refused" || !remote.busy) throw error;
    await remote.pause(BUSY_RETRY_MS);
    await writeWhenReady(remote, key, value);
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
      const reachable =
        ["refused", "unreadable"].includes(error.code) || isLostReply(error);
      failed.push(
        ...(reachable ? [key] : steps.slice(index).map((step) => step.key)),
      );
      if (!reachable) break;
    }
  }
  if (failed.length > 0) throw new MonitorError("steps", { keys: failed });
}
