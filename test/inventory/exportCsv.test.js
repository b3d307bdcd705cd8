import fc from "fast-check";
import Papa from "papaparse";

import { INPUTS } from "@/constants/inputs";
import { exportCsv } from "@/src/utils/inventory/exportCsv";
import { cleanInputs } from "@/src/utils/inventory/inputSettings";
import { writeSetup } from "@/src/utils/inventory/setupFile";
import { FIELDS, nameKey, tidy } from "@/src/utils/monitors/fields";
import { MAX_MONITORS, newMonitor } from "@/src/utils/monitors/record";
import { isHostAddress } from "@/src/utils/network/address";
import { DEFAULT_PREFS } from "@/src/utils/storage/formats";

import { addressNumber, imported, portable } from "./support";

const RISKY = [
  "=1+1",
  "'=1+1",
  "+A",
  "-1",
  "@x",
  "007",
  "1-2",
  "1E5",
  "(5)",
  "TRUE",
  "Mar 1",
  '="7"',
  "'",
];
const AWKWARD = [
  "name",
  "ip",
  "n/a",
  "sep=;",
  "a;=1+1",
  'a, "b"',
  "10.0.0.1",
  "a|10.0.0.1|ip",
  "a.school.example",
  "02:AA:00:00:00:09",
  "boardwand://monitor",
];

const text = fc
  .oneof(
    fc.constantFrom(...RISKY, ...AWKWARD),
    fc.string({ unit: fc.constantFrom(..."'\"=+-@,;| a1\\") }),
    fc.string({ unit: "grapheme" }),
  )
  .map(tidy)
  .filter((each) => FIELDS.name.safeParse(each).success);

const settings = fc.record({
  name: text,
  host: fc.oneof(fc.constant("10.0.5.1"), fc.ipV4().filter(isHostAddress)),
  port: fc.integer({ min: 1, max: 65535 }),
  mac: fc.constantFrom(null, "02:AA:00:00:00:01", "02:00:51:10:E0:28"),
  note: fc.option(text),
  starred: fc.boolean(),
  group: fc.option(text),
  deviceId: fc.nat(99),
  wakeAddress: fc.option(fc.ipV4()),
  paced: fc.boolean(),
  inputs: fc
    .dictionary(
      fc.constantFrom(...INPUTS.map(({ value }) => value)),
      fc.record({ name: text, shown: fc.boolean() }, { requiredKeys: [] }),
    )
    .map((inputs) => cleanInputs(inputs).value),
});

const named = (name) => [newMonitor({ name, group: name, host: "10.0.5.1" })];

describe.each([
  ["an export with commas", (list) => exportCsv(list)],
  ["one with semicolons", (list) => exportCsv(list, { decimalSeparator: "," })],
  ["a set-up file", (list) => writeSetup(list, DEFAULT_PREFS)],
])("from %s", (_, write) => {
  const restored = (list) => imported(write(list)).map(portable);

  test("a fresh install gets back every monitor with all its settings", () => {
    const lists = fc.uniqueArray(settings, {
      minLength: 1,
      maxLength: 4,
      selector: ({ name }) => nameKey(name),
    });
    fc.assert(
      fc.property(lists, (list) => {
        expect(restored(list.map(newMonitor))).toEqual(list);
      }),
      { seed: 4023, numRuns: 300 },
    );
  });

  test("a full list with every input named comes back", () => {
    const inputs = Object.fromEntries(
      INPUTS.map(({ value }) => [value, { name: value.padEnd(30, "é") }]),
    );
    const list = Array.from({ length: MAX_MONITORS }, (_, n) =>
      newMonitor({ name: `Room ${n}`, host: addressNumber(n), inputs }),
    );
    expect(restored(list)).toEqual(list.map(portable));
  });

  test("what was last found of a monitor stays on this phone", () => {
    const finding = { status: "otherPanel", at: 1 };
    const list = [{ ...named("Lab")[0], finding }];
    expect(write(list)).not.toContain("otherPanel");
    expect(imported(write(list))).toMatchObject([{ finding: null }]);
  });
});

test.each(RISKY)("%s stays text in a spreadsheet", (name) => {
  const csv = exportCsv(named(name));
  expect(Papa.parse(csv, { header: true }).data[0]).toMatchObject({
    name: `'${name}`,
    group: `'${name}`,
  });
  expect(imported(csv)).toMatchObject([{ name, group: name }]);
});

test("an apostrophe that guards nothing is part of the name", () => {
  expect(imported("'t Lokaal,10.0.5.1")[0].name).toBe("'t Lokaal");
});

test("has the mark, separator and line ends that Excel expects", () => {
  expect(exportCsv(named("Été 1"))).toMatch(
    /^\uFEFFname,ip,port,mac,group,.*\r\nÉté 1,10\.0\.5\.1,23,,Été 1,0,,,,,\r\n$/,
  );
  expect(exportCsv(named("Lab"), { decimalSeparator: "," })).toContain(
    "Lab;10.0.5.1;23",
  );
});
