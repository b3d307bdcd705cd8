import { CONTROL_KEYS } from "@/constants/params";

import { finish, wait } from "./clock";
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
