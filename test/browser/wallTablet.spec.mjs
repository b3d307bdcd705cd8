import { expect, test } from "./harness/index.mjs";
import { minutesAgo, SIZES } from "./harness/samples.mjs";

test.use({ viewport: SIZES.tablet });

const TWO_ROOMS = {
  active: "Room 4",
  monitors: [
    { panel: "Room 4", lastUsedAt: minutesAgo(1) },
    { panel: "Lab 1", lastUsedAt: minutesAgo(90) },
  ],
  clock: true,
};

test("Hide list gives Control the whole screen, is remembered, and ends the question about the room", async ({
  app,
  page,
  phone,
}) => {
  await phone.open(TWO_ROOMS);
  await app.tap("Hide list");
  await expect(app.row("Lab 1")).toBeHidden();
  await page.reload();
  await app.expectRoom("Room 4");
  await expect(app.row("Lab 1")).toBeHidden();

  const first = await app.radio("Android").boundingBox();
  const last = await app.button("More settings").boundingBox();
  expect(first.x).toBeLessThan(30);
  expect(last.x + last.width).toBeGreaterThan(SIZES.tablet.width - 30);
  for (const { y, height } of [first, last]) {
    expect(height).toBeGreaterThanOrEqual(72);
    expect(Math.abs(SIZES.tablet.height - 15 - y - height)).toBeLessThan(15);
  }

  await phone.background();
  await page.clock.fastForward("09:00:00");
  await phone.foreground();
  await app.expectRoom("Room 4");
  await app.tap("Show list");
  await expect(app.row("Lab 1")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});
