import { applyImport } from "@/src/utils/inventory/applyImport";
import { searchRows } from "@/src/utils/inventory/previewImport";
import { newMonitor } from "@/src/utils/monitors/record";

import { addressNumber, imported, lines, preview } from "./support";

const MAC = "02:AA:00:00:00:01";
const OTHER_MAC = "02:AA:00:00:00:02";
const OUR_HEADER = "name,ip,port,mac,group";
const lab = newMonitor({
  name: "Lab",
  host: "10.0.5.1",
  port: 4023,
  mac: MAC,
  group: "North",
  deviceId: 1,
  inputs: { vga: { shown: false } },
  note: "Remote lost",
});
const gym = newMonitor({ name: "Gym", host: "10.0.5.2" });
const saved = [lab, gym];

const plan = (text, monitors = saved) => preview(text, { monitors });

test.each([
  ["Art,10.0.5.3", "new", true, {}],
  ["Lab,10.0.5.1,,,", "unchanged", false, {}],
  ["10.0.5.2", "unchanged", false, {}],
  [`ifp-7,10.0.5.1,${MAC}`, "unchanged", false, {}],
  [`${OUR_HEADER}\nLAB,10.0.5.1`, "changed", true, { name: "LAB" }],
  ["Lab,10.0.5.1:23", "changed", true, { port: 23 }],
  [`Gym,10.0.5.2,,${OTHER_MAC}`, "changed", true, { mac: OTHER_MAC }],
  [
    `Gym,10.0.5.2,4023,${OTHER_MAC}`,
    "changed",
    true,
    { port: 4023, mac: OTHER_MAC },
  ],
  [`ifp-7,10.0.5.9,${MAC}`, "moved", false, { host: "10.0.5.9" }],
  ["Art,10.0.5.2", "conflict", false, { name: "Art" }],
  ["Art,10.0.5.1", "conflict", false, { name: "Art" }],
  ["Art,10.0.5.2:4023", "new", true, {}],
  ["Lab,10.0.5.9", "conflict", false, { host: "10.0.5.9" }],
  [`Lab,10.0.5.1,,${OTHER_MAC}`, "conflict", false, { mac: OTHER_MAC }],
  [`10.0.5.2,${OTHER_MAC}`, "conflict", false, { mac: OTHER_MAC }],
  [`Gym,10.0.5.2,${MAC}`, "conflict", false, { mac: MAC }],
  [`${OUR_HEADER}\nArt,10.0.5.1,,${MAC}`, "conflict", false, { name: "Art" }],
])("%j is %s", (text, kind, isTicked, changes) => {
  const { rows, ticked } = plan(text);
  expect(rows).toMatchObject([
    { kind, values: changes, changed: Object.keys(changes) },
  ]);
  expect(ticked.has(rows[0])).toBe(isTicked);
});

test("an import erases nothing and leaves the others alone", () => {
  const list = imported(lines("Art,10.0.5.3", "Lab,10.0.5.1,,,South"), saved);
  expect(list.map(({ name }) => name)).toEqual(["Lab", "Gym", "Art"]);
  expect(list[0]).toEqual({
    ...lab,
    group: "South",
    updatedAt: expect.any(String),
  });
  expect(list[1]).toBe(gym);
});

test("swapped addresses are listed first, and the monitors keep their names", () => {
  const monitors = [lab, { ...gym, mac: OTHER_MAC }];
  const { listed } = plan(
    lines(
      "a-laptop,10.0.5.7,",
      "b,10.0.5.777,",
      `x,10.0.5.2,${MAC}`,
      `y,10.0.5.1,${OTHER_MAC}`,
    ),
    monitors,
  );
  expect(listed.map(({ kind }) => kind)).toEqual([
    "moved",
    "moved",
    "new",
    "wrong",
  ]);
  for (const query of ["x", "Lab"])
    expect(searchRows(listed, query)).toMatchObject([{ saved: lab }]);
  expect(listed.flatMap(({ warnings }) => warnings)).toEqual([]);
  expect(applyImport(listed.slice(0, 2), monitors).monitors).toMatchObject([
    { id: lab.id, name: "Lab", host: "10.0.5.2", mac: MAC },
    { id: gym.id, name: "Gym", host: "10.0.5.1", mac: OTHER_MAC },
  ]);
});

test("another building's room of the same name does not replace the saved one", () => {
  const text = "Building,Room,IP\nSouth,Lab,10.0.6.1";
  const list = imported(text, saved);
  expect(list).toMatchObject([lab, gym, { name: "South Lab" }]);
  expect(plan(text, list).rows).toMatchObject([{ kind: "unchanged" }]);
  expect(plan(`${text}\nNorth,Lab,10.0.5.9`).rows).toMatchObject([
    { values: { name: "South Lab" } },
    { kind: "conflict", saved: lab },
  ]);
});

test("a panel that was carried to a new room does not take its old room along", () => {
  const text = lines(`Attic,10.0.5.8,${MAC}`, `Lab,10.0.5.1,${OTHER_MAC}`);
  expect(plan(text).rows).toMatchObject([
    { kind: "new", values: { name: "Attic" } },
    { kind: "conflict", saved: lab },
  ]);
});

test("what was edited, added or deleted beside the preview stays so", () => {
  const { rows } = plan(
    lines("Lab,10.0.5.1,23,,South", "Gym,10.0.5.2,4023", "Art,10.0.5.3"),
  );
  const art = newMonitor({ name: "art", host: "10.0.5.33" });
  const edited = { ...lab, name: "Physics", group: "East", host: "10.0.5.4" };
  expect(applyImport(rows, [edited, art])).toEqual({
    monitors: [{ ...edited, port: 23, updatedAt: expect.any(String) }, art],
    count: 1,
  });
});

test("flags an address or MAC used twice", () => {
  const text = lines(
    "Gym,10.0.5.2",
    "A,10.0.5.2",
    `B,10.0.5.7,,${OTHER_MAC}`,
    `C,10.0.5.7,,${OTHER_MAC}`,
  );
  const both = (name) => [
    { code: "addressTwice", name },
    { code: "macTwice", name },
  ];
  expect(plan(text).rows.map(({ warnings }) => warnings)).toEqual([
    [{ code: "addressTwice", name: "A" }],
    [{ code: "addressTwice", name: "Gym" }],
    both("C"),
    both("B"),
  ]);
});

test("input settings follow the rules of the Inputs screen", () => {
  const row = (settings) =>
    `name\tip\tinput settings\nA\t10.0.5.3\t${settings}`;
  expect(imported(row('{"hdmi1":{"name":""}}'))[0].inputs).toEqual({});
  const [twice] = plan(
    row('{"hdmi1":{"name":"PC"},"vga":{"name":" pc"}}'),
  ).rows;
  expect(twice.values.inputs).toEqual({ hdmi1: { name: "PC" } });
  expect(twice.warnings).toEqual([{ code: "inputNames" }]);
});

test("over 100 new rows start unticked, unless the file is Boardwand's", () => {
  const rooms = (length) =>
    Array.from({ length }, (_, n) => `R${n},${addressNumber(n)}`);
  const countTicked = (...rows) => plan(lines(...rows)).ticked.size;
  expect(countTicked(...rooms(100))).toBe(100);
  expect(countTicked(...rooms(101))).toBe(0);
  expect(countTicked(OUR_HEADER, ...rooms(101))).toBe(101);
});

test("a new row at the address that a saved monitor has left waits for a tick", () => {
  const { rows, ticked } = plan(lines("Gym,10.0.5.9", "Art,10.0.5.2"));
  expect(rows).toMatchObject([{ kind: "conflict" }, { kind: "new" }]);
  expect(ticked.size).toBe(0);
});

test("the file's names are taken on request, but never by an address alone", () => {
  const sheet = lines("Room,MAC,IP", `101,${MAC},10.0.5.1`, "102,,10.0.5.2");
  const namesAfter = (answers) =>
    imported(sheet, saved, answers).map(({ name }) => name);
  expect(plan(sheet).namesKept).toBe(1);
  expect(namesAfter({})).toEqual(["Lab", "Gym"]);
  expect(namesAfter({ takesNames: true })).toEqual(["101", "Gym"]);
});

test("among mostly saved monitors, another tool's new rows start unticked and its wrong rows come last", () => {
  const rows = [
    "Lab,10.0.5.1",
    "Gym,10.0.5.2",
    "iPhone,10.0.5.7",
    "iPhone,10.0.5.8",
  ];
  const { listed, ticked } = plan(lines(...rows));
  expect(listed.map(({ kind }) => kind).join()).toBe(
    "new,unchanged,unchanged,wrong",
  );
  expect(ticked.size).toBe(0);
  expect(plan(lines(OUR_HEADER, ...rows)).ticked.size).toBe(1);
});
