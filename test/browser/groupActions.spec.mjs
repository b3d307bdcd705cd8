import { expect, test } from "./harness/index.mjs";
import { ALL_ROOMS, OTHER_MAC, changesTo } from "./harness/samples.mjs";

test("failures lead the results, whose totals filter, and a result opens its monitor", async ({
  app,
  phone,
  school,
}) => {
  school.panel("Lab 1").setFaults({ refuseConnections: true });
  await phone.open({ monitors: ["Library", "Room 4", "Lab 1"] });
  await app.tap("Select", "Select all", "Power off", "Power off");
  const results = app.button(/^(Library|Room 4|Lab 1)/);
  await expect(results).toHaveText([/^Lab 1/, /^Library/, /^Room 4/]);
  await app.expectText("1 of 3 done", "1 failed", "1 no answer");
  expect(await phone.sharedFile(() => app.tap("Export report"))).toMatch(
    /Room 4,.*,switched off,.*,Power off,Done\r\nLab 1,.*Connection refused/,
  );

  await app.switch("1 failed").click();
  await expect(results).toHaveCount(1);
  school.panel("Lab 1").clearFaults();
  await results.click();
  await app.expectRoom("Lab 1");
  await app.tap("Back");
  await expect(app.switch("1 failed")).toBeChecked();
  await app.tap("Retry failed");
  await app.expectText("2 of 3 done");
  await expect(results).toHaveCount(3);
});

test("a level is sent once, and one that cannot be read back is only accepted", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({ monitors: ["Room 4", "Lab 1"] });
  await app.tap(
    "Select",
    "Select all",
    "More actions",
    "Change setting",
    "Treble",
  );
  await app.drag("Treble", 35);
  await app.tap("Set to 35", "Change setting");
  await app.expectText("2 of 2 accepted");
  expect(changesTo(school.panel("Lab 1"))).toEqual(["~0095 35"]);
});

test("Show names puts each name on its own screen, and on no other monitor's", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({
    monitors: [
      { panel: "Room 4", name: "Hörsaal" },
      "Lab 1",
      { panel: "Lab 2", mac: OTHER_MAC },
    ],
  });
  await app.tap(
    "Select",
    "Select all",
    "More actions",
    "Show names",
    "Show names",
  );
  await expect(app.button("Retry failed")).toBeVisible();
  expect(
    school.panels
      .filter(({ message }) => message)
      .map(({ name, message }) => [name, message]),
  ).toEqual([
    ["Room 4", "Hoersaal"],
    ["Lab 1", "Lab 1"],
  ]);
});

test("a message keeps its meaning, names what it drops, and is never cut short", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({ monitors: ["Room 4", "Lab 1"] });
  await app.tap("Select", "Select all", "More actions", "Message on screen");
  await app.fill({ Message: "The trip to the museum is £150" });
  await app.expectText("This is 3 characters too long.", "Room 4, Lab 1");
  await expect(app.button("Show on 2 monitors")).toBeDisabled();

  await app.fill({ Message: "£5 für ~1½ h" });
  await app.expectText("Left out, as a monitor can’t show it: ~");
  await app.tap("Show on 2 monitors");
  await app.expectText("2 of 2 accepted");
  expect(school.panel("Lab 1").message).toBe("GBP 5 fuer 1 1/2 h");
});

test("input names are copied, and a wake address is set and taken away, for the selection alone", async ({
  app,
  phone,
  stage,
}) => {
  const inputs = { hdmi2: { name: "Laptop" }, vga: { shown: false } };
  const stored = async (field) =>
    (await phone.stored()).monitors.map((monitor) => monitor[field]);
  async function forScience(...names) {
    await app.select();
    await app.checkbox("Science block").click();
    await app.tap("More actions", ...names);
  }
  await phone.open({
    monitors: [{ panel: "Room 4", inputs }, ...ALL_ROOMS.slice(-3)],
  });

  await forScience("Copy input names", "Room 4", "Copy input names");
  await expect
    .poll(() => stored("inputs"))
    .toEqual([inputs, {}, inputs, inputs]);

  await forScience("Set wake address", "Set for 2 monitors");
  await app.expectText("Invalid IP address.");
  await app.fill({ "Wake address": "192.168.001.255" });
  await app.tap("Set for 2 monitors");
  await expect
    .poll(() => stored("wakeAddress"))
    .toEqual([null, null, "192.168.1.255", "192.168.1.255"]);

  await forScience("Set wake address", "Leave 2 monitors with no wake address");
  await expect.poll(() => stored("wakeAddress")).toEqual(Array(4).fill(null));
  expect(stage.dials).toEqual([]);
});
