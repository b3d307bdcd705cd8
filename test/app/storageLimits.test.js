import { deleteMonitors, reviseMonitors } from "@/src/store/monitorActions";
import { useNoticeStore } from "@/src/store/noticeStore";
import { remember, useSavedStore } from "@/src/store/savedStore";
import { MAX_MONITORS, newMonitor } from "@/src/utils/monitors/record";

import { launchWith, launchWithMonitors, phoneStorage } from "./phoneStorage";

const AT = Date.UTC(2027, 0, 7);
const FINDING = {
  status: "switchedOff",
  at: AT,
  input: "hdmiFront",
  answeredAt: AT,
  offAt: AT,
  standbyMode: "active",
};
const DOUBT = { status: "otherPanel", at: AT, otherMac: "02:00:5E:10:00:28" };
const INPUTS = {
  hdmi1: { name: "Teacher’s laptop" },
  hdmi2: { name: "Document camera" },
  hdmiFront: { name: "Guest laptop" },
  usbC: { name: "Pupil’s tablet" },
  vga: { name: "Old desktop", shown: false },
  dp: { name: "Microscope" },
  android: { name: "Whiteboard" },
  ops: { name: "Room PC" },
};

const district = (fields) =>
  Array.from({ length: MAX_MONITORS }, (_, index) =>
    newMonitor({
      name: `Salle d’été ${index}`,
      host: `192.168.${100 + (index >> 7)}.${100 + (index % 128)}`,
      mac: `02:00:5E:10:${String(index).padStart(4, "0").replace(/..$/, ":$&")}`,
      group: `Bâtiment ${index >> 5}`,
      lastUsedAt: new Date(AT).toISOString(),
      inputs: INPUTS,
      ...fields,
    }),
  );
const idsOf = (monitors) => monitors.map(({ id }) => id);

test("the longest list, with named inputs and findings, opens again", async () => {
  const monitors = district({ finding: FINDING });
  const storage = await launchWithMonitors(monitors);
  expect(await launchWith(storage)).toMatchObject({ monitors, trouble: null });
});

test("a write of over 1.8 MB, in bytes and not in letters, is refused and loses nothing", async () => {
  const monitors = district();
  const storage = await launchWithMonitors(monitors);
  const outcome = await reviseMonitors(idsOf(monitors), {
    note: "教".repeat(200),
  });
  expect(outcome).toEqual({ errors: {} });
  expect(useNoticeStore.getState().notice.key).toBe("storage.tooBig");
  expect(useSavedStore.getState().monitors).toBe(monitors);
  expect((await launchWith(storage)).monitors).toEqual(monitors);
});

test("findings give way to an edit, and one of another panel goes last", async () => {
  const monitors = district({ finding: FINDING });
  monitors[0].finding = DOUBT;
  const storage = await launchWithMonitors(monitors);
  const note = "x".repeat(200);
  expect(await reviseMonitors(idsOf(monitors), { note })).toEqual({});
  expect(useSavedStore.getState().monitors[1].finding).toBe(FINDING);
  expect((await launchWith(storage)).monitors.slice(0, 2)).toMatchObject([
    { note, finding: DOUBT },
    { note, finding: null },
  ]);
});

test("a list that is over the limit already can still be made shorter", async () => {
  const monitors = district({ assetTag: "x".repeat(380) }).map(
    ({ port, deviceId, wakeAddress, paced, note, starred, finding, ...rest }) =>
      rest,
  );
  const text = JSON.stringify({ version: 1, monitors });
  expect(Buffer.byteLength(text)).toBeGreaterThan(1_810_000);
  const storage = phoneStorage();
  await storage.multiSet([["boardwand.monitors", text]]);
  await launchWith(storage);
  await deleteMonitors([monitors[0].id]);
  expect((await launchWith(storage)).monitors).toHaveLength(MAX_MONITORS - 1);
});

test("a save parses and spells out only the monitor that changed", async () => {
  await launchWithMonitors(district());
  const spies = ["parse", "stringify"].map((name) => jest.spyOn(JSON, name));
  await remember(({ monitors: [first, ...rest] }) => ({
    monitors: [{ ...first, starred: true }, ...rest],
  }));
  const calls = spies.map((spy) => spy.mock.calls.length);
  jest.restoreAllMocks();
  expect(calls).toEqual([1, 1]);
});
