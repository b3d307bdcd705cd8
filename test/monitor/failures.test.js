import { CONTROL_KEYS, READABLE_KEYS } from "@/constants/params";

import { until, wait } from "./clock";
import {
  expectNothingLeft,
  openRoom,
  room,
  truthOf,
  whenSent,
} from "./support";

describe("a device that never answers as a monitor", () => {
  test.each([
    [{ power: "eco" }, "unreachable", 1],
    [{ faults: { refuseConnections: true } }, "blocked", 1],
    [{ faults: { silent: true } }, "silent", 2],
    [{ faults: { banner: true, telnet: true, ignore: [124] } }, "silent", 2],
    [{ faults: { echo: true, ignore: [124] } }, "silent", 2],
    [{ faults: { dropOnConnect: true } }, "dropped", 2],
    [{ faults: { notMonitor: true } }, "notMonitor", 2],
    [{ faults: { flood: true } }, "notMonitor", 2],
  ])(
    "%j is never green, and is called %s",
    async (options, lastError, dials) => {
      const { lan, app } = await openRoom({ ...options, afterMs: 60_000 });
      expect(app.statuses).not.toContain("connected");
      expect(app.state).toMatchObject({
        status: "disconnected",
        lastError,
        values: { power: null },
      });
      expect(app.failures).toEqual([]);
      expect(lan.dials).toHaveLength(dials);
      await expectNothingLeft(lan);
    },
  );

  test("nothing is dialled with no local network", async () => {
    const { lan, session, app } = room();
    lan.local = false;
    session.open();
    await wait(5000);
    expect(app.state.lastError).toBe("offline");
    expect(lan.dials).toEqual([]);
  });

  test("one that another client holds is not called off", async () => {
    const { panel, session, app } = room({ faults: { singleClient: true } });
    panel.accept({ write() {}, close() {} });
    session.open();
    await wait(5000);
    expect(app.state).toMatchObject({
      lastError: "blocked",
      values: { power: null },
    });
  });
});

describe("a monitor that goes silent", () => {
  test("leaves green by itself, 1.5 s after the unanswered command", async () => {
    const { lan, panel, app } = await openRoom();
    panel.setFaults({ silent: true });
    await until(() => app.state.status !== "connected");
    expect(Date.now() - panel.commands.at(-1).at).toBeCloseTo(1500, -1);
    await wait(60_000);
    expect(app.state).toMatchObject({
      status: "disconnected",
      lastError: "silent",
    });
    expect(lan.dials).toHaveLength(2);
    await expectNothingLeft(lan);
  });

  test.each([
    [{ volume: 35 }],
    [{ input: "vga" }],
    [{ power: "off" }],
    [{ freeze: true, volume: 35, mute: true }],
  ])("fails %j with one message", async (taps) => {
    const { lan, panel, session, app } = await openRoom();
    panel.setFaults({ silent: true });
    for (const [key, value] of Object.entries(taps)) session.set(key, value);
    await wait(taps.power ? 40_000 : 15_000);
    expect(app.failures).toEqual(["silent"]);
    expect(app.state).toMatchObject({
      lastError: "silent",
      values: { power: null, volume: null, input: null, freeze: false },
    });
    await expectNothingLeft(lan);
  });

  test("is still a monitor when it greets in words of its own", async () => {
    const { panel, app } = await openRoom();
    panel.setFaults({ ignore: [124] });
    whenSent(panel, "~00124 1", () => panel.announce("BusyBox v1.2"));
    await wait(10_000);
    expect(app.state.lastError).toBe("silent");
  });
});

test("a flood on a working link drops it", async () => {
  const { lan, panel, app } = await openRoom();
  panel.setFaults({ flood: true });
  expect(await until(() => app.state.status !== "connected")).toBeLessThan(100);
  await wait(5000);
  expect(app.state.lastError).toBe("notMonitor");
  await expectNothingLeft(lan);
});

describe.each([
  ["ignores", (panel, ignore) => panel.setFaults({ ignore })],
  [
    "closes on",
    (panel, opcodes) =>
      panel.on("command", ({ opcode }) => {
        if (opcodes.includes(Number(opcode))) panel.dropConnections();
      }),
  ],
])("a monitor that %s", (_how, shun) => {
  describe.each([{}, { info: "after" }, { tooSoon: "ignore", banner: true }])(
    "with %j",
    (faults) => {
      test.each([
        ["the MAC query", [555], {}],
        ["the first query after power", [121], { input: null }],
        [
          "several queries",
          [356, 363, 555, 139, 128, 127],
          {
            mute: null,
            videoMute: null,
            soundMode: null,
            colorTemp: null,
            aspect: null,
          },
        ],
      ])(
        "%s stays green, and takes an early tap",
        async (_what, opcodes, unknown) => {
          const { lan, panel, session, app } = room({ faults });
          shun(panel, opcodes);
          session.watch(READABLE_KEYS);
          session.open();
          await until(() => app.state.status === "connected");
          session.set("volume", 35);
          await wait(40_000);
          const dials = lan.dials.length;
          app.statuses.length = 0;
          await wait(30_000);
          expect(lan.dials.length - dials).toBeLessThanOrEqual(opcodes.length);
          expect(app.statuses).toEqual([]);
          expect(app.state).toMatchObject({
            status: "connected",
            values: { ...truthOf(panel), ...unknown, volume: 35 },
          });
          expect(app.failures).toEqual([]);
        },
      );
    },
  );

  test("the volume query still takes one volume after another", async () => {
    const { panel, session, app } = await openRoom({ watch: CONTROL_KEYS });
    shun(panel, [120]);
    await wait(10_000);
    for (let volume = 31; volume <= 40; volume += 1) {
      session.set("volume", volume);
      await wait(3000);
    }
    await wait(10_000);
    expect(app.state).toMatchObject({
      status: "connected",
      values: { volume: 40 },
    });
    expect(panel.values.volume).toBe(40);
    expect(app.failures).toEqual([]);
  });
});

describe("no monitor holds the app in a loop", () => {
  /** Gives the connects before it gives up, and expects one look every 30 s in the end. */
  async function expectToGiveUp({ lan, session, app }) {
    session.watch(CONTROL_KEYS);
    session.open();
    await until(() => app.state.lastError);
    const dials = lan.dials.length;
    await wait(600_000);
    const late = lan.dials.filter(({ at }) => at > Date.now() - 120_000);
    expect(late.length).toBeLessThanOrEqual(8);
    session.close();
    await expectNothingLeft(lan);
    return dials;
  }

  test.each([
    [{ closeAfter: 1 }, 4],
    [{ closeAfter: 1, ending: "none" }, 4],
    [{ closeAfter: 1, info: "before" }, 4],
    [{ closeAfter: 2 }, 16],
    [{ closeAfter: 5 }, 16],
    [{ closeAfter: 13 }, 16],
  ])("%j", async (faults, dialLimit) => {
    expect(await expectToGiveUp(room({ faults }))).toBeLessThanOrEqual(
      dialLimit,
    );
  });

  test("one in standby that answers once and closes", async () => {
    const standby = room({ power: "standby", faults: { closeAfter: 1 } });
    expect(await expectToGiveUp(standby)).toBeLessThanOrEqual(5);
  });

  test.each(["never", "before"])(
    "one that answers once per socket, with INFO1 %s",
    async (info) => {
      const once = room({ faults: { info } });
      const { panel } = once;
      let served = 0;
      panel.on("command", ({ opcode }) => {
        const first = served < panel.connections.total;
        served = panel.connections.total;
        panel.setFaults({ ignore: first ? [] : [opcode] });
      });
      expect(await expectToGiveUp(once)).toBeLessThanOrEqual(8);
    },
  );
});
