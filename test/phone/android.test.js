import { File, Paths } from "expo-file-system";

import {
  activity,
  control,
  destroyActivity,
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
  system,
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

describe("documents", () => {
  test("a file is imported after the picker has covered the app", async () => {
    const file = new File(Paths.document, "rooms.csv");
    file.create({ overwrite: true });
    file.write(
      Uint8Array.from(Buffer.from("\uFEFFRaum;IP\r\nHörsaal;192.168.1.61")),
    );
    let pick;
    system.pickDocument.mockReturnValueOnce(
      new Promise((done) => (pick = done)),
    );

    await launch();
    await tap("Import");
    await tap("Choose file");
    await happen(activity.pause);
    await happen(() => pick({ assets: [{ name: file.name, uri: file.uri }] }));
    await happen(activity.resume);
    await tap("Import 1 monitor");
    await see("Hörsaal · 192.168.1.61:23");
    await see("Imported 1 monitor");
  });

  test("the list goes to the share sheet as a file, and to the printer as cards", async () => {
    store("Room 4", "Lab 1");
    await launch();
    await tap("Settings");
    await tap("Export");
    const [uri] = system.shareFile.mock.lastCall;
    expect(await new File(uri).text()).toContain("Room 4,192.168.1.40,23,");

    await tap("Print room cards");
    const [{ html }] = system.print.mock.lastCall;
    expect(html.match(/<svg /g)).toHaveLength(2);
    expect(html).toContain("Lab 1");
  });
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
