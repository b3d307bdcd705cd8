import { CONTROL_KEYS, READABLE_KEYS } from "@/src/monitor/protocol/params";

import {
  changesOf,
  expectNothingLeft,
  finish,
  forAWhile,
  openRoom,
  room,
  truthOf,
  until,
  wait,
  whenSent,
} from "./support";

const POWER_ON = { type: "powerOn" };
const LESSON = { input: "hdmi2", volume: 35, mute: true, brightness: 90 };
const PRESET = { type: "preset", preset: { values: LESSON } };
// prettier-ignore
const ALL_BUT_POWER = [12, 13, 21, 80, 81, 120, 121, 123, 125, 126, 127, 128, 139, 356, 363, 555];

const settled = (options) =>
  openRoom({ watch: CONTROL_KEYS, afterMs: 5000, ...options });

describe("Power On", () => {
  test.each([
    ["on", [], 0],
    ["sleep", ["~0013 0"], 0],
    ["standby", ["~0000 1"], 0],
    ["eco", [], 3],
  ])("from %s sends %j and %d packets", async (power, lines, packets) => {
    const { lan, panel, app, run } = await settled({ power, bootMs: 7000 });
    expect((await finish(run(POWER_ON))).code).toBe("done");
    expect(panel.power).toBe("on");
    expect(changesOf(panel)).toEqual(lines);
    expect(lan.datagrams).toHaveLength(packets);
    await wait(1000);
    expect(app.state).toMatchObject({
      status: "connected",
      lastError: null,
      values: truthOf(panel),
    });
    expect(panel.connections.total).toBe(1);
  });

  test("decides from a fresh read, not from what is shown", async () => {
    const { panel, run } = await openRoom();
    panel.change({ power: "sleep" });
    await finish(run(POWER_ON));
    expect(changesOf(panel)).toEqual(["~0013 0"]);
  });

  test.each([
    ["sleep", "~0013 0"],
    ["standby", "~0000 1"],
  ])("finishes a wake that ends in %s with %s", async (power, line) => {
    const { panel, run } = room({ power: "eco", bootMs: 60_000 });
    setTimeout(() => panel.change({ power }), 5000);
    expect((await finish(run(POWER_ON))).code).toBe("done");
    expect(changesOf(panel)).toEqual([line]);
  });

  test.each(["sleep", "standby"])("needs no MAC from %s", async (power) => {
    const { panel, run } = room({ power, saved: { mac: null } });
    expect((await finish(run(POWER_ON))).code).toBe("done");
    expect(panel.power).toBe("on");
  });

  test.each([
    [{ power: "eco" }, "noMac"],
    [{ faults: { silent: true } }, "silent"],
    [{ faults: { notMonitor: true } }, "notMonitor"],
  ])("with no MAC and %j fails at once as %s", async (options, code) => {
    const { lan, run } = room({ ...options, saved: { mac: null } });
    expect((await finish(run(POWER_ON))).code).toBe(code);
    expect(lan.dials).toHaveLength(1);
  });

  test.each([
    [{ staleMs: 100_000 }, "notReady"],
    [{ refuse: ["00 1"] }, "refused"],
  ])(
    "with %j keeps reading for 60 s, then fails as %s",
    async (faults, code) => {
      const { lan, run } = room({ power: "standby", faults });
      const outcome = await finish(run(POWER_ON));
      expect(outcome.code).toBe(code);
      expect(outcome.ms).toBeGreaterThanOrEqual(60_000);
      expect(outcome.ms).toBeLessThan(61_500);
      await expectNothingLeft(lan);
    },
  );

  test.each([{}, { mac: null }])(
    "with %j waits for a monitor that leaves the network to start",
    async (saved) => {
      const { panel, run } = await settled({
        power: "standby",
        bootMs: 10_000,
        saved,
      });
      whenSent(panel, "~0000 1", () => setTimeout(() => panel.restart()));
      expect((await finish(run(POWER_ON))).code).toBe("done");
      expect(panel.power).toBe("on");
    },
  );
});

describe("a wake", () => {
  test("is three 102-byte packets, 100 ms apart, to the monitor's wake address", async () => {
    const { lan, run } = room({
      power: "eco",
      saved: { wakeAddress: "192.168.7.255" },
    });
    await finish(run(POWER_ON));
    const packet = "ff".repeat(6) + "02005e100028".repeat(16);
    expect(
      lan.datagrams.map(({ bytes, address, port, at }) => [
        Buffer.from(bytes).toString("hex"),
        `${address}:${port}`,
        at - lan.datagrams[0].at,
      ]),
    ).toEqual([0, 100, 200].map((ms) => [packet, "192.168.7.255:9", ms]));
  });

  test.each([
    { power: "eco", bootMs: 100_000 },
    { faults: { refuseConnections: true } },
    { faults: { silent: true } },
    { faults: { dropOnConnect: true } },
  ])("makes 20 attempts 3 s apart by the clock with %j", async (options) => {
    const { lan, run, progress } = room(options);
    const outcome = await finish(run(POWER_ON));
    expect(outcome.code).toBe("noWake");
    expect(outcome.ms).toBeCloseTo(60_000, -3);
    expect(lan.dials).toHaveLength(20);
    lan.dials.forEach(({ at }, index) => {
      expect(at - lan.dials[0].at).toBeCloseTo(index * 3000, -2);
      expect(progress[index]).toEqual({ stage: "waking", attempt: index + 1 });
    });
    expect(lan.datagrams).toHaveLength(3);
    await expectNothingLeft(lan);
  });

  test.each([0, 150, 1000, 4000])(
    "cancelled after %d ms leaves nothing behind",
    async (ms) => {
      const { lan, run, cancel } = room({ power: "eco", bootMs: 100_000 });
      setTimeout(cancel, ms);
      const outcome = await finish(run(POWER_ON));
      expect(outcome.code).toBe("cancelled");
      expect(outcome.ms).toBeLessThan(ms + 250);
      await expectNothingLeft(lan);
    },
  );

  test("is sent after the first attempt if the phone would not send it before", async () => {
    const { lan, run } = room({ power: "eco" });
    lan.udpWorks = false;
    const running = run(POWER_ON);
    await until(() => lan.dials.length === 1);
    lan.udpWorks = true;
    expect((await finish(running)).code).toBe("done");
    expect(lan.datagrams).toHaveLength(3);
  });

  test("that cannot be sent says so, and does not spoil the next", async () => {
    const { lan, run } = room({ power: "eco" });
    const broken = jest
      .spyOn(lan.udp, "createSocket")
      .mockImplementation(() => {
        throw new Error("No sockets left");
      });
    expect((await finish(run(POWER_ON))).code).toBe("wakeNotSent");
    broken.mockRestore();
    expect((await finish(run(POWER_ON))).code).toBe("done");
  });
});

const WAYS_TO_GO_OFF = ["eco", "active"].flatMap((standbyMode) =>
  [false, true].flatMap((unannounced) =>
    [
      {},
      { ending: "none" },
      { closeOnPowerOff: true },
      { staleMs: 3000 },
      { staleMs: 3000, closeOnPowerOff: true },
      { staleMs: 3000, inStandby: "hang", info: "after" },
      { slowSwitchMs: 4000 },
    ].map((faults) => [standbyMode, { ...faults, unannounced }]),
  ),
);

describe.each(WAYS_TO_GO_OFF)(
  "Power Off into %s standby with %j",
  (standbyMode, faults) => {
    async function switchedOff(afterMs) {
      const opened = await settled({ faults, values: { standbyMode } });
      opened.session.set("power", "off");
      await wait(afterMs);
      return opened;
    }

    test("shows off, with no error", async () => {
      const { panel, app } = await switchedOff(20_000);
      expect(panel.running).toBe(false);
      expect(app.state).toMatchObject({
        lastError: null,
        values: truthOf(panel),
      });
      // A panel that goes on saying INFO1 is believed.
      if (!faults.info) expect(app.shown("power")).toEqual(["on", "off"]);
      expect(app.failures).toEqual([]);
      const keptOpen = standbyMode === "active" && !faults.closeOnPowerOff;
      expect(panel.connections.open).toBe(keptOpen ? 1 : 0);
    });

    test("is done with no session too", async () => {
      const { run } = room({ faults, values: { standbyMode } });
      expect((await finish(run({ type: "powerOff" }))).code).toBe("done");
    });

    test.each([0, 500])(
      "is undone by a preset %d ms later",
      async (afterMs) => {
        const { lan, panel, app, run } = await switchedOff(afterMs);
        expect((await finish(run(PRESET))).code).toBe("done");
        await wait(20_000);
        expect(panel).toMatchObject({ power: "on", values: LESSON });
        expect(app.state).toMatchObject({
          status: "connected",
          values: truthOf(panel),
        });
        expect(app.failures).toEqual([]);
        expect(lan.datagrams.length).toBeLessThanOrEqual(3);
      },
    );
  },
);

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
      expect((await finish(run(PRESET))).code).toBe("done");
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
      "~0081 35",
      "~0080 1",
      "~0021 90",
    ]);
    expect(progress.filter(({ stage }) => stage === "setting")).toMatchObject(
      Object.keys(LESSON).map((key, index) => ({ key, share: index / 4 })),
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

  test("names all that is left when the monitor vanishes", async () => {
    const { lan, panel, run } = room();
    whenSent(panel, "~0080 1", () => lan.remove(panel));
    const { error } = await finish(run(PRESET));
    expect(error.details.keys).toEqual(["mute", "brightness"]);
  });

  test("stops where it is cancelled", async () => {
    const { lan, panel, run, cancel } = room();
    whenSent(panel, "~0081 35", cancel);
    expect((await finish(run(PRESET))).code).toBe("cancelled");
    await expectNothingLeft(lan);
    expect(changesOf(panel)).toEqual(["~0012 15", "~0081 35"]);
  });
});
