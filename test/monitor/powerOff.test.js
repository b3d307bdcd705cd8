import { finish, wait } from "./clock";
import { LESSON, PRESET, room, settled, truthOf } from "./support";

const WAYS_TO_GO_OFF = ["eco", "active"].flatMap((standbyMode) =>
  [false, true].flatMap((unannounced) =>
    [
      {},
      { ending: "none" },
      { closeOnPowerOff: true },
      { staleMs: 3000 },
      { staleMs: 3000, closeOnPowerOff: true },
      { staleMs: 3000, inStandby: "hang", info: "after" },
      { slowSwitchMs: 4000 },
      { shutdownMs: 10_000 },
    ].map((faults) => [standbyMode, { ...faults, unannounced }]),
  ),
);

describe.each(WAYS_TO_GO_OFF)(
  "Power Off into %s standby with %j",
  (standbyMode, faults) => {
    async function switchedOff(afterMs) {
      const opened = await settled({ faults, values: { standbyMode } });
      opened.session.set("power", "off");
      await wait(afterMs);
      return opened;
    }

    test("shows off, with no error", async () => {
      const { panel, app } = await switchedOff(20_000);
      expect(panel.running).toBe(false);
      expect(app.state).toMatchObject({
        lastError: null,
        values: truthOf(panel),
      });
      expect(app.shown("power")).toEqual(["on", "off"]);
      expect(app.failures).toEqual([]);
      expect(app.state.status).toBe(
        standbyMode === "active" ? "connected" : "disconnected",
      );
    });

    test("is done with no session too", async () => {
      const { panel, run } = room({ faults, values: { standbyMode } });
      expect((await finish(run({ type: "powerOff" }))).code).toBe("done");
      expect(panel.running).toBe(false);
    });

    test.each([0, 500])(
      "is undone by a preset %d ms later",
      async (afterMs) => {
        const { lan, panel, app, run } = await switchedOff(afterMs);
        expect((await finish(run(PRESET))).code).toBe("done");
        await wait(20_000);
        expect(panel).toMatchObject({ power: "on", values: LESSON });
        expect(app.state).toMatchObject({
          status: "connected",
          values: truthOf(panel),
        });
        expect(app.failures).toEqual([]);
        expect(lan.datagrams.length).toBeLessThanOrEqual(3);
      },
    );
  },
);

test("a monitor that vanishes with neither a reply nor a close has left the network", async () => {
  const { panel, run } = room({ faults: { ignore: ["00 0"] } });
  const running = run({ type: "powerOff" });
  await wait(1600);
  panel.change({ power: "eco" });
  expect((await finish(running)).code).toBe("done");
});
