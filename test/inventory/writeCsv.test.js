import fc from "fast-check";
import Papa from "papaparse";

import { dropApostrophes } from "@/src/utils/inventory/apostrophes";
import { writeCsv } from "@/src/utils/inventory/writeCsv";

const cell = fc.string({ unit: fc.constantFrom(..."'\"=+-@,;|\t\n a1{") });
const table = fc.tuple(
  fc.array(cell, { minLength: 2, maxLength: 4 }),
  fc.constantFrom(".", ","),
);

test("no cell begins a formula, wherever a spreadsheet splits the file", () => {
  expect(writeCsv([["x", "a;=1+1;"]])).toBe(`\uFEFFx,"a;'=1+1;"\r\n`);
  fc.assert(
    fc.property(table, ([row, decimalSeparator]) => {
      const pieces = writeCsv([row], { decimalSeparator }).split(/[,;|\t\n]/);
      for (const piece of pieces) expect(piece).not.toMatch(/^[\s"]*[=+\-@]/);
    }),
    { seed: 4023, numRuns: 500 },
  );
});

test("the apostrophes come off again", () => {
  fc.assert(
    fc.property(table, ([row, decimalSeparator]) => {
      const { data } = Papa.parse(writeCsv([row], { decimalSeparator }), {
        delimiter: decimalSeparator === "," ? ";" : ",",
        newline: "\r\n",
      });
      expect(data[0].map(dropApostrophes)).toEqual(row);
    }),
    { seed: 4023, numRuns: 500 },
  );
});

test("numbers, addresses and times are written bare, and digits in text are not", () => {
  const row = [-4.5, null, "1.10", "10.0.5.1:23", "2027-01-07 15:58"];
  expect(writeCsv([row], { decimalSeparator: "," })).toBe(
    `\uFEFF"-4,5";;'1.10;10.0.5.1:23;2027-01-07 15:58\r\n`,
  );
});
