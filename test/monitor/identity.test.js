import { CONTROL_KEYS } from "@/constants/params";

import { finish, until, wait } from "./clock";
import {
  ALL_BUT_POWER,
  changesOf,
  forAWhile,
  openRoom,
  room,
  truthOf,
} from "./support";

const WIRED = "02:00:5E:10:00:28";
const WIFI = "02:00:5E:20:00:28";
const OTHER = "AA:BB:CC:DD:EE:FF";

describe("with no MAC saved", () => {
  test("the wired one is learnt, once", async () => {
    const { session, registry, monitor, app } = room({
      saved: { mac: null },
    });
    registry.on("mac", (_monitor, mac) => session.update({ ...monitor, mac }));
    session.open();
    await wait(3000);
    session.reconnect();
    await wait(3000);
    expect(app.macs).toEqual([WIRED]);
  });

  test("all zeros are never learnt", async () => {
    const { app } = await openRoom({
      saved: { mac: null },
      faults: { zeroMac: true },
      afterMs: 3000,
    });
    expect(app.macs).toEqual([]);
  });

  test("it is learnt when a monitor in standby comes on", async () => {
    const { panel, app } = await openRoom({
      saved: { mac: null },
      power: "standby",
    });
    panel.change({ power: "on" });
    await wait(1000);
    expect(app.macs).toEqual([WIRED]);
  });
});

test.each([
  ["has the saved wired MAC", WIRED, {}],
  ["has the saved Wi-Fi MAC", WIFI, {}],
  ["refuses to tell", OTHER, { refuse: [555] }],
  ["ignores the question", OTHER, { ignore: [555] }],
  ["tells all zeros", OTHER, { zeroMac: true }],
  ["tells nonsense", OTHER, { outOfRange: [555] }],
])("a monitor that %s is used", async (_what, mac, faults) => {
  const { panel, session, app } = await openRoom({ saved: { mac }, faults });
  session.set("volume", 35);
  await wait(10_000);
  expect(changesOf(panel)).toEqual(["~0081 35"]);
  expect(app.state).toMatchObject({ status: "connected", otherMac: null });
  expect([...app.failures, ...app.macs]).toEqual([]);
});

test("a tap before the check waits for it, and for nothing else", async () => {
  const { panel, session } = await openRoom({ afterMs: 10 });
  session.set("volume", 35);
  await wait(100);
  expect(panel.lines.slice(0, 3)).toEqual(["~00124 1", "~00555 1", "~0081 35"]);
});

describe("another panel at the address", () => {
  const saved = { mac: OTHER };

  test.each([10, 600])(
    "gets no tap made after %d ms, and shows no value",
    async (afterMs) => {
      const { panel, session, app } = await openRoom({
        saved,
        afterMs,
        watch: CONTROL_KEYS,
      });
      session.set("power", "off");
      await wait(5000);
      expect(changesOf(panel)).toEqual([]);
      expect(app.state).toMatchObject({
        otherMac: WIRED,
        values: { power: null, volume: null },
      });
      expect(app.failures).toEqual(["otherPanel"]);
    },
  );

  test.each([
    { refuse: ["555 2"] },
    { ignore: ["555 2"] },
    { tooSoon: "ignore" },
    { tooSoon: "refuse" },
    { duplicate: true },
  ])("is found out with %j", async (faults) => {
    const { panel, session, app } = await openRoom({
      saved,
      faults,
      afterMs: 10,
    });
    session.set("volume", 35);
    await wait(15_000);
    expect(changesOf(panel)).toEqual([]);
    expect(app.state.otherMac).toBe(WIRED);
  });

  test("is used once it is accepted", async () => {
    const { panel, session, monitor, app } = await openRoom({ saved });
    session.update({ ...monitor, mac: app.state.otherMac });
    session.set("volume", 35);
    await wait(1000);
    expect(app.state).toMatchObject({
      otherMac: null,
      values: { ...truthOf(panel), volume: 35 },
    });
  });

  test("does not get the retry of a command that the right one dropped", async () => {
    const { lan, panel, session, app } = await openRoom();
    session.set("volume", 35);
    lan.remove(panel);
    const newcomer = lan.add({ mac: OTHER });
    await until(() => app.failures.length > 0);
    expect(changesOf(newcomer)).toEqual([]);
    expect(app.failures).toEqual(["otherPanel"]);
  });

  test("is switched on from standby, where it cannot tell, and gets no more of a preset", async () => {
    const { panel, run } = await openRoom({ saved, power: "standby" });
    const preset = { values: { volume: 35 } };
    expect((await finish(run({ type: "preset", preset }))).code).toBe(
      "otherPanelStarted",
    );
    expect(changesOf(panel)).toEqual(["~0000 1"]);
  });

  test.each(["refuse", "ignore"])(
    "is not let through because it would %s the question as it starts",
    async (fault) => {
      const { panel, app, run } = await openRoom({ saved, power: "standby" });
      forAWhile(panel, 20_000, { [fault]: ALL_BUT_POWER });
      const preset = { values: { volume: 35 } };
      expect((await finish(run({ type: "preset", preset }))).code).toBe(
        "otherPanelStarted",
      );
      await wait(5000);
      expect(app.state.otherMac).toBe(WIRED);
    },
  );

  test("is found out once it answers, if it was already starting", async () => {
    const { panel, app } = await openRoom({
      saved,
      watch: CONTROL_KEYS,
      afterMs: 10,
    });
    forAWhile(panel, 10_000, { refuse: ALL_BUT_POWER });
    await wait(15_000);
    expect(app.state.otherMac).toBe(WIRED);
  });
});
