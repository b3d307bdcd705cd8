import { learnMac, learnPacing } from "@/src/store/learning";
import { runtime } from "@/src/store/runtime";
import { useSavedStore } from "@/src/store/savedStore";
import { newMonitor } from "@/src/utils/monitors/record";
import SavedData from "@/src/utils/storage/SavedData";

const NUMBERS = Array.from({ length: 50 }, (_, index) => index + 10);
const MONITORS = NUMBERS.map((n) =>
  newMonitor({ name: `Room ${n}`, host: `10.0.0.${n}` }),
);
const MACS = NUMBERS.map((n) => `02:00:00:00:00:${n}`);

let storage;
const saved = () => useSavedStore.getState().monitors;

beforeEach(async () => {
  const items = {};
  storage = {
    getItem: jest.fn(async (key) => items[key] ?? null),
    multiSet: jest.fn(async (entries) =>
      Object.assign(items, Object.fromEntries(entries)),
    ),
  };
  runtime.savedData = new SavedData(storage, useSavedStore.setState);
  await runtime.savedData.update(() => ({ monitors: MONITORS }));
  jest.clearAllMocks();
});

test("a building's MACs cost one read of each document and one write", async () => {
  await Promise.all(
    MONITORS.map((monitor, index) => learnMac(monitor, MACS[index])),
  );
  expect(saved().map(({ mac }) => mac)).toEqual(MACS);
  expect(storage.getItem).toHaveBeenCalledTimes(2);
  expect(storage.multiSet).toHaveBeenCalledTimes(1);
});

test("what is learnt during a write gets a write of its own", async () => {
  let later;
  const write = storage.multiSet.getMockImplementation();
  storage.multiSet.mockImplementationOnce((entries) => {
    later = learnPacing("10.0.0.10:23");
    return write(entries);
  });
  await learnMac(MONITORS[0], MACS[0]);
  await later;
  expect(saved()[0]).toMatchObject({ mac: MACS[0], paced: true });
});

test("what a failed read held up goes with the next write", async () => {
  storage.getItem.mockRejectedValueOnce(new Error("database is locked"));
  await learnMac(MONITORS[0], MACS[0]);
  expect(saved()[0].mac).toBeNull();
  await learnPacing("10.0.0.10:23");
  expect(saved()[0]).toMatchObject({ mac: MACS[0], paced: true });
});
