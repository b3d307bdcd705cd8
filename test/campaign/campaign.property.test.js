import fc from "fast-check";

import RunningApp from "../app/RunningApp";
import { until, wait } from "../monitor/clock";
import { seeded } from "../monitor/properties";
import Judge from "./Judge";
import { rooms, steps } from "./scripts";

async function play(app, script) {
  const judge = new Judge(app);
  try {
    for (const [name, argument, thenMs] of script) {
      await judge[name](argument);
      await wait(thenMs);
    }
    judge.recover();
    judge.setWifi(true);
    await judge.setInFront(true);
    await wait(35_000);
    await until(() => !judge.isChanging, 300_000);

    expect([...new Set(judge.untruths)]).toEqual([]);
    expect(app.control).toMatchObject(judge.expected);
    for (const { connections, factoryResets } of app.panels) {
      expect(connections.peak).toBeLessThanOrEqual(1);
      expect(factoryResets).toBe(0);
    }
  } finally {
    judge.stop();
  }
}

test(
  "under any mix of taps, runs and faults, the app says only what is true and recovers with no tap",
  () =>
    fc.assert(
      fc.asyncProperty(rooms, steps, (options, script) =>
        RunningApp.with(options, (app) => play(app, script)),
      ),
      seeded(120),
    ),
  600_000,
);
