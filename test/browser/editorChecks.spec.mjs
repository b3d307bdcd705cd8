import { expect, test } from "./harness/index.mjs";
import { axeFindings, overflowing } from "./harness/inspections.mjs";
import { changesTo, SIZES } from "./harness/samples.mjs";

test("a saved address or MAC names the other monitor, and is saved only on a second word", async ({
  app,
  page,
  phone,
  school,
}) => {
  const { host, mac } = school.panel("Lab 1");
  await page.setViewportSize(SIZES.small);
  await phone.open({ monitors: ["Lab 1"] });
  await app.tap("Add monitor");
  await app.fill({ Name: "Hall", "IP address": host, "MAC address": mac });
  await app.expectText(
    "Lab 1 has this address too.",
    "Lab 1 has this MAC too.",
  );
  expect(await axeFindings(page)).toEqual([]);

  await app.tap("Save");
  await expect(app.sheet("Save one monitor under two names?")).toContainText(
    "Lab 1 has this address too.",
  );
  expect(await overflowing(app.surface)).toEqual([]);
  await app.tap("Keep editing");
  expect((await phone.stored()).monitors).toHaveLength(1);
  await app.tap("Save", "Save anyway", "Options for Hall", "Edit");

  await app.fill({ Name: "Gym" });
  await app.tap("Save");
  await expect(app.row("Gym")).toBeVisible();
});

test("an address or MAC that no one monitor can have is refused", async ({
  app,
  phone,
}) => {
  await phone.open();
  await app.tap("Add monitor");
  for (const [host, mac, error] of [
    ["0.0.0.0", "", "a whole network"],
    ["192.168.1.70", "FF:FF:FF:FF:FF:FF", "all Fs"],
    ["192.168.1.255", "", "a whole network"],
    ["192.168.1.70", "2:00:5E:10:00:281", "differ in length"],
  ]) {
    await app.fill({ Name: "Hall", "IP address": host, "MAC address": mac });
    await app.field("Name").press("Enter");
    await expect(app.surface.getByRole("alert")).toContainText(error);
  }
  expect((await phone.stored()).monitors).toEqual([]);
});

test("a learnt MAC stays when the address is mistyped, and guards the other room", async ({
  app,
  phone,
  school,
}) => {
  const [own, other] = ["Room 4", "Lab 1"].map((name) => school.panel(name));
  const savedMac = async () => (await phone.stored()).monitors[0].mac;
  await phone.open({ active: "Room 4", monitors: [{ panel: own, mac: null }] });
  await expect.poll(savedMac).toBe(own.mac);

  await app.tap("Back", "Options for Room 4", "Edit");
  await app.fill({ "IP address": other.host });
  await app.tap("Save");
  await app.row("Room 4").click();
  await app.expectText("Another monitor has this address");
  await expect(app.switch("Mute")).toBeDisabled();
  expect(await savedMac()).toBe(own.mac);
  expect(changesTo(other)).toEqual([]);
});

test("Test connection names the room whose monitor answered, and takes no MAC from it", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({ monitors: [{ panel: "Lab 1", host: "192.168.1.70" }] });
  await app.tap("Add monitor");
  await app.fill({ "IP address": school.panel("Lab 1").host });
  await app.tap("Test connection");
  await app.expectText("This is Lab 1’s monitor");
  await expect(app.field("MAC address")).toHaveValue("");
});

test("a note is saved, and the slow pace can be switched off", async ({
  app,
  page,
  phone,
}) => {
  await page.setViewportSize(SIZES.small);
  await phone.open({ monitors: [{ panel: "Room 4", paced: true }] });
  await app.tap("Options for Room 4", "Edit", "Optional fields");
  await expect(app.switch("Slow pace")).toBeChecked();
  expect(await axeFindings(page)).toEqual([]);
  expect(await overflowing(app.surface)).toEqual([]);

  await app.switch("Slow pace").click();
  await app.fill({ Note: "Remote lost" });
  await app.tap("Save", "Options for Room 4", "Edit");
  await expect(app.field("Note")).toHaveValue("Remote lost");
  expect((await phone.stored()).monitors).toMatchObject([
    { note: "Remote lost", paced: false },
  ]);
});
