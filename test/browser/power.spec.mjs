import { expect, test } from "./harness/index.mjs";
import { OTHER_MAC, changesTo } from "./harness/samples.mjs";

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
  await app.expectText("MAC address saved.");
  await app.tap("Power off");
  await expect(app.pill).toHaveText("Disconnected");
  await app.expectText("Room 4 seems to be off");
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
}) => {
  const panel = school.panel("Library");
  const packets = () => panel.magicPackets.length;
  panel.bootMs = 600_000;
  await phone.open({ active: "Library", clock: true });
  await app.tap("Power on");
  await expect.poll(packets).toBe(3);
  await app.tap("Cancel");
  await expect(app.pill).toHaveText("Disconnected");
  await page.clock.runFor(7000);
  await expect(app.sheet("Power on")).toBeHidden();
  expect(packets()).toBe(3);

  await app.tap("Power on");
  await expect.poll(packets).toBe(6);
  await phone.background();
  await page.clock.fastForward("02:00");
  await phone.foreground();
  await app.expectText("Stopped when you left the app.");

  await app.tap("Finish now");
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
    .toMatchObject(panels.map(({ mac }) => ({ mac })));
});

for (const [mac, message] of [
  [null, "Add the MAC address to power on remotely."],
  [OTHER_MAC, "Waking… attempt"],
]) {
  test(`a refused connection is a hint under "${message}"`, async ({
    app,
    phone,
    school,
  }) => {
    const panel = school.panel("Room 4");
    panel.setFaults({ refuseConnections: true });
    await phone.open({ active: "Room 4", monitors: [{ panel, mac }] });
    await app.tap("Power on");
    await expect(app.sheet("Power on")).toContainText(message);
    await expect(app.sheet("Power on")).toContainText(
      "The connection was refused.",
    );
  });
}

test("a wake that fails under a VPN names it", async ({
  app,
  page,
  phone,
  school,
  stage,
}) => {
  school.panel("Library").bootMs = 600_000;
  stage.network.setWifi(true, { vpn: true });
  await phone.open({ active: "Library", clock: true });
  await app.tap("Power on");
  await expect(async () => {
    await page.clock.fastForward(30_000);
    expect(await app.sheet("Power on").textContent()).toContain("A VPN is on");
  }).toPass();
});

test("another panel that has gone into standby is started only after a question, and can be switched off again", async ({
  app,
  phone,
  school,
}) => {
  const panel = school.panel("Lab 1");
  await phone.open({ active: "Lab 1", monitors: [{ panel, mac: OTHER_MAC }] });
  await app.expectText("Another monitor has this address");
  panel.change({ power: "standby" });
  await app.tap("Power on");
  await app.expectText("Another monitor last answered at this address");
  expect(changesTo(panel)).toEqual([]);

  await app.tap("Switch it on anyway");
  await app.expectText("it has just been switched on");
  await app.tap("Switch it off again");
  await expect.poll(() => changesTo(panel)).toEqual(["~0000 1", "~0000 0"]);
});
