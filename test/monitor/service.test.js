import { testConnection } from "@/src/monitor/tasks/testConnection";

import { finish, wait } from "./clock";
import {
  changesOf,
  expectNothingLeft,
  openRoom,
  room,
  whenSent,
} from "./support";

const { signal } = new AbortController();

describe("Test connection", () => {
  const tryOut = ({ registry, monitor }, typed) =>
    finish(
      testConnection(
        registry,
        { ...monitor, port: 23, deviceId: 0, mac: null, ...typed },
        signal,
      ),
    );

  test("tells the MAC, model and standby mode, and changes nothing", async () => {
    const tried = room();
    expect((await tryOut(tried)).value).toEqual({
      ...{ port: 23, deviceId: 0, power: "on", otherPanel: false },
      ...{ mac: "02:00:5E:10:00:28", model: "SIM3652", standby: "eco" },
    });
    expect(changesOf(tried.panel)).toEqual([]);
    await expectNothingLeft(tried.lan);
  });

  test.each([
    { port: 4023, deviceId: 0 },
    { port: 23, deviceId: 1 },
    { port: 4023, deviceId: 1 },
  ])("finds a panel on %j", async (actual) => {
    const { value } = await tryOut(
      room({ ...actual, faults: { banner: true } }),
    );
    expect(value).toMatchObject({ ...actual, model: "SIM3652" });
  });

  test.each([
    [{ power: "eco" }, "unreachable"],
    [{ faults: { refuseConnections: true } }, "blocked"],
    [{ faults: { silent: true } }, "silent"],
    [{ faults: { notMonitor: true } }, "notMonitor"],
  ])("calls %j %s, and tries no other host", async (options, code) => {
    const tried = room(options);
    expect((await tryOut(tried)).code).toBe(code);
    expect(
      new Set(tried.lan.dials.map(({ host, port }) => `${host}:${port}`)),
    ).toEqual(new Set(["192.168.1.40:23", "192.168.1.40:4023"]));
    await expectNothingLeft(tried.lan);
  });

  test("asks a monitor in standby only for power", async () => {
    const tried = room({ power: "standby" });
    expect((await tryOut(tried)).value).toMatchObject({
      power: "off",
      mac: null,
      model: null,
    });
    expect([...new Set(tried.panel.lines)]).toEqual(["~00124 1"]);
  });

  test.each(["refuse", "ignore"])(
    "passes a monitor that would %s some questions",
    async (fault) => {
      const { value } = await tryOut(room({ faults: { [fault]: [151] } }));
      expect(value).toMatchObject({
        mac: "02:00:5E:10:00:28",
        model: null,
        standby: "eco",
      });
    },
  );

  test("shares the active monitor's socket", async () => {
    const active = await openRoom({ faults: { singleClient: true } });
    expect((await tryOut(active)).code).toBe("done");
    expect(active.panel.connections).toMatchObject({ open: 1, total: 1 });
  });

  test("with a wrong device ID does not end the active monitor's session", async () => {
    const active = await openRoom();
    expect((await tryOut(active, { deviceId: 5 })).code).toBe("silent");
    await wait(1000);
    expect(active.app.state.status).toBe("connected");
  });
});

describe("details", () => {
  async function detailsOf(options) {
    const { run, progress } = room(options);
    const { code } = await finish(run({ type: "details" }));
    return code === "done" ? progress.at(-1).facts : code;
  }

  test("are all read, but for one that the model lacks", async () => {
    expect(await detailsOf({ faults: { ignore: [353] } })).toEqual({
      ...{ model: "SIM3652", serial: null, firmware: "C01.07", hours: 1284 },
      ...{
        temperature: 41,
        resolution: "3840x2160",
        standby: "eco",
        dhcp: false,
      },
    });
  });

  test("are not read in standby, or from another panel", async () => {
    expect(await detailsOf({ power: "standby" })).toBe("standby");
    expect(await detailsOf({ saved: { mac: "AA:BB:CC:DD:EE:FF" } })).toBe(
      "otherPanel",
    );
  });
});

test.each([{}, { tooSoon: "ignore" }, { ignore: [555] }, { echo: true }])(
  "a message is shown once with %j",
  async (faults) => {
    const { panel, run } = room({ faults });
    expect(
      (await finish(run({ type: "message", text: "INFO0 > F" }))).code,
    ).toBe("accepted");
    expect(changesOf(panel)).toEqual(["~00210 INFO0 > F"]);
  },
);

test("Restart is sent once, and a close does not confirm it", async () => {
  const { panel, run } = room();
  whenSent(panel, "~0000 3", () => panel.dropConnections());
  expect((await finish(run({ type: "restart" }))).outcome).toBe("notConfirmed");
  expect(changesOf(panel)).toEqual(["~0000 3"]);
});

test("a close right behind a reply is not taken for the answer to Power Off", async () => {
  const { panel, run } = room({
    saved: { mac: null },
    faults: { closeAfter: 1 },
  });
  expect((await finish(run({ type: "powerOff" }))).code).toBe("dropped");
  expect(panel.power).toBe("on");
});
