import { centreOf, SMALL_PHONE } from "./harness/devices.mjs";
import { expect, test } from "./harness/index.mjs";
import { axeFindings, overflowing } from "./harness/inspections.mjs";

const rooms = Array.from({ length: 12 }, (_, n) => ({
  name: `Room ${n + 1}`,
  host: `192.168.1.${n + 101}`,
  power: "on",
}));

test.use({ viewport: SMALL_PHONE, schoolOptions: { replyMs: 5, rooms } });

const topsOf = (controls) =>
  controls.evaluateAll((all) => [
    ...new Set(all.map((each) => each.getBoundingClientRect().top)),
  ]);

/** Every room but the first is saved at the next one's address. */
const shuffled = ({ panels: [first, ...others] }) => [
  first,
  ...others.map((panel, n) => ({
    panel,
    host: others[(n + 1) % others.length].host,
  })),
];

test("a wake address is set only where it can reach, and the others are named", async ({
  app,
  page,
  phone,
}) => {
  await phone.open({
    monitors: [
      { name: "Annex", host: "192.168.20.4" },
      { name: "Gym", host: "192.168.30.4" },
    ],
  });
  await app.tap("Select", "Select all", "More actions", "Set wake address");
  await app.fill({ "Wake address": "192.168.20.255" });
  await app.expectText("cannot reach 1 monitor", "Left unchanged: Gym");
  expect(await axeFindings(page)).toEqual([]);
  await app.tap("Set for 1 monitor");
  await app.expectText("Wake address changed for 1 monitor");
  expect((await phone.stored()).monitors).toMatchObject([
    { wakeAddress: "192.168.20.255" },
    { wakeAddress: null },
  ]);
});

test("many totals and the selection's buttons keep to one row each in German, and a double tap counts once", async ({
  app,
  page,
  phone,
  school,
}) => {
  const statuses = [
    "on",
    "asleep",
    "standby",
    "noAnswer",
    "failed",
    "starting",
  ];
  await phone.open({
    prefs: { language: "de", appearance: "light" },
    monitors: statuses.map((status, n) => ({
      panel: school.panels[n],
      finding: { status, at: Date.now() },
    })),
  });
  await page.mouse.dblclick(...(await centreOf(app.switch("1 ein"))), {
    delay: 20,
  });
  await expect(app.switch("1 ein")).toBeChecked();
  await app.switch("1 ein").click();
  await app.tap("Auswählen");
  await expect(app.switch(/./)).toHaveCount(statuses.length);
  expect(await topsOf(app.switch(/./))).toHaveLength(1);
  const buttons = app.button(/./).filter({ hasText: /schalten|Mehr/ });
  await expect(buttons).toHaveCount(3);
  expect(await topsOf(buttons)).toHaveLength(1);
  expect(await axeFindings(page)).toEqual([]);
  expect(await overflowing(app.surface)).toEqual([]);
});

test("a total keeps its place while a check adds others", async ({
  app,
  phone,
  school,
}) => {
  const finding = { status: "noAnswer", at: Date.now() };
  await phone.open({
    monitors: [
      { panel: school.panels[0], finding },
      { name: "Gone", host: "192.168.1.70", mac: "02:00:5E:20:00:04", finding },
    ],
  });
  const seen = await app.switch("2 no answer").evaluateHandle((total) => {
    const places = new Set([total.offsetLeft]);
    new MutationObserver(() => {
      if (document.body.innerText.includes("Cancel"))
        places.add(total.offsetLeft);
    }).observe(total.parentElement, { childList: true });
    return places;
  });
  await app.tap("Check all");
  await expect(app.switch(/./)).toHaveText([/1\son/, /1\sno answer/]);
  expect(await seen.evaluate(({ size }) => size)).toBe(1);
});

test("To look at leads to Fix addresses, whose button is in sight above many moves", async ({
  app,
  page,
  phone,
  school,
}) => {
  await phone.open({ monitors: shuffled(school) });
  await app.tap("Check all");
  await app.expectText("11 monitors answered");
  await app.switch("11 to look at").click();
  await app.text("Gives each room the address").first().click();
  await expect(app.button("Change 11 addresses")).toBeInViewport({ ratio: 1 });
  expect(await axeFindings(page)).toEqual([]);
  await app.tap("Change 11 addresses");
  await expect(app.switch("0 to look at")).toBeChecked();
});

test("a run's results offer Fix addresses, and the retried rows stay first", async ({
  app,
  page,
  phone,
  school,
}) => {
  await phone.open({ monitors: shuffled(school) });
  await app.tap("Select", "Select all", "Power off", "Power off");
  await app.expectText("1 of 12 done", "11 monitors answered");
  expect(await axeFindings(page)).toEqual([]);
  await app.tap("Fix addresses", "Change 11 addresses", "Retry failed");
  await app.expectText("12 of 12 done");
  await expect(app.button(/^Room/).first()).toContainText("Room 2");
});

test("one Undo brings back two deletes", async ({ app, page, phone }) => {
  await phone.open({ monitors: ["Room 1", "Room 2", "Room 3"] });
  await app.tap(
    "Options for Room 1",
    "Delete",
    "Delete",
    "Options for Room 2",
    "Delete",
    "Delete",
  );
  await app.expectText("2 monitors deleted.");
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(app.row(".*")).toHaveCount(3);
});
