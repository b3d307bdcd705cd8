import RELEASE_1_0_0 from "./fixtures/stored-1.0.0.json";
import RELEASE_1_1_0 from "./fixtures/stored-1.1.0.json";
import { MONITORS, phoneWith, PREFS, rewriting } from "./storedDocuments";

const [SALLE, ROOM_4] = RELEASE_1_0_0[MONITORS].monitors.map((monitor) => ({
  ...monitor,
  note: null,
  starred: false,
  finding: null,
}));

const listOf = (...monitors) => ({ [MONITORS]: { version: 1, monitors } });
const adding =
  (monitor) =>
  ({ monitors }) => ({ monitors: [...monitors, monitor] });
test("what 1.0.0 stored opens whole, also once it is written back in one transaction", async () => {
  const phone = phoneWith(RELEASE_1_0_0);
  await phone.data.load();
  const { version, ...prefs } = RELEASE_1_0_0[PREFS];
  const whole = {
    monitors: [SALLE, ROOM_4],
    prefs: { ...prefs, listHidden: false, keepScreenOn: false },
    trouble: null,
  };
  expect(phone.state).toEqual(whole);

  await phone.data.update(rewriting);
  expect(await phone.afterRestart()).toEqual(whole);
  expect(phone.writes).toBe(1);
});

test("what 1.1.0 stored opens whole, and is written back as it was", async () => {
  const phone = phoneWith(RELEASE_1_1_0);
  await phone.data.load();
  const { version, ...prefs } = RELEASE_1_1_0[PREFS];
  const { monitors } = RELEASE_1_1_0[MONITORS];
  expect(phone.state).toMatchObject({ monitors, prefs, trouble: null });

  await phone.data.update(rewriting);
  expect(phone.writes).toBe(1);
  for (const key of [MONITORS, PREFS])
    expect(phone.stored(key)).toEqual(RELEASE_1_1_0[key]);
});

test("defaults are left out", async () => {
  const phone = phoneWith({});
  const { macLearnt, ...monitor } = ROOM_4;
  await phone.data.update(adding(monitor));
  await phone.data.update(rewriting);
  const { id, name, host, createdAt, updatedAt } = monitor;
  expect(phone.stored(MONITORS)).toEqual({
    version: 1,
    monitors: [{ id, name, host, createdAt, updatedAt }],
  });
  expect(phone.stored(PREFS)).toEqual({ version: 1 });
});

test.each([
  [
    "an input with an empty name",
    adding({ ...ROOM_4, inputs: { hdmi1: { name: "" } } }),
  ],
  ["a port that JSON cannot hold", adding({ ...ROOM_4, port: NaN })],
  ["a second monitor with one id", adding({ ...ROOM_4, id: SALLE.id })],
  ["a bad preference", ({ prefs }) => ({ prefs: { ...prefs, wolPort: 0 } })],
  [
    "a bad preset",
    ({ prefs }) => ({ prefs: { ...prefs, presets: [{ id: "a" }] } }),
  ],
])("%s would not be read back, and is not written", async (_, change) => {
  const phone = phoneWith(listOf(SALLE));
  await expect(phone.data.update(change)).rejects.toThrow(
    "would not be read back",
  );
  expect(phone.writes).toBe(0);
  expect(phone.state.monitors).toEqual([SALLE]);
});

test.each([
  "on",
  false,
  { status: "on" },
  { status: "on", at: 1, otherMac: 7 },
])("the finding %j is dropped, and costs nothing else", async (finding) => {
  const phone = phoneWith(listOf({ ...SALLE, finding }));
  await phone.data.load();
  expect(phone.state).toMatchObject({ monitors: [SALLE], trouble: null });
});

test.each([
  [
    { [MONITORS]: { version: 2, monitors: [SALLE, { room: "Hall" }] } },
    [SALLE],
  ],
  [{ [MONITORS]: { version: 2, rooms: [] }, [PREFS]: "{" }, []],
  [{ ...listOf(SALLE), [PREFS]: { version: 2, wolPort: [7, 9] } }, [SALLE]],
])(
  "data from a newer version is shown as far as it fits, and left untouched",
  async (documents, monitors) => {
    const phone = phoneWith(documents);
    await phone.data.load();
    await expect(phone.data.update(adding(ROOM_4))).rejects.toMatchObject({
      code: "newer",
    });
    expect(phone.state).toMatchObject({ monitors, trouble: "newer" });
    expect(phone.writes).toBe(0);
  },
);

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
  await expect(phone.data.update(adding(ROOM_4))).rejects.toMatchObject({
    code: "notSaved",
    cause: { message: "database is locked" },
  });
  expect(phone.writes).toBe(0);

  phone.failing = null;
  await phone.data.update(adding(ROOM_4));
  expect((await phone.afterRestart()).monitors).toEqual([SALLE, ROOM_4]);
  expect(phone.state.trouble).toBeNull();
});

test("a failed write changes nothing, and damaged text is set aside by the next", async () => {
  const phone = phoneWith({ [MONITORS]: "{" });
  phone.failing = "writes";
  await phone.data.load();
  await expect(phone.data.update(adding(SALLE))).rejects.toMatchObject({
    code: "notSaved",
  });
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
  expect((await phone.afterRestart()).monitors).toEqual([SALLE, ROOM_4]);
});

test("a save keeps what another tab of the preview has stored", async () => {
  const phone = phoneWith({});
  await phone.data.load();
  phone.items[MONITORS] = JSON.stringify(listOf(SALLE)[MONITORS]);
  await phone.data.update(adding(ROOM_4));
  expect((await phone.afterRestart()).monitors).toEqual([SALLE, ROOM_4]);
});
