import { PHONE_VIEWPORT } from "./chromium.mjs";

export const ALL_ROOMS = [
  "Room 2",
  "Room 4",
  "Room 10",
  "Library",
  "Lab 1",
  "Lab 2",
];

export const SIZES = {
  small: { width: 320, height: 568 },
  phone: PHONE_VIEWPORT,
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};

export const LESSON = {
  id: "lesson",
  name: "Start lesson",
  inputName: "Laptop",
  values: { input: "hdmi2", volume: 35, mute: false, brightness: 80 },
};

/** No simulated panel has it. */
export const OTHER_MAC = "02:AA:BB:CC:DD:EE";

export const minutesAgo = (minutes) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

const QUERY = /^~\d\d(108|12\d|139|149|15[01]|353|356|363|555) /;

/** The commands that a panel has had, without the queries. */
export const changesTo = (panel) =>
  panel.lines.filter((line) => !QUERY.test(line));
