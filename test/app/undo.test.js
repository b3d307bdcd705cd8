import { deleteMonitors, saveMonitor } from "@/src/store/monitorActions";
import { dismissNotice, useNoticeStore } from "@/src/store/noticeStore";
import { savePrefs, useSavedStore } from "@/src/store/savedStore";
import { MAX_MONITORS, newMonitor } from "@/src/utils/monitors/record";

import { launchWithMonitors } from "./phoneStorage";

const HALL = newMonitor({
  name: "Hall",
  host: "10.0.0.4",
  mac: "02:00:5E:10:00:28",
  note: "Remote lost",
});
const LAB = newMonitor({ name: "L".repeat(40), host: "10.0.0.5" });

const saved = () => useSavedStore.getState();
const notice = () => useNoticeStore.getState().notice;

async function deleteWithUndo(...monitors) {
  await deleteMonitors(monitors.map(({ id }) => id));
  return notice().action.onPress;
}

beforeEach(() => dismissNotice());

test("Undo puts back the monitors and the active one, once however often it is pressed", async () => {
  await launchWithMonitors([HALL, LAB]);
  await savePrefs({ activeMonitorId: HALL.id });
  const undo = await deleteWithUndo(HALL, LAB);
  expect(saved()).toMatchObject({
    monitors: [],
    prefs: { activeMonitorId: null },
  });

  await Promise.all([undo(), undo()]);
  expect(saved()).toMatchObject({
    monitors: [HALL, LAB],
    prefs: { activeMonitorId: HALL.id },
  });
});

test("a name that was taken meanwhile gets a number, within the limit", async () => {
  await launchWithMonitors([HALL, LAB]);
  const undo = await deleteWithUndo(HALL, LAB);
  for (const name of ["HALL", "Hall (2)", LAB.name])
    await saveMonitor({ name, host: "10.0.0.9" });

  await undo();
  expect(saved().monitors.slice(3)).toEqual([
    { ...HALL, name: "Hall (3)" },
    { ...LAB, name: `${"L".repeat(36)} (2)` },
  ]);
  expect(notice()).toMatchObject({
    key: "undo.renamed",
    values: { name: "Hall (3)" },
  });
});

test("a MAC that was taken meanwhile stays as the guard, and the other monitor is named", async () => {
  await launchWithMonitors([HALL]);
  const undo = await deleteWithUndo(HALL);
  await saveMonitor({ name: "Gym", host: "10.0.0.9", mac: HALL.mac });

  await undo();
  expect(saved().monitors[1]).toEqual(HALL);
  expect(notice()).toMatchObject({
    key: "undo.sameMac",
    values: { name: "Hall", other: "Gym" },
  });
});

test("Undo is refused once the list has been filled", async () => {
  const others = Array.from({ length: MAX_MONITORS - 1 }, (_, index) =>
    newMonitor({ name: `Room ${index}`, host: "10.0.0.9" }),
  );
  await launchWithMonitors([HALL, ...others]);
  const undo = await deleteWithUndo(HALL);
  await saveMonitor({ name: "Gym", host: "10.0.0.9" });

  await undo();
  expect(saved().monitors).toHaveLength(MAX_MONITORS);
  expect(notice().key).toBe("storage.full");
});

test("deletes add up while the offer shows, and no longer", async () => {
  const gym = newMonitor({ name: "Gym", host: "10.0.0.6" });
  await launchWithMonitors([gym, HALL, LAB]);
  await deleteWithUndo(gym);
  dismissNotice();
  await deleteWithUndo(HALL);
  const undo = await deleteWithUndo(LAB);
  expect(notice().values.count).toBe(2);

  await undo();
  expect(saved().monitors).toEqual([LAB, HALL]);
});
