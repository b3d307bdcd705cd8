import {
  applyMoves,
  findClashes,
  findMoves,
  withPanelIn,
} from "@/src/utils/monitors/moves";
import { MONITOR_DEFAULTS } from "@/src/utils/monitors/record";

const macOf = (name) => `02:00:5E:10:00:0${name}`;
const hostOf = (name) => `10.0.0.${parseInt(name, 16)}`;
const heard = (name, at = 10) => ({
  status: "otherPanel",
  otherMac: macOf(name),
  at,
});

/** Rooms by name, from A to F, each with what was found at its address. */
const rooms = (findings) =>
  Object.entries(findings).map(([name, finding]) => ({
    ...MONITOR_DEFAULTS,
    id: name,
    name,
    host: hostOf(name),
    mac: macOf(name),
    finding,
  }));
const movesIn = (list) => findMoves(list, ({ finding }) => finding);
const told = (moves) =>
  moves
    .map(({ monitor, foundAt }) => `${monitor.name} to ${foundAt.name}`)
    .sort();
const clashesOf = (moves, list) =>
  findClashes(moves, list).map(
    ({ monitor, staying }) => `${monitor.name} with ${staying.name}`,
  );

test.each([
  ["a swap", { A: heard("B"), B: heard("A") }, ["A to B", "B to A"], []],
  [
    "a cycle",
    { A: heard("B"), B: heard("C"), C: heard("A") },
    ["A to C", "B to A", "C to B"],
    [],
  ],
  [
    "a chain",
    { A: heard("B"), B: heard("C"), C: { status: "noAnswer", at: 11 } },
    ["B to A", "C to B"],
    ["B with A"],
  ],
  [
    "a swap with a panel in standby",
    { A: heard("B"), B: { status: "standby", at: 11 } },
    ["B to A"],
    ["B with A"],
  ],
  ["a panel that nobody has saved", { A: heard("F"), B: null }, [], []],
  [
    "a panel heard twice",
    { A: heard("C", 12), B: heard("C"), C: null },
    ["C to A"],
    ["C with A"],
  ],
  [
    "a panel that was home before",
    { A: heard("B"), B: { status: "on", at: 9 } },
    ["B to A"],
    ["B with A"],
  ],
  [
    "a panel that has been home since",
    { A: heard("B"), B: { status: "on", at: 11 } },
    [],
    [],
  ],
  [
    "a panel that has gone silent since",
    { A: { ...heard("B"), status: "noAnswer" }, B: null },
    [],
    [],
  ],
])("%s", (_, findings, moves, clashes) => {
  const list = rooms(findings);
  expect(told(movesIn(list))).toEqual(moves);
  expect(clashesOf(movesIn(list), list)).toEqual(clashes);
});

test("moves keep each room's MAC, and leave nothing more to offer", () => {
  const list = rooms({ A: heard("B"), B: heard("C"), C: heard("A"), D: null });
  const fixed = applyMoves(movesIn(list), list);
  expect(fixed.map(({ host }) => host)).toEqual([..."CABD"].map(hostOf));
  expect(fixed.map(({ mac }) => mac)).toEqual([..."ABCD"].map(macOf));
  expect(movesIn(fixed)).toEqual([]);
});

test("half a swap is a clash, and the room that stays remains in doubt", () => {
  const list = rooms({ A: heard("B"), B: heard("A") });
  const half = movesIn(list).filter(({ monitor }) => monitor.name === "B");
  expect(clashesOf(half, list)).toEqual(["B with A"]);
  expect(applyMoves(half, list)[0]).toBe(list[0]);
});

test("accepting a panel takes its MAC from the room that it has left", () => {
  const list = rooms({ A: heard("B"), B: heard("A"), C: null });
  expect(withPanelIn("A", macOf("B"), list)).toMatchObject([
    { mac: macOf("B"), finding: null },
    { mac: null, finding: null },
    list[2],
  ]);
});
