import { expect, test } from "./harness/index.mjs";
import { axeFindings, overflowing } from "./harness/inspections.mjs";
import { OTHER_MAC, SIZES } from "./harness/samples.mjs";

// As long as a name may be, with nowhere to break.
const LONG = "Mehrzweckveranstaltungsraumhauptgebaeude";

const MONITORS = [
  {
    panel: "Room 4",
    name: LONG,
    starred: true,
    note: "Remote lost",
    inputs: { hdmi2: { name: "Laptop" } },
  },
  { panel: "Room 4", name: "Music" },
  "Room 2",
  "Room 10",
  { panel: "Library", mac: null },
  { panel: "Lab 2", mac: OTHER_MAC },
];

const tap =
  (...names) =>
  (app) =>
    app.tap(...names);
const filter = (name) => (app) => app.switch(name).click();

/** A technician's screens and sheets: the name, the way there from the one before, and words that show it is ready. */
// prettier-ignore
const STOPS = [
  ["Totals", tap("Check all"), "Checked today"],
  ["To look at", filter(/to look at/), "Edit its address"],
  ["Concerns in the menu", tap(`Options for ${LONG}`), "Remote lost"],
  ["Power off", tap("Close", "Select", "Select all", "Power off"), "may not wake again"],
  ["Menu", tap("Cancel", "More actions"), "On the monitors"],
  ["Settings", tap("Change setting"), "Standby power mode"],
  ["Values", tap("Standby power mode"), "Uses the least power"],
  ["Level", tap("Close", "More actions", "Change setting", "Volume"), "Set to 50"],
  ["Input sources", tap("Close", "More actions", "Copy input names"), "Laptop"],
  ["Copy question", tap(LONG), "This replaces"],
  ["Wake address", tap("Cancel", "More actions", "Set wake address"), "The broadcast address"],
  ["Results", tap("Back", "More actions", "Read details"), "Export report"],
];

for (const [appearance, size] of [
  ["dark", "small"],
  ["light", "tablet"],
]) {
  test(`a technician's screens pass axe and don't overflow: ${appearance}, ${size}`, async ({
    app,
    page,
    phone,
  }) => {
    test.slow();
    await page.setViewportSize(SIZES[size]);
    await phone.open({ monitors: MONITORS, prefs: { appearance } });
    for (const [name, go, sign] of STOPS) {
      await go(app);
      await expect(app.surface.getByText(sign).first()).toBeVisible();
      expect.soft(await axeFindings(page), name).toEqual([]);
      expect.soft(await overflowing(app.surface), name).toEqual([]);
    }
  });
}
