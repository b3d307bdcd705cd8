import { expect, test } from "./harness/index.mjs";

const INK = { dark: "rgb(255, 255, 255)", light: "rgb(10, 33, 71)" };

test("appearance and language are kept, and About explains the app", async ({
  app,
  page,
  phone,
}) => {
  await phone.open();
  await app.tap("Settings");
  await expect(app.button("Export")).toBeDisabled();
  await expect(app.heading("Settings")).toHaveCSS("color", INK.dark);
  await app.radio("Light").click();
  await app.tap("App language");
  await app.radio("English").click();
  await expect(app.button("App language")).toContainText("English");

  await page.reload();
  await app.tap("Settings");
  await expect(app.button("App language")).toContainText("English");
  await expect(app.heading("Settings")).toHaveCSS("color", INK.light);
  await app.radio("System").click();
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await expect(app.heading("Settings")).toHaveCSS("color", INK[colorScheme]);
  }

  await app.expectText(/^\d+\.\d+\.\d+$/);
  await app.tap("How to prepare a monitor");
  await app.expectText("enable RS-232 over TCP");
  await app.tap("Close", "Privacy");
  await app.expectText("Nothing is collected");
});

test("wake packets go to the address in Settings, or to the monitor's own", async ({
  app,
  phone,
  school,
  stage,
}) => {
  const targets = () =>
    stage.datagrams.map(({ address, port }) => `${address}:${port}`);
  const annex = await school.add({
    name: "Annex",
    host: "10.0.5.11",
    power: "eco",
  });
  await phone.open({
    monitors: ["Library", { panel: annex, wakeAddress: "10.0.5.255" }],
  });
  await app.tap("Settings", "Wake-on-LAN");
  await expect(app.field("Wake address")).toHaveValue("255.255.255.255");
  await app.fill({ "Wake address": "192.168.1", "Wake port": "0" });
  await app.tap("Save");
  await app.expectText("Invalid IP address", "Use a port from");
  await app.fill({ "Wake address": "192.168.1.255", "Wake port": "7" });
  await app.tap("Save");
  await expect(app.button("Wake-on-LAN")).toContainText("192.168.1.255:7");

  await app.tap("Back");
  await app.row("Library").click();
  await app.tap("Power on");
  await expect.poll(targets).toEqual(Array(3).fill("192.168.1.255:7"));
  await app.expectRoom("Library");

  await app.tap("Library, change room", "Annex", "Power on");
  await app.expectRoom("Annex");
  expect(targets().slice(3)).toEqual(Array(3).fill("10.0.5.255:7"));
  await app.expectText("The monitor is on a different subnet");
  await app.tap("Dismiss");
  await expect(app.text("different subnet")).toBeHidden();
});
