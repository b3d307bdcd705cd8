// Where Android's views need more than a browser's do.
import { fireEvent } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard, ScrollView } from "react-native";

import {
  control,
  happen,
  inReach,
  launch,
  panel,
  phone,
  see,
  slider,
  store,
  tap,
  tapGesture,
  type,
  used,
} from "./harness";

import { TARGET } from "@/constants/metrics";

beforeEach(() => store(used("Room 4")));

test("the SeekBar itself, which ignores the slider's style, fits a thumb", async () => {
  await launch();
  expect(await slider("Volume")).toHaveProp("minHeight", TARGET);
});

test("TalkBack calls a level that was not read unknown", async () => {
  panel("Room 4").setFaults({ refuse: ["120"] });
  await launch();
  await control("radio", "HDMI 1", { checked: true });
  expect(await slider("Volume")).toHaveProp("accessibilityValue", {
    text: "Unknown",
  });
});

test("TalkBack hears why Power On failed", async () => {
  store({ ...used("Library"), mac: null });
  await launch();
  await tap("Power on");
  const reason = "Add the MAC address to power on remotely.";
  await see(reason);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    reason,
  );
});

test("a button says that it is enabled again, or Android leaves it disabled", async () => {
  await launch();
  for (const name of ["More settings", "Monitor details", "Identify"]) {
    await tap(name);
  }
  await see(/^The monitor is showing/);
  const { props } = await control("button", "Identify");
  expect(props.accessibilityState.disabled).toBe(false);
});

test("a test's result is scrolled to once, though Android reports each move of it", async () => {
  const { scrollTo } = ScrollView.prototype;
  await launch();
  for (const name of ["More settings", "Edit", "Test connection"]) {
    await tap(name);
  }
  const result = await see("The monitor answered");
  const layOutAt = (y) =>
    fireEvent(result, "layout", {
      nativeEvent: { layout: { y, height: 300 } },
    });

  layOutAt(500);
  await tap("Optional fields");
  layOutAt(800);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 500, animated: false });
});

describe("a failed save's toast", () => {
  beforeEach(async () => {
    jest.spyOn(Keyboard, "dismiss");
    await launch();
    await tap("More settings");
    await tap("Edit");
    await type("Name", "Hall");
    Keyboard.dismiss.mockClear();
    phone.storage.full = true;
    await tap("Save");
  });

  test("is not left behind the keyboard", async () => {
    await see(/^Could not save/);
    expect(Keyboard.dismiss).toHaveBeenCalled();
  });

  test("goes on a tap, which its gesture takes from the button inside", async () => {
    const toast = await see(/^Could not save/);
    await happen(() => tapGesture(toast));
    expect(inReach().queryByText(/^Could not save/)).toBeNull();
  });
});
