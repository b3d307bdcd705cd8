import { commandLogOf } from "@/src/store/commandLog";
import { checkAll, runOnGroup } from "@/src/store/groupStore";
import { setValue } from "@/src/store/sessionStore";
import { startTask } from "@/src/store/taskStore";

import { times } from "../monitor/building";
import { finish, until, wait } from "../monitor/clock";
import { PRESET, whenSent } from "../monitor/support";
import RunningApp from "./RunningApp";

const OFF = { type: "powerOff" };
const RESTART = { type: "restart" };

test.each([20, 150])(
  "a copy of a reply that lands on the next socket %d ms later is not taken for standby",
  (duplicateMs) =>
    RunningApp.with(
      [{ faults: { duplicate: true, duplicateMs, lateReplies: true } }],
      async (app, panel) => {
        await finish(checkAll());
        expect([await app.runOnAll(OFF), panel.running]).toEqual([
          ["done"],
          false,
        ]);
      },
    ),
);

test("nor is a reply that was meant for the app before it restarted", () =>
  RunningApp.with([{ faults: { lateReplies: true } }], async (app, panel) => {
    await app.open();
    await until(
      () => panel.lines.at(-1) === "~00356 1" && !panel.commands.at(-1).reply,
    );
    await app.restart();
    expect([await app.runOnAll(OFF), panel.running]).toEqual([["done"], false]);
  }));

test.each([63, 64])("On just after Off wakes all of %d", (count) =>
  RunningApp.with(times(count), async (app) => {
    await app.runOnAll(OFF);
    await wait(4000);
    expect(await app.runOnAll({ type: "powerOn" })).toEqual(
      times(count, "done"),
    );
  }),
);

test.each([
  "ENETUNREACH (Network is unreachable)",
  "EMFILE (Too many open files)",
])(
  "a connect that fails with %s does not show that a panel is off",
  (message) =>
    RunningApp.with([{ faults: { dropOn: ["00 0"] } }], async (app, panel) => {
      whenSent(panel, "~0000 0", () => (app.lan.connectError = message));
      expect(await app.runOnAll(OFF)).toEqual(["notConfirmed: noSocket"]);
    }),
);

test("an address that leaves the network does not show that a panel behind it is off", () =>
  RunningApp.with(
    [
      { faults: { shutdownMs: 10_000 } },
      { chained: true, faults: { noEffect: ["00"] } },
    ],
    async (app) => {
      expect((await app.runOnAll(OFF))[1]).toBe("notConfirmed: unreachable");
      expect(app.finding(1).status).toBe("noAnswer");
    },
  ));

test("Power Off during a restart waits for its end, and the panel stays off", () =>
  RunningApp.with(
    [{ bootMs: 10_000, faults: { shutdownMs: 10_000 } }],
    async (app, panel) => {
      await app.runOnAll(RESTART);
      expect(await app.runOnAll(OFF)).toEqual(["done"]);
      await wait(30_000);
      expect(panel.running).toBe(false);
    },
  ));

test("a panel that never returns from a restart was not switched off", () =>
  RunningApp.with([{ bootMs: 1_000_000 }], async (app) => {
    await app.runOnAll(RESTART);
    await wait(100_000);
    await finish(checkAll());
    expect(app.finding().status).toBe("noAnswer");
  }));

test("a second Power Off gets 30 s of its own", () =>
  RunningApp.with([{ faults: { noEffect: ["00"] } }], async (app, panel) => {
    runOnGroup(OFF, app.ids);
    await wait(25_000);
    panel.setFaults({ noEffect: [], shutdownMs: 20_000 });
    expect(await app.runOnAll(OFF)).toEqual(["done"]);
  }));

test("a tap that a preset overtakes is neither shown nor called a failure", () =>
  RunningApp.with([{ faults: { staleMs: 2000 } }], async (app) => {
    await app.open();
    setValue("volume", 60);
    await finish(startTask(PRESET));
    expect(app.control.values.volume).toBe(35);
    await wait(10_000);
    expect(app.notices).toEqual(["presets.done"]);
  }));

test("a write that throws costs one socket, and is logged with its cause", () =>
  RunningApp.with([{}], async (app, panel) => {
    await app.open();
    const [socket] = app.lan.sockets;
    socket.write = () => {
      throw new Error("Socket is closed.");
    };
    panel.change({ volume: 77 });
    await wait(3000);
    expect(app.control.values.volume).toBe(77);
    expect(commandLogOf(app.monitor())).toContain("dropped: Socket is closed.");
  }));

test("the log has lines that were not understood, and why an action failed", () =>
  RunningApp.with(
    [{ faults: { banner: true, noEffect: ["00"] } }],
    async (app) => {
      await app.runOnAll(OFF);
      expect(commandLogOf(app.monitor())).toMatch(
        /unasked > Welcome to[^]*! powerOff > notApplied/,
      );
    },
  ));
