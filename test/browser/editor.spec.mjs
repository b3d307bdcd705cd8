import { expect, test } from "./harness/index.mjs";
import { OTHER_MAC, changesTo } from "./harness/samples.mjs";

test("the editor names each mistake, and takes what people type or paste", async ({
  app,
  phone,
  stage,
}) => {
  await phone.open({ monitors: ["Lab 1"] });
  await app.tap("Add monitor", "Optional fields");
  await app.fill({ Port: "70000", "MAC address": "02:00", "Device ID": "100" });
  await app.tap("Optional fields", "Save");
  for (const [label, error] of Object.entries({
    Name: "Enter a name.",
    "IP address": "Enter the monitor’s IP address.",
    Port: "Use a port from 1 to 65535.",
    "MAC address": "A MAC address has 12 hex digits",
    "Device ID": "Use a device ID from 0 to 99.",
  }))
    await expect(
      app.field(label).locator("..").getByRole("alert"),
    ).toContainText(error);
  await expect(app.field("Name")).toBeFocused();

  await app.fill({
    Name: " lab  1",
    "IP address": " 10,000,005,040:4023 ",
    Port: "23",
    "MAC address": "0200.5e10.0028",
    "Device ID": "07",
  });
  await expect(app.surface.getByRole("alert")).toHaveCount(0);
  await app.expectText("different subnet", "unless you give it a wake address");
  await app.fill({ "Wake address": "10.0.5.255" });
  await app.expectText("passes packets on to 10.0.5.255");
  await app.tap("Science block", "Save");
  await app.expectText("This name is already in use.");

  await app.fill({ Name: "  Hall " });
  await app.field("Name").press("Enter");
  await app.expectText("Hall · 10.0.5.40:4023");
  expect((await phone.stored()).monitors[1]).toMatchObject({
    name: "Hall",
    mac: "02:00:5E:10:00:28",
    group: "Science block",
    deviceId: 7,
    wakeAddress: "10.0.5.255",
  });
  expect(stage.dials).toEqual([]);
});

test("a long press leads to the editor, which asks before losing a draft", async ({
  app,
  page,
  phone,
}) => {
  await phone.open({ monitors: ["Room 4"] });
  await expect(app.row("Room 4")).toBeVisible();
  await expect(app.button(/^(Search|Select|Check all)$/)).toHaveCount(0);
  await app.row("Room 4").hover();
  await page.mouse.down();
  await expect(app.sheet("Room 4")).toBeVisible();
  await page.mouse.up();

  await app.tap("Edit");
  await app.fill({ Name: "Music" });
  await app.tap("Back", "Keep editing");
  await phone.background();
  await phone.foreground();
  await expect(app.field("Name")).toHaveValue("Music");
  await app.tap("Back", "Discard");
  await expect(app.row("Room 4")).toBeVisible();
});

test("deleting asks first, lets go of the active monitor, and can be undone", async ({
  app,
  page,
  phone,
  school,
}) => {
  await phone.open({ active: "Room 4", monitors: ["Room 4", "Lab 1"] });
  await app.expectRoom("Room 4");
  await app.tap("More settings", "Edit");
  await app.fill({ Name: "Half typed" });
  await app.tap("Delete");
  await expect(app.sheet("Delete Room 4?")).toBeVisible();
  await app.tap("Delete");
  await expect(app.heading("Monitors")).toBeVisible();
  await expect.poll(() => school.panel("Room 4").connections.open).toBe(0);

  await app.tap("Options for Lab 1", "Delete", "Cancel");
  expect(await phone.stored()).toMatchObject({
    monitors: [{ name: "Lab 1" }],
    prefs: { activeMonitorId: null },
  });
  await app.tap("Options for Lab 1", "Delete", "Delete");
  await app.expectText("No monitors yet", / deleted\.$/);
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(app.row("Lab 1")).toBeVisible();
});

test("Test connection fills in the MAC and tells what it found", async ({
  app,
  phone,
  school,
}) => {
  const panel = school.panel("Room 4");
  await phone.open();
  await app.tap("Add monitor", "Test connection");
  await app.expectText("Enter the monitor’s IP address.");

  await app.fill({ "IP address": panel.host });
  await app.tap("Test connection");
  await app.expectText(
    "The monitor answered",
    "SIM3652",
    "Standby mode: Eco",
    "Power On needs the MAC address",
  );
  await expect(app.field("MAC address")).toHaveValue(panel.mac);

  await app.fill({ Port: "24" });
  await expect(app.field("MAC address")).toHaveValue("");
  await expect(app.text("SIM3652"), "a report on another port").toBeHidden();

  await app.fill({ Port: "23", "MAC address": OTHER_MAC });
  await app.tap("Test connection", "Accept this monitor");
  await expect(app.field("MAC address")).toHaveValue(panel.mac);

  await app.fill({ "IP address": school.panel("Room 10").host });
  await expect(app.field("MAC address")).toHaveValue(OTHER_MAC);
  await app.tap("Test connection");
  await app.expectText("It is in Active standby");
  await expect.poll(() => panel.connections.open).toBe(0);
  expect(changesTo(panel)).toEqual([]);
});

test("Test connection offers the port and device ID that worked", async ({
  app,
  phone,
  school,
}) => {
  const panel = await school.add({
    host: "192.168.1.70",
    port: 4023,
    deviceId: 1,
  });
  await phone.open();
  await app.tap("Add monitor");
  await app.fill({ Name: "Hall", "IP address": panel.host });
  await app.tap("Test connection", "Use port 4023, device ID 1");
  await app.expectText("The monitor answered");
  await app.tap("Save");
  await app.row("Hall").click();
  await app.switch("Mute").click();
  await expect.poll(() => changesTo(panel)).toEqual(["~0180 1"]);
});

test("Test connection tells the failures apart, and can be stopped", async ({
  app,
  phone,
  school,
}) => {
  const panel = school.panel("Room 4");
  await phone.open({ monitors: [panel], clock: true });
  await app.tap("Options for Room 4", "Edit");
  for (const [fault, message] of Object.entries({
    refuseConnections: "The connection was refused.",
    silent: "took the connection but did not answer",
    notMonitor: "is not an Optoma monitor",
  })) {
    panel.setFaults({ [fault]: true });
    await app.tap("Test connection");
    await app.expectText(message);
    panel.clearFaults();
  }

  panel.setFaults({ silent: true });
  await phone.withTimeStopped(async () => {
    await app.button("Test connection").press("Enter");
    await app.expectText("Testing 192.168.1.40…");
    await app.button("Stop the test").press("Enter");
    await expect(app.text("Testing")).toBeHidden();
  });

  panel.switchOff();
  await app.tap("Test connection");
  await app.expectText("The monitor can’t be reached.");
});
