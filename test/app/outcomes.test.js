import { ACTIONS } from "@/src/monitor/tasks/actions";
import { commandLogOf } from "@/src/store/commandLog";
import {
  cancelRun,
  checkAll,
  retryFailed,
  runOnGroup,
} from "@/src/store/groupStore";

import { times } from "../monitor/building";
import { finish, wait } from "../monitor/clock";
import { changesOf, PRESET, whenSent } from "../monitor/support";
import RunningApp from "./RunningApp";

const ON = { type: "powerOn" };
const OFF = { type: "powerOff" };
const set = (key, value) => ({ type: "set", key, value });
const ACTIVE = { values: { standbyMode: "active" } };

test.each([
  [OFF, "00", "failed: notApplied", 30_000],
  [set("input", "vga"), 12, "failed: notApplied", 8000],
  [set("standbyMode", "active"), 114, "failed: notApplied", 8000],
  [PRESET, 81, "failed: steps", 8000],
])(
  "%j fails on a panel that answers P to %s and does nothing",
  (action, opcode, result, limitMs) =>
    RunningApp.with([{ faults: { noEffect: [opcode] } }, {}], async (app) => {
      const { ms } = await finish(runOnGroup(action, app.ids));
      expect(app.results).toEqual([result, "done"]);
      expect(ms).toBeGreaterThanOrEqual(limitMs);
      expect(ms).toBeLessThan(limitMs + 1500);
    }),
);

test.each([
  [set("treble", 70)],
  [{ type: "message", text: "Hello" }],
  [{ type: "showName" }],
  [{ type: "restart" }],
])("%j cannot be read back, and is only accepted", (action) =>
  RunningApp.with([{}], async (app) => {
    expect(await app.runOnAll(action)).toEqual(["accepted"]);
  }),
);

test.each([
  [OFF, "00 0"],
  [set("input", "vga"), "12 5"],
  [set("volume", 35), "81 35"],
])("%j that never arrives is sent once more", (action, command) =>
  RunningApp.with([{ faults: { dropOn: [command] } }], async (app, panel) => {
    whenSent(panel, `~00${command}`, () => panel.clearFaults());
    expect(await app.runOnAll(action)).toEqual(["done"]);
    expect(changesOf(panel)).toEqual(times(2, `~00${command}`));
    expect(panel.running).toBe(action !== OFF);
  }),
);

test("a set whose reply alone is lost is read back, and not sent again", () =>
  RunningApp.with([{}], async (app, panel) => {
    panel.on("command", ({ line }) =>
      panel.setFaults({
        lossPercent: line === "~00363 1" && !changesOf(panel)[0] ? 100 : 0,
      }),
    );
    expect(await app.runOnAll(set("volume", 35))).toEqual(["done"]);
    expect(changesOf(panel)).toEqual(["~0081 35"]);
    expect(panel.connections.total).toBe(2);
  }));

describe.each([
  [{ type: "message", text: "Hello" }, "210"],
  [{ type: "restart" }, "00"],
])("%j", (action, opcode) => {
  test.each([
    ["ignore", "notConfirmed: silent"],
    ["dropOn", "notConfirmed: dropped"],
    ["refuse", "failed: refused"],
  ])("that meets %s is never sent again", (fault, result) =>
    RunningApp.with([{ faults: { [fault]: [opcode] } }], async (app, panel) => {
      expect(await app.runOnAll(action)).toEqual([result]);
      await wait(10_000);
      expect(changesOf(panel)).toHaveLength(1);
    }),
  );
});

test.each([{ refuseConnections: true }, { silent: true }])(
  "Power Off is not confirmed by a lit panel that then has %j",
  (faults) =>
    RunningApp.with([{ faults: { dropOn: ["00 0"] } }], async (app, panel) => {
      whenSent(panel, "~0000 0", () => panel.setFaults(faults));
      const [result] = await app.runOnAll(OFF);
      expect(result).toMatch(/^notConfirmed/);
    }),
);

test("Power Off is not confirmed by a timeout while the phone has lost its Wi-Fi unawares", () =>
  RunningApp.with([{ faults: { dropOn: ["00 0"] } }], async (app, panel) => {
    whenSent(panel, "~0000 0", () => {
      app.lan.remove(panel);
      setTimeout(() => (app.lan.local = false), 1000);
    });
    expect(await app.runOnAll(OFF)).toEqual(["notConfirmed: offline"]);
  }));

test.each([{}, ACTIVE, { unannounced: true }])(
  "On during a 10 s shutdown with %j ends on",
  ({ values, ...faults }) =>
    RunningApp.with(
      [{ values, faults: { shutdownMs: 10_000, ...faults } }],
      async (app, panel) => {
        runOnGroup(OFF, app.ids);
        await wait(1000);
        expect(await app.runOnAll(ON)).toEqual(["done"]);
        await wait(30_000);
        expect(panel.power).toBe("on");
      },
    ),
);

test("Cancel tells what is done from what is not confirmed and not reached", () =>
  RunningApp.with(
    [{}, { faults: { shutdownMs: 10_000 } }, { power: "eco" }],
    async (app) => {
      setTimeout(cancelRun, 1000);
      expect(await app.runOnAll(OFF)).toEqual([
        "done",
        "notConfirmed: cancelled",
        "notReached: cancelled",
      ]);
    },
  ));

test("Power Off counts those in Eco standby apart, and a refused connection as a failure", () =>
  RunningApp.with(
    [
      ...times(10),
      ...times(50, { power: "eco" }),
      { power: "standby" },
      { faults: { refuseConnections: true } },
    ],
    async (app) => {
      expect(await app.runOnAll(OFF)).toEqual([
        ...times(10, "done"),
        ...times(50, "noAnswer: unreachable"),
        "alreadyOff",
        "failed: blocked",
      ]);
    },
  ));

test.each([{ type: "message", text: "Hello" }, { type: "showName" }])(
  "%j skips a display that would not show it",
  (action) =>
    RunningApp.with([{ power: "sleep" }, { power: "standby" }], async (app) => {
      expect(await app.runOnAll(action)).toEqual([
        "skipped: asleep",
        "skipped: standby",
      ]);
      expect(app.panels.flatMap(changesOf)).toEqual([]);
    }),
);

test("a long message that is refused says that a shorter one may work", () =>
  RunningApp.with([{ faults: { refuse: [210] } }], async (app) => {
    const text = "Assembly is in the hall";
    expect(await app.runOnAll({ type: "message", text })).toEqual([
      "failed: messageTooLong",
    ]);
  }));

test("Power On with no network sends nothing", () =>
  RunningApp.with([{ power: "eco" }], async (app) => {
    app.setNetwork({ local: false });
    await wait(10);
    expect(await app.runOnAll(ON)).toEqual(["notReached: offline"]);
    expect([...app.lan.datagrams, ...app.lan.dials]).toEqual([]);
  }));

test("a monitor on another subnet gets three more packets, unless its wake address reaches it", () =>
  RunningApp.with(
    [
      { host: "192.168.1.40" },
      { host: "192.168.7.40" },
      { host: "192.168.8.40", saved: { wakeAddress: "192.168.8.255" } },
      { host: "192.168.9.40", saved: { wakeAddress: "192.168.8.255" } },
    ],
    async (app) => {
      await app.runOnAll(ON);
      expect(app.lan.datagrams.map(({ address }) => address).sort()).toEqual([
        ...times(3, "192.168.7.40"),
        ...times(6, "192.168.8.255"),
        ...times(3, "192.168.9.40"),
        ...times(6, "255.255.255.255"),
      ]);
    },
  ));

test("pulling the list to refresh leaves a group run alone", () =>
  RunningApp.with(times(2, { faults: { shutdownMs: 5000 } }), async (app) => {
    setTimeout(checkAll, 1000);
    expect(await app.runOnAll(OFF)).toEqual(["done", "done"]);
  }));

test("Retry runs again only where the action came to nothing", () =>
  RunningApp.with(
    [{}, { faults: { silent: true } }],
    async (app, done, silent) => {
      await app.runOnAll({ type: "showName" });
      silent.clearFaults();
      await finish(retryFailed());
      expect(app.results).toEqual(["accepted", "accepted"]);
      expect(changesOf(done)).toEqual(["~00210 Room 0"]);
    },
  ));

test("a bug of the app's own is logged, and is not the monitor's failure", () =>
  RunningApp.with([{}], async (app) => {
    const logged = jest
      .spyOn(console, "error")
      .mockImplementationOnce(() => {});
    const bug = new TypeError("x is not a function");
    jest.spyOn(ACTIONS, "powerOff").mockRejectedValueOnce(bug);
    expect(await app.runOnAll(OFF)).toEqual(["notReached: unexpected"]);
    expect(logged).toHaveBeenCalledWith(bug);
    expect(commandLogOf(app.monitor())).toContain(bug.stack);
    expect(app.takeBugs()).toEqual([bug.stack]);
  }));
