import { expect, test } from "./harness/index.mjs";
import { OTHER_MAC, changesTo } from "./harness/samples.mjs";

test("the background and a lost Wi-Fi close the socket, and a return reconnects", async ({
  app,
  page,
  phone,
  school,
  stage,
}) => {
  const panel = school.panel("Room 4");
  await phone.open({ active: "Room 4", clock: true });
  await app.switch("Freeze").click();
  await app.switch("Mute").click();
  await expect.poll(() => panel.values.mute).toBe(true);

  await phone.background();
  await expect.poll(() => panel.connections.open).toBe(0);
  await page.clock.fastForward("01:00");
  panel.change({ volume: 44 });
  await phone.foreground();
  await app.expectLevel("Volume", 44);
  await expect(app.switch("Freeze")).toBeChecked();
  expect(stage.dials).toHaveLength(2);

  phone.setWifi(false);
  await app.expectText("Not on a local network");
  await expect(app.pill).toHaveText("Disconnected");
  await expect(app.slider("Volume")).toHaveAttribute(
    "aria-valuetext",
    "Unknown",
  );
  panel.change({ volume: 45 });
  phone.setWifi(true);
  await app.expectLevel("Volume", 45);
  await expect(app.surface.getByRole("alert")).toHaveCount(0);
  expect(panel.connections.peak).toBe(1);
});

test("each failure has its own message, and Reconnect recovers", async ({
  app,
  phone,
  school,
}) => {
  const panel = school.panel("Library");
  await phone.open({ active: "Library" });
  await app.expectText("Library seems to be off");
  await expect(app.button("Power on")).toBeEnabled();
  await expect(app.button("Power off")).toBeDisabled();

  panel.change({ power: "on" });
  for (const [fault, message] of Object.entries({
    refuseConnections: "The connection was refused.",
    dropOnConnect: "The monitor closed the connection.",
    notMonitor: "is not an Optoma monitor",
  })) {
    panel.setFaults({ [fault]: true });
    await app.tap("Reconnect");
    await app.expectText(message);
    await expect(app.pill).toHaveText("Disconnected");
    panel.clearFaults();
  }
  await app.tap("Reconnect");
  await app.expectLevel("Brightness", 70);
  await expect(app.surface.getByRole("alert")).toHaveCount(0);

  panel.setFaults({ overheating: true });
  await app.expectText("Overheating");
  await app.tap("The monitor is overheating", "Dismiss");
  await expect(app.text("overheating")).toBeHidden();

  panel.setFaults({ overheating: false, silent: true });
  await app.expectText("took the connection but did not answer");
  await expect(app.pill).toHaveText("Disconnected");
});

test("a value that a quirky monitor won't tell is unknown until it is set", async ({
  app,
  phone,
  school,
}) => {
  const panel = school.panel("Room 4");
  panel.setFaults({ ignore: [120], prompt: true, echo: true, info: "before" });
  await phone.open({ active: "Room 4" });
  await expect.poll(() => panel.connections.total).toBeGreaterThan(2);
  await app.expectLevel("Brightness", 70);
  await app.expectText(/^Volume\s*—$/);
  await app.drag("Volume", 30);
  await expect.poll(() => panel.values.volume).toBe(30);
  await app.expectLevel("Volume", 30);
});

test("a MAC is learnt, and guards the monitor when its address is mistyped", async ({
  app,
  phone,
  school,
}) => {
  const savedMac = async () => (await phone.stored()).monitors[0].mac;
  await phone.open({
    active: "Room 4",
    monitors: [{ panel: "Room 4", mac: null }],
  });
  await app.expectText("MAC address saved.");
  expect(await savedMac()).toBe(school.panel("Room 4").mac);

  await app.tap("More settings", "Edit");
  await app.fill({ "IP address": school.panel("Lab 1").host });
  await app.tap("Save");
  await app.expectText("Another monitor has this address");
  expect(await savedMac()).toBe(school.panel("Room 4").mac);
  expect(school.panel("Room 4").connections.open).toBe(0);
});

test("another panel at the address holds the controls until it is accepted", async ({
  app,
  phone,
  school,
}) => {
  const panel = school.panel("Room 4");
  await phone.open({ active: "Room 4", monitors: [{ panel, mac: OTHER_MAC }] });
  await app.expectText("Another monitor has this address");
  await expect(app.button("Power on")).toBeDisabled();
  await expect(app.radio("VGA")).toBeDisabled();
  await app.tap("Edit address");
  await expect(app.field("IP address")).toBeFocused();

  await app.tap("Back", "Accept this monitor");
  await app.radio("VGA").click();
  await expect.poll(() => changesTo(panel)).toEqual(["~0012 5"]);
  expect((await phone.stored()).monitors[0].mac).toBe(panel.mac);
});

test("a panel that is started by hand connects with no tap", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({ active: "Library" });
  await app.expectText("Library seems to be off");
  school.panel("Library").change({ power: "on" });
  await app.expectLevel("Brightness", 70);
  await expect(app.pill).toHaveText("Connected");
});

test("Restart reads Restarting, then connects by itself", async ({
  app,
  page,
  phone,
  school,
}) => {
  const panel = school.panel("Room 4");
  panel.bootMs = 600_000;
  await phone.open({ active: "Room 4" });
  await app.tap("More settings", "Monitor details", "Restart", "Restart");
  await expect.poll(() => panel.booting).toBe(true);
  await app.tap("Back", "Back");
  await app.expectText(/^Restarting/);
  await expect(page.getByRole("alert")).toHaveCount(0);
  panel.change({ power: "on" });
  await app.expectRoom("Room 4");
});

test("Identify says why a sleeping display would not show it", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({ active: "Room 2" });
  await app.tap("More settings", "Monitor details", "Identify");
  await app.expectText("The display is asleep");
  expect(school.panel("Room 2").message).toBeNull();
});

test("a fault of the app's own has a way back, and reaches the log", async ({
  app,
  page,
  pageErrors,
  phone,
}) => {
  await phone.open({ monitors: ["Room 4", "Lab 1"] });
  await app.tap("Search");
  await page.evaluate(() => {
    const { normalize } = String.prototype;
    Object.assign(String.prototype, {
      normalize(form) {
        if (this.includes("§")) throw new TypeError("A planted fault");
        return normalize.call(this, form);
      },
    });
  });
  await app.fill({ Search: "§" });
  await app.expectText("Boardwand hit a fault");
  await page.getByRole("button", { name: "Back to the monitors" }).click();
  await app.tap("Options for Room 4", "Monitor details", "Command log");
  await app.expectText("A planted fault");
  expect(pageErrors.splice(0).join()).toContain("A planted fault");
});
