import PanelRegistry from "@/src/monitor/PanelRegistry";
import { findingOf, useFindingStore } from "@/src/store/findingStore";
import {
  learnFinding,
  learnMac,
  learnPacing,
  saveLearnt,
} from "@/src/store/learning";
import { reviseMonitors } from "@/src/store/monitorActions";
import { runtime } from "@/src/store/runtime";
import { useSavedStore } from "@/src/store/savedStore";
import { newMonitor } from "@/src/utils/monitors/record";

import { wait } from "../monitor/clock";
import { launchWith, launchWithMonitors } from "./phoneStorage";

const NUMBERS = Array.from({ length: 50 }, (_, index) => index + 10);
const MONITORS = NUMBERS.map((n) =>
  newMonitor({ name: `Room ${n}`, host: `10.0.0.${n}` }),
);
const MACS = NUMBERS.map((n) => `02:00:00:00:00:${n}`);
const ON = { status: "on", input: "vga", at: 1_800_000_000_000 };

let storage;
const saved = () => useSavedStore.getState().monitors;
const found = (index) => findingOf(useFindingStore.getState(), saved()[index]);

beforeEach(async () => {
  storage = await launchWithMonitors([]);
  await saveLearnt();
  await runtime.savedData.update(() => ({ monitors: MONITORS }));
  runtime.registry = new PanelRegistry(() => null);
  useFindingStore.setState({}, true);
  jest.spyOn(storage, "getItem");
  jest.spyOn(storage, "multiSet");
});

test("what a check learns of a building over seconds costs one write", async () => {
  for (const [index, monitor] of MONITORS.entries()) {
    learnMac(monitor, MACS[index]);
    learnFinding(monitor, ON);
    await wait(100);
  }
  await wait(20_000);
  expect(storage.multiSet).toHaveBeenCalledTimes(1);
  expect((await launchWith(storage)).monitors).toMatchObject(
    MACS.map((mac) => ({ mac, finding: ON })),
  );
});

test("a finding that polls only repeat is not written again", async () => {
  for (let minutes = 0; minutes < 10; minutes += 1) {
    learnFinding(MONITORS[0], { ...ON, at: ON.at + minutes * 60_000 });
    await wait(60_000);
  }
  expect(storage.multiSet).toHaveBeenCalledTimes(1);
  expect(found(0).at).toBe(ON.at + 540_000);
});

test("no MAC is learnt for two monitors", async () => {
  await reviseMonitors([MONITORS[0].id], { mac: MACS[0] });
  learnMac(MONITORS[1], MACS[0]);
  learnMac(MONITORS[2], MACS[2]);
  learnMac(MONITORS[3], MACS[2]);
  await saveLearnt();
  const macs = saved().map(({ mac }) => mac);
  expect(macs.slice(0, 4)).toEqual([MACS[0], null, MACS[2], null]);
});

test("nothing learnt at an address follows its monitor to another", async () => {
  learnMac(MONITORS[0], MACS[0]);
  learnFinding(MONITORS[0], ON);
  await reviseMonitors([MONITORS[0].id], { host: "10.0.0.99" });
  await saveLearnt();
  expect([saved()[0].mac, found(0)]).toEqual([null, null]);
});

test("what is learnt during a write gets a write of its own", async () => {
  learnMac(MONITORS[0], MACS[0]);
  const stop = useSavedStore.subscribe(() => learnPacing("10.0.0.10:23"));
  await saveLearnt();
  stop();
  await wait(20_000);
  expect(saved()[0]).toMatchObject({ mac: MACS[0], paced: true });
});

test("what a failed read held up goes with the next write", async () => {
  storage.getItem.mockRejectedValueOnce(new Error("database is locked"));
  learnMac(MONITORS[0], MACS[0]);
  await saveLearnt();
  expect(saved()[0].mac).toBeNull();
  learnPacing("10.0.0.10:23");
  await saveLearnt();
  expect(saved()[0]).toMatchObject({ mac: MACS[0], paced: true });
});
