import { expect, test } from "./harness/index.mjs";
import { ALL_ROOMS, OTHER_MAC, changesTo } from "./harness/samples.mjs";

const expectRows = (app, names) =>
  expect(
    app.button(/ · /).or(app.surface.getByRole("heading", { level: 2 })),
  ).toHaveText(names.map((name) => new RegExp(name)));

test("the list has sections in natural order, and finds by name, group, address or MAC", async ({
  app,
  page,
  phone,
}) => {
  await phone.open({
    monitors: [{ name: "Café", host: "10.0.5.12" }, ...ALL_ROOMS],
  });
  await expectRows(app, [
    "Main building",
    "Library",
    "Room 2",
    "Room 4",
    "Room 10",
    "Science block",
    "Lab 1",
    "Lab 2",
    "No group",
    "Café",
  ]);

  await app.tap("Search");
  for (const [query, names] of [
    ["CAFE", ["Café"]],
    ["science", ["Lab 1", "Lab 2"]],
    ["1.46", ["Room 10"]],
    ["10-00-34", ["Library"]],
    ["attic", []],
  ]) {
    await app.fill({ Search: query });
    await expect(app.button(/^Options for/)).toHaveCount(names.length);
    for (const name of names) await expect(app.row(name)).toBeVisible();
  }
  await app.expectText("No monitor matches");

  await app.tap("Add monitor");
  await app.fill({ Name: "Loft", "IP address": "192.168.1.70" });
  await app.tap("Save");
  await expect(app.row("Loft"), "a search hides no new monitor").toBeVisible();

  await app.tap("Search");
  await app.fill({ Search: "lab" });
  await app.tap("Select", "Select all");
  await expect(app.heading("2 selected")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(app.heading("Monitors")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(app.row("Room 4")).toBeVisible();
});

test("Check all tells each monitor's state, and stays true as the user acts on it", async ({
  app,
  phone,
  school,
  stage,
}) => {
  await phone.open({
    monitors: [...ALL_ROOMS.slice(0, -1), { panel: "Lab 2", mac: OTHER_MAC }],
    clock: true,
  });
  await app.expectText("6 monitors");
  expect(stage.dials).toEqual([]);
  await app.tap("Check all");
  for (const [name, state] of Object.entries({
    "Room 4": "On · HDMI 1",
    "Room 2": "Display asleep",
    "Room 10": "Standby",
    "Lab 2": "An unknown monitor has its address",
    Library: "No answer",
  }))
    await expect(app.row(name)).toContainText(state);
  await app.expectText(
    "2 on",
    "1 asleep",
    "1 in standby",
    "1 wrong MAC",
    "1 no answer",
    /^Checked .*\d:\d\d/,
  );
  await expect
    .poll(() => school.panels.filter(({ connections }) => connections.open))
    .toEqual([]);
  expect(school.panels.flatMap(changesTo)).toEqual([]);

  await app.row("Lab 1").click();
  await app.tap("Power off", "Back");
  await expect(app.row("Lab 1")).toContainText("Standby");
  await app.tap("Options for Library", "Delete", "Delete");
  await app.tap("Options for Room 4", "Edit");
  await app.fill({ "IP address": "192.168.1.70" });
  await app.tap("Save");
  await expect(app.row("Room 4")).toContainText("Not used yet");
  await app.expectText("2 in standby", "1 not checked");

  school.panel("Room 2").setFaults({ silent: true });
  await phone.withTimeStopped(async () => {
    await app.button("Check all").press("Enter");
    await expect(app.row("Room 2")).toContainText("Checking…");
    await app.button("Cancel").press("Enter");
  });
  await expect(app.row("Room 2")).toContainText("Display asleep");
});

test("details tell the facts, identify and restart the monitor, and share its log", async ({
  app,
  phone,
  school,
}) => {
  const panel = school.panel("Room 4");
  panel.setFaults({ refuseConnections: true });
  await phone.open({ monitors: [{ panel, name: "Salle d’été" }] });
  await app.tap("Options for Salle d’été", "Monitor details");
  await app.expectText("The connection was refused.");
  panel.clearFaults();
  await app.tap("Retry");
  await app.expectText(
    "SIM3652",
    panel.serial,
    "C01.07",
    /^1,?284$/,
    "41 °C",
    "3840x2160",
    /^Eco$/,
    "Off, fixed address",
  );

  await app.tap("Identify");
  await app.expectText("The monitor accepted “Salle d'ete”");
  expect(panel.message).toBe("Salle d'ete");
  await app.tap("Command log", "Share log");
  await expect.poll(() => phone.clipboard()).toMatch(/~00210 Salle d'ete > P/);

  await app.tap("Close", "Restart", "Cancel", "Restart", "Restart");
  await app.expectText("Salle d’été is restarting");
  expect(changesTo(panel)).toEqual(["~00210 Salle d'ete", "~0000 3"]);
});

test("a search typed far down a long list starts from the top, and keeps the keyboard", async ({
  app,
  page,
  phone,
}) => {
  const monitors = Array.from({ length: 200 }, (_, index) => ({
    name: `Room ${index}`,
    host: `192.168.9.${index}`,
  }));
  await phone.open({ monitors });
  await app.row("Room 3").hover();
  await page.mouse.wheel(0, 3000);
  await expect(app.row("Room 0")).toHaveCount(0);

  await app.tap("Search");
  await app.field("Search").press("r");
  await expect(app.row("Room 0")).toBeInViewport();
  await page.keyboard.type("oom 177");
  await expect(app.row("Room 177")).toBeInViewport();
});
