import { MAX_MONITORS } from "@/src/utils/inventory/limits";
import { applyImport, planImport } from "@/src/utils/inventory/planImport";
import { newMonitor } from "@/src/utils/monitors/record";

import { imported, lines, refusalOf } from "./support";

const MAC = "02:AA:00:00:00:01";
const OTHER_MAC = "02:AA:00:00:00:02";
const lab = newMonitor({
  name: "Lab",
  host: "10.0.5.1",
  port: 4023,
  mac: MAC,
  group: "North",
  deviceId: 1,
  inputs: { vga: { shown: false } },
});
const gym = newMonitor({ name: "Gym", host: "10.0.5.2" });
const saved = [lab, gym];

test.each([
  ["Art,10.0.5.3", "new", true, []],
  ["Lab,10.0.5.1,,,", "unchanged", false, []],
  ["LAB,10.0.5.1", "changed", true, [["name", "Lab", "LAB"]]],
  ["Lab,10.0.5.1:23", "changed", true, [["port", 4023, 23]]],
  [`Gym,10.0.5.2,,${OTHER_MAC}`, "changed", true, [["mac", null, OTHER_MAC]]],
  ["Lab,10.0.5.9", "conflict", false, [["host", "10.0.5.1", "10.0.5.9"]]],
  [`Lab,10.0.5.1,,${OTHER_MAC}`, "conflict", false, [["mac", MAC, OTHER_MAC]]],
])("%s is %s", (text, kind, ticked, expected) => {
  const changes = expected.map(([field, from, to]) => ({ field, from, to }));
  expect(planImport(text, saved)).toMatchObject([
    { kind, ticked, changes, warnings: [] },
  ]);
});

test("merges by name, erases nothing and leaves the others alone", () => {
  const list = imported(lines("Art,10.0.5.3", "Lab,10.0.5.1,,,South"), saved);
  expect(list.map(({ name }) => name)).toEqual(["Lab", "Gym", "Art"]);
  expect(list[0]).toEqual({
    ...lab,
    group: "South",
    updatedAt: expect.any(String),
  });
  expect(list[1]).toBe(gym);
});

test("merges into the list as it is when the user confirms", () => {
  const list = applyImport(planImport("Lab,10.0.5.1", []), saved);
  expect(list).toHaveLength(2);
  expect(list[0]).toBe(lab);
});

test("a learnt MAC follows to another address only when the row states it", () => {
  const learnt = [{ ...lab, macLearnt: true }];
  const moved = (text) => applyImport(planImport(text, learnt), learnt)[0];
  expect(moved("Lab,10.0.5.9")).toMatchObject({ mac: null, macLearnt: false });
  expect(moved(`Lab,10.0.5.9,,${MAC}`)).toMatchObject({
    mac: MAC,
    macLearnt: false,
  });
});

test("flags an address or MAC used twice", () => {
  const text = lines(
    `A,10.0.5.2,,${MAC}`,
    `B,10.0.5.7,,${OTHER_MAC}`,
    `C,10.0.5.7,,${OTHER_MAC}`,
  );
  const [a, b, c] = planImport(text, saved).map(({ warnings }) => warnings);
  expect(a).toEqual([
    { code: "addressSaved", value: "10.0.5.2", name: "Gym" },
    { code: "macSaved", value: MAC, name: "Lab" },
  ]);
  expect(b).toEqual([
    { code: "addressTwice", value: "10.0.5.7", name: "C", line: 3 },
    { code: "macTwice", value: OTHER_MAC, name: "C", line: 3 },
  ]);
  expect(c).toMatchObject([{ line: 2 }, { line: 2 }]);
});

test("the limit counts saved and new monitors together", () => {
  const rooms = (length) =>
    Array.from({ length }, (_, n) => `R${n},10.1.${n >> 8}.${n & 255}`).join(
      "\n",
    );
  const tooMany = { code: "tooMany", limit: MAX_MONITORS };
  const full = planImport(rooms(MAX_MONITORS), []);

  expect(applyImport(full, [])).toHaveLength(MAX_MONITORS);
  expect(refusalOf(() => applyImport(full, [gym]))).toEqual(tooMany);
  expect(refusalOf(() => planImport(rooms(MAX_MONITORS), [gym]))).toEqual(
    tooMany,
  );
  expect(refusalOf(() => planImport(rooms(40_000), []))).toEqual(tooMany);
});
