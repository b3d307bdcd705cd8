import { building, DEAD, times } from "./building";
import { finish, until, wait } from "./clock";
import { changesOf, expectNothingLeft, follow, recordOf } from "./support";

const SWITCH_TO_VGA = { type: "set", key: "input", value: "vga" };

const codesOf = (results) => results.map(({ code }) => code);
const slowest = (results) => Math.max(...results.map(({ ms }) => ms));

test("a check tells the four states apart, and changes nothing", async () => {
  const { lan, run, findings } = building([
    { values: { input: "vga" } },
    { power: "sleep" },
    { power: "standby", faults: { inStandby: "hang" } },
    DEAD,
  ]);
  await run({ type: "check" });
  expect(findings).toMatchObject([
    { status: "on", input: "vga", standbyMode: "eco" },
    { status: "asleep" },
    { status: "standby" },
    { status: "noAnswer" },
  ]);
  expect([...lan.panels.flatMap(changesOf), ...lan.datagrams]).toEqual([]);
  await expectNothingLeft(lan);
});

test.each([
  [{ type: "check" }, "done"],
  [{ type: "powerOff" }, "alreadyOff"],
  [SWITCH_TO_VGA, "standby"],
  [{ type: "message", text: "Hello" }, "standby"],
])(
  "%j never calls no answer done, and skips another panel",
  async (action, inStandby) => {
    const { lan, run } = building([
      { saved: { mac: "AA:BB:CC:DD:EE:FF" } },
      { power: "standby" },
      DEAD,
      { faults: { silent: true } },
      { faults: { dropOnConnect: true } },
      { faults: { refuseConnections: true } },
      { faults: { notMonitor: true } },
    ]);
    expect(codesOf(await run(action))).toEqual([
      "otherPanel",
      inStandby,
      "unreachable",
      "silent",
      "dropped",
      "blocked",
      "notMonitor",
    ]);
    expect(lan.panels.flatMap(changesOf)).toEqual([]);
    await expectNothingLeft(lan);
  },
);

test.each(["check", "powerOff"])(
  "ten dead monitors delay no other's %s",
  async (type) => {
    const { run } = building([...times(10, DEAD), ...times(50)]);
    const results = await run({ type });
    expect(codesOf(results)).toEqual([
      ...times(10, "unreachable"),
      ...times(50, "done"),
    ]);
    expect(slowest(results.slice(10))).toBeLessThan(1000);
    expect(slowest(results)).toBeLessThan(3600);
  },
);

describe.each(["check", "powerOff"])("a %s", (type) => {
  test.each([
    [50, 10, 1000, 3600],
    [500, 100, 3000, 8500],
    [60, 540, 5000, 32_000],
  ])(
    "of %d monitors behind %d dead ones takes under %d ms, and %d ms in all",
    async (live, dead, liveMs, allMs) => {
      const { lan, run } = building([...times(dead, DEAD), ...times(live)]);
      const results = await run({ type });
      expect(codesOf(results)).toEqual([
        ...times(dead, "unreachable"),
        ...times(live, "done"),
      ]);
      expect(slowest(results.slice(dead))).toBeLessThan(liveMs);
      expect(slowest(results)).toBeLessThan(allMs);
      expect(lan.peakSockets).toBeLessThan(64);
    },
  );

  test("still reaches monitors that are too slow for the short first try", async () => {
    const { lan, run } = building(times(100));
    lan.connectMs = 2000;
    expect(codesOf(await run({ type }))).toEqual(times(100, "done"));
  });
});

test("64 sockets are the most, and Control waits for none of them", async () => {
  const { lan, registry, start } = building([...times(80, DEAD), ...times(60)]);
  const running = start({ type: "check" });
  await wait(100);
  const { session, app } = follow(
    registry,
    recordOf(lan.add({ host: "192.168.9.9" })),
  );
  session.open();
  expect(await until(() => app.state.status === "connected")).toBeLessThan(50);
  await finish(running);
  expect(lan.peakSockets).toBe(64);
});

test("the active monitor keeps its one socket, and shows what the run did", async () => {
  const { lan, registry, monitors, run } = building(
    times(3, { faults: { singleClient: true } }),
  );
  const { session, app } = follow(registry, monitors[0]);
  session.open();
  await wait(500);
  expect(codesOf(await run(SWITCH_TO_VGA))).toEqual(times(3, "done"));
  expect(app.state.values.input).toBe("vga");
  expect(lan.panels.map(({ connections }) => connections)).toMatchObject([
    { open: 1, total: 1 },
    ...times(2, { open: 0, total: 1 }),
  ]);
});

test("Power On sends every packet before it looks for any that it wakes, over one socket", async () => {
  const { lan, run } = building([
    { power: "standby", saved: { mac: null } },
    { power: "sleep" },
    ...times(58, { power: "eco", bootMs: 7000 }),
  ]);
  const results = await run({ type: "powerOn" });
  expect(codesOf(results)).toEqual(times(60, "done"));
  expect(lan.panels.map(({ power }) => power)).toEqual(times(60, "on"));
  expect(slowest(results)).toBeLessThan(11_000);
  expect(lan.datagrams).toHaveLength(59 * 3);
  expect(lan.datagrams.at(-1).at).toBeLessThan(lan.dials[1].at);
  expect(lan.udpSockets.total).toBe(1);
  await expectNothingLeft(lan);
});

test("Power On gives each of 600 its full try, however long it waits for a turn", async () => {
  const neverReady = { power: "standby", faults: { noEffect: ["00 1"] } };
  const { lan, run } = building([
    ...times(100, DEAD),
    neverReady,
    ...times(499, { power: "eco", bootMs: 56_000 }),
  ]);
  const results = await run({ type: "powerOn" });
  expect(codesOf(results)).toEqual([
    ...times(100, "noWake"),
    "notReady",
    ...times(499, "done"),
  ]);
  expect(slowest(results)).toBeLessThan(75_000);
  expect(lan.peakSockets).toBeLessThan(64);
  await expectNothingLeft(lan);
});

test("Power On right after Power Off wakes those that were slow to go", async () => {
  const { lan, run } = building([
    { faults: { staleMs: 3000 } },
    { faults: { staleMs: 3000 }, values: { standbyMode: "active" } },
    {},
  ]);
  await run({ type: "powerOff" });
  expect(codesOf(await run({ type: "powerOn" }))).toEqual(times(3, "done"));
  await wait(10_000);
  expect(lan.panels.map(({ power }) => power)).toEqual(times(3, "on"));
});

test("a preset reaches monitors in all four states", async () => {
  const { lan, run } = building(
    ["on", "sleep", "standby", "eco"].map((power) => ({ power })),
  );
  const values = { input: "vga", volume: 35 };
  expect(codesOf(await run({ type: "preset", preset: { values } }))).toEqual(
    times(4, "done"),
  );
  expect(lan.panels).toMatchObject(times(4, { power: "on", values }));
});

test.each([10, 70, 100, 170])(
  "Cancel after %d ms stops at once, and calls only untouched monitors not reached",
  async (ms) => {
    const { lan, run, cancel } = building(times(200));
    setTimeout(cancel, ms);
    const results = await run({ type: "powerOff" });
    expect(slowest(results)).toBe(ms);
    const dials = lan.dials.length;
    await expectNothingLeft(lan);
    expect(lan.dials).toHaveLength(dials);
    lan.panels.forEach(({ running }, index) =>
      expect(running ? ["notReached"] : ["done", "notConfirmed"]).toContain(
        results[index].outcome,
      ),
    );
  },
);
