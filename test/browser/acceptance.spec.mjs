import { expect, test } from "./harness/index.mjs";
import { changesTo } from "./harness/samples.mjs";

test("1. A fresh install shows the empty list", async ({
  app,
  phone,
  stage,
}) => {
  await phone.open();
  await expect(app.heading("No monitors yet")).toBeVisible();
  await expect(app.button("Add monitor")).toBeVisible();
  expect(stage.dials).toEqual([]);
});

test("2. An invalid IP address is refused", async ({ app, phone }) => {
  await phone.open();
  await app.tap("Add monitor");
  await app.fill({ Name: "Room 4", "IP address": "192.168.1.300" });
  await app.tap("Save");
  await app.expectText("Invalid IP address");
  expect((await phone.stored()).monitors).toEqual([]);
});

test("3. A saved monitor is listed with port 23", async ({ app, phone }) => {
  await phone.open();
  await app.tap("Add monitor");
  await app.fill({ Name: "Room 4", "IP address": "192.168.1.40" });
  await app.tap("Save");
  await app.expectText("Room 4 · 192.168.1.40:23");
});

test("4. A row connects, amber then green, and shows the monitor's values", async ({
  app,
  phone,
  school,
}) => {
  // A reply with no line ending is whole only after a pause, so stopped time keeps the pill amber.
  const panel = school.panel("Lab 2");
  panel.setFaults({ ending: "none" });
  const dot = app.pill.locator("div:empty");
  await phone.open({ monitors: [panel], clock: true });
  await app.row("Lab 2").hover();
  await phone.withTimeStopped(async () => {
    await app.row("Lab 2").click();
    await expect(dot).toHaveCSS("background-color", "rgb(255, 200, 92)");
    await expect(app.pill).toHaveText("Connecting");
  });

  await expect(app.pill).toHaveText("Connected");
  await expect(dot).toHaveCSS("background-color", "rgb(91, 227, 155)");
  await expect(app.radio("USB Type-C")).toBeChecked();
  await app.expectLevel("Volume", 10);
  await expect(app.switch("Mute")).toBeChecked();
});

test("5. Treble shows its default and the badge", async ({
  app,
  phone,
  school,
}) => {
  school.panel("Room 4").change({ treble: 80 });
  await phone.open({ active: "Room 4" });
  await app.expectRoom("Room 4");
  await app.tap("More settings");
  await app.expectLevel("Treble", 50);
  await app.expectText(/^Treble\s*not read from monitor$/);
});

test("6. HDMI 2 is sent and highlighted", async ({ app, phone, school }) => {
  await phone.open({ active: "Room 4" });
  await app.radio("HDMI 2").click();
  await expect
    .poll(() => changesTo(school.panel("Room 4")))
    .toEqual(["~0012 15"]);
  await expect(app.radio("HDMI 2")).toBeChecked();
  await expect(app.radio("HDMI 1")).not.toBeChecked();
});

test("7. A drag to 35 ends with a command that carries 35", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({ active: "Room 4" });
  await app.drag("Volume", 35);
  await expect
    .poll(() => changesTo(school.panel("Room 4")).at(-1))
    .toBe("~0081 35");
  await app.expectLevel("Volume", 35);
});

test("8. Power On in display sleep sends only Video Mute Off", async ({
  app,
  phone,
  school,
}) => {
  const panel = school.panel("Room 2");
  await phone.open({ active: "Room 2" });
  await expect(app.switch("Blank")).toBeChecked();
  await app.tap("Power on");
  await expect(app.switch("Blank")).not.toBeChecked();
  expect(panel.power).toBe("on");
  expect(changesTo(panel)).toEqual(["~0013 0"]);
});

test("9. Power On sends three magic packets and counts attempts", async ({
  app,
  phone,
  school,
}) => {
  const panel = school.panel("Library");
  panel.bootMs = 600_000;
  await phone.open({ active: "Library" });
  await app.tap("Power on");
  await expect(app.sheet("Power on")).toContainText(
    /Waking… attempt [2-9] of 20.*Library · 0:\d\d/,
  );

  panel.change({ power: "on" });
  await expect(app.sheet("Power on")).toBeHidden();
  await app.expectRoom("Library");
  await app.expectLevel("Volume", 20);
  expect(panel.magicPackets).toHaveLength(3);
});

test("10. Power On with no MAC asks for one", async ({ app, phone, stage }) => {
  await phone.open({
    active: "Library",
    monitors: [{ panel: "Library", mac: null }],
  });
  await app.tap("Power on");
  await app.expectText("Add the MAC address to power on remotely.");
  await app.tap("Edit monitor");
  await expect(app.field("MAC address")).toBeFocused();
  expect(stage.datagrams).toEqual([]);
});

test("11. A relaunch opens the last monitor and connects", async ({
  app,
  page,
  phone,
  school,
}) => {
  await phone.open({ monitors: ["Room 4", "Lab 1"] });
  await app.row("Lab 1").click();
  await app.expectRoom("Lab 1");
  await page.reload();
  await app.expectRoom("Lab 1");
  expect(school.panel("Lab 1").connections.total).toBe(2);
});

test("12. With Wi-Fi off, Control shows the banner and is disabled", async ({
  app,
  phone,
  stage,
}) => {
  phone.setWifi(false);
  await phone.open({ monitors: ["Room 4"] });
  await app.row("Room 4").click();
  await app.expectText("Not on a local network");
  for (const control of [
    ...["Power on", "Power off", "Wake display"].map(app.button),
    ...["Mute", "Freeze", "Blank"].map(app.switch),
    ...["Volume", "Brightness"].map(app.slider),
    app.radio("HDMI 2"),
  ])
    await expect(control).toBeDisabled();
  expect(stage.dials).toEqual([]);
});
