import {
  control,
  eventually,
  heading,
  launch,
  panel,
  PHONE,
  pressBack,
  see,
  store,
  system,
  TABLET,
  tap,
  type,
  used,
} from "./harness";

describe.each([
  ["a phone", PHONE],
  ["a tablet with text at twice the size", TABLET],
])("on %s", (_device, window) => {
  test("Control's sheets and the preset editor", async () => {
    store(used("Room 4", 45), used("Lab 1", 90));
    await launch({ window });
    await heading("Still in Room 4?");
    await tap("Yes, I’m here");
    await tap("Freeze", "switch");
    await eventually(() => expect(panel("Room 4").values.freeze).toBe(true));

    await tap("Menu keys");
    await tap("OK");
    await eventually(() => expect(panel("Room 4").keys).toHaveLength(1));
    await tap("Close");

    await tap("Presets");
    await tap("New preset");
    await tap("Input");
    await tap("VGA", "radio");
    await tap("Save");
    await tap("Room 4, change room");
    await tap("Lab 1");
    await tap("Start lesson");
    await see("“Start lesson” is set in Lab 1");
    expect(panel("Lab 1").values.input).toBe("vga");
  });

  test("Advanced, and a monitor's own screens", async () => {
    const room = panel("Room 4");
    store(used("Room 4"));
    await launch({ window });
    await tap("More settings");
    await tap("Picture mode");
    await tap("Cinema", "radio");
    await eventually(() => expect(room.values.pictureMode).toBe("cinema"));

    await tap("Share");
    await control("img", "QR code for Room 4");
    await tap("Send link");
    expect(system.shareText.mock.lastCall[0].message).toMatch(/^boardwand:/);
    await tap("Close");

    await tap("Monitor details");
    await see(room.serial);
    await tap("Identify");
    await eventually(() => expect(room.message).toBe("Room 4"));
    await tap("Command log");
    await see(/~00210 Room 4 > P/);
    await tap("Close");
    await tap("Restart");
    await tap("Cancel");
    await pressBack();

    await tap("Inputs");
    await type("HDMI 1", "Laptop");
    await tap("Save");
    await heading("Advanced");
    await pressBack();
    await control("radio", "Laptop", { checked: true });
  });

  test("the list's check, menu and group actions", async () => {
    const more = async (action) => {
      for (const name of ["Select", "Select all", "More actions", action]) {
        await tap(name);
      }
    };
    store("Room 4", "Lab 1", "Lab 2");
    await launch({ window });
    await tap("Check all");
    await see(/^3\son$/);

    await tap("Options for Lab 2");
    await tap("Edit");
    await tap("Optional fields");
    await tap("Delete");
    await heading("Delete Lab 2?");
    await tap("Delete");

    await more("Switch input");
    await tap("DisplayPort");
    await tap("Switch input");
    await see("2 of 2 done");
    expect(panel("Lab 1").values.input).toBe("dp");
    await tap("Close");

    await more("Message on screen");
    await type("Message", "Fire drill");
    await tap("Show on 2 monitors");
    await see("2 of 2 accepted");
    expect(panel("Room 4").message).toBe("Fire drill");
    await tap("Close");

    await more("Move to group");
    await type("Group", "Annex");
    await tap("Move 2 monitors");
    await heading("Annex");
  });

  test("Settings, its sheets and a pasted import", async () => {
    await launch({ window });
    await tap("Settings");
    await tap("Light", "radio");
    await control("radio", "Light", { checked: true });
    await tap("App language");
    await tap("English", "radio");
    for (const topic of ["How to prepare a monitor", "Privacy"]) {
      await tap(topic);
      await heading(topic);
      await tap("Close");
    }
    await tap("Wake-on-LAN");
    await type("Wake port", "7");
    await tap("Save");
    await see("255.255.255.255:7");

    await tap("Import");
    await type("Cells or a link", "Hall,192.168.1.40\nGym,192.168.1.300");
    await tap("Preview");
    await see("1 wrong · 1 new · 1 with no MAC");
    await tap("Import 1 monitor");
    await see("Hall · 192.168.1.40:23");
  });
});
