import { expect, test } from "./harness/index.mjs";
import {
  ALL_ROOMS,
  changesTo,
  LESSON,
  minutesAgo,
} from "./harness/samples.mjs";

const lastIn = (minutes) => ({
  active: "Room 4",
  monitors: [
    "Room 2",
    { panel: "Room 4", lastUsedAt: minutesAgo(minutes) },
    { panel: "Lab 1", lastUsedAt: minutesAgo(300) },
    { panel: "Lab 2", lastUsedAt: minutesAgo(200) },
  ],
});

test("the name in the header changes room, recent rooms first", async ({
  app,
  phone,
  school,
}) => {
  await phone.open(lastIn(20));
  await app.switch("Freeze").click();
  await expect.poll(() => school.panel("Room 4").values.freeze).toBe(true);
  await app.tap("Room 4, change room");
  await expect(app.button(/^(Room|Lab)/)).toContainText([
    "Lab 2",
    "Lab 1",
    "Room 2",
  ]);

  await app.tap("Lab 1");
  await expect(app.radio("Slot-in PC")).toBeChecked();
  await expect(app.switch("Freeze")).not.toBeChecked();
  await app.radio("VGA").click();
  await expect
    .poll(() => changesTo(school.panel("Lab 1")))
    .toEqual(["~0012 5"]);
  expect(changesTo(school.panel("Room 4"))).toEqual(["~0004 1"]);
  expect(school.panel("Room 4").connections.open).toBe(0);

  await app.tap("Back");
  await expect(app.row("Lab 1")).toContainText("Connected");
  await expect(app.row("Room 4")).toContainText("Last used");
});

test("with many rooms, the sheet leads on to the list", async ({
  app,
  phone,
}) => {
  const more = [70, 71].map((n) => ({
    name: `Hall ${n}`,
    host: `192.168.1.${n}`,
  }));
  await phone.open({ active: "Room 4", monitors: [...ALL_ROOMS, ...more] });
  await app.tap("Room 4, change room", "All monitors");
  await expect(app.row("Hall 71")).toBeVisible();
  await expect(app.row("Room 4")).toContainText("Connected");
});

test("after half an hour away, the first command asks once", async ({
  app,
  page,
  phone,
  school,
}) => {
  const panel = school.panel("Room 4");
  const question = app.sheet("Still in Room 4?");
  await phone.open({ ...lastIn(31), clock: true });
  await app.drag("Volume", 90);
  await expect(question).toBeVisible();
  await app.tap("Close");
  await app.expectLevel("Volume", 20);

  await app.radio("VGA").click();
  await app.tap("Yes, I’m here");
  await app.switch("Mute").click();
  await expect.poll(() => changesTo(panel)).toEqual(["~0012 5", "~0080 1"]);

  await phone.background();
  await page.clock.fastForward("31:00");
  await phone.foreground();
  await app.tap("Power off");
  await expect(question).toBeVisible();
  await app.tap("Lab 2");
  await app.expectRoom("Lab 2");
  await app.switch("Freeze").click();
  await expect
    .poll(() => changesTo(school.panel("Lab 2")))
    .toEqual(["~0004 1"]);
  expect(panel.power).toBe("on");
});

test("a menu key waits for the answer too", async ({ app, phone, school }) => {
  await phone.open(lastIn(31));
  await app.tap("Menu keys", "Menu", "Yes, I’m here", "Down");
  await expect
    .poll(() => school.panel("Room 4").keys)
    .toEqual(["menu", "down"]);
});

test("someone who uses one monitor is never asked", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({
    active: "Room 4",
    monitors: [{ panel: "Room 4", lastUsedAt: minutesAgo(600) }, "Lab 1"],
  });
  await app.radio("VGA").click();
  await expect.poll(() => school.panel("Room 4").values.input).toBe("vga");
});

test("so does the Retry of a preset that was left half an hour ago", async ({
  app,
  page,
  phone,
  school,
}) => {
  const panel = school.panel("Room 4");
  panel.change({ power: "eco" });
  panel.bootMs = 600_000;
  await phone.open({ ...lastIn(1), prefs: { presets: [LESSON] }, clock: true });
  await app.tap("Start lesson");
  await expect.poll(() => panel.magicPackets).toHaveLength(3);
  await phone.background();
  await page.clock.fastForward("31:00");
  await phone.foreground();
  await app.tap("Retry");
  await expect(app.sheet("Still in Room 4?")).toBeVisible();
  expect(panel.magicPackets).toHaveLength(3);
  await app.tap("Yes, I’m here");
  await expect.poll(() => panel.magicPackets).toHaveLength(6);
});

test("a link to another device ID at a saved address is another monitor", async ({
  app,
  phone,
}) => {
  await phone.open({
    monitors: ["Room 4"],
    link: "boardwand://monitor?name=Right&ip=192.168.1.40&id=2",
  });
  await expect(app.sheet("Add this monitor?")).toBeVisible();
});
