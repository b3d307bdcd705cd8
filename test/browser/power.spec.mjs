import { expect, test } from "./harness/index.mjs";
import { changesTo } from "./harness/samples.mjs";

test("Power On leaves a monitor that is on alone, and starts one in Active standby", async ({
  app,
  phone,
  school,
}) => {
  const panel = school.panel("Lab 1");
  await phone.open({ active: "Lab 1" });
  await app.expectLevel("Volume", 45);
  await app.tap("Power on", "Power off");
  await app.expectText("The monitor is off.");
  await expect.poll(() => panel.power).toBe("standby");
  await expect(app.pill).toHaveText("Connected");

  await app.tap("Power on");
  await expect.poll(() => panel.power).toBe("on");
  await app.expectLevel("Volume", 45);
  expect(changesTo(panel)).toEqual(["~0000 0", "~0000 1"]);
  expect(panel.magicPackets).toEqual([]);
});

test("a monitor added by address alone goes into Eco standby and wakes again", async ({
  app,
  page,
  phone,
  school,
}) => {
  const panel = school.panel("Room 4");
  await phone.open({ active: "Room 4", monitors: [{ panel, mac: null }] });
  await app.dismissToast("MAC address saved.");
  await app.tap("Power off");
  await expect(app.pill).toHaveText("Disconnected");
  await app.expectText("The monitor was switched off.");
  await expect(page.getByRole("alert")).toHaveCount(0);
  expect(panel.power).toBe("eco");

  await app.tap("Power on");
  await app.expectLevel("Volume", 20);
  expect(panel.magicPackets).toHaveLength(3);
});

test("a wake can be cancelled, stops in the background, gives up, and can be retried", async ({
  app,
  page,
  phone,
  school,
  stage,
}) => {
  const panel = school.panel("Library");
  const packets = () => panel.magicPackets.length;
  panel.bootMs = 600_000;
  await phone.open({ active: "Library", clock: true });
  await app.tap("Power on");
  await expect.poll(packets).toBe(3);
  await app.tap("Cancel");
  await expect(app.pill).toHaveText("Disconnected");
  const dials = stage.dials.length;
  await page.clock.runFor(7000);
  expect(stage.dials).toHaveLength(dials);

  await app.tap("Power on");
  await expect.poll(packets).toBe(6);
  await phone.background();
  await phone.foreground();
  await app.expectText("Stopped when you left the app.");

  await app.tap("Retry");
  await expect.poll(packets).toBe(9);
  await expect(async () => {
    await page.clock.fastForward(30_000);
    expect(await app.sheet("Power on").textContent()).toContain(
      "Monitor did not respond. Check it is on the network and RS-232 over TCP is enabled.",
    );
  }).toPass();

  panel.change({ power: "eco" });
  panel.bootMs = 0;
  await app.tap("Retry");
  await app.expectRoom("Library");
  expect(packets()).toBe(12);
});

test("a room that was left switched off is looked at again when it is reopened", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({ active: "Room 4" });
  await app.tap("Power off");
  await expect(app.pill).toHaveText("Disconnected");
  await app.tap("Back");
  school.panel("Room 4").change({ power: "on" });
  await app.row("Room 4").click();
  await app.expectLevel("Volume", 20);
});

test("monitors that were never opened learn their MACs as a group switches them off", async ({
  app,
  phone,
  school,
}) => {
  const panels = ["Room 4", "Lab 1"].map((name) => school.panel(name));
  await phone.open({ monitors: panels.map((panel) => ({ panel, mac: null })) });
  await app.tap("Select", "Select all", "Power off", "Power off");
  await app.expectText("2 of 2 done");
  await expect
    .poll(async () => (await phone.stored()).monitors)
    .toMatchObject(panels.map(({ mac }) => ({ mac, macLearnt: true })));
});
