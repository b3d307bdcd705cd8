import {
  control,
  display,
  eventually,
  inReach,
  launch,
  openRoom,
  pressBack,
  see,
  store,
  tap,
  used,
} from "./harness";
import { TABLET } from "./harness/display";

beforeEach(async () => {
  store(used("Room 4"));
  await launch({ window: TABLET });
  await control("radio", "HDMI 1", { checked: true });
});

test("beside the list, the first Back closes the room", async () => {
  await pressBack();
  await see("No monitor open");
  await openRoom("Room 4");
  await control("radio", "HDMI 1", { checked: true });
});

test("with the list hidden, Back shows it until a room is picked", async () => {
  await tap("Hide list");
  await control("button", "Show list");
  await pressBack();
  await control("button", "Settings");
  await openRoom("Room 4");
  expect(inReach().queryAllByRole("button", { name: "Settings" })).toEqual([]);
});

test("the screen is kept on while Settings says so", async () => {
  await tap("Settings");
  for (const keptOn of [true, false]) {
    await tap("Keep the screen on", "switch");
    await eventually(() => expect(display.keptOn).toBe(keptOn));
  }
});
