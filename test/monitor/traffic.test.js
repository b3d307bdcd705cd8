import { ADVANCED_KEYS, CONTROL_KEYS } from "@/constants/params";

import { until, wait } from "./clock";
import {
  changesOf,
  commandsWithin,
  expectNothingLeft,
  follow,
  openRoom,
  recordOf,
  truthOf,
} from "./support";

const opcodesOf = (commands) => [
  ...new Set(commands.map(({ opcode }) => Number(opcode))),
];

describe("reading", () => {
  test("takes Control's values, then the MAC, then the rest, each shown as it comes", async () => {
    const { panel, app } = await openRoom();
    expect(panel.commands.map(({ opcode }) => Number(opcode))).toEqual([
      124, 121, 120, 356, 125, 363, 555, 126, 123, 128, 127, 139, 150,
    ]);
    const withInput = app.states.find(({ values }) => values.input);
    expect(withInput.values).toMatchObject({ power: "on", volume: null });
  });

  test("turns green on the first answer, not when the socket opens", async () => {
    const { panel, app } = await openRoom({ replyMs: 400, afterMs: 390 });
    expect([panel.connections.open, app.state.status]).toEqual([
      1,
      "connecting",
    ]);
    await wait(20);
    expect(app.state.status).toBe("connected");
  });

  test.each([
    ["Control", CONTROL_KEYS, [124, 121, 120, 356, 125, 363]],
    ["Advanced", ADVANCED_KEYS, [124, 126, 123, 128, 127, 363, 139]],
    ["the list", [], [124]],
  ])("polls only what %s needs", async (_screen, watch, opcodes) => {
    const { panel } = await openRoom({ watch });
    expect(opcodesOf(await commandsWithin(5000, panel))).toEqual(opcodes);
  });

  test.each([
    [false, 2000],
    [true, 4000],
  ])(
    "with paced %j shows a change at the panel within %d ms",
    async (paced, limitMs) => {
      const { panel, app } = await openRoom({
        watch: CONTROL_KEYS,
        saved: { paced },
        afterMs: 3000,
      });
      for (const volume of [1, 2, 3]) {
        panel.change({ volume });
        expect(
          await until(() => app.state.values.volume === volume),
        ).toBeLessThan(limitMs);
      }
    },
  );

  test.each(["refuse", "ignore", "hang"])(
    "asks only power of a standby that would %s the rest",
    async (inStandby) => {
      const { panel, app } = await openRoom({
        power: "standby",
        faults: { inStandby, unannounced: true },
        watch: CONTROL_KEYS,
        afterMs: 10_000,
      });
      expect(opcodesOf(panel.commands)).toEqual([124]);
      panel.change({ power: "on" });
      await wait(2000);
      expect(app.state.values).toMatchObject(truthOf(panel));
      expect(app.statuses).toEqual(["connecting", "connected"]);
    },
  );

  test.each([true, false])(
    "outlives a standby that hangs on a query under way, unannounced %j",
    async (unannounced) => {
      const { panel, app } = await openRoom({
        faults: { inStandby: "hang", unannounced },
        afterMs: 50,
      });
      panel.once("command", () => {
        panel.change({ power: "standby" });
        jest.advanceTimersByTime(0);
      });
      await wait(10_000);
      expect(app.state).toMatchObject({
        status: "connected",
        values: { power: "off" },
      });
      panel.change({ power: "on" });
      await wait(2000);
      expect(app.state.values).toMatchObject(truthOf(panel));
    },
  );

  test.each([
    ["just touched", 0, 2000],
    ["untouched for a minute", 62_000, 4000],
  ])(
    "%s keeps 200 ms between polls, and shows any change in time",
    async (_when, idleMs, limitMs) => {
      const { panel, app } = await openRoom({ watch: CONTROL_KEYS });
      panel.commands.length = 0;
      await wait(idleMs);
      for (let volume = 1; volume <= 12; volume += 1) {
        await wait(volume * 37);
        panel.change({ volume });
        expect(
          await until(() => app.state.values.volume === volume),
        ).toBeLessThan(limitMs);
      }
      const gaps = panel.commands.map(({ gapMs }) => gapMs);
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(200);
    },
  );

  test("slows down after an untouched minute, until the next touch", async () => {
    const { panel, session } = await openRoom({ afterMs: 62_000 });
    expect(await commandsWithin(30_000, panel)).toHaveLength(10);
    session.touch();
    expect(await commandsWithin(2900, panel)).toHaveLength(3);
  });
});

describe("closing", () => {
  test("drops what is queued, and leaves no socket, timer or message", async () => {
    const { lan, panel, session, app } = await openRoom({
      watch: CONTROL_KEYS,
    });
    session.slide("volume", 1);
    await wait(20);
    session.slide("volume", 2);
    session.set("mute", true);
    session.close();
    await expectNothingLeft(lan);
    session.open();
    await wait(3000);
    expect(changesOf(panel)).toEqual(["~0081 1"]);
    expect(app.state.values).toMatchObject(truthOf(panel));
    expect(app.failures).toEqual([]);
  });

  test("sends nothing meant for one room to the next", async () => {
    const { lan, registry, panel, session } = await openRoom({
      afterMs: 40,
    });
    const other = lan.add({ host: "192.168.1.41", values: { volume: 77 } });
    session.set("volume", 1);
    session.close();
    const next = follow(registry, recordOf(other));
    next.session.open();
    await wait(3000);
    expect([...changesOf(panel), ...changesOf(other)]).toEqual([]);
    expect(next.app.shown("volume")).toEqual([77]);
  });

  test.each([0, 1, 2, 20, 120, 250])(
    "and opening every %d ms ends in one socket and one poll",
    async (ms) => {
      const { lan, panel, session, app } = await openRoom({
        faults: { singleClient: true },
      });
      for (let turn = 0; turn < 10; turn += 1) {
        session.close();
        session.open();
        if (ms > 0) await wait(ms);
      }
      await wait(2000);
      expect(await commandsWithin(10_320, panel)).toHaveLength(10);
      expect(app.state).toMatchObject({
        status: "connected",
        values: truthOf(panel),
      });
      expect(lan.peakSockets).toBe(1);
    },
  );
});
