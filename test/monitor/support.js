import MonitorLink from "@/src/monitor/link/MonitorLink";
import { CONTROL_KEYS } from "@/constants/params";
import PanelRegistry from "@/src/monitor/PanelRegistry";
import Session from "@/src/monitor/session/Session";
import { NO_SESSION } from "@/src/monitor/session/sessionState";
import { runAction } from "@/src/monitor/tasks/runAction";

import { until, wait } from "./clock";
import FakeMonitorLink, { fakeMonitor } from "./FakeMonitorLink";
import Lan from "./Lan";

export const WAKE_OPTIONS = {
  prefs: { wolBroadcast: "255.255.255.255", wolPort: 9 },
  phone: { address: "192.168.1.117", netmask: "255.255.0.0" },
};

export const LESSON = {
  input: "hdmi2",
  volume: 35,
  mute: true,
  brightness: 90,
};
export const PRESET = { type: "preset", preset: { values: LESSON } };

// prettier-ignore
export const ALL_BUT_POWER = [12, 13, 21, 80, 81, 120, 121, 123, 125, 126, 127, 128, 139, 356, 363, 555];

// prettier-ignore
const READABLE = [
  "input", "volume", "mute", "brightness", "videoMute",
  "contrast", "pictureMode", "colorTemp", "aspect", "soundMode",
];
const ASPECTS = { "4:3": "4x3", "16:9": "16x9", pixel: "pixelForPixel" };
const QUERY = /^~\d\d(12\d|139|15[01]|108|35[36]|363|555) /;

const bugs = [];
const failTest = (error) => bugs.push(error.stack);
afterEach(() => expect(bugs.splice(0)).toEqual([]));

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

const isQuery = (line) => QUERY.test(line);

/** The lines that a panel, or a FakeMonitorLink's monitor, got to change something. */
export const changesOf = ({ lines }) => lines.filter((line) => !isQuery(line));

/** A session, not yet open, with a record of all that it has emitted. */
export function follow(registry, monitor) {
  const session = new Session(registry, monitor);
  const app = {
    state: NO_SESSION,
    states: [],
    statuses: [],
    failures: [],
    macs: [],
  };
  session.on("failure", (code) => app.failures.push(code));
  registry.on("mac", (_monitor, mac) => app.macs.push(mac));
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
export function tasksFor(registry, monitor) {
  const progress = [];
  const controller = new AbortController();
  async function run(action) {
    const [result] = await runAction(registry, [monitor], action, {
      ...WAKE_OPTIONS,
      signal: controller.signal,
      onProgress: (_monitor, step) => progress.push(step),
    });
    return result;
  }
  return { run, progress, cancel: () => controller.abort() };
}

/** The real links and registry on an empty network. */
export function school() {
  const lan = new Lan();
  const registry = new PanelRegistry(() => new MonitorLink(lan));
  const paced = [];
  registry.on("bug", failTest);
  registry.on("paced", (endpoint) => paced.push(endpoint));
  return { lan, registry, paced };
}

/** One panel made from `options`, and a session for it. `saved` changes the app's record. */
export function room({ saved, ...options } = {}) {
  const { lan, registry, paced } = school();
  const panel = lan.add(options);
  const monitor = recordOf(panel, saved);
  return {
    ...{ lan, registry, paced, panel, monitor },
    ...follow(registry, monitor),
    ...tasksFor(registry, monitor),
  };
}

/** A room whose session has had `afterMs` to settle, with `watch` on the screen. */
export async function openRoom({ watch = [], afterMs = 600, ...options } = {}) {
  const opened = room(options);
  opened.session.watch(watch);
  opened.session.open();
  await wait(afterMs);
  return opened;
}

/** A room that has had Control on the screen for a while. */
export const settled = (options) =>
  openRoom({ watch: CONTROL_KEYS, afterMs: 5000, ...options });

/** A session over FakeMonitorLinks that has had time to connect, or to fail. */
export async function openFake({ mac = "AA:BB:CC:DD:EE:FF", ...options } = {}) {
  const fake = fakeMonitor(options);
  const registry = new PanelRegistry(() => new FakeMonitorLink(fake));
  registry.on("bug", failTest);
  const monitor = recordOf({
    host: "192.168.1.40",
    port: 23,
    deviceId: 0,
    mac,
  });
  const { session, app } = follow(registry, monitor);
  session.open();
  await wait(3500);
  return { fake, session, app, ...tasksFor(registry, monitor) };
}

/** The commands that a panel gets in the next `ms`. */
export async function commandsWithin(ms, { commands }) {
  const before = commands.length;
  await wait(ms);
  return commands.slice(before);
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
