import { SMALL_PHONE } from "./harness/devices.mjs";
import { expect, test } from "./harness/index.mjs";
import { SIZES } from "./harness/samples.mjs";

const presetsOf = (length) =>
  Array.from({ length }, (_, index) => ({
    id: `preset ${index}`,
    name: `Quiet reading ${index + 1}`,
    inputName: null,
    values: { volume: 10 },
  }));

test.describe("on a tablet", () => {
  test.use({ viewport: SIZES.tablet });

  test("many presets push neither Blank nor More settings out of sight", async ({
    app,
    phone,
  }) => {
    await phone.open({ active: "Room 4", prefs: { presets: presetsOf(9) } });
    for (const control of [app.switch("Blank"), app.button("More settings")])
      await expect(control).toBeInViewport({ ratio: 1 });
  });
});

test.describe("on a small phone", () => {
  test.use({ viewport: SMALL_PHONE });

  test("a third row of inputs leaves the volume above the pinned row", async ({
    app,
    phone,
  }) => {
    await phone.open({
      active: "Room 4",
      monitors: [
        { panel: "Room 4", inputs: { hdmi1: { name: "Dokumentenkamera" } } },
      ],
      prefs: { presets: presetsOf(1) },
    });
    await app.expectRoom("Room 4");
    const plus = await app.button("Increase Volume").boundingBox();
    const blank = await app.switch("Blank").boundingBox();
    expect(plus.y + plus.height).toBeLessThan(blank.y);
  });

  test("a new preset comes into sight, and so does On when the monitor goes off", async ({
    app,
    phone,
    school,
  }) => {
    await phone.open({ active: "Room 4" });
    await app.expectRoom("Room 4");
    await app.tap("Presets", "New preset");
    await app.fill({ Name: "Morning" });
    await app.tap("Save");
    await expect(app.button("Morning")).toBeInViewport({ ratio: 1 });

    await app.button("More settings").hover();
    await expect(app.button("Morning")).not.toBeInViewport({ ratio: 1 });
    school.panel("Room 4").change({ power: "standby" });
    await expect(app.button("Morning")).toBeInViewport({ ratio: 1 });
  });
});
