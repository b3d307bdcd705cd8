import { openedBy, updateFromCard } from "@/src/utils/monitors/cards";
import { matchMonitor, otherWithSame } from "@/src/utils/monitors/matching";
import { MONITOR_DEFAULTS } from "@/src/utils/monitors/record";

const macOf = (number) => `02:00:5E:10:00:0${number}`;
const card = (name, address, mac, fields) => ({
  ...MONITOR_DEFAULTS,
  name,
  host: `10.0.0.${address}`,
  mac: mac && macOf(mac),
  ...fields,
});
const saved = (name, ...rest) => ({ id: name, ...card(name, ...rest) });

const LIST = [
  saved("Room 4", 4, 4),
  saved("Room 5", 5, 5),
  saved("Hall", 6, null),
];

test.each([
  ["all of a monitor's", card("Room 4", 4, 4), "Room 4"],
  ["its MAC alone", card("Old name", 9, 4), "Room 4"],
  ["its MAC and name, at another's address", card("Room 4", 5, 4), "Room 4"],
  ["its MAC and address, under another's name", card("Room 5", 4, 4), "Room 4"],
  ["its name and address", card("ROOM  4", 4, null), "Room 4"],
  ["its name and address, and an unknown MAC", card("Room 4", 4, 9), "Room 4"],
  ["its address alone", card("Room 9", 4, 9), undefined],
  ["the address of one that has no MAC", card("Room 9", 6, null), undefined],
  ["its name alone", card("Room 4", 9, null), undefined],
  [
    "its name and address, but another device ID",
    card("Hall", 6, null, { deviceId: 2 }),
    undefined,
  ],
  ["one's MAC and another's name", card("Room 5", 9, 4), undefined],
  ["one's MAC and another's name and address", card("Room 5", 5, 4), undefined],
])("a card with %s", (_, wanted, opens) => {
  expect(openedBy(wanted, LIST)?.name).toBe(opens);
});

test("a match names the monitors that have only the name or only the address", () => {
  expect(matchMonitor(card("Hall", 4, 9), LIST)).toEqual({
    same: null,
    namesake: LIST[2],
    neighbour: LIST[0],
  });
});

test("of two monitors with one MAC, the name decides, and then the address", () => {
  const list = [saved("A", 1, 1), saved("B", 2, 1)];
  expect(matchMonitor(card("B", 1, 1), list).same).toBe(list[1]);
  expect(matchMonitor(card("C", 2, 1), list).same).toBe(list[1]);
});

test("monitors share an address only with its device ID, and never a missing MAC", () => {
  const list = [
    saved("A", 1, null),
    saved("B", 1, null, { deviceId: 2 }),
    saved("C", 1, 3),
    saved("D", 4, 3),
  ];
  const others = (trait) =>
    list.map((each) => otherWithSame(trait, each, list)?.name);
  expect(others("address")).toEqual(["C", undefined, "A", undefined]);
  expect(others("mac")).toEqual([undefined, undefined, "D", "C"]);
});

test("a list is gone through once, however many rows are matched against it", () => {
  const name = jest.fn(() => "Room 4");
  const list = [
    Object.defineProperty(saved("Room 4", 4, 4), "name", { get: name }),
  ];
  for (let row = 0; row < 100; row += 1)
    matchMonitor(card(`Row ${row}`, 9, 9), list);
  expect(name).toHaveBeenCalledTimes(1);
});

test("an update from a card keeps what the card leaves out, and no two inputs get one name", () => {
  const monitor = saved("Room 4", 4, 4, {
    group: "Main",
    inputs: {
      hdmi2: { name: "laptop" },
      dp: { name: "Camera" },
      vga: { shown: false },
    },
  });
  const inputs = { hdmi1: { name: "Laptop" }, vga: { name: "PC" } };
  expect(updateFromCard(card("Room 4", 9, null, { inputs }), monitor)).toEqual({
    host: "10.0.0.9",
    port: 23,
    deviceId: 0,
    mac: macOf(4),
    group: "Main",
    wakeAddress: null,
    inputs: {
      hdmi1: { name: "Laptop" },
      dp: { name: "Camera" },
      vga: { name: "PC", shown: false },
    },
  });
});
