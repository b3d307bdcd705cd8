import fc from "fast-check";

import {
  spellForScreen,
  toScreenText,
} from "@/src/monitor/protocol/screenText";

test.each([
  ["1½ hours", "1 1/2 hours"],
  ["½ day", "1/2 day"],
  ["Trip: £5", "Trip: GBP 5"],
  ["(5€)", "(5 EUR)"],
  ["für", "fuer"],
  ["fu\u0308r", "fuer"],
  ["Übung ÜBUNG MENÜ Größe", "Uebung UEBUNG MENUE Groesse"],
  ["¿Qué pingüino?", "Que pinguino?"],
  ["Feliz año, señor. AÑOS", "Feliz anyo, senor. ANYOS"],
  ["Salle d’été – cœur…", "Salle d'ete - coeur..."],
  ["−3°C", "-3 deg C"],
  ["10² ≠ 2×5 m²", "10^2 != 2x5 m2"],
  ["Łódź\r\n１２", "Lodz 12"],
])("%j is spelled %j, with nothing dropped", (typed, text) => {
  expect(spellForScreen(typed)).toEqual({ text, dropped: [] });
});

test.each([
  ["1🔥2🔥", "1 2", ["🔥"]],
  ["~5 min", "5 min", ["~"]],
  ["～00112 1", "00112 1", ["～"]],
  ["❤️ Да", "", ["❤", "Д", "а"]],
])("%j is spelled %j, and %j is named as dropped", (typed, text, dropped) => {
  expect(spellForScreen(typed)).toEqual({ text, dropped });
});

test("any text is safe on the wire, and is sent as it was previewed", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 60 }), (typed) => {
      const text = toScreenText(typed);
      expect(text).toMatch(/^[ -}]{0,30}$/);
      expect(toScreenText(text)).toBe(text);
    }),
    { seed: 13, numRuns: 500 },
  );
});
