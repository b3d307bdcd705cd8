const MAIN = "Main building";
const SCIENCE = "Science block";

/** The default school, with a panel in each of the four power states. */
export const ROOMS = [
  {
    name: "Room 2",
    group: MAIN,
    host: "192.168.1.38",
    power: "sleep",
    values: { input: "android" },
  },
  { name: "Room 4", group: MAIN, host: "192.168.1.40", power: "on" },
  { name: "Room 10", group: MAIN, host: "192.168.1.46", power: "standby" },
  { name: "Library", group: MAIN, host: "192.168.1.52", power: "eco" },
  {
    name: "Lab 1",
    group: SCIENCE,
    host: "192.168.1.61",
    power: "on",
    values: { input: "ops", volume: 45, standbyMode: "active" },
  },
  {
    name: "Lab 2",
    group: SCIENCE,
    host: "192.168.1.62",
    power: "on",
    values: { input: "usbC", volume: 10, mute: true },
  },
];
