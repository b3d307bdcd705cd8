import { expect, test } from "./harness/index.mjs";
import {
  axeFindings,
  beyondTheKeyboard,
  overflowing,
} from "./harness/inspections.mjs";
import { LESSON, SIZES } from "./harness/samples.mjs";
import { tour } from "./harness/tour.mjs";

test("in the dark theme at 320 wide, axe finds nothing and nothing overflows", async ({
  app,
  page,
  phone,
  school,
}) => {
  test.slow();
  await page.setViewportSize(SIZES.small);
  await tour({ app, phone, school }, async (name) => {
    expect.soft(await axeFindings(page), name).toEqual([]);
    expect.soft(await overflowing(app.surface), name).toEqual([]);
  });
});

test("in the light theme on a tablet, axe finds nothing and Tab reaches every control", async ({
  app,
  page,
  phone,
  school,
}) => {
  test.slow();
  await page.setViewportSize(SIZES.tablet);
  const inspect = async (name) => {
    expect.soft(await axeFindings(page), name).toEqual([]);
    expect.soft(await beyondTheKeyboard(app.surface), name).toEqual([]);
  };
  await tour({ app, phone, school }, inspect, { appearance: "light" });
});

test("a keyboard alone adds a monitor and works each kind of control", async ({
  app,
  page,
  phone,
  school,
}) => {
  async function press(control, ...keys) {
    await expect(control).toBeEnabled();
    while (!(await control.evaluate((node) => node === document.activeElement)))
      await page.keyboard.press("Tab");
    for (const key of keys) await page.keyboard.press(key);
  }
  await phone.open();
  await press(app.button("Add monitor"), "Enter");
  await press(app.field("Name"), ..."Hall", "Tab", ..."192.168.1.40", "Enter");
  await press(app.row("Hall"), "Enter");
  await app.expectLevel("Brightness", 70);
  await press(app.radio("VGA"), "Space");
  await press(app.slider("Volume"), "PageUp", "ArrowLeft");
  await press(app.switch("Mute"), "Space");
  await press(app.button("Menu keys"), "Space");
  await press(app.button("OK"), "Enter");
  await expect
    .poll(() => school.panel("Room 4"))
    .toMatchObject({
      values: { input: "vga", volume: 29, mute: true },
      keys: ["ok"],
    });
  await page.keyboard.press("Escape");
  await expect(app.button("Menu keys")).toBeFocused();
});

test("a sheet slides in, but with reduced motion it is there at once", async ({
  app,
  page,
  phone,
}) => {
  await phone.open({ active: "Room 4", clock: true });
  for (const [reducedMotion, slides] of [
    ["reduce", false],
    ["no-preference", true],
  ]) {
    await page.emulateMedia({ reducedMotion });
    await page.reload();
    await app.expectRoom("Room 4");
    const places = [];
    await phone.withTimeStopped(async () => {
      await app.tap("Menu keys");
      while (places.length < 6) {
        await page.clock.runFor(16);
        const { y } = await app.heading("Menu keys").boundingBox();
        if (y < SIZES.phone.height) places.push(y);
      }
    });
    expect(new Set(places).size > 1, reducedMotion).toBe(slides);
  }
});

test("power, input, audio and picture fit 390 × 844, with thumb-sized targets", async ({
  app,
  phone,
}) => {
  await phone.open({
    active: "Room 4",
    monitors: ["Room 4", "Lab 1"],
    prefs: { presets: [LESSON] },
  });
  await app.expectLevel("Brightness", 70);
  const controls = await app
    .button()
    .or(app.radio())
    .or(app.slider())
    .or(app.switch())
    .all();
  expect(controls).toHaveLength(28);
  for (const control of controls) {
    const { y, width, height } = await control.boundingBox();
    expect(y + height).toBeLessThanOrEqual(844);
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
  }
});
