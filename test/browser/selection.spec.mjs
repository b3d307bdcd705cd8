import { expect, test } from "./harness/index.mjs";
import { ALL_ROOMS, LESSON, OTHER_MAC, changesTo } from "./harness/samples.mjs";

const result = (name, words) => new RegExp(`^${name}.*${words}`);

test("a building is switched on and off, and only the active monitor keeps its socket", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({ active: "Lab 1", monitors: ALL_ROOMS });
  await app.tap("Back", "Select");
  await expect(app.button("Power on")).toBeDisabled();
  await app.tap("Select all", "Power on");
  await expect(app.sheet("Power on 6 monitors?")).toBeVisible();
  await app.tap("Power on");
  await app.expectText("6 of 6 done");
  await expect(app.surface.getByRole("progressbar")).toHaveAttribute(
    "aria-valuenow",
    "6",
  );
  expect(school.panels.map(({ power }) => power)).toEqual(Array(6).fill("on"));
  await expect
    .poll(() =>
      school.panels
        .filter(({ connections }) => connections.open)
        .map(({ name }) => name),
    )
    .toEqual(["Lab 1"]);

  await app.tap("Close", "Select", "Select all", "Power off", "Power off");
  await app.expectText("6 of 6 done");
  expect(school.panels.filter(({ running }) => running)).toEqual([]);
  expect(school.panel("Lab 1").connections.total).toBe(1);
});

test("every monitor gets its own result, and Retry failed repeats only the failures", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({
    monitors: [
      "Room 4",
      "Room 10",
      "Library",
      { panel: "Lab 2", mac: OTHER_MAC },
    ],
  });
  await app.tap("Select", "Select all", "More actions");
  await expect(app.button("Run preset")).toBeDisabled();
  await app.tap("Switch input", "VGA");
  await expect(app.sheet("Switch 4 monitors to VGA?")).toBeVisible();
  await app.tap("Switch input");
  await app.expectText(
    "1 of 4 done",
    result("Room 4", "Done"),
    result("Room 10", "Skipped · In standby"),
    result("Lab 2", "Wrong MAC: another monitor"),
    result("Library", "No answer"),
  );

  for (const name of ["Room 10", "Library"])
    school.panel(name).change({ power: "on" });
  await app.tap("Retry failed");
  await app.expectText("3 of 4 done");
  for (const name of ["Room 4", "Room 10", "Library"])
    expect(changesTo(school.panel(name))).toEqual(["~0012 5"]);
  expect(changesTo(school.panel("Lab 2"))).toEqual([]);
});

test("Cancel, Back, leaving the app and losing Wi-Fi stop a run, and show what is not confirmed", async ({
  app,
  phone,
  school,
}) => {
  school.panel("Library").bootMs = 600_000;
  await phone.open({ monitors: ["Room 4", "Library"] });
  await app.tap("Select", "Select all", "Power on", "Power on");
  for (const [stop, ...messages] of [
    [() => app.tap("Cancel")],
    [() => app.tap("Back")],
    [
      () => phone.background().then(() => phone.foreground()),
      "Stopped when you left the app.",
    ],
    [() => phone.setWifi(false), "Stopped when the network dropped."],
  ]) {
    await app.expectText(/^1 of 2 done$/, result("Library", "Working…"));
    await stop();
    await app.expectText(
      "1 not confirmed",
      result("Library", "Not confirmed"),
      ...messages,
    );
    await app.tap("Retry failed");
  }
  expect(school.panel("Room 4").connections).toMatchObject({
    open: 0,
    total: 1,
  });
});

test("a group gets a preset, and a message as its preview shows it", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({ monitors: ALL_ROOMS, prefs: { presets: [LESSON] } });
  await app.select();
  await app.checkbox("Science block").click();
  await app.tap(
    "Power off",
    "Cancel",
    "More actions",
    "Run preset",
    "Start lesson",
  );
  await expect(app.sheet("Run “Start lesson” on 2 monitors?")).toBeVisible();
  await app.tap("Run preset");
  await app.expectText("2 of 2 done");

  await app.tap("Close");
  await app.select("Lab 1", "Lab 2");
  await app.tap("More actions", "Message on screen");
  await app.fill({ Message: "🔥" });
  await app.tap("Show on 2 monitors");
  await app.expectText("Enter a message in Latin letters or digits.");
  await app.fill({ Message: "Café closes at 5 🔥" });
  await app.expectText(/^Cafe closes at 5$/);
  await app.tap("Show on 2 monitors");
  await app.expectText("2 of 2 accepted");

  for (const name of ["Lab 1", "Lab 2"])
    expect(school.panel(name)).toMatchObject({
      values: LESSON.values,
      message: "Cafe closes at 5",
    });
  expect(school.panel("Room 4").lines).toEqual([]);
  await app.tap("Close");
  await expect(app.heading("Monitors")).toBeVisible();
});

test("a selection is exported, printed, moved and deleted", async ({
  app,
  phone,
  stage,
}) => {
  const roomsIn = (text) => ALL_ROOMS.filter((name) => text.includes(name));
  await phone.open({ monitors: ALL_ROOMS });
  await app.select("Room 4", "Lab 1");
  const csv = await phone.sharedFile(() => app.tap("More actions", "Export"));
  expect(roomsIn(csv)).toEqual(["Room 4", "Lab 1"]);
  await app.tap("More actions", "Print room cards");
  expect(roomsIn(await phone.printed())).toEqual(["Room 4", "Lab 1"]);

  await app.tap("More actions", "Move to group", "Move 2 monitors");
  await app.expectText("Enter a name.");
  await app.fill({ Group: "Annex" });
  await app.tap("Move 2 monitors", "Select");
  await app.checkbox("Annex").click();
  await app.tap("More actions", "Delete");
  await expect(app.sheet("Delete 2 monitors?")).toBeVisible();
  await app.tap("Delete");
  await app.expectText("4 monitors");
  expect((await phone.stored()).monitors.map(({ name }) => name)).toEqual([
    "Room 2",
    "Room 10",
    "Library",
    "Lab 2",
  ]);
  expect(stage.dials).toEqual([]);
});
