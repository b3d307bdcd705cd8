import { expect, test } from "./harness/index.mjs";
import { ALL_ROOMS, SIZES } from "./harness/samples.mjs";

test.use({ viewport: SIZES.tablet });

test.beforeEach(async ({ app, phone }) => {
  await phone.open({ active: "Room 4", monitors: ALL_ROOMS });
  await app.expectRoom("Room 4");
});

test("the list stands beside Control from 768 wide, and rotating keeps the connection and a draft", async ({
  app,
  page,
  school,
}) => {
  await page.setViewportSize({ width: 767, height: 1024 });
  await expect(app.row("Room 4")).toBeHidden();
  await page.setViewportSize({ width: 768, height: 1024 });
  await expect(app.row("Room 4")).toContainText("Connected");
  await expect(app.button("Power on")).toBeInViewport();

  await app.tap("Add monitor");
  await app.fill({ Name: "Half typed" });
  for (const size of [SIZES.phone, SIZES.landscape]) {
    await page.setViewportSize(size);
    await expect(app.heading("Monitors")).toBeVisible({
      visible: size.width >= 768,
    });
    await expect(app.field("Name")).toHaveValue("Half typed");
  }
  expect(school.panel("Room 4").connections).toMatchObject({
    open: 1,
    total: 1,
  });
});

test("a room picked beside a draft opens only once the draft is discarded", async ({
  app,
  school,
}) => {
  await app.tap("Presets", "New preset");
  await app.fill({ Name: "Half typed" });
  await app.row("Lab 1").click();
  await app.tap("Keep editing");
  await expect(app.row("Room 4")).toContainText("Connected");
  expect(school.panel("Lab 1").connections.total).toBe(0);
  await app.row("Lab 1").click();
  await app.tap("Discard");
  await app.expectRoom("Lab 1");

  await app.tap("Options for Room 2", "Edit");
  await app.fill({ Name: "Music" });
  await app.tap("Options for Lab 2", "Edit");
  await expect(app.field("Name")).toHaveValue("Lab 2");
  await app.row("Room 4").click();
  await app.tap("Keep editing");
  await expect(app.field("Name"), "the draft that was asked about").toHaveValue(
    "Music",
  );
  await app.tap("Save");
  await app.expectText("Music · 192.168.1.38:23");

  await app.tap("Settings", "Import");
  await app.chooseFile("Hall,192.168.1.70");
  await app.expectText("1 new");
  await app.row("Room 4").click();
  await app.tap("Discard");
  await app.expectRoom("Room 4");
});

test("deleting a monitor in the list closes its screens", async ({ app }) => {
  await app.tap("Options for Lab 1", "Edit");
  await app.fill({ Name: "Half typed" });
  await app.tap("Options for Lab 1", "Delete", "Delete");
  await app.expectRoom("Room 4");

  await app.tap("More settings", "Monitor details");
  await app.tap("Options for Room 4", "Delete", "Delete");
  await app.expectText("No monitor open");
  await app.row("Lab 2").click();
  await app.expectRoom("Lab 2");
});

test("the list beside a run cannot stop it unasked", async ({
  app,
  school,
}) => {
  school.panel("Library").bootMs = 600_000;
  await app.tap("Settings");
  await app.select("Library");
  await app.tap("Power on", "Power on");
  await app.expectText("Working…");
  await expect(app.button("Check all")).toBeDisabled();
  await app.select("Lab 1");
  await expect(app.button("Power off")).toBeDisabled();
  await app.tap("Stop selecting");

  await app.row("Lab 1").click();
  await app.tap("Keep going");
  await app.expectText("Working…");
  await app.row("Lab 1").click();
  await app.tap("Stop");
  await app.expectRoom("Lab 1");
  await expect(app.button("Check all")).toBeEnabled();
});

test("while selecting, every button in sight is for the monitors that are ticked", async ({
  app,
  page,
  school,
}) => {
  await app.select("Lab 1");
  await expect(app.button("Power off")).toHaveCount(1);
  await page.keyboard.press("Escape");
  await app.expectRoom("Room 4");

  await app.select("Lab 1");
  await app.tap("More actions", "Message on screen");
  await app.fill({ Message: "Hello" });
  for (const name of ["Lab 1", "Lab 2", "Room 4"]) await app.row(name).click();
  await app.tap("Show on 2 monitors");
  await app.expectText("2 of 2 accepted");
  expect(
    school.panels.filter(({ message }) => message).map(({ name }) => name),
  ).toEqual(["Room 4", "Lab 2"]);
});

test("an open editor keeps its draft through an import, and undoes none of it", async ({
  app,
  phone,
}) => {
  await app.tap("Options for Lab 1", "Edit");
  await app.fill({ Name: "Physics" });
  await app.tap("Settings", "Import");
  await app.chooseFile("name,ip,group\nLab 1,192.168.1.61,Annex");
  await app.tap("Import 1 monitor", "Save");
  await app.expectRoom("Room 4");
  expect((await phone.stored()).monitors).toContainEqual(
    expect.objectContaining({ name: "Physics", group: "Annex" }),
  );
});

test("turning to portrait while selecting shows Control", async ({
  app,
  page,
}) => {
  await app.tap("Select");
  await page.setViewportSize(SIZES.phone);
  await app.expectRoom("Room 4");
});

test("after Check all, the active row still tells when its monitor goes", async ({
  app,
  school,
}) => {
  await app.tap("Check all");
  await app.expectText(/^Checked/);
  await expect(app.row("Room 4")).toContainText("On · HDMI 1");
  school.panel("Room 4").setFaults({ refuseConnections: true });
  school.panel("Room 4").dropConnections();
  await expect(app.row("Room 4")).toContainText("Connection refused");
  school.panel("Room 4").clearFaults();
  await app.tap("Try again");
  await expect(app.row("Room 4")).toContainText("On · HDMI 1");
});

test("a run starts in sight, though a draft lies over the last one's results", async ({
  app,
}) => {
  await app.select("Lab 1");
  await app.tap("Power on", "Power on");
  await app.expectText("1 of 1 done");
  await app.tap("Options for Lab 2", "Edit");
  await app.fill({ Name: "Half typed" });

  await app.select("Lab 1", "Lab 2");
  await app.tap("Power on", "Power on");
  await app.expectText("2 of 2 done");
  await app.tap("Close");
  await expect(app.field("Name")).toHaveValue("Half typed");
});

test("with details open, another row shows its own, and they do not stack up", async ({
  app,
  school,
}) => {
  await app.tap("Options for Room 4", "Monitor details");
  await app.row("Lab 1").click();
  await app.expectText(school.panel("Lab 1").serial);
  await app.tap("Options for Lab 2", "Monitor details");
  await app.expectText(school.panel("Lab 2").serial);
  await app.tap("Back");
  await app.expectRoom("Lab 1");
});

test("a result opens its monitor, with a way back to the results", async ({
  app,
}) => {
  await app.select("Lab 1");
  await app.tap("Power on", "Power on", "Lab 1 Already on");
  await app.expectRoom("Lab 1");
  await app.tap("Back");
  await app.expectText("1 of 1 done");
});
