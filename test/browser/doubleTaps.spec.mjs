import { centreOf } from "./harness/devices.mjs";
import { expect, test } from "./harness/index.mjs";
import { changesTo } from "./harness/samples.mjs";

test("a double tap on a row does not press what Control has in that place", async ({
  app,
  page,
  phone,
  school,
}) => {
  await phone.open({ active: "Room 4", clock: true });
  await app.expectRoom("Room 4");
  const spot = await centreOf(app.button("Power off"));
  await app.tap("Back");
  await expect(app.row("Room 4")).toBeVisible();
  await phone.withTimeStopped(async () => {
    await page.mouse.click(...spot);
    await expect(app.button("Power off")).toBeVisible();
    await page.mouse.click(...spot);
  });
  await app.switch("Mute").click();
  await expect
    .poll(() => changesTo(school.panel("Room 4")))
    .toEqual(["~0080 1"]);
});

test("a double tap neither skips a preview nor closes the sheet that it opened", async ({
  app,
  phone,
}) => {
  const doubleTap = async (name) => {
    await app.button(name).hover();
    await phone.withTimeStopped(() => app.button(name).dblclick({ delay: 40 }));
  };
  await phone.open({ clock: true });
  await app.tap("Import");
  await app.fill({ "Cells or a link": "Hall,192.168.1.70" });
  await doubleTap("Preview");
  await app.expectText("1 new");
  expect((await phone.stored()).monitors).toEqual([]);

  await doubleTap("Import 1 monitor");
  await doubleTap("Options for Hall");
  await expect(app.sheet("Hall")).toBeVisible();
  expect((await phone.stored()).monitors).toHaveLength(1);
});

test("a slow and inexact double tap presses nothing in the sheet that it opened", async ({
  app,
  page,
  phone,
}) => {
  await phone.open({ active: "Room 4", clock: true });
  await app.tap("More settings");
  await expect(app.button("Sound mode")).toContainText("Classroom");
  await app.button("Sound mode").hover();
  const [x, y] = await centreOf(app.button("Sound mode"));
  await phone.withTimeStopped(async () => {
    await page.mouse.click(x, y);
    for (let frame = 0; frame < 25; frame += 1) await page.clock.runFor(16);
    const choices = await app.surface.getByRole("radiogroup").boundingBox();
    expect(choices.y, "a choice is under the finger").toBeLessThan(y);
    await page.mouse.click(x + 40, y + 10);
  });
  await expect(app.radio("Classroom")).toBeChecked();
});

test("a double tap on Blank leaves the screen blank", async ({
  app,
  page,
  phone,
  school,
}) => {
  await phone.open({ active: "Room 4", clock: true });
  await expect(app.switch("Blank")).toBeEnabled();
  const place = await centreOf(app.switch("Blank"));
  await phone.withTimeStopped(() => page.mouse.dblclick(...place));
  await app.radio("VGA").click();
  await expect
    .poll(() => changesTo(school.panel("Room 4")))
    .toEqual(["~0013 1", "~0012 5"]);
});

test("a tap for the foot of a sheet that has just closed presses nothing under it", async ({
  app,
  page,
  phone,
  school,
}) => {
  await phone.open({
    active: "Room 4",
    monitors: ["Room 4", "Lab 1"],
    clock: true,
  });
  await expect(app.switch("Blank")).toBeEnabled();
  const place = await centreOf(app.switch("Blank"));
  await app.tap("Room 4, change room");
  await app.button("Close").hover();
  await phone.withTimeStopped(async () => {
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await page.mouse.click(...place);
  });
  await app.radio("VGA").click();
  await expect
    .poll(() => changesTo(school.panel("Room 4")))
    .toEqual(["~0012 5"]);
});
