import SavedData from "@/src/utils/storage/SavedData";

import RELEASE_1_0_0 from "./fixtures/stored-1.0.0.json";

const MONITORS = "boardwand.monitors";
const PREFS = "boardwand.prefs";
const [SALLE, ROOM_4] = RELEASE_1_0_0[MONITORS].monitors;

/** A phone whose storage holds these documents, or raw text, and can be made to fail. */
function phoneWith(documents) {
  const phone = { state: {}, writes: 0, failing: null, items: {} };
  for (const [key, value] of Object.entries(documents)) {
    phone.items[key] =
      typeof value === "string" ? value : JSON.stringify(value);
  }
  const storage = {
    async getItem(key) {
      if (phone.failing === "reads") throw new Error("database is locked");
      return phone.items[key] ?? null;
    },
    async multiSet(entries) {
      if (phone.failing === "writes") throw new Error("disk is full");
      phone.writes += 1;
      Object.assign(phone.items, Object.fromEntries(entries));
    },
  };
  phone.data = new SavedData(storage, (state) =>
    Object.assign(phone.state, state),
  );
  phone.stored = (key) => JSON.parse(phone.items[key]);
  phone.setAside = () =>
    Object.keys(phone.items)
      .filter((key) => key.includes(".damaged."))
      .map((key) => phone.items[key]);
  return phone;
}

const listOf = (...monitors) => ({ [MONITORS]: { version: 1, monitors } });
const adding =
  (monitor) =>
  ({ monitors }) => ({ monitors: [...monitors, monitor] });
const rewriting = ({ monitors, prefs }) => ({
  monitors: [...monitors],
  prefs: { ...prefs },
});

test("what 1.0.0 stored opens whole, and is written back the same in one transaction", async () => {
  const phone = phoneWith(RELEASE_1_0_0);
  await phone.data.load();
  const { version, ...prefs } = RELEASE_1_0_0[PREFS];
  expect(phone.state).toEqual({
    monitors: [SALLE, ROOM_4],
    prefs,
    trouble: null,
  });

  await phone.data.update(rewriting);
  expect({
    [MONITORS]: phone.stored(MONITORS),
    [PREFS]: phone.stored(PREFS),
  }).toEqual(RELEASE_1_0_0);
  expect(phone.writes).toBe(1);
});

test("a fresh install has the defaults, and writes nothing", async () => {
  const phone = phoneWith({});
  await phone.data.load();
  expect(phone.state).toMatchObject({
    monitors: [],
    prefs: {
      activeMonitorId: null,
      wolPort: 9,
      wolBroadcast: "255.255.255.255",
      appearance: "dark",
    },
    trouble: null,
  });
  expect(phone.items).toEqual({});
});

test.each(['{"version":1,"monitors":[{"na', "null", "[]", "7", ""])(
  "%j gives the empty list, and is set aside",
  async (text) => {
    const phone = phoneWith({ [MONITORS]: text });
    await phone.data.load();
    expect(phone.state).toMatchObject({ monitors: [], trouble: "damaged" });
    expect(phone.setAside()).toEqual([text]);
  },
);

test.each([
  [null],
  [{ ...SALLE, host: "192.168.1.040" }],
  [{ ...SALLE, deviceId: "001" }],
  [{ ...SALLE, inputs: null }],
])("a list keeps its good entries beside %j", async (bad) => {
  const phone = phoneWith(listOf(bad, ROOM_4));
  const original = phone.items[MONITORS];
  await phone.data.load();
  expect(phone.state).toMatchObject({ monitors: [ROOM_4], trouble: "damaged" });
  expect(phone.setAside()).toEqual([original]);
});

test("a bad preference or preset costs no other", async () => {
  const [preset] = RELEASE_1_0_0[PREFS].presets;
  const presets = [{ ...preset, id: "loud", values: { volume: 900 } }, preset];
  const phone = phoneWith({
    [PREFS]: { ...RELEASE_1_0_0[PREFS], wolPort: "nine", presets },
  });
  await phone.data.load();
  expect(phone.state).toMatchObject({
    prefs: { wolPort: 9, language: "fr", presets: [preset] },
    trouble: "damaged",
  });
});

test("fields that a later release added survive a save", async () => {
  const phone = phoneWith({
    ...listOf({ ...ROOM_4, assetTag: "A-17" }),
    [PREFS]: { version: 1, compact: true },
  });
  await phone.data.update(rewriting);
  expect(phone.stored(MONITORS).monitors[0].assetTag).toBe("A-17");
  expect(phone.stored(PREFS).compact).toBe(true);
});

test("after a failed read, a save is refused until it can read again and merge", async () => {
  const phone = phoneWith(listOf(SALLE));
  phone.failing = "reads";
  await phone.data.load();
  expect(phone.state).toMatchObject({ monitors: [], trouble: "unreadable" });
  await expect(phone.data.update(adding(ROOM_4))).rejects.toThrow("locked");
  expect(phone.writes).toBe(0);

  phone.failing = null;
  await phone.data.update(adding(ROOM_4));
  expect(phone.stored(MONITORS).monitors).toEqual([SALLE, ROOM_4]);
  expect(phone.state.trouble).toBeNull();
});

test("a failed write changes nothing, and damaged text is set aside by the next", async () => {
  const phone = phoneWith({ [MONITORS]: "{" });
  phone.failing = "writes";
  await phone.data.load();
  await expect(phone.data.update(adding(SALLE))).rejects.toThrow("full");
  expect(phone.state.monitors).toEqual([]);

  phone.failing = null;
  await phone.data.update(adding(ROOM_4));
  expect(phone.state.monitors).toEqual([ROOM_4]);
  expect(phone.setAside()).toEqual(["{"]);
});

test("saves that overlap both count", async () => {
  const phone = phoneWith({});
  await Promise.all(
    [SALLE, ROOM_4].map((monitor) => phone.data.update(adding(monitor))),
  );
  expect(phone.stored(MONITORS).monitors).toEqual([SALLE, ROOM_4]);
});

test("a save keeps what another tab of the preview has stored", async () => {
  const phone = phoneWith({});
  await phone.data.load();
  phone.items[MONITORS] = JSON.stringify(listOf(SALLE)[MONITORS]);
  await phone.data.update(adding(ROOM_4));
  expect(phone.stored(MONITORS).monitors).toEqual([SALLE, ROOM_4]);
});
