import { centreOf, onPhoneAndTablet } from "./harness/devices.mjs";
import { expect, test } from "./harness/index.mjs";
import {
  ALL_ROOMS,
  changesTo,
  LESSON,
  minutesAgo,
} from "./harness/samples.mjs";

const lastIn = (minutes) => ({
  active: "Room 4",
  monitors: [
    "Room 2",
    { panel: "Room 4", lastUsedAt: minutesAgo(minutes) },
    { panel: "Lab 1", lastUsedAt: minutesAgo(300) },
    { panel: "Lab 2", lastUsedAt: minutesAgo(200) },
  ],
});

const QUESTION = "Still in Room 4?";

async function stayAway({ page, phone }, meanwhile) {
  await phone.background();
  await page.clock.fastForward("31:00");
  await meanwhile?.();
  await phone.foreground();
}

onPhoneAndTablet(() => {
  test("the name in the header changes room, recent rooms first", async ({
    app,
    phone,
    school,
  }) => {
    await phone.open(lastIn(20));
    await app.switch("Freeze").click();
    await expect.poll(() => school.panel("Room 4").values.freeze).toBe(true);
    await app.tap("Room 4, change room");
    await expect(app.button(/^(Room|Lab)/)).toContainText([
      "Lab 2",
      "Lab 1",
      "Room 2",
    ]);

    await app.tap("Lab 1");
    await expect(app.radio("Slot-in PC")).toBeChecked();
    await expect(app.switch("Freeze")).not.toBeChecked();
    await app.radio("VGA").click();
    await expect
      .poll(() => changesTo(school.panel("Lab 1")))
      .toEqual(["~0012 5"]);
    expect(changesTo(school.panel("Room 4"))).toEqual(["~0004 1"]);
    expect(school.panel("Room 4").connections.open).toBe(0);
  });

  test("a starred room leads the sheet, which has search once it cannot show them all", async ({
    app,
    phone,
  }) => {
    const more = [70, 71].map((n) => ({
      name: `Hall ${n}`,
      host: `192.168.1.${n}`,
    }));
    const rooms = app.button(/^(Room|Lab|Library|Hall)/);
    await phone.open({ active: "Lab 2", monitors: [...ALL_ROOMS, ...more] });
    await app.tap("Lab 2, change room");
    await app.expectText("Search to find 1 more.");
    await app.switch("Lab 2 is one of my rooms").click();
    await expect(app.switch("Lab 2 is one of my rooms")).toBeChecked();

    await app.fill({ "Search rooms": "cellar" });
    await app.expectText("No room matches.");
    const place = await app.field("Search rooms").boundingBox();
    await app.fill({ "Search rooms": "hall" });
    await expect(rooms).toHaveCount(2);
    expect(await app.field("Search rooms").boundingBox()).toEqual(place);

    await app.tap(
      "Hall 71",
      "Hall 71, change room",
      "Room 4",
      "Room 4, change room",
    );
    await expect(rooms.nth(0)).toContainText("Lab 2");
    await expect(rooms.nth(1)).toContainText("Hall 71");
  });

  test("the next day it asks before any tap, and taps meant for the volume reach no room", async ({
    app,
    page,
    phone,
    school,
  }) => {
    await phone.open(lastIn(900));
    await expect(app.sheet(QUESTION)).toBeVisible();
    await expect(app.button()).toHaveText(["Change room", "Yes, I’m here"]);
    const louder = page.getByRole("button", { name: "Increase Volume" });
    await expect(louder).toBeEnabled();
    await page.mouse.click(...(await centreOf(louder)), { clickCount: 6 });

    await app.tap("Yes, I’m here", "Increase Volume");
    await expect
      .poll(() => school.panels.flatMap(changesTo))
      .toEqual(["~0081 25"]);
  });

  test("a return after half an hour asks over whatever was open, until a room is picked", async ({
    app,
    page,
    phone,
    school,
  }) => {
    await phone.open({ ...lastIn(29), clock: true });
    await app.tap("Menu keys");
    await stayAway({ page, phone });
    await app.tap("Yes, I’m here", "Close", "More settings");
    await stayAway({ page, phone });
    await app.tap("Change room", "Close");
    await expect(app.sheet(QUESTION)).toBeVisible();

    await app.tap("Change room", "Lab 2");
    await app.switch("Freeze").click();
    await expect
      .poll(() => changesTo(school.panel("Lab 2")))
      .toEqual(["~0004 1"]);
    expect(changesTo(school.panel("Room 4"))).toEqual([]);
  });

  test("the offer to finish a preset waits for the answer", async ({
    app,
    page,
    phone,
    school,
  }) => {
    school.panel("Room 4").change({ power: "eco" });
    school.panel("Room 4").bootMs = 600_000;
    await phone.open({
      ...lastIn(1),
      prefs: { presets: [LESSON] },
      clock: true,
    });
    await app.tap("Start lesson");
    await app.expectText("Waking…");
    await stayAway({ page, phone });
    await expect(app.text("Finish now")).toBeHidden();
    await app.tap("Yes, I’m here");
    await expect(app.button("Finish now")).toBeVisible();
  });

  test("Back leaves the question for the list, whose rows never ask", async ({
    app,
    page,
    phone,
    school,
  }) => {
    await phone.open(lastIn(31));
    await app.button("Change room").hover();
    await page.keyboard.press("Escape");
    await expect(app.pill).toBeHidden();
    await app.row("Room 4").click();
    await app.radio("VGA").click();
    await expect.poll(() => school.panel("Room 4").values.input).toBe("vga");
  });

  test("a card picks the room with no question, at launch and on a return", async ({
    app,
    page,
    phone,
    school,
  }) => {
    const link = "boardwand://monitor?name=Lab%201&ip=192.168.1.61";
    await phone.open({ ...lastIn(31), link, clock: true });
    await app.radio("VGA").click();
    await expect.poll(() => school.panel("Lab 1").values.input).toBe("vga");
    await stayAway({ page, phone }, async () => {
      await phone.openLink("boardwand://monitor?name=Room%204&ip=192.168.1.40");
      await expect(app.heading("Room 4")).toBeVisible();
    });
    await app.radio("VGA").click();
    await expect.poll(() => school.panel("Room 4").values.input).toBe("vga");
  });
});

test("someone who uses one monitor is never asked", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({
    active: "Room 4",
    monitors: [{ panel: "Room 4", lastUsedAt: minutesAgo(600) }, "Lab 1"],
  });
  await app.radio("VGA").click();
  await expect.poll(() => school.panel("Room 4").values.input).toBe("vga");
});

test("a link to another device ID at a saved address is another monitor", async ({
  app,
  phone,
}) => {
  await phone.open({
    monitors: ["Room 4"],
    link: "boardwand://monitor?name=Right&ip=192.168.1.40&id=2",
  });
  await expect(app.sheet("Add this monitor?")).toBeVisible();
});
