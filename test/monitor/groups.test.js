import { setMaxListeners } from "node:events";

import { runOnMany } from "@/src/monitor/tasks/runAction";

import { finish, until, wait } from "./clock";
import {
  changesOf,
  expectNothingLeft,
  follow,
  PREFS,
  recordOf,
  school,
} from "./support";

const DEAD = { power: "eco", bootMs: 1_000_000 };
const times = (count, options = {}) => Array(count).fill(options);

/** A panel for each of `rooms`. `run` gives each one's `code`, `value` and time in `ms`. */
function building(rooms) {
  const { lan, switchboard } = school();
  const controller = new AbortController();
  setMaxListeners(rooms.length, controller.signal);
  const monitors = rooms.map(({ saved, ...options }, index) => {
    const host = `192.168.${1 + Math.floor(index / 200)}.${1 + (index % 200)}`;
    return recordOf(lan.add({ host, ...options }), saved);
  });
  async function start(action) {
    const startedAt = Date.now();
    const results = [];
    await runOnMany(switchboard, monitors, action, {
      prefs: PREFS,
      signal: controller.signal,
      onResult(monitor, { value, error }) {
        const code = error ? error.code : "done";
        results[monitors.indexOf(monitor)] = {
          code,
          value,
          ms: Date.now() - startedAt,
        };
      },
    });
    return results;
  }
  const run = async (action) => (await finish(start(action))).value;
  return {
    lan,
    switchboard,
    monitors,
    start,
    run,
    cancel: () => controller.abort(),
  };
}

const codesOf = (results) => results.map(({ code }) => code);
const slowest = (results) => Math.max(...results.map(({ ms }) => ms));

test("a check tells the four states apart, and changes nothing", async () => {
  const { lan, run } = building([
    { values: { input: "vga" } },
    { power: "sleep" },
    { power: "standby", faults: { inStandby: "hang" } },
    DEAD,
  ]);
  expect(await run({ type: "check" })).toMatchObject([
    { value: { state: "on", input: "vga" } },
    { value: { state: "asleep" } },
    { value: { state: "standby" } },
    { code: "unreachable" },
  ]);
  expect([...lan.panels.flatMap(changesOf), ...lan.datagrams]).toEqual([]);
  await expectNothingLeft(lan);
});

test.each([
  [{ type: "check" }, "done"],
  [{ type: "powerOff" }, "done"],
  [{ type: "input", input: "vga" }, "standby"],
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
      "stranger",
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

test.each([
  [50, 10, 3600],
  [500, 100, 15_000],
])(
  "%d monitors and then %d dead ones, the worst order, take under %d ms",
  async (live, dead, limitMs) => {
    const { run } = building([...times(live), ...times(dead, DEAD)]);
    expect(slowest(await run({ type: "check" }))).toBeLessThan(limitMs);
  },
);

test("32 sockets are the most, and Control waits for none of them", async () => {
  const { lan, switchboard, start } = building([
    ...times(40, DEAD),
    ...times(60),
  ]);
  const running = start({ type: "check" });
  await wait(100);
  const { session, app } = follow(
    switchboard,
    recordOf(lan.add({ host: "192.168.9.9" })),
  );
  session.open();
  expect(await until(() => app.state.status === "connected")).toBeLessThan(50);
  await finish(running);
  expect(lan.peakSockets).toBe(32);
});

test("the active monitor keeps its one socket, and shows what the run did", async () => {
  const { lan, switchboard, monitors, run } = building(
    times(3, { faults: { singleClient: true } }),
  );
  const { session, app } = follow(switchboard, monitors[0]);
  session.open();
  await wait(500);
  expect(codesOf(await run({ type: "input", input: "vga" }))).toEqual(
    times(3, "done"),
  );
  expect(app.state.values.input).toBe("vga");
  expect(lan.panels.map(({ connections }) => connections)).toMatchObject([
    { open: 1, total: 1 },
    ...times(2, { open: 0, total: 1 }),
  ]);
});

test("Power On sends every packet first, over one socket", async () => {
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
  expect(lan.datagrams.at(-1).at).toBeLessThan(lan.dials[0].at);
  expect(lan.udpSockets.total).toBe(1);
  await expectNothingLeft(lan);
});

test("Power On has one 60 s deadline, however many wait for a turn", async () => {
  const neverReady = { power: "standby", faults: { staleMs: 1_000_000 } };
  const { lan, run } = building([
    ...times(100, DEAD),
    neverReady,
    { power: "eco" },
  ]);
  const results = await run({ type: "powerOn" });
  expect(codesOf(results)).toEqual([
    ...times(100, "noWake"),
    "notReady",
    "done",
  ]);
  expect(slowest(results)).toBeCloseTo(60_400, -3);
  expect(lan.peakSockets).toBeLessThan(32);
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

test("Cancel stops at once, and dials none that were waiting", async () => {
  const { lan, run, cancel } = building(times(100));
  setTimeout(cancel, 120);
  const results = await run({ type: "powerOff" });
  expect(codesOf(results)).toEqual([
    ...times(31, "done"),
    ...times(69, "cancelled"),
  ]);
  expect(slowest(results)).toBe(120);
  await expectNothingLeft(lan);
  expect(lan.dials).toHaveLength(62);
  expect(lan.panels.filter(({ running }) => running)).toHaveLength(69);
});
