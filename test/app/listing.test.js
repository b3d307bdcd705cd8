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

describe("whole words come first", () => {
  const SITE = [
    { name: "Room 1", group: "Building A", host: "10.0.0.4" },
    { name: "Room 10", group: "Building A", host: "10.0.0.40" },
    { name: "Room 1.2", group: "Building A", note: "Remote lost, tag A-0042." },
    { name: "Lab B", group: "Building A" },
    { name: "Old building", group: "B wing" },
    { name: "Hall (east)", group: "Building B" },
  ].map((fields) => newMonitor({ host: "10.9.9.9", ...fields }));

  test.each([
    ["Building B", ["Hall (east)"]],
    ["room  1", ["Room 1"]],
    ["10.0.0.4", ["Room 1"]],
    ["hall east", ["Hall (east)"]],
    ["remote lost", ["Room 1.2"]],
    ["a-0042", ["Room 1.2"]],
    ["0042", ["Room 1.2"]],
    ["oom 1", ["Room 1", "Room 10", "Room 1.2"]],
    ["lab build", ["Lab B"]],
    ["Building D", []],
  ])("%j finds %j", (query, found) => {
    expect(names(search(SITE, query))).toEqual(found);
  });

  test("a building that does not exist finds no other by its first letter", () => {
    expect(search(SITE.slice(0, 2), "Building B")).toEqual([]);
  });
});

test("starred monitors lead, and remain members of their groups", () => {
  const monitors = MONITORS.map((monitor) => ({
    ...monitor,
    id: monitor.name,
    starred: ["Étude", "Hall"].includes(monitor.name),
  }));
  expect(
    withHeadings(inListOrder(monitors)).map(
      (item) => item.name ?? item.members,
    ),
  ).toEqual([
    ["Étude", "Hall"],
    "Étude",
    "Hall",
    ["room 2", "Room 10"],
    "room 2",
    "Room 10",
    ["Étude", "Salle d’été"],
    "Salle d’été",
  ]);
  expect(names(inRecentOrder(monitors)).slice(0, 3)).toEqual([
    "Étude",
    "Hall",
    "Salle d’été",
  ]);
});
