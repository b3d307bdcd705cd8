import { applySettings } from "@/src/utils/inventory/importSettings";
import { writeSetup } from "@/src/utils/inventory/setupFile";
import { newMonitor } from "@/src/utils/monitors/record";
import { DEFAULT_PREFS } from "@/src/utils/storage/formats";

import { preview, refusalOf } from "./support";

const lesson = {
  id: "a",
  name: "Start lesson",
  inputName: "Laptop",
  formerInputNames: ["PC"],
  values: { input: "hdmi2", volume: 35 },
};
const film = {
  id: "b",
  name: "Film",
  inputName: null,
  values: { mute: false },
};
const theirs = {
  ...DEFAULT_PREFS,
  appearance: "light",
  wolPort: 7,
  wolBroadcast: "10.0.5.255",
  presets: [lesson, film],
};
const text = writeSetup(
  [newMonitor({ name: "Lab", host: "10.0.5.1" })],
  theirs,
);
const edited = (changes) => JSON.stringify({ ...JSON.parse(text), ...changes });

test("a fresh install gets the presets and wake settings, and no other preference", () => {
  const { settings, ticked } = preview(text);
  expect(settings.every((row) => ticked.has(row))).toBe(true);
  expect(applySettings(settings, DEFAULT_PREFS)).toEqual({
    ...theirs,
    appearance: DEFAULT_PREFS.appearance,
    presets: theirs.presets.map((each) => ({
      ...each,
      id: expect.any(String),
    })),
  });
});

describe("on a phone with settings of its own", () => {
  const mine = { ...lesson, id: "mine", values: { volume: 10 } };
  const prefs = { ...DEFAULT_PREFS, wolPort: 4000, presets: [mine, film] };
  const { settings, ticked } = preview(text, { prefs });

  test("they are replaced only when ticked", () => {
    expect(settings.map(({ kind }) => kind)).toEqual([
      "conflict",
      "unchanged",
      "conflict",
    ]);
    expect(settings.filter((row) => ticked.has(row))).toEqual([]);
    expect(applySettings(settings, prefs)).toMatchObject({
      wolPort: 7,
      presets: [{ ...lesson, id: "mine" }, film],
    });
  });

  test("an edit beside the preview stays", () => {
    const now = {
      ...prefs,
      wolPort: 4001,
      presets: [{ ...mine, values: { volume: 20 } }],
    };
    expect(applySettings(settings, now)).toBe(now);
  });
});

test("it can be pasted with the words of a message around it", () => {
  const { rows, settings } = preview(`Here you are:\n${text}\nRegards`);
  expect([rows.length, settings.length]).toEqual([1, 3]);
});

test("a bad monitor costs only itself, and a finding is not taken", () => {
  const monitors = [
    { name: "A", host: ["10.0.5.1"] },
    { name: "B", host: "10.0.5.2", finding: { status: "on", at: 1 } },
  ];
  expect(preview(edited({ monitors })).rows).toMatchObject([
    { kind: "wrong" },
    { kind: "new", values: { finding: null } },
  ]);
});

test.each([
  ["from a newer version", "newerSetup", edited({ version: 2 })],
  ["cut short", "brokenSetup", text.slice(0, -20)],
  ["with a volume of 900", "brokenSetup", text.replace("35", "900")],
  ["with a preset twice", "brokenSetup", edited({ presets: [film, film] })],
])("a file %s is refused", (_, code, file) => {
  expect(refusalOf(() => preview(file))).toEqual({ code });
});
