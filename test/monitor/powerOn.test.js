import { finish, until, wait } from "./clock";
import {
  changesOf,
  expectNothingLeft,
  openRoom,
  room,
  settled,
  truthOf,
  whenSent,
} from "./support";

const POWER_ON = { type: "powerOn" };

describe("Power On", () => {
  test.each([
    ["on", [], 0],
    ["sleep", ["~0013 0"], 0],
    ["standby", ["~0000 1"], 0],
    ["eco", [], 3],
  ])("from %s sends %j and %d packets", async (power, lines, packets) => {
    const { lan, panel, app, run } = await settled({ power, bootMs: 7000 });
    expect((await finish(run(POWER_ON))).code).toBe(
      power === "on" ? "alreadyOn" : "done",
    );
    expect(panel.power).toBe("on");
    expect(changesOf(panel)).toEqual(lines);
    expect(lan.datagrams).toHaveLength(packets);
    await wait(1000);
    expect(app.state).toMatchObject({
      status: "connected",
      lastError: null,
      values: truthOf(panel),
    });
    expect(panel.connections.total).toBe(1);
  });

  test("decides from a fresh read, not from what is shown", async () => {
    const { panel, run } = await openRoom();
    panel.change({ power: "sleep" });
    await finish(run(POWER_ON));
    expect(changesOf(panel)).toEqual(["~0013 0"]);
  });

  test.each([
    ["sleep", "~0013 0"],
    ["standby", "~0000 1"],
  ])("finishes a wake that ends in %s with %s", async (power, line) => {
    const { panel, run } = room({ power: "eco", bootMs: 60_000 });
    setTimeout(() => panel.change({ power }), 5000);
    expect((await finish(run(POWER_ON))).code).toBe("done");
    expect(changesOf(panel)).toEqual([line]);
  });

  test.each(["sleep", "standby"])("needs no MAC from %s", async (power) => {
    const { panel, run } = room({ power, saved: { mac: null } });
    expect((await finish(run(POWER_ON))).code).toBe("done");
    expect(panel.power).toBe("on");
  });

  test.each([
    [{ power: "eco" }, "noMac"],
    [{ faults: { silent: true } }, "silent"],
    [{ faults: { notMonitor: true } }, "notMonitor"],
  ])("with no MAC and %j fails at once as %s", async (options, code) => {
    const { lan, run } = room({ ...options, saved: { mac: null } });
    expect((await finish(run(POWER_ON))).code).toBe(code);
    expect(lan.dials).toHaveLength(code === "noMac" ? 1 : 2);
  });

  test.each([
    [{ staleMs: 100_000 }, "notReady"],
    [{ refuse: ["00 1"] }, "refused"],
  ])(
    "with %j keeps reading for 60 s, then fails as %s",
    async (faults, code) => {
      const { lan, run } = room({ power: "standby", faults });
      const outcome = await finish(run(POWER_ON));
      expect(outcome.code).toBe(code);
      expect(outcome.ms).toBeGreaterThanOrEqual(60_000);
      expect(outcome.ms).toBeLessThan(61_500);
      await expectNothingLeft(lan);
    },
  );

  test.each([{}, { mac: null }])(
    "with %j waits for a monitor that leaves the network to start",
    async (saved) => {
      const { panel, run } = await settled({
        power: "standby",
        bootMs: 10_000,
        saved,
      });
      whenSent(panel, "~0000 1", () => setTimeout(() => panel.restart()));
      expect((await finish(run(POWER_ON))).code).toBe("done");
      expect(panel.power).toBe("on");
    },
  );
});

describe("a wake", () => {
  test("is three 102-byte packets, 100 ms apart, to the monitor's wake address", async () => {
    const { lan, run } = room({
      power: "eco",
      saved: { wakeAddress: "192.168.7.255" },
    });
    await finish(run(POWER_ON));
    const packet = "ff".repeat(6) + "02005e100028".repeat(16);
    expect(
      lan.datagrams.map(({ bytes, address, port, at }) => [
        Buffer.from(bytes).toString("hex"),
        `${address}:${port}`,
        at - lan.datagrams[0].at,
      ]),
    ).toEqual([0, 100, 200].map((ms) => [packet, "192.168.7.255:9", ms]));
  });

  test.each([
    { power: "eco", bootMs: 100_000 },
    { faults: { refuseConnections: true } },
    { faults: { silent: true } },
    { faults: { dropOnConnect: true } },
  ])("makes 20 attempts 3 s apart by the clock with %j", async (options) => {
    const { lan, run, progress } = await openRoom({
      ...options,
      afterMs: 5000,
    });
    lan.dials.length = 0;
    const outcome = await finish(run(POWER_ON));
    expect(outcome.code).toBe("noWake");
    expect(outcome.ms).toBeCloseTo(60_000, -3);
    expect(lan.dials).toHaveLength(20);
    lan.dials.forEach(({ at }, index) => {
      expect(at - lan.dials[0].at).toBeCloseTo(index * 3000, -2);
      expect(progress[index]).toMatchObject({
        stage: "waking",
        attempt: index + 1,
      });
    });
    expect(lan.datagrams).toHaveLength(3);
    await expectNothingLeft(lan);
  });

  test.each([0, 150, 1000, 4000])(
    "cancelled after %d ms leaves nothing behind",
    async (ms) => {
      const { lan, run, cancel } = room({ power: "eco", bootMs: 100_000 });
      setTimeout(cancel, ms);
      const outcome = await finish(run(POWER_ON));
      expect(outcome.code).toBe("cancelled");
      expect(outcome.ms).toBeLessThan(ms + 250);
      await expectNothingLeft(lan);
    },
  );

  test("is sent after the first attempt if the phone would not send it before", async () => {
    const { lan, run } = room({ power: "eco" });
    lan.udpWorks = false;
    const running = run(POWER_ON);
    await until(() => lan.dials.length === 1);
    lan.udpWorks = true;
    expect((await finish(running)).code).toBe("done");
    expect(lan.datagrams).toHaveLength(3);
  });

  test("that cannot be sent says so, and does not spoil the next", async () => {
    const { lan, run } = room({ power: "eco" });
    const broken = jest
      .spyOn(lan.udp, "createSocket")
      .mockImplementation(() => {
        throw new Error("No sockets left");
      });
    expect((await finish(run(POWER_ON))).code).toBe("wakeNotSent");
    broken.mockRestore();
    expect((await finish(run(POWER_ON))).code).toBe("done");
  });
});
