import { centreOf, onPhoneAndTablet, SMALL_PHONE } from "./harness/devices.mjs";
import { expect, test } from "./harness/index.mjs";
import { inReach } from "./harness/inspections.mjs";
import { changesTo, LESSON } from "./harness/samples.mjs";

const IN_ROOM_4 = {
  active: "Room 4",
  monitors: ["Room 4", "Library"],
  prefs: { presets: [LESSON] },
  clock: true,
};

const placesOf = (controls) =>
  Promise.all(controls.map((control) => control.boundingBox()));

const essentials = (app) => [
  ...[
    "Start lesson",
    "Power on",
    "Power off",
    "Increase Volume",
    "Unfreeze",
  ].map(app.button),
  ...["HDMI 1", "Slot-in PC"].map(app.radio),
  ...["Mute", "Freeze", "Blank"].map(app.switch),
];

onPhoneAndTablet(() => {
  test("after a restart, one tap on Unfreeze moves the picture again", async ({
    app,
    page,
    phone,
    school,
  }) => {
    const panel = school.panel("Room 4");
    await phone.open(IN_ROOM_4);
    await app.switch("Freeze").click();
    await expect.poll(() => panel.values.freeze).toBe(true);
    await page.reload();
    await expect(app.switch("Freeze")).not.toBeChecked();
    await app.tap("Unfreeze");
    await expect.poll(() => changesTo(panel)).toEqual(["~0004 1", "~0004 0"]);
  });

  test("− and + go to the next multiple of 5, and a held one climbs slowly", async ({
    app,
    page,
    phone,
    school,
  }) => {
    school.panel("Room 4").change({ volume: 23, brightness: 68 });
    await phone.open(IN_ROOM_4);
    await app.tap("Decrease Brightness", "Increase Volume");
    await app.expectLevel("Brightness", 65);
    await app.expectLevel("Volume", 25);

    await phone.withTimeStopped(async () => {
      await page.mouse.down();
      for (let tenth = 0; tenth < 20; tenth += 1) await page.clock.runFor(100);
      await page.mouse.up();
    });
    const reached = Number(
      await app.slider("Volume").getAttribute("aria-valuenow"),
    );
    expect([30, 35, 40, 45]).toContain(reached);
    await expect.poll(() => school.panel("Room 4").values.volume).toBe(reached);
  });

  test("the essentials are in reach, and no toast or warning moves or covers one", async ({
    app,
    page,
    phone,
    school,
  }) => {
    await phone.open(IN_ROOM_4);
    await app.expectLevel("Brightness", 70);
    const places = await placesOf(essentials(app));

    school.panel("Room 4").setFaults({ overheating: true, refuse: [80] });
    const warning = app.button("The monitor is overheating");
    await expect(warning).toContainText("Overheating");
    await app.switch("Mute").click();
    const toast = await page.getByRole("alert").boundingBox();
    expect(await placesOf(essentials(app))).toEqual(places);
    for (const { y } of places)
      expect(y).toBeGreaterThan(toast.y + toast.height);
    for (const control of essentials(app))
      expect(await inReach(control), String(control)).toBe(true);

    await app.button("More settings").hover();
    await expect(warning).toBeInViewport({ ratio: 1 });
    expect(await inReach(app.button("Unfreeze"))).toBe(true);
    await warning.click();
    await app.expectText("Clear its vents");
    await app.tap("Dismiss");
    await expect(warning).toBeHidden();
  });

  test("no banner moves the presets, On or Off", async ({
    app,
    phone,
    school,
  }) => {
    const panel = school.panel("Room 4");
    const buttons = ["Start lesson", "Power on", "Power off"].map(app.button);
    await phone.open(IN_ROOM_4);
    await app.expectLevel("Brightness", 70);
    const places = await placesOf(buttons);

    for (const [message, cause] of Object.entries({
      "The monitor is off.": () => panel.change({ power: "standby" }),
      "Room 4 seems to be off": () => panel.change({ power: "eco" }),
      "Not on a local network": () => phone.setWifi(false),
    })) {
      cause();
      await app.expectText(message);
      expect(await placesOf(buttons), message).toEqual(places);
    }
  });

  test("Advanced says what the monitor reports, and which levels are not set", async ({
    app,
    phone,
  }) => {
    await phone.open({ active: "Lab 1" });
    await app.tap("More settings");
    await expect(app.button("Standby power mode")).toContainText(
      "The monitor reports: Active",
    );
    await expect(app.slider("Treble")).toHaveAttribute(
      "aria-valuetext",
      "Not set",
    );
    await expect(app.text("Not set")).toHaveCount(5);
    await app.drag("Treble", 30);
    await expect(app.text("Not set")).toHaveCount(4);
    await app.tap("Standby power mode");
    await expect(app.radio("Active")).toContainText("reported by the monitor");
    await app.radio("Eco").click();
    await app.expectText("The monitor reports: Eco");
  });

  test("a monitor that can be woken only seems to be off, until On has failed", async ({
    app,
    page,
    phone,
    school,
  }) => {
    school.panel("Library").bootMs = 600_000;
    await phone.open({ ...IN_ROOM_4, active: "Library" });
    await app.expectText("Library seems to be off", "Tap On or a preset.");
    await expect(page.getByRole("alert")).toHaveCount(0);
    await expect(app.text("cable")).toBeHidden();
    await expect(app.button("Start lesson")).toBeEnabled();

    await app.tap("Power on");
    await expect(async () => {
      await page.clock.fastForward(30_000);
      expect(await app.text("Monitor did not respond.").count()).toBe(1);
    }).toPass();
    await app.tap("Close");
    await app.expectText("check its network cable");
    await expect(app.text("seems to be off")).toBeHidden();
  });
});

test.describe("with a finger", () => {
  test.use({ viewport: SMALL_PHONE, hasTouch: true });

  test("a swipe up from a slider scrolls and changes nothing, and a drag along it still does", async ({
    app,
    page,
    phone,
    school,
  }) => {
    const screen = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      screen.send("Input.dispatchTouchEvent", { type, touchPoints });
    async function swipe(across, down) {
      await app.slider("Volume").hover();
      const [x, y] = await centreOf(app.slider("Volume"));
      await touch("touchStart", { x, y });
      for (let step = 1; step <= 5; step += 1)
        await touch("touchMove", { x: x + across * step, y: y + down * step });
      await touch("touchEnd");
    }
    const panel = school.panel("Room 4");
    await phone.open({ ...IN_ROOM_4, clock: false });
    await app.expectLevel("Brightness", 70);

    await swipe(2, -40);
    await expect(app.button("More settings")).toBeInViewport();
    await app.button("Unfreeze").tap();
    await expect.poll(() => changesTo(panel)).toEqual(["~0004 0"]);
    await app.expectLevel("Volume", 20);
    await swipe(-20, 2);
    await expect.poll(() => panel.values.volume).toBe(0);
  });
});
