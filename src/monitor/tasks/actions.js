import MonitorError from "@/src/monitor/MonitorError";
import { DETAILS } from "@/src/monitor/protocol/facts";
import { toScreenText } from "@/src/monitor/protocol/screenText";
import { applyPreset } from "@/src/monitor/tasks/applyPreset";
import { powerOff } from "@/src/monitor/tasks/powerOff";
import { powerOn } from "@/src/monitor/tasks/powerOn";
import { setValue } from "@/src/monitor/tasks/setValue";

// Some models show no longer a message than this.
const SAFE_MESSAGE_LENGTH = 17;

/** What Identify shows. A name in another script has nothing that the monitor can show. */
export const screenNameOf = ({ name, host }) => toScreenText(name) || host;

/** Makes an action that needs the right monitor, switched on. */
const whenOn = (work) => (task, action) =>
  task.inTurn(async () => {
    const { remote } = task;
    await remote.read("power");
    await remote.verify();
    if (remote.panel.power.isOff) throw new MonitorError("standby");
    // The finding that this leaves must tell on from asleep.
    await remote.read("videoMute");
    return work(task, action);
  });

async function check(remote) {
  if ((await remote.read("power")) === null)
    throw new MonitorError("unreadable");
  if (remote.panel.power.isOff) return "done";
  await remote.verify();
  for (const key of ["videoMute", "input", "standby"]) await remote.read(key);
  return "done";
}

async function readDetails({ remote, onProgress }) {
  const facts = {};
  for (const key of DETAILS) {
    facts[key] = await remote.read(key);
    onProgress({ facts: { ...facts } });
  }
  return "done";
}

async function show(remote, text) {
  if (remote.panel.power.phase === "asleep") throw new MonitorError("asleep");
  await remote.show(text).catch((cause) => {
    const tooLong =
      cause.code === "refused" && text.length > SAFE_MESSAGE_LENGTH;
    throw tooLong ? new MonitorError("messageTooLong", { cause }) : cause;
  });
  return "accepted";
}

async function restart({ remote }) {
  await remote.restart();
  return "accepted";
}

/**
 * What can be done to one monitor or many, by `action.type`. Each gets a task and the action,
 * and gives its outcome or throws a MonitorError. A task has the monitor's `remote`,
 * `inTurn(work)` for all that needs a socket, `wake()` if there is a MAC, `onProgress`,
 * and `sent`, the record of the packets and the Power On that have gone out.
 */
export const ACTIONS = {
  powerOn,
  powerOff,
  preset: applyPreset,
  check: ({ remote, inTurn }) => inTurn(() => check(remote)),
  details: whenOn(readDetails),
  set: whenOn(({ remote }, { key, value }) => setValue(remote, key, value)),
  message: whenOn(({ remote }, { text }) => show(remote, text)),
  showName: whenOn(({ remote }) => show(remote, screenNameOf(remote.monitor))),
  restart: whenOn(restart),
};
