import { checkAll } from "@/src/store/groupStore";
import { runOnOne } from "@/src/store/longWork";
import { reconnect, setValue } from "@/src/store/sessionStore";

import { finish, until, wait } from "../monitor/clock";
import { changesOf, forAWhile, truthOf, whenSent } from "../monitor/support";
import RunningApp from "./RunningApp";
import shownDuring from "./shownDuring";

const OTHER_MAC = "AA:BB:CC:DD:EE:00";

const untilConnected = (app) => until(() => app.control.status === "connected");

describe.each([0, 1300, 2900, 4700, 200_000])("with no tap, %d ms on", (ms) => {
  const connectsWithin = (limitMs, room, end) =>
    RunningApp.with([room], async (app, panel) => {
      const other = room.held && panel.accept({ write() {}, close() {} });
      await app.open(0, 4000);
      const statuses = await shownDuring(
        ({ status }) => status,
        () => wait(ms),
      );
      expect(statuses).toEqual(["disconnected"]);
      end(panel, other);
      expect(await untilConnected(app)).toBeLessThan(limitMs);
      await wait(1000);
      expect(app.control.values).toMatchObject(truthOf(panel));
    });

  test("a panel that is started by hand connects within 6 s", () =>
    connectsWithin(6000, { power: "eco" }, (panel) =>
      panel.change({ power: "on" }),
    ));

  test("one that another controller lets go of connects within 6 s", () =>
    connectsWithin(
      6000,
      { held: true, faults: { singleClient: true } },
      (_panel, other) => other.close(),
    ));

  test.each(["silent", "dropOnConnect", "notMonitor", "flood"])(
    "one whose fault %s ends connects within 35 s",
    (fault) =>
      connectsWithin(35_000, { faults: { [fault]: true } }, (panel) =>
        panel.clearFaults(),
      ),
  );
});

test("looks at a device that takes the connection and fails come 5, 10, 20, then 30 s apart", () =>
  RunningApp.with([{ faults: { dropOnConnect: true } }], async (app) => {
    await app.open(0, 100_000);
    const times = app.lan.dials.map(({ at }) => at - app.lan.dials[0].at);
    expect(times.map((ms) => Math.round(ms / 1000))).toEqual([
      0, 0, 5, 15, 35, 65, 95,
    ]);
  }));

test("after a failure in mid-read, Control's values are read before those that nobody sees", () =>
  RunningApp.with([{}], async (app, panel) => {
    let failures = 1;
    whenSent(panel, "~00125 1", () => {
      if (failures-- > 0) forAWhile(panel, 6000, { silent: true });
    });
    await app.open(0, 5000);
    expect(app.control.values.input).toBeNull();
    await until(() => app.control.values.input !== null);
    expect(app.control.values.contrast).toBeNull();
  }));

test("Wi-Fi that returns before it carries traffic connects within 6 s of that", () =>
  RunningApp.with([{}], async (app) => {
    await app.open();
    app.setNetwork({ local: false });
    await wait(5000);
    app.setNetwork({ local: true, connectMs: 4000 });
    await wait(4000);
    app.lan.connectMs = 1;
    expect(await untilConnected(app)).toBeLessThan(6000);
  }));

test("a new address of the phone gets a new socket at once", () =>
  RunningApp.with([{}], async (app, panel) => {
    await app.open();
    app.setNetwork({ address: "192.168.1.118" });
    await wait(600);
    expect(panel.connections).toMatchObject({ open: 1, total: 2 });
    expect(app.control.status).toBe("connected");
  }));

test("another phone that takes the panel back each time is left in peace", () =>
  RunningApp.with([{ faults: { newestClient: true } }], async (app, panel) => {
    let timer;
    const takeOver = () =>
      panel.accept({
        write() {},
        close: () => (timer = setTimeout(takeOver, 300)),
      });
    await app.open();
    takeOver();
    await wait(300_000);
    expect(app.lan.dials.length).toBeLessThan(18);
    panel.dropConnections();
    clearTimeout(timer);
  }));

test.each([{}, { unannounced: true }, { shutdownMs: 10_000 }])(
  "Restart with %j reads Restarting, then connects by itself",
  (faults) =>
    RunningApp.with([{ bootMs: 25_000, faults }], async (app) => {
      await app.open();
      const { signal } = new AbortController();
      const shown = await shownDuring(
        ({ panelStatus, lastError }) => lastError ?? panelStatus,
        async () => {
          await finish(
            runOnOne(app.monitor(), { type: "restart" }, { signal }),
          );
          await wait(42_000);
        },
      );
      expect(shown).toEqual(["on", "restarting", "on"]);
    }),
);

describe.each(
  Array.from({ length: 10 }, (_, index) => `192.168.1.${index + 1}`),
)("the panel at %s", (host) => {
  test.each([2, 10])(
    "that loses %d percent of its replies takes taps, and keeps full speed",
    (lossPercent) =>
      RunningApp.with(
        [{ host, faults: { lossPercent } }],
        async (app, panel) => {
          await app.open();
          for (let volume = 1; volume <= 6; volume += 1) {
            await wait(15_000);
            await untilConnected(app);
            setValue("volume", volume);
          }
          await until(() => panel.values.volume === 6, 10_000);
          panel.clearFaults();
          await wait(12_000);
          reconnect();
          expect(await until(() => app.control.values.soundMode)).toBeLessThan(
            1000,
          );
          expect(app.monitor().paced).toBe(false);
        },
      ),
  );
});

describe("a query that is missed twice", () => {
  test("is answered again within 35 s, and the pill stays green meanwhile", () =>
    RunningApp.with([{}], async (app, panel) => {
      await app.open();
      panel.setFaults({ ignore: [120] });
      await wait(8000);
      const shown = await shownDuring(
        ({ status, values }) => `${status} ${values.volume}`,
        async () => {
          await wait(100_000);
          panel.clearFaults();
          await wait(35_000);
        },
      );
      expect(shown).toEqual(["connected null", "connected 20"]);
    }));

  test("and was never answered is asked at waits that double", () =>
    RunningApp.with([{ faults: { ignore: [139] } }], async (app, panel) => {
      await app.open(0, 230_000);
      const asked = panel.commands.filter(({ opcode }) => opcode === "139");
      const waits = asked.slice(1).map(({ at }, index) => at - asked[index].at);
      expect(waits.map((ms) => Math.floor(ms / 10_000) * 10)).toEqual([
        0, 30, 60, 120,
      ]);
    }));

  test.each(["ignore", "refuse"])(
    "brings the guard back, if it was the MAC and met %s",
    (fault) =>
      RunningApp.with([{ saved: { mac: OTHER_MAC } }], async (app, panel) => {
        forAWhile(panel, 5000, { [fault]: [555] });
        await app.open(0, 40_000);
        expect(app.control.otherMac).toBe(panel.mac);
      }),
  );

  test("is asked afresh by each group run", () =>
    RunningApp.with(
      [{ saved: { mac: OTHER_MAC }, faults: { ignore: [555] } }],
      async (app, panel) => {
        await finish(checkAll());
        panel.clearFaults();
        expect(await app.runOnAll({ type: "powerOff" })).toEqual([
          "skipped: otherPanel",
        ]);
        expect(changesOf(panel)).toEqual([]);
      },
    ));
});

test.each([
  [1, true],
  [16, false],
])("after %d h in a pocket, Freeze shows %s", (hours, freeze) =>
  RunningApp.with([{}], async (app) => {
    await app.open();
    setValue("freeze", true);
    await wait(1000);
    app.background();
    jest.setSystemTime(Date.now() + hours * 3_600_000);
    app.foreground();
    await wait(1000);
    expect(app.control.values).toMatchObject({ power: "on", freeze });
  }),
);
