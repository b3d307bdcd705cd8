import MonitorError from "@/src/monitor/MonitorError";
import { applyPreset } from "@/src/monitor/tasks/applyPreset";
import { powerOn } from "@/src/monitor/tasks/powerOn";

const whenOn = (errand) => async (remote) => {
  if ((await remote.read("power")) === "off") throw new MonitorError("standby");
  await errand(remote);
};

async function readStatus(remote) {
  const power = await remote.read("power");
  if (power === null) throw new MonitorError("unreadable");
  if (power === "off") return { state: "standby" };
  await remote.verify();
  if (await remote.read("videoMute")) return { state: "asleep" };
  return { state: "on", input: await remote.read("input") };
}

async function switchOff(remote) {
  if ((await remote.read("power")) === "off") return;
  // The last chance to learn the MAC that will wake it.
  await remote.verify();
  await remote.write("power", "off");
}

/** What can be done to one monitor or many, by `action.type`. Each takes `powerOn`'s means. */
export const ACTIONS = {
  powerOn,
  check: ({ visit }) => visit(readStatus),
  powerOff: ({ visit }) => visit(switchOff),
  input: ({ visit }, { input }) =>
    visit(whenOn((remote) => remote.write("input", input))),
  message: ({ visit }, { text }) =>
    visit(whenOn((remote) => remote.show(text))),
  restart: ({ visit }) => visit(whenOn((remote) => remote.restart())),
  menuKey: ({ visit }, { name }) => visit((remote) => remote.press(name)),
  async preset(means, { preset }) {
    await powerOn(means);
    await means.visit((remote) =>
      applyPreset(remote, preset, means.onProgress),
    );
  },
};
