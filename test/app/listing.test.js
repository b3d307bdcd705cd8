import {
  groupsOf,
  inListOrder,
  inRecentOrder,
  search,
  withHeadings,
} from "@/src/utils/monitors/listing";
import { newMonitor } from "@/src/utils/monitors/record";

const MONITORS = [
  {
    name: "Room 10",
    host: "10.0.1.46",
    group: "Floor 2",
    lastUsedAt: "2026-03-02T08:00:00.000Z",
  },
  { name: "Hall", host: "10.0.7.7", port: 4023 },
  {
    name: "room 2",
    host: "10.0.1.38",
    group: "floor 2",
    mac: "02:00:5E:AB:CD:26",
  },
  {
    name: "Salle d’été",
    host: "10.0.3.5",
    group: "Floor 10",
    lastUsedAt: "2026-03-03T08:00:00.000Z",
  },
  { name: "Étude", host: "10.0.3.6", group: "Floor 10" },
].map(newMonitor);

const names = (monitors) => monitors.map(({ name }) => name);

test("groups and names are in natural order, with the ungrouped last", () => {
  const items = withHeadings(inListOrder(MONITORS));
  expect(
    items.map((item) => item.name ?? [item.group, item.members.length]),
  ).toEqual([
    ["floor 2", 2],
    "room 2",
    "Room 10",
    ["Floor 10", 2],
    "Étude",
    "Salle d’été",
    [null, 1],
    "Hall",
  ]);
  expect(groupsOf(MONITORS)).toEqual(["floor 2", "Floor 10"]);
});

test("a list with no groups has no headings", () => {
  expect(names(withHeadings([MONITORS[1]]))).toEqual(["Hall"]);
});

test("recent rooms come first", () => {
  expect(names(inRecentOrder(MONITORS))).toEqual([
    "Salle d’été",
    "Room 10",
    "room 2",
    "Étude",
    "Hall",
  ]);
});

test.each([
  ["ROOM", ["Room 10", "room 2"]],
  ["d'ete", ["Salle d’été"]],
  ["  éTU ", ["Étude"]],
  ["floor salle", ["Salle d’été"]],
  ["10.0.3", ["Salle d’été", "Étude"]],
  ["010,0,1,038", ["room 2"]],
  [":4023", ["Hall"]],
  ["ab:cd", ["room 2"]],
  ["0200.5eab.cd26", ["room 2"]],
  ["(", []],
])("searching for %j finds %j", (query, found) => {
  expect(names(search(MONITORS, query))).toEqual(found);
});
