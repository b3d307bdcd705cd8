import MonitorError, { attempt } from "@/src/monitor/MonitorError";
import { clamp, readBackKey } from "@/src/monitor/protocol/commands";
import { BUSY_MS, leavesInDoubt } from "@/src/monitor/retry";
import { now } from "@/src/utils/async/clock";
import { pause } from "@/src/utils/async/waits";

const READ_BACK_EVERY_MS = 500;

/** Sends a value, and gives the change for `confirm`. Its `doubt` is what came in place of a "P". */
export async function send(remote, key, wanted) {
  const value = clamp(key, wanted);
  const { changesSent } = remote;
  const { error } = await attempt(remote.write(key, value), leavesInDoubt);
  const isOver =
    remote.changesSent === changesSent || remote.panel.link.name === "failed";
  if (error && isOver) throw error;
  return { key, value, doubt: error, sentAt: now() };
}

/** The error for a change whose old value still reads when its time is up. */
export const notCarriedOut = ({ doubt }) =>
  new MonitorError(doubt ? "ignored" : "notApplied", { cause: doubt });

/** Reads a change back. Gives "done", or "accepted" for a value that the monitor won't tell. */
export async function confirm(remote, change, readOptions) {
  const { key, value, doubt, sentAt } = change;
  const query = readBackKey(key);
  for (;;) {
    const isLast = now() - sentAt >= BUSY_MS;
    const seen = query && (await remote.read(query, readOptions));
    if (seen === value) return "done";
    if (remote.panel.values.sent[key] !== value)
      throw new MonitorError("replaced");

    const { isBusy, isOff } = remote.panel.power;
    const mayTellLater = query && !isLast && (isBusy || isOff);
    if (seen === null && !mayTellLater) {
      if (query && isOff) throw new MonitorError("standby", { cause: doubt });
      if (doubt) throw doubt;
      return "accepted";
    }
    if (isLast) throw notCarriedOut(change);
    await pause(READ_BACK_EVERY_MS, remote.signal);
  }
}

export const setValue = async (remote, key, value, readOptions) =>
  confirm(remote, await send(remote, key, value), readOptions);
