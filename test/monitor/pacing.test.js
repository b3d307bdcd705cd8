import { CONTROL_KEYS } from "@/constants/params";

import { wait } from "./clock";
import {
  changesOf,
  commandsWithin,
  forAWhile,
  openRoom,
  truthOf,
} from "./support";

const gapsOf = (commands) => commands.map(({ gapMs }) => gapMs);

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
  ])(
    "%j is hurried once on each connection, and remembered after three",
    async (faults) => {
      const { panel, session, app, paced } = await openRoom({
        faults,
        watch: CONTROL_KEYS,
        afterMs: 4500,
      });
      expect(app.state.values).toMatchObject(truthOf(panel));
      await wait(20_000);
      expect(gapsOf(panel.commands).filter((gap) => gap < 200)).toHaveLength(1);
      for (let connections = 1; connections < 3; connections += 1) {
        expect(paced).toEqual([]);
        session.reconnect();
        await wait(6000);
      }
      expect(paced).toEqual(["192.168.1.40:23"]);
      expect(app.failures).toEqual([]);
    },
  );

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
  async function press(session, names) {
    names.forEach((name) => session.press(name));
    await wait(10_000);
  }

  test("go once each and in order, after the gap", async () => {
    const { panel, session } = await openRoom({
      watch: CONTROL_KEYS,
      afterMs: 100,
    });
    const names = ["menu", "down", "down", "down", "ok", "exit"];
    await press(session, names);
    expect(panel.keys).toEqual(names);
    const keys = panel.commands.filter(({ opcode }) => opcode === "140");
    expect(Math.min(...gapsOf(keys))).toBeGreaterThan(200);
    expect(panel.connections.total).toBe(1);
  });

  test.each([
    ["refuse", "refused"],
    ["ignore", "silent"],
    ["dropOn", "dropped"],
    ["wrongKind", "unreadable"],
  ])(
    "that meet %s are never resent, and those behind are dropped",
    async (fault, failure) => {
      const { panel, session, app } = await openRoom({
        faults: { [fault]: ["140 14"] },
      });
      await press(session, ["down", "ok"]);
      expect(app.failures).toEqual([failure]);
      await press(session, ["exit"]);
      expect(changesOf(panel)).toEqual(["~00140 14", "~00140 74"]);
    },
  );
});
