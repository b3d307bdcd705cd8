import { commandLogOf } from "@/src/store/commandLog";
import { useDetailsStore } from "@/src/store/findingStore";
import { checkAll } from "@/src/store/groupStore";
import { fixAddresses, knownMoves } from "@/src/store/identityActions";
import { markActive } from "@/src/store/monitorActions";
import { setValue } from "@/src/store/sessionStore";
import { startTask } from "@/src/store/taskStore";

import { DEAD, times } from "../monitor/building";
import { finish, until, wait } from "../monitor/clock";
import { changesOf, LESSON, PRESET } from "../monitor/support";
import RunningApp from "./RunningApp";

const ON = { type: "powerOn" };
const BOOTING = { power: "eco", bootMs: 20_000 };
const HOUR_MS = 3_600_000;

describe("Power On", () => {
  test.each([HOUR_MS, -HOUR_MS])(
    "lasts 60 s though the phone's clock jumps by %d ms",
    (ms) =>
      RunningApp.with([DEAD], async (app) => {
        await app.open();
        setTimeout(() => jest.setSystemTime(Date.now() + ms), 10_000);
        expect((await finish(startTask(ON))).ms).toBeCloseTo(60_000, -3);
        expect(app.task.error.code).toBe("noWake");
      }),
  );

  test("ends with a change of room", () =>
    RunningApp.with([DEAD, {}], async (app, left) => {
      await app.open();
      startTask(ON);
      await wait(4000);
      await app.open(1);
      left.change({ power: "standby" });
      await wait(60_000);
      expect([app.task.action, left.lines]).toEqual([null, []]);
    }));

  test.each([
    [{}, "noWake", 3],
    [{ mac: null }, "noMac", 0],
  ])(
    "with %j keeps a refused connection as the cause of %s",
    (saved, code, packets) =>
      RunningApp.with(
        [{ saved, faults: { refuseConnections: true } }],
        async (app) => {
          await app.open();
          await finish(startTask(ON));
          expect(app.task.error).toMatchObject({
            code,
            cause: { code: "blocked" },
          });
          expect(app.lan.datagrams).toHaveLength(packets);
        },
      ),
  );

  test("shows no error of an earlier try", () =>
    RunningApp.with(
      [{ power: "eco", saved: { mac: null } }],
      async (app, panel) => {
        await app.open(0, 4000);
        panel.change({ power: "standby" });
        const running = startTask(ON);
        expect(app.task.error).toBeNull();
        await finish(running);
        expect([app.task.action, panel.power]).toEqual([null, "on"]);
      },
    ));
});

describe("a preset on a pocketed phone", () => {
  // While the phone sleeps, only the date moves on.
  const pocketed = (sleptMs, judge) =>
    RunningApp.with([BOOTING], async (app, panel) => {
      await app.open();
      startTask(PRESET);
      await wait(2000);
      app.background();
      await wait(25_000);
      jest.setSystemTime(Date.now() + sleptMs);
      app.foreground();
      await wait(5000);
      expect(app.lan.datagrams).toHaveLength(3);
      judge(app, panel);
    });

  test("finishes by itself on a return within 90 s of the tap", () =>
    pocketed(62_000, (app, panel) => {
      expect(panel.values).toMatchObject(LESSON);
      expect(app.notices).toEqual(["presets.done"]);
    }));

  test.each([
    [
      "the Wi-Fi returns a moment after the app",
      async (app) => {
        app.lan.local = false;
        app.foreground();
        await wait(1000);
        app.setNetwork({ local: true });
      },
    ],
    ["Android has recreated the activity", (app) => app.restart()],
  ])(
    "finishes when %s, and sends packets that could not go before",
    (_when, comeBack) =>
      RunningApp.with([BOOTING], async (app, panel) => {
        await app.open();
        app.lan.udpWorks = false;
        startTask(PRESET);
        await wait(1000);
        app.background();
        app.lan.udpWorks = true;
        await wait(10_000);
        await comeBack(app);
        await wait(30_000);
        expect(panel.values).toMatchObject(LESSON);
      }),
  );

  test("is dropped when the recreated activity opens on another room", () =>
    RunningApp.with([BOOTING, {}], async (app) => {
      await app.open();
      startTask(PRESET);
      await wait(1000);
      app.background();
      markActive(app.ids[1]);
      await wait(10_000);
      await app.restart();
      await wait(30_000);
      expect(app.control.monitor.id).toBe(app.ids[1]);
      expect(changesOf(app.panels[1])).toEqual([]);
      expect(app.task.action).toBeNull();
    }));

  test("only offers to on a later one", () =>
    pocketed(64_000, (app, panel) => {
      expect(changesOf(panel)).toEqual([]);
      expect(app.task.error.code).toBe("interrupted");
    }));
});

describe("Freeze and other set-only values", () => {
  test("outlast a change of room, and a power cycle clears only Freeze", () =>
    RunningApp.with([{}, {}], async (app, panel) => {
      await app.open();
      setValue("freeze", true);
      setValue("treble", 70);
      await wait(500);
      await app.open(1);
      expect(app.control).toMatchObject({
        values: { freeze: false, treble: 50 },
      });
      await app.open(0);
      expect(app.control.values).toMatchObject({ freeze: true, treble: 70 });
      panel.setFaults({ unannounced: true });
      panel.restart();
      await wait(10_000);
      expect(app.control.values).toMatchObject({
        power: "on",
        freeze: false,
        treble: 70,
      });
      expect(app.control.chosen).toEqual({ treble: true });
    }));
});

test("a panel that was seen to go off stays switched off through a restart, until it answers", () =>
  RunningApp.with([{}, DEAD], async (app, panel) => {
    await app.runOnAll({ type: "powerOff" });
    const { offAt } = app.finding();
    await app.restart();
    await finish(checkAll());
    expect(app.finding(0)).toMatchObject({ status: "switchedOff", offAt });
    expect(app.finding(1).status).toBe("noAnswer");

    panel.change({ power: "on" });
    await finish(checkAll());
    panel.change({ power: "eco" });
    await finish(checkAll());
    expect(app.finding(0).status).toBe("noAnswer");
  }));

test.each([1, 64])(
  "of %d that were switched off, one that does not wake has no answer",
  (count) =>
    RunningApp.with(times(count), async (app, unplugged) => {
      await app.runOnAll({ type: "powerOff" });
      app.lan.remove(unplugged);
      await wait(60_000);
      await app.runOnAll(ON);
      expect(app.finding().status).toBe("noAnswer");
    }),
);

test("Fix addresses leaves the moved monitors checked, with their details", () =>
  RunningApp.with([{}, { power: "sleep" }], async (app, one, other) => {
    await app.runOnAll({ type: "details" });
    [one.host, other.host] = [other.host, one.host];
    await finish(checkAll());
    await fixAddresses(knownMoves([app.monitor(0), app.monitor(1)]));
    await wait(2000);
    expect([app.finding(0).status, app.finding(1).status]).toEqual([
      "on",
      "asleep",
    ]);
    expect(useDetailsStore.getState()[app.ids[0]].serial).toBe(one.serial);
  }));

test("the log names the panel and its habits, folds polls, and keeps a failure", () =>
  RunningApp.with(
    [{ faults: { ending: "crlf", refuse: [353] } }],
    async (app, panel) => {
      await app.open();
      await app.runOnAll({ type: "details" });
      panel.setFaults({ ignore: [81] });
      setValue("volume", 35);
      await until(() => app.notices.length > 0);
      await wait(300_000);
      const lines = commandLogOf(app.monitor()).split("\n");
      expect(lines.slice(0, 8)).toEqual([
        expect.stringMatching(/^Boardwand \d.* UTC[+-]\d\d:\d\d$/),
        "Monitor: Room 0, 192.168.1.40:23, device ID 0",
        "Model: SIM3652",
        "Firmware: C01.07",
        "Reply time: 32 ms",
        "Line ending: CRLF",
        "Gap between commands: off",
        "Gives no value for: serial (~00353 1)",
      ]);
      expect(lines).toContainEqual(
        expect.stringContaining("! ~0081 35 > silent (2 times"),
      );
      expect(lines).toContainEqual(
        expect.stringMatching(/~00120 1 > OK20 \(\d{3} times/),
      );
      expect(lines.length).toBeLessThan(70);
    },
  ));
