import QRCode from "qrcode";

import { photograph } from "./harness/camera.mjs";
import { expect, test } from "./harness/index.mjs";
import { axeFindings, overflowing } from "./harness/inspections.mjs";
import { ALL_ROOMS, SIZES } from "./harness/samples.mjs";

// With these, Lab 1's link is just under the limit of 250 characters.
const INPUTS = {
  hdmi1: { name: "Document camera on the desk" },
  hdmi2: { name: "Laptop at the front bench" },
  usbC: { name: "Visitors and their own devices" },
  ops: { name: "Lab computer" },
};

/** The page of cards that the app prints. The phone is then as new. */
async function printCards({ app, page, phone }, monitors) {
  await phone.open({ monitors });
  await app.tap("Settings", "Print room cards");
  const html = await phone.printed();
  await page.evaluate(() => localStorage.removeItem("boardwand.monitors"));
  await page.reload();
  await app.expectText("No monitors yet");
  return html;
}

async function give({ app, page }, way, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    app.tap(way),
  ]);
  await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

const SHOTS = {
  "skewed and turned": { tilt: 35, turn: -25, blur: 0.7 },
  "blurred and upside down": { tilt: 10, turn: 182, blur: 1.1 },
  "from far off": { tilt: 15, turn: 5, zoom: 0.5, blur: 0.6 },
};

for (const [how, shot] of Object.entries(SHOTS)) {
  test(`the fullest card is read ${how}`, async ({
    app,
    browser,
    context,
    page,
    phone,
  }) => {
    await context.grantPermissions(["camera"]);
    const card = await printCards({ app, page, phone }, [
      { panel: "Lab 1", inputs: INPUTS },
    ]);
    await app.tap("Scan a room card");
    await give(
      { app, page },
      "Take a photo",
      await photograph(browser, card, shot),
    );
    await expect(app.sheet("Add this monitor?")).toContainText("Lab 1");
    await app.tap("Add monitor");
    await app.expectRoom("Lab 1");
    expect((await phone.stored()).monitors).toMatchObject([
      { host: "192.168.1.61", mac: "02:00:5E:10:00:3D", inputs: INPUTS },
    ]);
  });
}

test("each picture that names no one room says why, and the next try works", async ({
  app,
  browser,
  page,
  phone,
  stage,
}) => {
  const cards = await printCards({ app, page, phone }, ALL_ROOMS);
  const poster = await QRCode.toString("https://example.org/menu", {
    type: "svg",
    width: 300,
  });
  const choose = (buffer) => give({ app, page }, "Choose a picture", buffer);
  await app.tap("Add monitor", "Scan a room card");

  await choose(await photograph(browser, cards, { blur: 6 }));
  await app.expectText("No QR code could be read");
  await choose(await photograph(browser, poster, { tilt: 20 }));
  await app.expectText("not a Boardwand room card");
  await choose(await photograph(browser, cards, { zoom: 0.42 }));
  await app.expectText("several room cards");
  await choose(Buffer.from("Name,IP"));
  await app.expectText("can’t be opened as a picture");
  expect(stage.dials).toEqual([]);

  await choose(await photograph(browser, cards, { zoom: 1.4, tilt: 15 }));
  await expect(app.sheet("Add this monitor?")).toBeVisible();
});

for (const size of ["small", "tablet"]) {
  for (const appearance of ["dark", "light"]) {
    test(`the sheet is sound in each state: ${size}, ${appearance}`, async ({
      app,
      browser,
      context,
      page,
      phone,
    }) => {
      async function inspect(text) {
        await app.expectText(text);
        await app.button("Close").hover();
        expect(await axeFindings(page)).toEqual([]);
        expect(await overflowing(app.surface)).toEqual([]);
      }
      // Granting one permission refuses all the others.
      await context.grantPermissions(["clipboard-read"]);
      await page.setViewportSize(SIZES[size]);
      await phone.open({ prefs: { appearance } });
      await app.tap("Scan a room card");
      await inspect("Photograph the card");
      await app.tap("Take a photo");
      await inspect("allowed to use the camera");

      // Scaling never ends, so that the progress stays to be looked at.
      await page.evaluate(() => {
        OffscreenCanvas.prototype.convertToBlob = () => new Promise(() => {});
      });
      await give(
        { app, page },
        "Choose a picture",
        await photograph(browser, ""),
      );
      await inspect("Reading the card…");
    });
  }
}
