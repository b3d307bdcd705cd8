import { expect, test } from "./harness/index.mjs";

test("bad JSON starts an empty list, and is set aside", async ({
  app,
  page,
  phone,
}) => {
  const broken = '{"version":1,"monitors":[{"na';
  await phone.open({ storage: { "boardwand.monitors": broken } });
  await app.expectText("No monitors yet", "damaged and has been set aside");
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(
    broken,
  );
  await app.tap("Dismiss");
  await expect(app.text("set aside")).toBeHidden();
});

test("a partly bad list keeps its good monitors", async ({ app, phone }) => {
  await phone.open({
    active: "Room 4",
    monitors: ["Room 4", { name: "Bad", host: "nowhere" }],
  });
  await app.expectRoom("Room 4");
  await app.expectText("damaged and has been set aside");
  expect((await phone.stored()).monitors).toMatchObject([{ name: "Room 4" }]);
});

test("failing storage loses neither the draft nor the saved list", async ({
  app,
  phone,
}) => {
  await phone.open({ monitors: ["Room 4"], failing: "getItem" });
  await app.expectText("Your saved monitors could not be read.");
  await app.tap("Add monitor");
  await app.fill({ Name: "Hall", "IP address": "192.168.1.70" });
  await app.tap("Save");
  await app.expectText("Could not save.");

  await phone.failStorage(null);
  await app.tap("Save");
  await expect(app.row("Hall")).toBeVisible();
  await expect(app.row("Room 4")).toBeVisible();
  await expect(app.text("could not be read")).toBeHidden();
});

test("a failed write leaves the list as it was, and a link's monitor on offer", async ({
  app,
  phone,
}) => {
  await phone.open({ monitors: ["Room 4"], failing: "getItem" });
  await app.expectText("could not be read");
  await phone.failStorage("setItem");
  await app.tap("Retry", "Options for Room 4", "Delete", "Delete");
  await app.expectText("Could not save.");
  await expect(app.row("Room 4")).toBeVisible();

  await phone.openLink("boardwand://monitor?name=Lab&ip=192.168.1.61");
  await expect(app.sheet("Add this monitor?")).toBeVisible();
  await app.tap("Add monitor");
  await expect(app.sheet("Add this monitor?")).toContainText("Could not save.");
  await phone.failStorage(null);
  await app.tap("Add monitor");
  await app.expectRoom("Lab");
});

test("a newer version's data is left untouched, and the user is told", async ({
  app,
  page,
  phone,
}) => {
  const storage = { "boardwand.monitors": '{"version":2,"rooms":["Hall"]}' };
  await phone.open({ storage });
  await app.expectText("saved by a newer Boardwand");
  await app.tap("Add monitor");
  await app.fill({ Name: "Gym", "IP address": "192.168.1.70" });
  await app.tap("Save");
  await app.expectText("saved by a newer Boardwand");
  await expect(app.field("Name")).toHaveValue("Gym");
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual(storage);
});
