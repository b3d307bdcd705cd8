import {
  adjust,
  control,
  display,
  drag,
  eventually,
  field,
  launch,
  openRoom,
  panel,
  phone,
  pressBack,
  see,
  slider,
  store,
  tap,
  topSheet,
  type,
  used,
} from "./harness";

async function inRoom4() {
  store(used("Room 4"));
  await launch();
  await control("radio", "HDMI 1", { checked: true });
  return panel("Room 4");
}

test("a first monitor is added, tested, saved and switched to another input", async () => {
  await launch();
  await see("No monitors yet");
  await tap("Add monitor");
  await type("Name", "Room 4");
  await type("IP address", "192.168.1.300");
  await tap("Save");
  await see(/^Invalid IP address/);
  expect(phone.storage.items.size).toBe(0);

  // A German keypad has a comma in place of the dot.
  await type("IP address", "192,168,1,40");
  await tap("Test connection");
  await see("The monitor answered");
  expect(await field("MAC address")).toHaveDisplayValue(panel("Room 4").mac);
  await tap("Save");
  await see("Room 4 · 192.168.1.40:23");

  const room = await openRoom("Room 4");
  await tap("HDMI 2", "radio");
  await eventually(() => expect(room.values.input).toBe("hdmi2"));
  await control("radio", "HDMI 2", { checked: true });
});

test("the panel ends on the value that a finger lets go of", async () => {
  const room = await inRoom4();
  await drag("Volume", 60, 48, 35);
  await eventually(() => expect(room.values.volume).toBe(35));
  expect(await slider("Volume")).toHaveProp("value", 35);
});

test("the panel ends on TalkBack's last value, and the thumb follows it again", async () => {
  const room = await inRoom4();
  for (const value of [55, 60, 65]) await adjust("Volume", value);
  await eventually(() => expect(room.values.volume).toBe(65));

  room.change({ volume: 12 });
  await see("12");
  expect(await slider("Volume")).toHaveProp("value", 12);
});

test("a panel that is powered off is woken by three magic packets", async () => {
  const room = await inRoom4();
  await tap("Power off");
  await see("Room 4 seems to be off");
  await see("Disconnected");
  expect(room.power).toBe("eco");

  await tap("Power on");
  await see("Waking… attempt 1 of 20");
  expect(display.keptOn).toBe(true);
  await control("radio", "HDMI 1", { checked: true });

  expect(room.power).toBe("on");
  expect(room.magicPackets).toHaveLength(3);
  expect(phone.udp.sent[0]).toMatchObject({
    address: "255.255.255.255",
    port: 9,
    from: "192.168.1.20",
  });
  await eventually(() => expect(display.keptOn).toBe(false));
});

test("Back cancels a wake and stays on Control", async () => {
  store(used("Library"));
  await launch();
  await tap("Power on");
  await see(/^Waking…/);
  await eventually(() => expect(phone.udp.calls).toContain("close"));
  await pressBack();
  expect(topSheet()).toBeUndefined();
  await control("button", "Power on");
});

test("the controls are held while the Wi-Fi is gone", async () => {
  const room = await inRoom4();
  phone.radios.change({ type: "cellular", wifi: null });
  await see("Not on a local network");
  expect(await control("button", "Power on")).toBeDisabled();

  phone.radios.change({ type: "wifi", wifi: "192.168.1.21" });
  await tap("Mute", "switch");
  await eventually(() => expect(room.values.mute).toBe(true));
});
