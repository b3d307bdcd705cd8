import MonitorLink from "@/src/monitor/link/MonitorLink";
import Session, { NO_SESSION } from "@/src/monitor/session/Session";
import Switchboard from "@/src/monitor/Switchboard";
import { runOnOne } from "@/src/monitor/tasks/runAction";

import Lan from "./Lan";

export const PREFS = { wolBroadcast: "255.255.255.255", wolPort: 9 };

// prettier-ignore
const READABLE = [
  "input", "volume", "mute", "brightness", "videoMute",
  "contrast", "pictureMode", "colorTemp", "aspect", "soundMode",
];
const ASPECTS = { "4:3": "4x3", "16:9": "16x9", pixel: "pixelForPixel" };
const QUERY = /^~\d\d(12\d|139|15[01]|108|35[36]|363|555) /;

const { setImmediate: realSetImmediate } = jest.requireActual("node:timers");
const promisesSettled = () => new Promise(realSetImmediate);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Moves the clock. Jest's own asynchronous version spends a real millisecond on each timer. */
export async function wait(ms) {
  let over = false;
  setTimeout(() => (over = true), ms);
  await promisesSettled();
  while (!over) {
    jest.advanceTimersToNextTimer();
    await promisesSettled();
  }
}

/** Moves the clock until the condition holds, and gives the time that took. */
export async function until(condition, limitMs = 130_000) {
  const startedAt = Date.now();
  await promisesSettled();
  while (!condition()) {
    if (jest.getTimerCount() === 0 || Date.now() - startedAt > limitMs)
      throw new Error(`Never came true: ${condition}`);
    jest.advanceTimersToNextTimer();
    await promisesSettled();
  }
  return Date.now() - startedAt;
}

/** Moves the clock until the promise settles. `code` is "done", or the error's. */
export async function finish(promise) {
  let outcome;
  promise.then(
    (value) => (outcome = { code: "done", value }),
    (error) => (outcome = { code: error.code ?? error, error }),
  );
  const ms = await until(() => outcome);
  return { ...outcome, ms };
}

/** What the app saves of a panel. */
export const recordOf = ({ host, port, mac, deviceId }, changes) => ({
  ...{ id: host, host, port, mac, deviceId },
  ...{ paced: false, wakeAddress: null, inputs: {} },
  ...changes,
});

/** The eleven readable values that the app should show for a panel. */
export function truthOf({ running, values }) {
  const actual = { ...values, aspect: ASPECTS[values.aspect] };
  return Object.fromEntries([
    ["power", running ? "on" : "off"],
    ...READABLE.map((key) => [key, running ? actual[key] : null]),
  ]);
}

export const isQuery = (line) => QUERY.test(line);

/** The lines that a panel, or a FakeMonitorLink's monitor, got to change something. */
export const changesOf = ({ lines }) => lines.filter((line) => !isQuery(line));

/** A session, not yet open, with a record of all that it has emitted. */
export function follow(switchboard, monitor) {
  const session = new Session(switchboard, monitor);
  const app = {
    state: NO_SESSION,
    states: [],
    statuses: [],
    failures: [],
    macs: [],
  };
  session.on("failure", (code) => app.failures.push(code));
  session.on("mac", (mac) => app.macs.push(mac));
  session.on("change", (state) => {
    if (state.status !== app.state.status) app.statuses.push(state.status);
    app.state = state;
    app.states.push(state);
  });
  /** Each value in turn that has been shown for a parameter. */
  app.shown = (key) =>
    app.states
      .map(({ values }) => values[key])
      .filter((value, index, all) => value !== (all[index - 1] ?? null));
  return { session, app };
}

/** Gives `run(action)`, its `progress` so far, and `cancel`. */
export function tasksFor(switchboard, monitor) {
  const progress = [];
  const controller = new AbortController();
  const run = (action) =>
    runOnOne(switchboard, monitor, action, {
      prefs: PREFS,
      signal: controller.signal,
      onProgress: (step) => progress.push(step),
    });
  return { run, progress, cancel: () => controller.abort() };
}

/** The real links and switchboard on an empty network. */
export function school() {
  const lan = new Lan();
  const switchboard = new Switchboard(() => new MonitorLink(lan));
  const paced = [];
  switchboard.on("paced", (endpoint) => paced.push(endpoint));
  return { lan, switchboard, paced };
}

/** One panel made from `options`, and a session for it. `saved` changes the app's record. */
export function room({ saved, ...options } = {}) {
  const { lan, switchboard, paced } = school();
  const panel = lan.add(options);
  const monitor = recordOf(panel, saved);
  return {
    ...{ lan, switchboard, paced, panel, monitor },
    ...follow(switchboard, monitor),
    ...tasksFor(switchboard, monitor),
  };
}

/** A room whose session has had `afterMs` to settle, with `watch` on the screen. */
export async function openRoom({ watch = [], afterMs = 600, ...options } = {}) {
  const opened = room(options);
  opened.session.reading.watch(watch);
  opened.session.open();
  await wait(afterMs);
  return opened;
}

/** Gives a panel faults for a while. */
export function forAWhile(panel, ms, faults) {
  const before = panel.faults;
  panel.setFaults(faults);
  setTimeout(() => panel.setFaults(before), ms);
}

/** Calls `react` as the panel gets each of these lines, before it replies. */
export function whenSent(panel, line, react) {
  panel.on("command", (command) => command.line === line && react());
}

/** Expects no socket and no timer, once connects that were abandoned have had their time. */
export async function expectNothingLeft(lan) {
  await wait(lan.sockets.size > 0 ? 10 : 0);
  for (const panel of lan.panels) expect(panel.connections.open).toBe(0);
  await until(() => lan.sockets.size === 0, 3000);
  for (const panel of lan.panels) panel.stop();
  await wait(10);
  expect(lan.udpSockets.open).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
}
