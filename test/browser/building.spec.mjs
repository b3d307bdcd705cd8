import Papa from "papaparse";

import { expect, test } from "./harness/index.mjs";

const MOST_TAPS = 8;
const DEAD = "Room 37";

const rooms = Array.from({ length: 60 }, (_, index) => ({
  name: `Room ${index + 1}`,
  group: `Building ${"ABC"[Math.floor(index / 20)]}`,
  host: `192.168.1.${index + 101}`,
  power: `Room ${index + 1}` === DEAD ? "eco" : "on",
}));

test.use({ schoolOptions: { replyMs: 5, rooms } });

test.beforeEach(({ phone, school }) =>
  phone.open({
    monitors: school.panels.map((panel) => ({
      panel,
      note: panel.name === DEAD ? "=remote lost" : null,
    })),
  }),
);

async function tapsDuring(page, job) {
  const counter = await page.evaluateHandle(() => {
    const count = { taps: 0 };
    addEventListener("pointerdown", () => (count.taps += 1), true);
    return count;
  });
  await job();
  return (await counter.jsonValue()).taps;
}

test("the standby mode of sixty is set and read back in eight taps or fewer", async ({
  app,
  page,
  school,
}) => {
  const taps = await tapsDuring(page, async () => {
    await app.tap("Select", "Select all", "More actions", "Change setting");
    await app.tap("Standby power mode", "Active");
    await expect(
      app.sheet("Set “Standby power mode: Active” on 60 monitors?"),
    ).toContainText("Building A (20), Building B (20), Building C (20)");
    await app.tap("Change setting");
  });
  await app.expectText("59 of 60 done", "1 no answer");
  expect(
    school.panels
      .filter(({ values }) => values.standbyMode !== "active")
      .map(({ name }) => name),
  ).toEqual([DEAD]);
  expect(school.panel("Room 1").lines.slice(-2)).toEqual([
    "~00114 1",
    "~00150 16",
  ]);
  expect(taps).toBeLessThanOrEqual(MOST_TAPS);
});

test("the serials of sixty are collected in eight taps or fewer", async ({
  app,
  page,
  phone,
  school,
}) => {
  school.panel("Room 2").serial = "=1+1";
  let csv;
  const taps = await tapsDuring(page, async () => {
    await app.tap("Select", "Select all", "More actions", "Read details");
    csv = await phone.sharedFile(() => app.tap("Export report"));
  });
  const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  const { serial, mac } = school.panel("Room 1");
  expect(data).toHaveLength(60);
  expect(data[0]).toEqual({
    name: "Room 1",
    group: "Building A",
    address: "192.168.1.101",
    MAC: mac,
    status: "on",
    "last answered": expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d$/),
    model: "SIM3652",
    serial,
    firmware: "C01.07",
    hours: "1284",
    "temperature (°C)": "41",
    "standby mode": "Eco",
    DHCP: "Off",
    note: "",
    action: "Read details",
    result: "Done",
  });
  expect(data[1].serial).toBe("'=1+1");
  expect(data[36]).toMatchObject({
    name: DEAD,
    status: "no answer",
    "last answered": "",
    serial: "",
    note: "'=remote lost",
  });
  expect(taps).toBeLessThanOrEqual(MOST_TAPS);
});

test("the one dead panel among those switched off is found in eight taps or fewer", async ({
  app,
  page,
}) => {
  await app.tap("Select", "Select all", "Power off", "Power off");
  await app.expectText("59 of 60 done", "1 no answer");
  await app.tap("Close");

  const taps = await tapsDuring(page, async () => {
    await app.tap("Check all");
    await app.expectText(/^Checked today at/);
    await expect(app.switch("59 switched off")).toBeVisible();
    await expect(app.row("Room 1")).toContainText(/Switched off at \d/);
    await app.switch("1 no answer").click();
  });
  await expect(app.button(/^Options for/)).toHaveCount(1);
  await expect(app.row(DEAD)).toContainText("No answer");
  expect(taps).toBeLessThanOrEqual(MOST_TAPS);
});

test("a search for one building switches off no other", async ({
  app,
  school,
}) => {
  await app.tap("Search");
  await app.fill({ Search: "Building B" });
  await app.tap("Select", "Select all", "Power off");
  await expect(app.sheet("Power off 20 monitors?")).toContainText(
    "Building B (20)",
  );
  await app.tap("Power off");
  await app.expectText("19 of 20 done");
  expect(
    new Set(
      school.panels
        .filter(({ lines }) => lines.length > 0)
        .map(({ group }) => group),
    ),
  ).toEqual(new Set(["Building B"]));
});
