import { expect, test } from "./harness/index.mjs";

const csvOf = (count) =>
  Array.from(
    { length: count },
    (_, n) => `Room ${n + 1},10.0.${Math.floor(n / 250)}.${(n % 250) + 1}`,
  ).join("\n");

test("an import previews every kind of row, and saves only what is ticked", async ({
  app,
  page,
  phone,
  stage,
}) => {
  await page.setViewportSize({ width: 390, height: 1600 });
  const before = await phone.open({
    monitors: ["Room 2", "Room 4", "Lab 1", "Lab 2"],
  });
  await app.tap("Settings", "Import");
  await app.chooseFile(`Panels of the school
Building;Room;IP address;Notes
Annex;Room 4;192.168.1.40;moved
;Lab 1;192.168.1.99;
;Lab 2;192.168.1.62;
;Hall;192.168.1.38;
;Gym;192.168.1.300;
;Attic;192.168.1.71;`);
  await app.expectText(
    "1 wrong · 2 conflicts · 1 changed · 1 new · 1 unchanged · 1 skipped · 1 with no MAC",
    "Skipped · line 1",
    "Wrong · line 7",
    "IP address “192.168.1.300”: Invalid IP address",
    "Name: from Room 2 to Hall",
    "Group: from Main building to Annex",
  );
  await expect(app.checkbox(/^Lab 1/)).not.toBeChecked();
  await app.checkbox(/^Lab 1/).click();
  await app.checkbox(/^Attic/).click();
  expect((await phone.stored()).monitors).toEqual(before);

  await app.tap("Import 3 monitors");
  await app.expectText("Imported 3 monitors", "Attic · 192.168.1.71:23");
  expect((await phone.stored()).monitors).toMatchObject([
    before[0],
    { name: "Room 4", group: "Annex", note: "moved", mac: before[1].mac },
    { name: "Lab 1", host: "192.168.1.99", group: "Science block" },
    before[3],
    { name: "Attic" },
  ]);
  expect(stage.dials).toEqual([]);
});

test("a file that cannot be used says why, and pasting works instead", async ({
  app,
  page,
  phone,
}) => {
  await phone.open();
  await app.tap("Import");
  for (const [content, message] of [
    ["PK\x03\x04", "This is neither text nor a readable .xlsx workbook."],
    ["x".repeat(5_300_000), "This is over 5 MB."],
    [csvOf(20_001), "This has over 20,000 rows."],
    ["", "There are no monitors in this."],
  ]) {
    await app.chooseFile(content);
    await app.expectText(message);
  }

  const link = "boardwand://monitor?name=Hall&ip=192.168.1.70";
  await app.fill({ "Cells or a link": link });
  await app.tap("Preview");
  await expect(app.checkbox(/^Hall/)).toBeChecked();
  await app.tap("Back");
  await expect(app.field("Cells or a link")).toHaveValue(link);

  await page.evaluate(() =>
    navigator.clipboard.writeText("Gym\t10.0.0.1\nPool\t10.0.0.2"),
  );
  await app.tap("Paste", "Import 2 monitors");
  await app.expectText("Gym · 10.0.0.1:23", "Pool · 10.0.0.2:23");

  await app.expectText("Imported 2 monitors");
  await app.tap("Settings", "Import");
  await app.chooseFile("Gym,10.0.1.1\nPool,10.0.1.2");
  await expect(app.button("Import 0 monitors")).toBeDisabled();
  await app.tap("Tick all conflicts", "Import 2 monitors");
  await app.expectText("Gym · 10.0.1.1:23", "Pool · 10.0.1.2:23");
});

test("an export restores every setting on a fresh install", async ({
  app,
  page,
  phone,
}) => {
  const settingsOf = (monitors) =>
    monitors.map(({ id, createdAt, updatedAt, ...settings }) => settings);
  const before = await phone.open({
    monitors: [
      {
        panel: "Room 4",
        name: "=1+1",
        group: 'Café, "upper"',
        port: 4023,
        deviceId: 7,
        wakeAddress: "10.0.5.255",
        note: "Remote lost",
        paced: true,
        inputs: { hdmi1: { name: "Laptop" }, vga: { shown: false } },
      },
      { name: "Hall", host: "192.168.1.70" },
    ],
  });
  await app.tap("Settings");
  const csv = await phone.sharedFile(() => app.tap("Export"));
  expect(csv).toContain("'=1+1");

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await app.tap("Import");
  await app.chooseFile(csv);
  await app.tap("Import 2 monitors");
  await app.expectText("=1+1 · 192.168.1.40:4023");
  expect(settingsOf((await phone.stored()).monitors)).toEqual(
    settingsOf(before),
  );
});

test("a thousand monitors are imported, scrolled and searched", async ({
  app,
  page,
  phone,
}) => {
  await phone.open();
  await app.tap("Import");
  await app.chooseFile(csvOf(1000));
  await app.tap("Tick all", /^Import 1,?000 monitors$/);
  await app.row("Room 2").hover();
  expect(await app.button(/^Options for/).count()).toBeLessThan(60);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    expect(await app.row("Room 1000").isVisible()).toBe(true);
  }).toPass();
  await app.row("Room 997").click();
  await app.tap("Back");
  await expect(
    app.row("Room 997"),
    "the list keeps its place",
  ).toBeInViewport();
  await app.tap("Search");
  await app.fill({ Search: "room 77" });
  await expect(app.row("Room 77")).toBeInViewport();
});

test("the simulator's page gives a newcomer a room by link, and the school by file", async ({
  app,
  page,
  phone,
  school,
  stage,
}) => {
  await page.goto(stage.simulatorUrl);
  const csv = await phone.sharedFile(() =>
    page.getByRole("link", { name: "Download all as CSV" }).click(),
  );
  await page.goto(
    await page
      .getByRole("region", { name: "Room 4" })
      .getByRole("link")
      .getAttribute("href"),
  );
  await expect(app.sheet("Add this monitor?")).toBeVisible();
  await app.tap("Add monitor");
  await app.expectRoom("Room 4");

  await app.tap("Back", "Settings", "Import");
  await app.chooseFile(csv);
  await app.expectText("5 new · 1 unchanged");
  await app.tap("Import 5 monitors");
  for (const { name, host } of school.panels)
    await expect(app.row(name)).toContainText(host);
});
