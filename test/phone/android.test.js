import {
  activity,
  control,
  destroyActivity,
  display,
  eventually,
  field,
  happen,
  heading,
  inReach,
  launch,
  openRoom,
  panel,
  phone,
  pressBack,
  see,
  store,
  tap,
  topSheet,
  type,
  used,
} from "./harness";

const linkTo = (name) =>
  `boardwand://monitor?name=${encodeURIComponent(name)}&ip=${panel(name).host}`;

describe("the activity", () => {
  test("leaving closes the socket with no timer's help, and returning reconnects", async () => {
    store(used("Room 4"));
    await launch();
    await see("Connected");
    const { connections } = panel("Room 4");

    await happen(activity.pause, 0);
    await eventually(() => expect(connections.open).toBe(0), 0);
    panel("Room 4").change({ input: "vga" });
    await happen(activity.resume);
    await control("radio", "VGA", { checked: true });
    expect(connections).toMatchObject({ open: 1, peak: 1 });
  });

  test("a new one connects, in the JavaScript that the last one left", async () => {
    store(used("Room 4"));
    await launch();
    await see("Connected");
    await destroyActivity();

    await launch();
    await see("Connected");
    expect(panel("Room 4").connections).toMatchObject({ open: 1, peak: 1 });
  });

  test("a new one keeps the screen on, though the last one ended while it did", async () => {
    store("Room 4");
    await launch();
    await tap("Settings");
    await tap("Keep the screen on", "switch");
    await eventually(() => expect(display.keptOn).toBe(true));
    await destroyActivity();

    await launch();
    await eventually(() => expect(display.keptOn).toBe(true));
  });
});

describe("links", () => {
  test("a cold start offers an unknown room, and contacts it only once accepted", async () => {
    await launch({ link: linkTo("Lab 1") });
    await heading("Add this monitor?");
    expect(phone.tcp.connects).toEqual([]);
    await tap("Add monitor");
    await control("radio", "Slot-in PC", { checked: true });
  });

  test("a cold start goes to the card's room, not to the last one", async () => {
    store(used("Room 4"), "Lab 1");
    await launch({ link: linkTo("Lab 1") });
    await control("radio", "Slot-in PC", { checked: true });
    expect(panel("Room 4").connections.total).toBe(0);
  });

  test("the running app follows a card, and explains a damaged one", async () => {
    store(used("Room 4"), "Lab 1");
    await launch();
    await happen(() => activity.newIntent(linkTo("Lab 1")));
    await control("radio", "Slot-in PC", { checked: true });
    await happen(() => activity.newIntent("boardwand://monitor?name=Lab"));
    await heading("This link can’t be opened");
  });
});

describe("storage", () => {
  test("a full disk keeps the draft, to be saved once there is room", async () => {
    await launch();
    await tap("Add monitor");
    await type("Name", "Hall");
    await type("IP address", "192.168.1.70");
    phone.storage.full = true;
    await tap("Save");
    await see(/^Could not save/);
    phone.storage.full = false;
    await tap("Save");
    await destroyActivity();
    await launch();
    await see("Hall · 192.168.1.70:23");
  });

  test("a list that Android could not read back is never written", async () => {
    store("Room 4");
    const before = new Map(phone.storage.items);
    const rows = Array.from(
      { length: 1999 },
      (_, n) => `Ward ${n},10.0.${n >> 7}.${(n % 128) + 1},${"📺".repeat(200)}`,
    );
    await launch();
    await tap("Settings");
    await tap("Import");
    await type("Cells or a link", ["name,ip,note", ...rows].join("\n"));
    await tap("Preview");
    await tap("Tick all");
    await tap(/^Import 1,?999 monitors/);
    await see(/^Not saved: this is more than/);
    expect(phone.storage.items).toEqual(before);
  });
});

test("a row's layout may be reported after a search has removed the row", async () => {
  store("Room 2", "Room 4", "Room 10", "Lab 1", "Lab 2");
  await launch();
  await tap("Search");
  await see(/^Lab 2/);
  const { onLayout } = inReach()
    .UNSAFE_getAllByType("View")
    .findLast(({ props }) => "index" in props).props;
  await type("Search", "room 4");
  const layout = { x: 0, y: 0, width: 390, height: 74 };
  await happen(() => onLayout({ nativeEvent: { layout } }));
  await see(/^Room 4/);
});

describe("Back", () => {
  test("closes a sheet, then a screen, then the app", async () => {
    store("Room 4");
    await launch();
    await openRoom("Room 4");
    await tap("Menu keys");
    await pressBack();
    expect(topSheet()).toBeUndefined();
    await heading("Room 4");
    await pressBack();
    await heading("Monitors");
    expect(activity.leave).not.toHaveBeenCalled();
    await pressBack();
    expect(activity.leave).toHaveBeenCalled();
  });

  test("ends the selection, then the search", async () => {
    store("Room 4", "Lab 1");
    await launch();
    await tap("Search");
    await type("Search", "lab");
    await tap("Select");
    await pressBack();
    await heading("Monitors");
    expect(inReach().queryByText(/^Room 4/)).toBeNull();
    await pressBack();
    await see(/^Room 4/);
    expect(activity.leave).not.toHaveBeenCalled();
  });

  test("asks before typed text is lost", async () => {
    await launch();
    await tap("Add monitor");
    await type("Name", "Hall");
    await pressBack();
    await tap("Keep editing");
    expect(await field("Name")).toHaveDisplayValue("Hall");
    await pressBack();
    await tap("Discard");
    await see("No monitors yet");
  });
});
