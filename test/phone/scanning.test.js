import QRCode from "qrcode";

import {
  activity,
  camera,
  control,
  display,
  eventually,
  happen,
  heading,
  inReach,
  launch,
  PHONE,
  phone,
  pressBack,
  see,
  store,
  tap,
  topSheet,
} from "./harness";

const LAB_1 = "boardwand://monitor?name=Lab%201&ip=192.168.1.61";
const NOTHING = { files: 0, bitmaps: 0 };

/** A white picture with these codes side by side. */
function pictureOf(...texts) {
  const [width, height, dot] = [400, 200, 4];
  const data = new Uint8Array(width * height * 4).fill(255);
  texts.forEach((text, place) => {
    const { modules } = QRCode.create(text);
    for (let y = 0; y < modules.size * dot; y++) {
      for (let x = 0; x < modules.size * dot; x++) {
        const at = 4 * ((y + 20) * width + place * 200 + x + 20);
        if (modules.get(Math.floor(y / dot), Math.floor(x / dot)))
          data.fill(0, at, at + 3);
      }
    }
  });
  return { width, height, data };
}

async function scan(way, picture) {
  await tap(way);
  await eventually(() => expect(camera.showing).not.toBeNull());
  await happen(() => camera.give(picture));
}

describe("from the empty list", () => {
  beforeEach(async () => {
    await launch();
    await tap("Scan a room card");
  });

  test("the camera is asked for at its tap, and the photo's room is offered", async () => {
    expect(camera.asked).toBe(0);
    await scan("Take a photo", pictureOf(LAB_1));
    await heading("Add this monitor?");
    expect(camera).toMatchObject({ asked: 1, leftOver: NOTHING });
    expect(phone.tcp.connects).toEqual([]);
    await tap("Add monitor");
    await control("radio", "Slot-in PC", { checked: true });
  });

  test("a refused camera leads to the settings, and a saved picture needs no permission", async () => {
    camera.allowed = false;
    await tap("Take a photo");
    await see(/isn’t allowed to use the camera/);
    await tap("Open Android settings");
    expect(activity.openSettings).toHaveBeenCalled();

    await scan("Choose a picture", pictureOf("https://example.org", LAB_1));
    await heading("Add this monitor?");
    expect(camera.asked).toBe(1);
  });

  test("a device with no camera app says so", async () => {
    camera.hasApp = false;
    await tap("Take a photo");
    await see(/^No camera app/);
  });

  test.each([
    [/^No QR code could be read/, pictureOf()],
    [/not a Boardwand room card/, pictureOf("WIFI:S:School;T:WPA;P:secret;;")],
    [/several room cards/, pictureOf(LAB_1, LAB_1.replace("61", "62"))],
    [/can’t be opened as a picture/, { data: null }],
  ])("says %s, and keeps nothing", async (message, picture) => {
    await scan("Choose a picture", picture);
    await see(message);
    expect(camera.leftOver).toEqual(NOTHING);
  });

  test("backing out of the camera leaves the choice open", async () => {
    await scan("Take a photo", null);
    await control("button", "Choose a picture");
    expect(inReach().queryByText(/^Photograph the card/)).not.toBeNull();
  });

  test("a phone that was turned for the photo still reads it", async () => {
    await tap("Take a photo");
    await happen(() => display.resize({ ...PHONE, width: 844, height: 390 }));
    await happen(() => camera.give(pictureOf(LAB_1)));
    await heading("Add this monitor?");
  });

  test("a scan that was closed opens no room", async () => {
    await tap("Take a photo");
    await see("Waiting for the picture…");
    await pressBack();
    await happen(() => camera.give(pictureOf(LAB_1)));
    await eventually(() => expect(camera.leftOver).toEqual(NOTHING));
    expect(topSheet()).toBeUndefined();
  });
});

test("below Android 10 only a saved picture is offered", async () => {
  camera.apiLevel = 28;
  await launch();
  await tap("Scan a room card");
  await control("button", "Choose a picture");
  expect(inReach().queryByText("Take a photo")).toBeNull();
});

test("from the form for adding, a saved room's card opens that room", async () => {
  store("Room 4", "Lab 1");
  await launch();
  await tap("Add monitor");
  await tap("Scan a room card");
  await scan("Take a photo", pictureOf(LAB_1));
  await control("radio", "Slot-in PC", { checked: true });
});
