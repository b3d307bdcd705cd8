import { expect, test } from "./harness/index.mjs";
import { changesTo } from "./harness/samples.mjs";

let panel;

test.beforeEach(async ({ app, phone, school }) => {
  panel = school.panel("Room 4");
  await phone.open({ active: "Room 4", clock: true });
  await app.expectLevel("Brightness", 70);
});

test("Control works the panel, and follows the panel's own buttons", async ({
  app,
  page,
}) => {
  for (const name of ["Mute", "Freeze", "Blank"])
    await app.switch(name).click();
  await app.drag("Brightness", 43);
  await app.tap("Decrease Brightness");
  await app.button("Increase Volume").click({ clickCount: 3 });
  await expect
    .poll(() => panel.values)
    .toMatchObject({
      mute: true,
      freeze: true,
      videoMute: true,
      brightness: 40,
      volume: 35,
    });

  await app.button("Decrease Volume").hover();
  await page.mouse.down();
  await expect.poll(() => panel.values.volume).toBe(0);
  await page.mouse.up();
  await app.tap("Wake display");
  await expect(app.switch("Blank")).not.toBeChecked();
  await expect.poll(() => panel.power).toBe("on");

  panel.change({ input: "vga", volume: 61 });
  await expect(app.radio("VGA")).toBeChecked();
  await app.expectLevel("Volume", 61);
  panel.change({ power: "standby" });
  await app.expectText("The monitor is off.");
  await expect(app.switch("Freeze")).not.toBeChecked();
  await expect(app.slider("Volume")).toBeDisabled();
  expect(panel.peakInFlight).toBe(1);
});

test("a read never moves a slider under the finger", async ({ app, page }) => {
  await app.holdSlider("Volume", 60);
  await expect.poll(() => panel.values.volume).toBe(60);
  panel.change({ volume: 5 });
  // Two reads of the brightness have a read of the volume between them.
  for (const brightness of [11, 12]) {
    panel.change({ brightness });
    await app.expectLevel("Brightness", brightness);
  }
  await app.expectLevel("Volume", 60);
  await page.mouse.up();
  await expect.poll(() => panel.values.volume).toBe(60);
});

test("a tap shows at once, and goes back if it is refused", async ({
  app,
  phone,
}) => {
  panel.setFaults({ refuse: [12, 81, "04"] });
  await phone.withTimeStopped(async () => {
    await app.radio("VGA").click();
    await expect(app.radio("VGA")).toBeChecked();
  });
  await app.expectText("Monitor refused the command");
  await expect(app.radio("HDMI 1")).toBeChecked();

  await app.drag("Volume", 80);
  await app.expectLevel("Volume", 20);
  await app.switch("Freeze").click();
  await expect.poll(() => panel.lines).toContain("~0004 1");
  await expect(app.switch("Freeze")).not.toBeChecked();
  await expect(app.pill).toHaveText("Connected");
});

test("Advanced sets every other parameter, and follows the panel", async ({
  app,
}) => {
  await app.tap("More settings");
  await expect(app.button("Colour temperature")).toContainText("Warm");
  panel.change({ contrast: 33 });
  await app.expectLevel("Contrast", 33);

  for (const name of [
    "Contrast",
    "Backlight",
    "Colour",
    "Treble",
    "Bass",
    "Balance",
  ])
    await app.tap(`Increase ${name}`);
  for (const [picker, option] of Object.entries({
    "Picture mode": "DICOM SIM",
    "Colour temperature": "Cool",
    "Aspect ratio": "4:3",
    "Sound mode": "Movie",
    "Monitor menu language": "Romanian",
    "Standby power mode": "Active",
    "Pixel shift interval": "Off",
  })) {
    await app.tap(picker);
    await app.radio(option).click();
    await expect(app.button(picker)).toContainText(option);
  }
  await app.switch("Blank").click();

  await expect
    .poll(() => panel.values)
    .toMatchObject({
      contrast: 34,
      backlight: 51,
      color: 51,
      treble: 51,
      bass: 51,
      balance: 51,
      pictureMode: "dicom",
      colorTemp: "cool",
      aspect: "4:3",
      soundMode: "movie",
      language: "ro",
      standbyMode: "active",
      videoMute: true,
    });
  expect(panel.lines, "the value already shown is sent too").toContain(
    "~00250 0",
  );
  await expect(app.text("not read from monitor")).toHaveCount(8);
});

test("each menu key is sent once, in order, and never again", async ({
  app,
}) => {
  await app.tap("Menu keys", "Menu", "Up");
  await app.button("Down").dblclick();
  await app.tap("Left", "Right", "OK", "Source", "Exit");
  await expect
    .poll(() => panel.keys.join(" "))
    .toBe("menu up down down left right ok source exit");

  panel.setFaults({ ignore: [140] });
  await app.tap("OK");
  await app.expectText("did not answer");
  panel.clearFaults();
  await app.tap("Exit");
  await expect
    .poll(() => changesTo(panel).slice(9))
    .toEqual(["~00140 12", "~00140 74"]);

  panel.change({ power: "standby" });
  await app.expectText("The keys work once the monitor is on");
  await expect(app.button("OK")).toBeDisabled();
});

test("inputs can be renamed, hidden and added, and the current one always shows", async ({
  app,
}) => {
  await app.tap("More settings", "Inputs");
  await app.fill({ "HDMI 2": "Teacher’s laptop", VGA: "teacher’s laptop" });
  await app.tap("Save");
  await app.expectText("This name is already in use.");
  await app.fill({ VGA: "" });
  for (const input of ["HDMI 1", "VGA", "HDMI 3"])
    await app.switch(`Show ${input}`).click();
  await app.tap("Save");
  await expect(app.heading("Advanced")).toBeVisible();
  await app.tap("Back");

  await expect(app.radio("HDMI 1")).toBeChecked();
  await expect(app.radio("HDMI 3")).toBeVisible();
  await expect(app.radio("VGA")).toBeHidden();
  await app.radio("Teacher’s laptop").click();
  await expect.poll(() => panel.values.input).toBe("hdmi2");
  await expect(app.radio("HDMI 1")).toBeHidden();

  panel.change({ input: "typeC" });
  await expect(app.radio("Type-C")).toBeChecked();
  panel.setFaults({ outOfRange: [121] });
  await app.expectText("Current input: — (unknown)");
});
