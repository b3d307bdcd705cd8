// The real index.js on a doubled phone, in a simulated school.
import "./hermes";

import { cleanupAsync, render } from "@testing-library/react-native";
import { createElement } from "react";
import { AppRegistry } from "react-native";

import { activity } from "../../native/doubles/activity";
import { camera } from "../../native/doubles/camera";
import { phone } from "../../native/doubles/phone";
import { system } from "../../native/doubles/system";
import { takeComplaints } from "./audit";
import { stopClock, tick } from "./clock";
import { display, PHONE } from "./display";
import { resetStores } from "./stores";
import { happen, heading, see, tap } from "./user";

import { School } from "@/dev/simulator/School.mjs";

export { eventually } from "./clock";
export { PHONE, TABLET } from "./display";
export * from "./user";
export { activity, camera, display, phone, system };

let Root;
let school;

beforeAll(() => {
  const register = jest.spyOn(AppRegistry, "registerComponent");
  require("@/index");
  Root = register.mock.calls.findLast(([name]) => name === "main")[1]();
  // Without Jest's cache, this compiles every library.
}, 600_000);

beforeEach(async () => {
  stopClock();
  school = await School.start();
  for (const each of school.panels) {
    phone.tcp.route(`${each.host}:${each.port}`, school.loopbackPort(each));
  }
  phone.udp.route("255.255.255.255:9", school.wakePort);
});

afterEach(async () => {
  await cleanupAsync();
  await tick();
  resetStores();
  await school.stop();
  jest.useRealTimers();
  expect(takeComplaints()).toEqual([]);
});

export const panel = (name) => school.panel(name);

/** Puts monitors into storage. A name stands for that room of the school. */
export function store(...entries) {
  const at = new Date().toISOString();
  const monitors = entries.map((entry) => {
    const { name, host, mac, group, lastUsedAt } =
      typeof entry === "string" ? panel(entry) : entry;
    const dates = { createdAt: at, updatedAt: at, lastUsedAt };
    return { id: name, name, host, mac, group, ...dates };
  });
  const activeMonitorId = monitors.find((each) => each.lastUsedAt)?.id;
  phone.storage.items
    .set("boardwand.monitors", JSON.stringify({ version: 1, monitors }))
    .set("boardwand.prefs", JSON.stringify({ version: 1, activeMonitorId }));
}

/** A room for `store` that was in use some minutes ago. The first such is the active one. */
export const used = (name, minutesAgo = 0) => ({
  ...panel(name),
  lastUsedAt: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
});

/** Starts an activity. As on Android, the JavaScript of earlier ones lives on. */
export async function launch({ link, window = PHONE } = {}) {
  display.resize(window);
  activity.create(link);
  render(createElement(Root));
  await heading(/./);
}

export async function destroyActivity() {
  await happen(activity.pause);
  activity.destroy();
  await cleanupAsync();
  await tick();
}

/** Opens a room from the list, and waits for its panel to answer. */
export async function openRoom(name) {
  await tap(new RegExp(`^${name} · `));
  await see("Connected");
  return panel(name);
}
