import { ADVANCED_KEYS, CONTROL_KEYS } from "@/src/monitor/protocol/params";

import {
  changesOf,
  expectNothingLeft,
  finish,
  follow,
  forAWhile,
  openRoom,
  recordOf,
  truthOf,
  until,
  wait,
} from "./support";

/** The commands that a panel gets in the next `ms`. */
async function commandsWithin(ms, { commands }) {
  const before = commands.length;
  await wait(ms);
  return commands.slice(before);
}

const opcodesOf = (commands) => [
  ...new Set(commands.map(({ opcode }) => Number(opcode))),
];
const gapsOf = (commands) => commands.map(({ gapMs }) => gapMs);

describe("reading", () => {
  test("takes Control's values, then the MAC, then the rest, each shown as it comes", async () => {
    const { panel, app } = await openRoom();
    expect(panel.commands.map(({ opcode }) => Number(opcode))).toEqual([
      124, 121, 120, 356, 125, 363, 555, 126, 123, 128, 127, 139,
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
    ["Advanced", ADVANCED_KEYS, [124, 363, 126, 123, 128, 127, 139]],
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

  test("slows to every 10 s after an untouched minute, until the next touch", async () => {
    const { panel, session } = await openRoom({ afterMs: 62_000 });
    expect(await commandsWithin(50_000, panel)).toHaveLength(5);
    session.reading.touch();
    expect(await commandsWithin(3000, panel)).toHaveLength(3);
  });
});

describe("the user goes first", () => {
  test("a tap waits only for the reply in flight", async () => {
    const { panel, session } = await openRoom({ replyMs: 400, afterMs: 3000 });
    session.set("mute", true);
    const [next] = await commandsWithin(400, panel);
    expect(next.line).toBe("~0080 1");
    expect(next.gapMs).toBeLessThan(405);
  });

  test("a newer value replaces an unsent one, and other taps keep their order", async () => {
    const { panel, session, app } = await openRoom();
    session.set("volume", 1);
    session.set("volume", 2);
    session.set("mute", true);
    session.set("volume", 3);
    await wait(3000);
    expect(changesOf(panel)).toEqual(["~0081 1", "~0080 1", "~0081 3"]);
    expect(app.shown("volume")).toEqual([20, 1, 2, 3]);
    expect(app.failures).toEqual([]);
  });

  test("a read in flight does not undo a newer tap", async () => {
    const { panel, session, app } = await openRoom({ watch: CONTROL_KEYS });
    await until(() => panel.lines.at(-1) === "~00120 1");
    session.set("volume", 35);
    await wait(3000);
    expect(app.shown("volume")).toEqual([20, 35]);
  });

  test("a drag on a slow monitor only goes forward, and leaves no backlog", async () => {
    const { panel, session, app } = await openRoom({
      replyMs: 400,
      watch: CONTROL_KEYS,
      afterMs: 6000,
    });
    const path = Array.from({ length: 60 }, (_, step) => 21 + step);
    for (const volume of path) {
      session.slide("volume", volume);
      await wait(50);
    }
    session.set("volume", 90);
    expect(await until(() => panel.values.volume === 90)).toBeLessThan(405);
    await wait(5000);
    expect(app.shown("volume")).toEqual([20, ...path, 90]);
  });
});

describe("closing", () => {
  test("drops what is queued, and leaves no socket, timer or message", async () => {
    const { lan, panel, session, app } = await openRoom({
      watch: CONTROL_KEYS,
    });
    session.slide("volume", 1);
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
    const { lan, switchboard, panel, session } = await openRoom({
      afterMs: 40,
    });
    const other = lan.add({ host: "192.168.1.41", values: { volume: 77 } });
    session.set("volume", 1);
    session.close();
    const next = follow(switchboard, recordOf(other));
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

describe("pacing", () => {
  test("a monitor that keeps up is paced by its replies", async () => {
    const { panel, paced } = await openRoom();
    expect(Math.max(...gapsOf(panel.commands.slice(1)))).toBeLessThan(35);
    expect(paced).toEqual([]);
  });

  test.each([
    { tooSoon: "ignore" },
    { tooSoon: "refuse" },
    { tooSoon: "ignore", info: "before" },
  ])("%j is hurried once, and remembered", async (faults) => {
    const { panel, app, paced } = await openRoom({
      faults,
      watch: CONTROL_KEYS,
      afterMs: 4500,
    });
    expect(app.state.values).toMatchObject(truthOf(panel));
    await wait(20_000);
    expect(gapsOf(panel.commands).filter((gap) => gap < 200)).toHaveLength(1);
    expect(paced).toEqual(["192.168.1.40:23"]);
    expect(app.failures).toEqual([]);
  });

  test("one that is remembered is never hurried, even across a reconnect", async () => {
    const { panel, session, app } = await openRoom({
      saved: { paced: true },
      afterMs: 2400,
    });
    expect(app.state.values).toMatchObject(truthOf(panel));
    session.reconnect();
    await wait(3000);
    expect(Math.min(...gapsOf(panel.commands))).toBeGreaterThan(200);
  });

  test("a real refusal gets one spaced retry, and slows nothing down", async () => {
    const { panel, session, paced } = await openRoom({
      faults: { refuse: [81] },
      afterMs: 400,
    });
    session.set("volume", 35);
    const sent = await commandsWithin(900, panel);
    expect(sent.map(({ line, gapMs }) => [line, gapMs > 200])).toEqual([
      ["~0081 35", false],
      ["~0081 35", true],
    ]);
    expect(paced).toEqual([]);
  });

  test("a refusal while the input changes is not remembered as a need", async () => {
    const { panel, session, paced } = await openRoom();
    forAWhile(panel, 150, { refuse: [81] });
    session.set("input", "vga");
    session.set("volume", 35);
    await wait(1000);
    expect(panel.values.volume).toBe(35);
    expect(paced).toEqual([]);
  });
});

describe("menu keys", () => {
  const press = async (run, names) => {
    const presses = names.map((name) => run({ type: "menuKey", name }));
    const { value } = await finish(Promise.allSettled(presses));
    return value.map(({ reason }) => reason?.code ?? "done");
  };

  test("go once each and in order, after the gap", async () => {
    const { panel, run } = await openRoom({
      watch: CONTROL_KEYS,
      afterMs: 100,
    });
    const names = ["menu", "down", "down", "down", "ok", "exit"];
    await press(run, names);
    expect(panel.keys).toEqual(names);
    const keys = panel.commands.filter(({ opcode }) => opcode === "140");
    expect(Math.min(...gapsOf(keys))).toBeGreaterThan(200);
    expect(panel.connections.total).toBe(1);
  });

  test("are never resent after a refusal", async () => {
    const { panel, run } = await openRoom({ faults: { refuse: ["140 14"] } });
    expect(await press(run, ["down", "ok"])).toEqual(["refused", "done"]);
    expect(changesOf(panel)).toEqual(["~00140 14", "~00140 12"]);
  });

  test("are never resent after silence, and those behind are dropped", async () => {
    const { panel, run } = await openRoom({ faults: { ignore: ["140 14"] } });
    expect(await press(run, ["down", "ok"])).toEqual(["silent", "silent"]);
    await wait(5000);
    expect(changesOf(panel)).toEqual(["~00140 14"]);
  });
});
