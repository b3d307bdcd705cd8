import { runOnGroup } from "@/src/store/groupStore";

import { times } from "../monitor/building";
import { until } from "../monitor/clock";
import { changesOf } from "../monitor/support";
import RunningApp from "./RunningApp";

const set = (key, value) => ({ type: "set", key, value });

describe("two device IDs at one address", () => {
  test("each get their own value of one parameter", () =>
    RunningApp.with([{}, { chained: true }, { chained: true }], async (app) => {
      expect(await app.runOnAll(set("volume", 35))).toEqual(times(3, "done"));
      expect(app.panels.flatMap(changesOf)).toEqual([
        "~0081 35",
        "~0181 35",
        "~0281 35",
      ]);
    }));

  test.each([
    ["eco", "failed: silent", "failed"],
    ["standby", "skipped: standby", "standby"],
  ])("with one in %s, leave the other working", (power, result, status) =>
    RunningApp.with([{}, { chained: true, power }], async (app) => {
      await app.open();
      const running = runOnGroup(set("input", "vga"), app.ids);
      await until(() => {
        expect(app.control).toMatchObject({
          status: "connected",
          values: { power: "on" },
        });
        return app.results.length === 2;
      });
      await running;
      expect(app.results).toEqual(["done", result]);
      expect(app.finding(1).status).toBe(status);
    }),
  );

  test("do not take one's notice of standby for the other's", () =>
    RunningApp.with(
      [
        { faults: { noEffect: ["00"] } },
        { chained: true, values: { standbyMode: "active" } },
      ],
      async (app) => {
        expect(await app.runOnAll({ type: "powerOff" })).toEqual([
          "failed: notApplied",
          "done",
        ]);
      },
    ));
});
