import { expect, test } from "./harness/index.mjs";
import { axeFindings, overflowing } from "./harness/inspections.mjs";
import { changesTo, SIZES } from "./harness/samples.mjs";

const FREE_HOST = "192.168.1.70";

/** Records whose addresses are out of date: each room is saved where the panel named beside it is now. */
const savedAt = (school, places) =>
  Object.entries(places).map(([panel, other]) => ({
    panel,
    host: other ? school.panel(other).host : FREE_HOST,
  }));

const hostsOf = async (phone) =>
  (await phone.stored()).monitors.map(({ host }) => host);

test("after Check all, one confirmation mends a cycle of addresses", async ({
  app,
  page,
  phone,
  school,
}) => {
  const places = {
    "Room 4": "Lab 1",
    "Lab 1": "Lab 2",
    "Lab 2": "Room 4",
    "Room 2": "Room 2",
  };
  await page.setViewportSize(SIZES.small);
  await phone.open({ monitors: savedAt(school, places) });
  await app.tap("Check all");
  await app.expectText("3 monitors answered at other rooms’ addresses.");
  await app.tap("Fix addresses");
  await expect(
    app.surface.getByRole("checkbox", { checked: true }),
  ).toHaveCount(3);
  await expect(app.checkbox("Lab 1")).toContainText(
    "Answered at Room 4’s address",
  );
  expect(await axeFindings(page)).toEqual([]);
  expect(await overflowing(app.surface)).toEqual([]);

  await app.tap("Change 3 addresses");
  await expect(app.button("Fix addresses")).toBeHidden();
  await expect
    .poll(() => hostsOf(phone))
    .toEqual(Object.keys(places).map((name) => school.panel(name).host));
  await app.row("Room 4").click();
  await expect(app.switch("Mute")).toBeEnabled();
  expect(school.panels.flatMap(changesTo)).toEqual([]);
});

test("an unticked move is not made, and the rooms that it leaves on one address are named", async ({
  app,
  phone,
  school,
}) => {
  const { host } = school.panel("Lab 1");
  await phone.open({
    monitors: savedAt(school, { "Room 4": "Lab 1", "Lab 1": "Room 4" }),
  });
  await app.tap("Check all");
  await app.expectText("2 monitors answered");
  await app.tap("Fix addresses");
  await app.checkbox("Room 4").click();
  await expect(app.checkbox("Room 4")).toContainText(
    `Would share ${host} with Lab 1`,
  );

  await app.tap("Change 1 address");
  await expect.poll(() => hostsOf(phone)).toEqual([host, host]);
  await app.row("Room 4").click();
  await app.expectText("Room 4 is saved with Lab 1’s address");
  await expect(app.switch("Mute")).toBeDisabled();
});

test("Control names the room whose monitor answered, and mends a swap with no scan", async ({
  app,
  page,
  phone,
  school,
}) => {
  await page.setViewportSize(SIZES.small);
  await phone.open({
    active: "Room 4",
    monitors: savedAt(school, {
      "Room 4": "Lab 1",
      "Lab 1": "Room 4",
      "Lab 2": "Lab 2",
    }),
  });
  await app.expectText("This is Lab 1’s monitor");
  await expect(app.button("Accept this monitor")).toBeHidden();
  expect(await axeFindings(page)).toEqual([]);
  expect(await overflowing(app.surface)).toEqual([]);

  await app.tap("Fix addresses", "Change 2 addresses");
  await app.switch("Mute").click();
  await expect
    .poll(() => changesTo(school.panel("Room 4")))
    .toEqual(["~0080 1"]);
  expect(changesTo(school.panel("Lab 1"))).toEqual([]);
  expect(school.panel("Lab 2").connections.total).toBe(0);
});

test("a monitor that was carried to this room takes its MAC along", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({
    active: "Room 4",
    monitors: savedAt(school, { "Room 4": "Lab 1", "Lab 1": null }),
  });
  await app.tap("It was moved here");
  await expect(app.sheet("Is Lab 1’s monitor now in Room 4?")).toBeVisible();
  await app.tap("Accept this monitor");
  await expect(app.switch("Mute")).toBeEnabled();
  expect((await phone.stored()).monitors).toMatchObject([
    { mac: school.panel("Lab 1").mac },
    { mac: null },
  ]);
});

test("a room whose own monitor was not found is named, and stays held though it has no MAC", async ({
  app,
  phone,
  school,
}) => {
  const { host } = school.panel("Lab 1");
  await phone.open({
    active: "Room 4",
    monitors: [
      { panel: "Room 4", host, mac: null },
      { panel: "Lab 1", host: FREE_HOST },
    ],
  });
  await app.tap("Fix addresses");
  await app.expectText(`Room 4 would share ${host} with Lab 1.`);
  await app.tap("Change 1 address");
  await app.expectText("Room 4 is saved with Lab 1’s address");
  await expect(app.switch("Mute")).toBeDisabled();
});
