import { expect, test } from "./harness/index.mjs";
import { ALL_ROOMS, changesTo } from "./harness/samples.mjs";

const HOUR_MS = 3_600_000;

const expectRows = (app, ...names) =>
  expect(app.row(".*")).toHaveText(
    names.map((name) => new RegExp(`${name} ·`)),
  );

test("rows keep what was found through a restart, and show its age", async ({
  app,
  page,
  phone,
  stage,
}) => {
  await phone.open({ monitors: ["Room 4", "Room 10"], clock: true });
  await app.tap("Check all");
  await app.expectText(/^Checked today at/);
  await expect(app.row("Room 4")).toHaveText(/On · HDMI 1$/);
  await expect
    .poll(async () =>
      (await phone.stored()).monitors.map(({ finding }) => finding?.status),
    )
    .toEqual(["on", "standby"]);

  const dials = stage.dials.length;
  await page.reload();
  await expect(app.switch("1 in standby")).toBeVisible();
  await page.clock.fastForward(3 * HOUR_MS);
  await expect(app.row("Room 4")).toContainText("On · HDMI 1 · 3 hours ago");
  expect(stage.dials).toHaveLength(dials);
});

test("a total filters the list, and Select all takes only what it shows", async ({
  app,
  page,
  phone,
  school,
}) => {
  await phone.open({ monitors: ALL_ROOMS });
  await app.tap("Check all");
  await app.expectText(/^Checked/);
  await app.switch("1 in standby").click();
  await expectRows(app, "Room 10");
  await page.keyboard.press("Escape");
  await expect(app.switch("1 in standby")).not.toBeChecked();

  await app.switch("3 on").click();
  await expectRows(app, "Room 4", "Lab 1", "Lab 2");
  await app.tap("Select", "Select all", "Power off", "Power off");
  await app.expectText("3 of 3 done");
  expect(changesTo(school.panel("Room 2"))).toEqual([]);
  await app.tap("Close");
  await expect(app.switch(/ on$/)).toHaveCount(0);
  await expect(app.row("Room 4")).toContainText("Switched off at");
});

test("To look at gives each reason, and leads to the remedy", async ({
  app,
  phone,
}) => {
  const at = Date.now();
  await phone.open({
    monitors: [
      "Room 4",
      {
        panel: "Library",
        finding: {
          status: "noAnswer",
          at,
          answeredAt: at - 12.5 * 24 * HOUR_MS,
        },
      },
      { panel: "Lab 2", mac: null },
      {
        name: "Annex",
        host: "192.168.20.4",
        mac: "02:00:5E:20:00:04",
        finding: { status: "on", at, standbyMode: "eco" },
      },
    ],
  });
  await app.switch("3 to look at").click();
  await expect(app.row(".*")).toHaveText([
    /Library.*Last answered 12 days ago/,
    /Lab 2.*Can’t be woken: no MAC/,
    /Annex.*May not wake: Eco on another subnet/,
  ]);

  await app.tap("Select", "Select all", "Power off");
  await app.expectText(
    "2 may not wake again",
    "No MAC: Lab 2",
    "On another subnet with no wake address: Annex",
  );
  await app.tap("Cancel", "Stop selecting");

  await app.tap("Add its MAC address");
  await expect(app.field("MAC address")).toBeFocused();
  await app.fill({ "MAC address": "02:00:5E:10:00:3E" });
  await app.tap("Save", "Options for Annex", "Give it a wake address");
  await app.fill({ "Wake address": "192.168.20.255" });
  await app.tap("Save");
  await expectRows(app, "Library");

  await app.tap("Open it and try On", "Power on");
  await app.expectRoom("Library");
  await app.tap("Back");
  await expect(app.switch("0 to look at")).toBeChecked();
  await app.tap("Clear filter");
  await expect(app.row(".*")).toHaveCount(4);
});

test("with one monitor the list has no totals, warnings or star", async ({
  app,
  phone,
}) => {
  await phone.open({
    monitors: [
      { panel: "Room 4", mac: null, finding: { status: "on", at: 1 } },
    ],
  });
  await expect(app.row("Room 4")).toHaveText(/192\.168\.1\.40:23Not used yet$/);
  await expect(app.switch(/./)).toHaveCount(0);
  await app.tap("Options for Room 4");
  await expect(app.button("Edit")).toBeVisible();
  await expect(app.button(/My rooms|MAC/)).toHaveCount(0);
});

test("starred rooms lead, and are selected as My rooms or with their own group", async ({
  app,
  phone,
}) => {
  await phone.open({ monitors: ALL_ROOMS });
  for (const name of ["Lab 2", "Room 4"])
    await app.tap(`Options for ${name}`, "Add to My rooms");
  await expect(app.row("Room 4")).toBeVisible();

  await app.select();
  await app.checkbox("My rooms").click();
  await app.tap("Power off");
  await app.expectText("Room 4, Lab 2");
  await app.tap("Cancel", "Stop selecting", "Select");
  await app.checkbox("Science block").click();
  await app.tap("Power off");
  await app.expectText("Lab 1, Lab 2");
});

test("a note is found, and Delete names the ticked rows that a search hides", async ({
  app,
  phone,
}) => {
  await phone.open({
    monitors: ["Room 4", "Lab 1", { panel: "Lab 2", note: "Remote lost" }],
  });
  await app.tap("Search");
  await app.select("Room 4");
  await app.fill({ Search: "remote" });
  await expect(app.row(".*")).toHaveText([/Lab 2.*Remote lost/]);
  await app.tap("Select all", "More actions", "Delete");
  await expect(app.sheet("Delete 2 monitors?")).toContainText("Room 4, Lab 2");
});
