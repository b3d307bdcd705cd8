import { newMonitor } from "@/src/utils/monitors/record";
import { needsSearch, roomsToOffer } from "@/src/utils/monitors/rooms";

const school = (size, fieldsOf = () => ({})) =>
  Array.from({ length: size }, (_, n) =>
    newMonitor({
      id: `${n}`,
      name: `Room ${n}`,
      host: `127.0.0.${n + 1}`,
      ...fieldsOf(n),
    }),
  );

function offered(monitors, query = "") {
  const { rooms, more } = roomsToOffer(monitors, "0", query);
  return [rooms.map(({ id }) => id).join(" "), more];
}

test("the room sheet has search once it cannot show every other room", () => {
  expect([needsSearch(school(7)), offered(school(7))]).toEqual([
    false,
    ["1 2 3 4 5 6", 0],
  ]);
  expect([needsSearch(school(8)), offered(school(8))]).toEqual([
    true,
    ["1 2 3 4 5 6", 1],
  ]);
});

test("starred rooms lead, then those used lately", () => {
  const monitors = school(30, (n) => ({
    starred: n === 7,
    lastUsedAt: n >= 20 ? `2026-01-${n}T08:00:00.000Z` : null,
  }));
  expect(offered(monitors)).toEqual(["7 29 28 27 26 25", 23]);
});

test("the sheet grows to hold eight starred rooms", () => {
  expect(offered(school(30, (n) => ({ starred: n >= 22 })))[0]).toBe(
    "22 23 24 25 26 27 28 29",
  );
});

test("a search finds the open room too", () => {
  expect(offered(school(30), "room 0")).toEqual(["0", 0]);
});
