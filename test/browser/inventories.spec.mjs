import { workbook } from "../inventory/workbook.mjs";
import { expect, test } from "./harness/index.mjs";
import { axeFindings, overflowing } from "./harness/inspections.mjs";
import { LESSON, SIZES } from "./harness/samples.mjs";

const hostNumber = (n) => `10.20.${4 + (n >> 7)}.${40 + (n & 127)}`;

/** A DHCP server's reservations, of which every seventh is a panel's and one lacks its MAC. */
const reservations = (count) =>
  [
    "ScopeId,IPAddress,Name,ClientId,Description",
    ...Array.from({ length: count }, (_, n) => {
      const name = `${n % 7 ? "laptop" : "ifp-room"}${n}`;
      const mac = n === 7 ? "" : `02005e77${n.toString(16).padStart(4, "0")}`;
      return `10.20.0.0,${hostNumber(n)},${name},${mac},Asset ${n}`;
    }),
  ].join("\n");

const WESTERN = Buffer.from("Salle;IP\nCafé;10.0.0.1", "latin1");

test("the panels are picked out of a DHCP export, and a column is added", async ({
  app,
  phone,
}) => {
  await phone.open();
  await app.tap("Import");
  await app.chooseFile(reservations(420));
  await expect(app.button("MAC address")).toContainText("ClientId");
  await expect(app.button("Import 0 monitors")).toBeDisabled();

  await app.fill({ "Search the rows": "ifp" });
  await app.expectText("60 of 420", "60 new · 1 with no MAC", "New · no MAC");
  await app.tap("Tick only these", /^Not used: ScopeId, Description/, "Note");
  await app.radio("Description").click();
  await expect(app.button("Note")).toContainText("Asset 0");
  await app.tap("Import 60 monitors");
  await app.expectText("Imported 60 monitors");
  expect((await phone.stored()).monitors[0]).toMatchObject({
    name: "ifp-room0",
    host: "10.20.4.40",
    mac: "02:00:5E:77:00:00",
    note: "Asset 0",
  });
});

test("the limit counts ticked rows", async ({ app, phone }) => {
  await phone.open({ monitors: ["Room 4"] });
  await app.tap("Settings", "Import");
  await app.chooseFile(reservations(2000));
  await app.tap("Tick all");
  await app.expectText("counting those already saved. Untick 1.");
  await app.checkbox(/^ifp-room7 /).click();
  await expect(app.button("Import 1999 monitors")).toBeEnabled();
});

test("fresh leases mend the addresses in one tap, and the names stay", async ({
  app,
  phone,
}) => {
  const [two, four] = await phone.open({ monitors: ["Room 2", "Room 4"] });
  await app.tap("Settings", "Import");
  await app.chooseFile(
    `ifp-a,${four.host},${two.mac}\nifp-b,${two.host},${four.mac}`,
  );
  await app.tap("Tick the new addresses", "Import 2 monitors");
  await expect(app.row("Room 2")).toContainText(four.host);
  await expect(app.row("Room 4")).toContainText(two.host);
});

test("a code page, a sheet and a doubtful column are each asked for", async ({
  app,
  phone,
}) => {
  await phone.open();
  await app.tap("Import");
  await app.chooseFile(WESTERN);
  await expect(app.button("Answer the question first")).toBeDisabled();
  await app.tap("Western European");
  await expect(app.checkbox(/^Café/)).toBeChecked();

  await app.tap("Back");
  await app.chooseFile(
    workbook({
      East: [["Art", "10.0.0.1"]],
      West: [
        ["Room", "IP (old)", "IP (new)"],
        [101, "10.0.0.2", "10.0.1.2"],
      ],
    }),
  );
  await app.tap("West · 1 row", "IP (new) · 10.0.1.2", "Import 1 monitor");
  await expect(app.row("101")).toContainText("10.0.1.2");
});

test("a shared set-up restores everything on a fresh install", async ({
  app,
  page,
  phone,
}) => {
  const wake = { wolPort: 7, wolBroadcast: "192.168.1.255" };
  const inputs = { hdmi2: { name: "Laptop" } };
  const [{ name, host, mac, note }] = await phone.open({
    monitors: [{ panel: "Room 4", inputs, note: "Remote lost" }],
    prefs: { ...wake, presets: [LESSON] },
  });
  await app.tap("Settings");
  const setup = await phone.sharedFile(() => app.tap("Share set-up"));

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await app.tap("Import");
  await app.chooseFile(setup);
  await expect(app.checkbox("Start lesson")).toBeChecked();
  expect(await axeFindings(page)).toEqual([]);
  expect(await overflowing(app.surface)).toEqual([]);
  await app.tap("Import set-up");
  await app.expectText("Imported the set-up");
  expect(await phone.stored()).toMatchObject({
    monitors: [{ name, host, mac, note, inputs }],
    prefs: { ...wake, presets: [{ ...LESSON, id: expect.any(String) }] },
  });
});

test("a row with a blank input name is there after a restart", async ({
  app,
  page,
  phone,
}) => {
  await phone.open();
  await app.tap("Import");
  await app.chooseFile(
    'name\tip\tinput settings\nArt\t10.0.0.1\t{"hdmi1":{"name":""}}',
  );
  await app.tap("Import 1 monitor");
  await app.expectText("Imported 1 monitor");
  await page.reload();
  await expect(app.row("Art")).toBeVisible();
});

test("on a tablet, an edit beside the preview is kept", async ({
  app,
  page,
  phone,
}) => {
  await page.setViewportSize(SIZES.tablet);
  await phone.open({ monitors: ["Room 2", "Room 4"] });
  await app.tap("Settings", "Import");
  await app.chooseFile(
    "Room,IP,Building,Note\nRoom 4,192.168.1.40,Annex,Spare",
  );
  await app.tap("Options for Room 4", "Edit");
  await app.fill({ Name: "Music", "IP address": "192.168.1.44" });
  await app.tap("Save", "Note");
  await app.radio("None").click();
  await app.tap("Import 1 monitor");
  await app.expectText("Imported 1 monitor");
  expect((await phone.stored()).monitors).toMatchObject([
    { name: "Room 2" },
    { name: "Music", host: "192.168.1.44", group: "Annex", note: null },
  ]);
});

test("many room cards show their progress, and can be cancelled", async ({
  app,
  page,
  phone,
}) => {
  await phone.open({
    monitors: Array.from({ length: 2000 }, (_, n) => ({
      name: `Room ${n}`,
      host: hostNumber(n),
    })),
  });
  await app.tap("Settings");
  // From inside the page, as a fast machine could finish before the next step of a test.
  const seen = page.evaluate(
    () =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          const cancel = document.querySelector("[aria-label=Cancel]");
          if (!cancel) return;
          resolve(document.querySelector("[role=progressbar]").ariaValueMax);
          cancel.click();
        }).observe(document.body, { childList: true, subtree: true });
      }),
  );
  await app.tap("Print room cards");
  expect(await seen).toBe("2000");
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await expect(page.locator("iframe")).toHaveCount(0);
});

for (const appearance of ["dark", "light"]) {
  test(`the preview and its sheets are accessible on a small phone, in ${appearance}`, async ({
    app,
    page,
    phone,
  }) => {
    async function inspect(control) {
      await control.click({ trial: true });
      expect(await axeFindings(page)).toEqual([]);
      expect(await overflowing(app.surface)).toEqual([]);
    }
    await page.setViewportSize(SIZES.small);
    await phone.open({ prefs: { appearance } });
    await app.tap("Import");
    await app.chooseFile(WESTERN);
    await inspect(app.button("Western European"));
    await app.tap("Back");
    await app.chooseFile(reservations(20));
    await app.fill({ "Search the rows": "ifp" });
    await inspect(app.checkbox(/^ifp-room7/));
    await app.tap(/^Not used/);
    await inspect(app.button("Note"));
    await app.tap("Note");
    await inspect(app.radio("Description"));
  });
}
