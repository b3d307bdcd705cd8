import { onPhoneAndTablet } from "./harness/devices.mjs";
import { expect, test } from "./harness/index.mjs";
import { LESSON, changesTo } from "./harness/samples.mjs";

const prefs = { presets: [LESSON] };

test("the only saved monitor, fully off, shows the laptop's input one tap after the app opens", async ({
  app,
  page,
  phone,
  school,
}) => {
  const panel = school.panel("Room 4");
  await phone.open();
  await app.tap("Add monitor");
  await app.fill({ Name: "Room 4", "IP address": panel.host });
  await app.tap("Save");
  await app.row("Room 4").click();
  await app.expectText("MAC address saved.");
  await app.radio("USB Type-C").click();
  await app.tap("Presets", "New preset", "Save");
  await expect(app.button("Start lesson")).toBeVisible();
  await expect.poll(() => panel.values.input).toBe("usbC");

  panel.change({
    power: "eco",
    input: "android",
    volume: 90,
    mute: true,
    brightness: 5,
  });
  await page.reload();
  await app.tap("Start lesson");
  await app.expectText("“Start lesson” is set");
  await expect(app.radio("USB Type-C")).toBeChecked();
  expect(panel.power).toBe("on");
  expect(panel.values).toMatchObject({
    input: "usbC",
    volume: 20,
    mute: false,
    brightness: 70,
  });
});

test("a preset works in any room and power state, and finds an input by its name", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({
    monitors: [
      "Room 2",
      "Room 10",
      { panel: "Lab 2", inputs: { vga: { name: "laptop" } } },
    ],
    prefs,
  });
  for (const [room, input] of Object.entries({
    "Room 2": "hdmi2",
    "Room 10": "hdmi2",
    "Lab 2": "vga",
  })) {
    await app.row(room).click();
    await app.tap("Start lesson");
    await expect
      .poll(() => school.panel(room).values)
      .toMatchObject({ ...LESSON.values, input });
    expect(school.panel(room).power).toBe("on");
    await app.expectLevel("Brightness", 80);
    await app.tap("Back");
  }
});

test("a preset names the step that failed, and can be retried or cancelled", async ({
  app,
  phone,
  school,
}) => {
  const panel = school.panel("Room 4");
  panel.setFaults({ refuse: [81] });
  await phone.open({
    active: "Room 4",
    monitors: ["Room 4", "Library"],
    clock: true,
    prefs: { presets: [{ ...LESSON, values: { volume: 35, brightness: 80 } }] },
  });
  await app.tap("Start lesson");
  await app.expectText(/^Could not set: Volume$/);
  expect(panel.values).toMatchObject({ volume: 20, brightness: 80 });
  panel.clearFaults();
  await phone.withTimeStopped(async () => {
    await app.tap("Retry");
    await expect(app.sheet("Start lesson")).toContainText("Room 4 · 0:00");
  });
  await app.expectLevel("Volume", 35);

  const library = school.panel("Library");
  library.bootMs = 600_000;
  await app.tap("Room 4, change room", "Library", "Start lesson");
  await expect(app.sheet("Start lesson")).toContainText("Waking…");
  await app.tap("Cancel");
  library.change({ power: "on" });
  await app.tap("Reconnect");
  await app.expectLevel("Brightness", 70);
  expect(changesTo(library)).toEqual([]);
});

onPhoneAndTablet(() => {
  test("presets are changed, renamed and deleted without touching the monitor", async ({
    app,
    phone,
    school,
  }) => {
    await phone.open({ active: "Room 4", prefs });
    await app.tap("Presets", "New preset", "Save");
    await app.expectText("Enter a name.");
    await app.fill({ Name: "start LESSON" });
    await app.tap("Save");
    await app.expectText("This name is already in use.");
    await app.tap("Back", "Discard", "Presets", "Edit Start lesson");

    await app.fill({ Name: "Film" });
    await expect(app.button("Sound mode")).toBeDisabled();
    for (const name of ["Brightness", "Sound mode"])
      await app.checkbox(name).click();
    await app.tap("Increase Volume", "Sound mode");
    await app.radio("Movie").click();
    await app.tap("Save");
    await expect(app.button("Film")).toBeVisible();
    expect((await phone.stored()).prefs.presets).toEqual([
      {
        ...LESSON,
        name: "Film",
        values: { input: "hdmi2", volume: 36, mute: false, soundMode: "movie" },
      },
    ]);

    await app.tap("Presets", "Edit Film", "Delete", "Delete");
    await app.expectRoom("Room 4");
    await expect(app.button("Film")).toBeHidden();
    expect(changesTo(school.panel("Room 4"))).toEqual([]);
  });

  test("a preset follows its input when that is renamed, and no two inputs read the same", async ({
    app,
    phone,
    school,
  }) => {
    await phone.open({
      active: "Room 4",
      monitors: [
        { panel: "Room 4", inputs: { dp: { name: "Laptop" } } },
        { panel: "Lab 2", inputs: { vga: { name: "Laptop" } } },
      ],
      prefs,
    });
    await app.tap("More settings", "Inputs");
    await app.fill({ DisplayPort: "hdmi 1" });
    await app.tap("Save");
    await app.expectText("This name is already in use.");
    await app.fill({ DisplayPort: "Desk PC" });
    await app.tap("Save");
    await expect(app.heading("Advanced")).toBeVisible();
    await app.tap("Back", "Presets");
    await expect(app.button("Edit Start lesson")).toContainText("Desk PC");

    await app.tap("Close", "Start lesson");
    await app.expectText("“Start lesson” is set");
    expect(school.panel("Room 4").values.input).toBe("dp");
    await app.tap("Room 4, change room", "Lab 2", "Start lesson");
    await expect.poll(() => school.panel("Lab 2").values.input).toBe("vga");
  });
});
