import jsQR from "jsqr";
import { PNG } from "pngjs";

import { expect, test } from "./harness/index.mjs";
import { changesTo } from "./harness/samples.mjs";

const LAB_1 =
  "boardwand://monitor?name=Lab%201&ip=192.168.1.61&port=23&mac=02005E10003D&group=Science%20block";

async function scan(picture) {
  const { data, width, height } = PNG.sync.read(await picture.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test("a link's monitor is neither saved nor contacted until it is accepted", async ({
  app,
  phone,
  school,
  stage,
}) => {
  await phone.open({ link: `${LAB_1}&power=off` });
  await expect(app.sheet("Add this monitor?")).toContainText("192.168.1.61");
  await app.tap("Cancel");
  await phone.openLink("boardwand://monitor?name=Hall&ip=192.168.1");
  await expect(app.sheet("This link can’t be opened")).toBeVisible();
  await phone.openLink(`${LAB_1}&power=off`);
  await expect(app.sheet("Add this monitor?")).toBeVisible();
  expect((await phone.stored()).monitors).toEqual([]);
  expect(stage.dials).toEqual([]);

  await app.tap("Add monitor");
  await app.expectLevel("Volume", 45);
  expect((await phone.stored()).monitors).toMatchObject([
    { name: "Lab 1", mac: "02:00:5E:10:00:3D", group: "Science block" },
  ]);
  expect(changesTo(school.panel("Lab 1"))).toEqual([]);
});

test("a saved monitor's link opens Control, from a cold start and over a sheet or a draft", async ({
  app,
  page,
  phone,
  school,
}) => {
  await phone.open({
    active: "Room 4",
    monitors: ["Room 4", { panel: "Lab 1", name: "Chemistry" }],
    link: LAB_1,
  });
  await app.expectRoom("Chemistry");
  expect(school.panel("Room 4").connections.total).toBe(0);

  await app.tap("Back", "Options for Chemistry", "Delete");
  await phone.openLink("boardwand://monitor?name=Room%204&ip=192.168.1.40");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await app.expectRoom("Room 4");

  await app.tap("More settings", "Edit");
  await app.fill({ Name: "Half typed" });
  await phone.openLink(LAB_1);
  await app.tap("Discard");
  await app.expectRoom("Chemistry");
});

test("a monitor is shared as a QR code, a link and a printed card", async ({
  app,
  context,
  page,
  phone,
}) => {
  await phone.open({ monitors: ["Room 4", "Lab 1"] });
  await app.tap("Options for Lab 1", "Share");
  await expect
    .poll(() =>
      scan(app.surface.getByRole("img", { name: "QR code for Lab 1" })),
    )
    .toBe(LAB_1);
  await app.tap("Send link");
  await expect.poll(() => phone.clipboard()).toBe(LAB_1);
  await page.evaluate(() => navigator.clipboard.writeText(""));
  await app.tap("Copy link");
  await expect(app.button("Copied")).toBeVisible();
  expect(await phone.clipboard()).toBe(LAB_1);

  await app.tap("Print card");
  await expect.poll(() => phone.printed()).toContain("Lab 1");
  const card = await phone.printed();
  expect(card).not.toContain("Room 4");
  await app.tap("Close", "Settings", "Print room cards");
  await expect.poll(() => phone.printed()).toMatch(/Room 4.*Lab 1/s);

  const paper = await context.newPage();
  await paper.setViewportSize({ width: 794, height: 1123 });
  await paper.setContent(card);
  await expect(paper.getByText("Boardwand")).toBeVisible();
  expect(await scan(paper)).toBe(LAB_1);
});
