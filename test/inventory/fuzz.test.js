import fc from "fast-check";

import InventoryError from "@/src/utils/inventory/InventoryError";
import { MAX_BYTES, MAX_ROWS } from "@/src/utils/inventory/limits";
import { readLink } from "@/src/utils/inventory/link";
import { openFile } from "@/src/utils/inventory/openFile";
import { canBeTicked } from "@/src/utils/inventory/previewImport";
import { importing } from "@/src/locales/en.json";
import { draftOf, readDraft } from "@/src/utils/monitors/draft";
import { nameKey } from "@/src/utils/monitors/fields";

import { addressNumber, preview, refusalOf } from "./support";
import { workbook } from "./workbook.mjs";

const SEEDED = { seed: 4023, numRuns: 1000 };

const soupOf = (...pieces) =>
  fc
    .array(
      fc.oneof(
        { arbitrary: fc.constantFrom(...pieces), weight: 12 },
        fc.string({ unit: "binary", maxLength: 3 }),
      ),
      { size: "medium" },
    )
    .map((parts) => parts.join(""));

const expectValid = (monitor) =>
  expect(monitor).toMatchObject(readDraft(draftOf(monitor)).values);

function expectNamed(problem) {
  if (problem) expect(importing.problem).toHaveProperty(problem.code);
}

function expectSound({ rows }) {
  const monitors = rows.filter(canBeTicked).map(({ values }) => values);
  monitors.forEach(expectValid);
  expect(new Set(monitors.map(({ name }) => nameKey(name))).size).toBe(
    monitors.length,
  );
}

test("any table gives valid monitors or a named refusal, whatever column is chosen", () => {
  const tables = soupOf(
    ...',,,;;\t|"" \n\n\n\r\'=',
    ..."name ip port mac group paced sep= n/a 23 4023 Gi1/0/1".split(" "),
    ...[
      "10.0.5.1",
      "10.0.5.2:23",
      "10.0.5.300/24",
      "255.255.255.0",
      ",10.0.5.3,",
    ],
    ...[
      "02:AA:00:00:00:01",
      "1800000000",
      "a.b.example",
      "input settings",
      '{"vga":{}}',
    ],
  );
  fc.assert(
    fc.property(tables, fc.nat(), fc.nat(), (text, which, option) => {
      const problem = refusalOf(() => {
        const first = preview(text);
        expectSound(first);
        const choices = Object.entries(first.choices);
        const [subject, { options }] = choices[which % choices.length];
        const answers = { [subject]: options[option % options.length] };
        expectSound(preview(text, { answers }));
      });
      expectNamed(problem);
    }),
    SEEDED,
  );
});

test("any link gives a valid monitor or a named refusal", () => {
  const queries = soupOf(
    ..."&&=%+#? ",
    ..."&name= &port= &mac= &id= &wake= &hdmi1= &vga= &__proto__=".split(" "),
    ..."10.0.5.2 02AA00000001 7 %C3 %C3%A9 %00 %0A &amp;".split(" "),
  );
  fc.assert(
    fc.property(queries, (query) => {
      const link = `boardwand://monitor?ip=10.0.5.1&name=${query}`;
      expectNamed(refusalOf(() => expectValid(readLink(link))));
      expectNamed(refusalOf(() => expectSound(preview(link))));
    }),
    SEEDED,
  );
});

test("a damaged workbook gives valid monitors or a named refusal", () => {
  const whole = workbook({
    a: [
      ["Room", "IP"],
      [7, "10.0.5.1"],
    ],
  });
  return fc.assert(
    fc.asyncProperty(fc.nat(whole.length - 1), fc.nat(255), (at, byte) =>
      openFile({ size: 0, bytes: async () => whole.with(at, byte) })
        .then(preview)
        .then(expectSound, (error) => {
          expect(error).toBeInstanceOf(InventoryError);
          expectNamed(error.problem);
        }),
    ),
    { ...SEEDED, numRuns: 300 },
  );
});

const ROW = "A,10.0.5.1\n";
const MARKS = "\u0301\u0316".repeat(250_000);
const addresses = (length) =>
  Array.from({ length }, (_, n) => addressNumber(n)).join("\n");

// Work that grew with the square of any of these would outlast the test's time limit many times over.
test.each([
  ["repeated headers", null, ROW + "name,ip,port,mac\n".repeat(MAX_ROWS)],
  ["a header of one heading", "tooWide", `${"name,".repeat(5000)}ip\n${ROW}`],
  ["a line of commas", "tooWide", ",".repeat(1e6)],
  ["lines of commas", null, ROW + ",,,,,,,,,\n".repeat(1e5)],
  ["a line of combining marks", "tooWide", `a${MARKS},10.0.5.1`],
  [
    "cells of combining marks",
    null,
    `a${MARKS.slice(0, 2e4)},10.0.5.1\n`.repeat(25),
  ],
  ["unclosed quotes", null, ROW + '"a,b\n'.repeat(MAX_ROWS)],
  ["one row over and over", null, "A,10.0.5.1,02AA00000001\n".repeat(MAX_ROWS)],
  ["the most rows", null, `ip\n${addresses(MAX_ROWS)}`],
  ["a row too many", "tooManyRows", addresses(MAX_ROWS + 1)],
  ["a million rows", "tooManyRows", "a\n".repeat(1e6)],
  ["a byte too many", "tooBig", "\n".repeat(MAX_BYTES + 1)],
])("the answer to %s is %s", (_, code, text) => {
  expect(refusalOf(() => preview(text))?.code ?? null).toBe(code);
});

test("a link of combining marks is broken", () => {
  const link = `boardwand://monitor?ip=10.0.5.1&name=a${MARKS}`;
  expect(refusalOf(() => readLink(link))).toEqual({ code: "brokenLink" });
});
