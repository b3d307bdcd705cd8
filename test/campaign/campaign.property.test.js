import fc from "fast-check";

import RunningApp from "../app/RunningApp";
import { until, wait } from "../monitor/clock";
import { seeded } from "../monitor/properties";
import Judge from "./Judge";
import { rooms, steps } from "./scripts";

// Control's values after a failure are each read more than once before they are believed.
const REPLIES_TO_CATCH_UP = 25;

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
    const replyMs = Math.max(...app.panels.map((panel) => panel.replyMs));
    await wait(35_000 + REPLIES_TO_CATCH_UP * replyMs);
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
