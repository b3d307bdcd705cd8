import { checkAll } from "@/src/store/groupStore";
import { reviseMonitors } from "@/src/store/monitorActions";
import { setValue } from "@/src/store/sessionStore";
import {
  startAnyway,
  startTask,
  switchOtherPanelOff,
} from "@/src/store/taskStore";

import { DEAD } from "../monitor/building";
import { finish, wait } from "../monitor/clock";
import { changesOf, forAWhile, PRESET, whenSent } from "../monitor/support";
import RunningApp from "./RunningApp";

const ON = { type: "powerOn" };

describe("another panel at the address", () => {
  const OTHER_PANEL = {
    saved: { mac: "AA:BB:CC:DD:EE:00" },
    values: { standbyMode: "active" },
  };
  const knownAndInStandby = (scenario) =>
    RunningApp.with([OTHER_PANEL], async (app, panel) => {
      await finish(checkAll());
      panel.change({ power: "standby" });
      await app.restart();
      await scenario(app, panel);
    });

  test.each([ON, PRESET])(
    "that is now in standby is skipped by a group's %j, but the packets go",
    (action) =>
      knownAndInStandby(async (app, panel) => {
        expect(await app.runOnAll(action)).toEqual([
          "skipped: maybeOtherPanel",
        ]);
        expect(changesOf(panel)).toEqual([]);
        expect(app.lan.datagrams).toHaveLength(3);
      }),
  );

  test("that is now in standby is started only on the user's word, and can be switched off again", () =>
    knownAndInStandby(async (app, panel) => {
      await app.open();
      await finish(startTask(PRESET));
      expect([app.task.error.code, panel.power]).toEqual([
        "maybeOtherPanel",
        "standby",
      ]);
      await finish(startAnyway());
      expect([app.task.error.code, panel.power]).toEqual([
        "otherPanelStarted",
        "on",
      ]);
      await finish(switchOtherPanelOff());
      expect(changesOf(panel)).toEqual(["~0000 1", "~0000 0"]);
      expect(app.task.action).toBeNull();
    }));

  test("is no longer doubted once the MAC is edited", () =>
    knownAndInStandby(async (app, panel) => {
      panel.mac = "AA:BB:CC:DD:EE:02";
      await reviseMonitors(app.ids, { mac: panel.mac });
      expect(await app.runOnAll(ON)).toEqual(["done"]);
    }));

  test("is known by its MAC in another record, to a monitor that has none", () =>
    RunningApp.with(
      [{ saved: { mac: null } }, DEAD],
      async (app, panel, moved) => {
        panel.mac = moved.mac;
        const [result] = await app.runOnAll({ type: "powerOff" });
        expect([result, panel.power]).toEqual(["skipped: otherPanel", "on"]);
        expect(app.finding()).toMatchObject({
          status: "otherPanel",
          otherMac: moved.mac,
        });
        expect(app.monitor().mac).toBeNull();
      },
    ));

  test("that is now in standby does not make the room's own already off", () =>
    knownAndInStandby(async (app) => {
      expect(await app.runOnAll({ type: "powerOff" })).toEqual([
        "skipped: maybeOtherPanel",
      ]);
    }));

  test("is remembered through a restart though its own record has the address too", () =>
    RunningApp.with(
      [{}, { ...DEAD, saved: { host: "192.168.1.40" } }],
      async (app, panel) => {
        await finish(checkAll());
        panel.change({ power: "standby" });
        await app.restart();
        await app.open(1);
        await finish(startTask(ON));
        expect([app.task.error.code, panel.power]).toEqual([
          "maybeOtherPanel",
          "standby",
        ]);
      },
    ));

  test("that ignores the second MAC query stays held when the saved MAC is edited to another wrong one", () =>
    RunningApp.with(
      [{ ...OTHER_PANEL, faults: { ignore: ["555 2"] } }],
      async (app, panel) => {
        await app.open(0, 10_000);
        await reviseMonitors(app.ids, { mac: "AA:BB:CC:DD:EE:02" });
        await wait(5000);
        setValue("power", "off");
        await wait(10_000);
        expect(changesOf(panel)).toEqual([]);
      },
    ));

  test("that refused its MAC a moment ago is asked again before a tap", () =>
    RunningApp.with([OTHER_PANEL], async (app, panel) => {
      forAWhile(panel, 2000, { refuse: [555] });
      await app.open(0, 3000);
      setValue("power", "off");
      await wait(5000);
      expect(changesOf(panel)).toEqual([]);
    }));

  test.each([
    [
      "refuses its MAC as it starts",
      (_app, panel) => forAWhile(panel, 2000, { refuse: [555] }),
    ],
    [
      "starts as the phone is pocketed",
      (app) => {
        app.background();
        setTimeout(() => app.foreground(), 20_000);
      },
    ],
  ])(
    "that %s gets none of a preset, and the user is told that it was started",
    (_how, happen) =>
      RunningApp.with(
        [{ ...OTHER_PANEL, power: "standby" }],
        async (app, panel) => {
          await app.open();
          whenSent(panel, "~0000 1", () => happen(app, panel));
          startTask(PRESET);
          await wait(40_000);
          expect([app.task.error.code, changesOf(panel)]).toEqual([
            "otherPanelStarted",
            ["~0000 1"],
          ]);
        },
      ),
  );
});
