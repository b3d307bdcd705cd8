import { READABLE_KEYS } from "@/constants/params";

import { finish, until, wait } from "./clock";
import {
  ALL_BUT_POWER,
  changesOf,
  expectNothingLeft,
  forAWhile,
  LESSON,
  PRESET,
  room,
  settled,
  truthOf,
  whenSent,
} from "./support";

const STEPS = ["input", "freeze", "volume", "mute", "brightness"];

describe("a preset", () => {
  describe.each(["on", "sleep", "standby", "eco"])("from %s", (power) => {
    test.each([
      {},
      { tooSoon: "ignore", inStandby: "hang", banner: true },
      { tooSoon: "refuse", ending: "none", info: "after", singleClient: true },
      { slowSwitchMs: 4000, unannounced: true, inStandby: "ignore" },
      { staleMs: 2000, unannounced: true },
      { ignore: [555, 363] },
      { refuse: [555, 363, 121] },
    ])("works with %j", async (faults) => {
      const { panel, app, run } = await settled({
        power,
        faults,
        bootMs: 7000,
      });
      const tellsAll = !faults.ignore && !faults.refuse;
      expect((await finish(run(PRESET))).code).toBe(
        tellsAll ? "done" : "accepted",
      );
      await wait(30_000);
      expect(panel).toMatchObject({ power: "on", values: LESSON });
      expect(app.state).toMatchObject({
        status: "connected",
        values: { power: "on", volume: 35 },
      });
      expect(app.failures).toEqual([]);
    });
  });

  describe.each(["standby", "eco"])(
    "waits for a panel that starts from %s",
    (power) => {
      test.each([
        ["refusing all but power", { refuse: ALL_BUT_POWER }],
        ["ignoring all but power", { ignore: ALL_BUT_POWER }],
        [
          "with a banner and no answers",
          { banner: true, telnet: true, ignore: [124, ...ALL_BUT_POWER] },
        ],
      ])("%s", async (_how, faults) => {
        const { panel, app, run } = await settled({
          power,
          watch: READABLE_KEYS,
        });
        const running = run(PRESET);
        await until(() => panel.running);
        forAWhile(panel, 20_000, faults);
        expect((await finish(running)).code).toBe("done");
        await wait(15_000);
        expect(panel.values).toMatchObject(LESSON);
        expect(app.state).toMatchObject({
          status: "connected",
          values: truthOf(panel),
        });
      });
    },
  );

  test.each([{ refuse: [81] }, { ignore: [81] }, { silent: true }])(
    "waits out %j after its change of input",
    async (faults) => {
      const { panel, run } = room();
      whenSent(panel, "~0012 15", () => forAWhile(panel, 5000, faults));
      expect((await finish(run(PRESET))).code).toBe("done");
      expect(panel.values).toMatchObject(LESSON);
    },
  );

  test("tells its steps, and matches a renamed input by name", async () => {
    const { panel, run, progress } = room({
      saved: { inputs: { usbC: { name: "laptop" } } },
    });
    await finish(
      run({ type: "preset", preset: { values: LESSON, inputName: "Laptop" } }),
    );
    expect(changesOf(panel)).toEqual([
      "~0012 27",
      "~0004 0",
      "~0081 35",
      "~0080 1",
      "~0021 90",
    ]);
    expect(progress.filter(({ stage }) => stage === "setting")).toMatchObject(
      STEPS.map((key, index) => ({
        key,
        share: index / 5,
      })),
    );
  });

  test("names the steps that fail, and does the rest", async () => {
    const { panel, run } = room({ faults: { refuse: [81], ignore: [80] } });
    const { error } = await finish(run(PRESET));
    expect(error).toMatchObject({
      code: "steps",
      details: { keys: ["volume", "mute"] },
    });
    expect(panel.values).toMatchObject({ input: "hdmi2", brightness: 90 });
  });

  test("is not confirmed when the monitor vanishes before anything is read back", async () => {
    const { lan, panel, run } = room();
    whenSent(panel, "~0080 1", () => lan.remove(panel));
    const { outcome, error } = await finish(run(PRESET));
    expect(outcome).toBe("notConfirmed");
    expect(error.details.keys).toEqual(STEPS);
  });

  test("ends with a moving picture, though the app never saw it frozen", async () => {
    const { panel, run } = room({ values: { freeze: true } });
    expect((await finish(run(PRESET))).code).toBe("done");
    expect(panel.values.freeze).toBe(false);
  });

  test("stops where it is cancelled", async () => {
    const { lan, panel, run, cancel } = room();
    whenSent(panel, "~0081 35", cancel);
    expect((await finish(run(PRESET))).code).toBe("cancelled");
    await expectNothingLeft(lan);
    expect(changesOf(panel)).toEqual(["~0012 15", "~0004 0", "~0081 35"]);
  });
});

test("a preset that starts in the middle of a poll has no read between its steps", async () => {
  const { panel, run } = await settled({ watch: READABLE_KEYS });
  await until(() => panel.lines.at(-1) === "~00121 1");
  const before = panel.lines.length;
  await finish(run(PRESET));
  expect(
    panel.lines.slice(before, before + 7).map((line) => line.split(" ")[0]),
  ).toEqual(["~00124", "~00363", "~0012", "~0004", "~0081", "~0080", "~0021"]);
});
