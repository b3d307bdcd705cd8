import { expect, test } from "./harness/index.mjs";
import { axeFindings, overflowing } from "./harness/inspections.mjs";
import { OTHER_MAC, SIZES } from "./harness/samples.mjs";

const FREE_HOST = "192.168.1.70";

const cardOf = ({ name, host, mac }, changes) =>
  `boardwand://monitor?${new URLSearchParams({ name, ip: host, mac, ...changes })}`;

test("an old card whose address another room now has asks, and names both", async ({
  app,
  page,
  phone,
  school,
  stage,
}) => {
  await page.setViewportSize(SIZES.small);
  await phone.open({
    monitors: ["Room 4"],
    link: cardOf(school.panel("Room 4"), { name: "Room 9", mac: OTHER_MAC }),
  });
  await expect(app.sheet("Which room is this?")).toContainText(
    "The card says Room 9, but its address is saved as Room 4’s.",
  );
  expect(await axeFindings(page)).toEqual([]);
  expect(await overflowing(app.surface)).toEqual([]);
  expect(stage.dials).toEqual([]);

  await app.tap("Open Room 4");
  await app.expectRoom("Room 4");
  expect((await phone.stored()).monitors).toHaveLength(1);
});

test("an old card with a saved MAC opens that room where it is now, and its address is never offered", async ({
  app,
  phone,
  school,
}) => {
  const [lab, other] = ["Lab 2", "Room 4"].map((name) => school.panel(name));
  await phone.open({
    monitors: [lab, other],
    link: cardOf(lab, { ip: other.host }),
  });
  await app.expectRoom("Lab 2");
  await app.expectLevel("Volume", 10);
  expect((await phone.stored()).monitors[0].host).toBe(lab.host);
  expect(other.connections.total).toBe(0);

  lab.switchOff();
  await expect(app.pill).toHaveText("Disconnected");
  await expect(app.text("The card has other details")).toBeHidden();
});

test("a card whose name is taken is added under another, and the new monitor opens", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({
    active: "Lab 1",
    monitors: [{ panel: "Room 4", name: "Lab 1" }],
    link: cardOf(school.panel("Lab 1")),
  });
  await app.expectText(
    "You already have a monitor named Lab 1, at 192.168.1.40:23.",
  );
  await app.tap("Add under another name");
  await app.fill({ Name: "Chemistry" });
  await app.tap("Save");
  await app.expectRoom("Chemistry");
  await app.expectLevel("Volume", 45);
});

test("a card adds a missing MAC, and an update from a card with none keeps it", async ({
  app,
  phone,
  school,
}) => {
  // It is off, so the MAC can come only from the card.
  const library = school.panel("Library");
  const stored = async () => (await phone.stored()).monitors;
  await phone.open({
    monitors: [{ panel: library, mac: null }],
    link: cardOf(library),
  });
  await expect.poll(stored).toMatchObject([{ mac: library.mac }]);

  await phone.openLink(cardOf(library, { ip: FREE_HOST, mac: "" }));
  await app.tap("Update the saved one");
  await expect
    .poll(stored)
    .toMatchObject([
      { host: FREE_HOST, mac: library.mac, group: library.group },
    ]);
});

for (const [cause, saved, difference] of [
  [
    "nothing answers",
    { host: FREE_HOST },
    `192.168.1.61 instead of ${FREE_HOST}`,
  ],
  [
    "another panel answers",
    { host: "192.168.1.40" },
    "192.168.1.61 instead of 192.168.1.40",
  ],
  [
    "the panel has been replaced",
    { mac: OTHER_MAC },
    `instead of ${OTHER_MAC}`,
  ],
]) {
  test(`a card's other details are offered when ${cause}`, async ({
    app,
    page,
    phone,
    school,
  }) => {
    const lab = school.panel("Lab 1");
    await page.setViewportSize(SIZES.small);
    await phone.open({
      active: "Lab 2",
      monitors: [{ panel: lab, ...saved }, "Lab 2"],
    });
    await app.expectRoom("Lab 2");
    await phone.openLink(cardOf(lab));
    await app.expectText("The card has other details", difference);
    expect((await phone.stored()).monitors[0]).toMatchObject(saved);
    expect(await axeFindings(page)).toEqual([]);
    expect(await overflowing(app.surface)).toEqual([]);

    await app.tap("Use the card’s details");
    await app.expectLevel("Volume", 45);
    await expect(app.switch("Mute")).toBeEnabled();
    expect((await phone.stored()).monitors[0]).toMatchObject({
      host: lab.host,
      mac: lab.mac,
    });
  });
}

test("a monitor added from a card has the card's input names", async ({
  app,
  phone,
  school,
}) => {
  await phone.open({
    link: cardOf(school.panel("Lab 1"), { hdmi2: "Laptop" }),
  });
  await expect(app.sheet("Add this monitor?")).toContainText("Laptop");
  await app.tap("Add monitor");
  await expect(app.radio("Laptop")).toBeVisible();
});
