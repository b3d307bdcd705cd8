import MonitorError, {
  attempt,
  isLinkFailure,
} from "@/src/monitor/MonitorError";
import { leavesInDoubt } from "@/src/monitor/retry";
import { notCarriedOut } from "@/src/monitor/tasks/setValue";
import { pause } from "@/src/utils/async/waits";

const LOOK_EVERY_MS = 500;

/** Gives the power that is read as `{ value }`, or why the link failed as `{ error }`. */
const look = (remote) => attempt(remote.read("power"), isLinkFailure);

/** Keeps reading power for as long as `isChanging()`, which a phase's time limit ends at the latest. */
export async function lookWhile(isChanging, { remote, inTurn }) {
  while (isChanging()) {
    await inTurn(async () => {
      const { value } = await look(remote);
      // Only an answer to something else shows that it has finished starting.
      if (value && remote.panel.power.phase === "starting")
        await attempt(remote.read("videoMute"), isLinkFailure);
    });
    if (isChanging()) await pause(LOOK_EVERY_MS, remote.signal);
  }
}

async function isAlreadyOff(remote) {
  while ((await remote.read("power")) === "off") {
    if (!remote.panel.power.isAboutToStart) return true;
    await pause(LOOK_EVERY_MS, remote.signal);
  }
  return false;
}

/** Neither a "P" nor a closed socket shows that a monitor is off. */
const showsOff = (remote, { shutdowns, seen }) =>
  seen.value === "off" || remote.panel.power.shutdowns > shutdowns;

/** Sends Power Off, and gives the change for `confirmOff`. Its `doubt` is what came in place of a "P". */
export async function sendOff(remote) {
  const { shutdowns } = remote.panel.power;
  const { changesSent } = remote;
  const { error } = await attempt(
    remote.write("power", "off"),
    (failure) => leavesInDoubt(failure) || isLinkFailure(failure),
  );
  if (error && remote.changesSent === changesSent) throw error;
  const change = { shutdowns, doubt: error, seen: { error } };
  // The first look shares the command's socket, where a monitor announces its standby.
  return showsOff(remote, change)
    ? change
    : { ...change, seen: await look(remote) };
}

/** Gives "done" when the monitor says that it is in standby, or has left the network. */
export async function confirmOff(remote, change, inTurn = (work) => work()) {
  let { seen } = change;
  const isOff = () => showsOff(remote, { ...change, seen });
  while (!isOff()) {
    const isLast = remote.panel.power.phase !== "stopping";
    await pause(LOOK_EVERY_MS, remote.signal);
    if (!isOff()) seen = await inTurn(() => look(remote));
    if (isOff() || !isLast) continue;
    if (seen.value === null) throw new MonitorError("unreadable");
    throw seen.error ?? notCarriedOut(change);
  }
  return "done";
}

export async function powerOff(task) {
  const { remote, inTurn } = task;
  await lookWhile(() => remote.panel.power.isRestarting, task);
  const change = await inTurn(async () => {
    const isOff = await isAlreadyOff(remote);
    // This is also the last chance to learn the MAC that will wake it.
    await remote.verify();
    if (isOff) return null;
    return sendOff(remote);
  });
  return change ? confirmOff(remote, change, inTurn) : "alreadyOff";
}
