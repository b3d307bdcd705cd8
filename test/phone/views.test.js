// Where Android's views need more than a browser's do.
import { fireEvent } from "@testing-library/react-native";
import { AccessibilityInfo, ScrollView } from "react-native";

import {
  control,
  happen,
  inReach,
  launch,
  panel,
  see,
  slider,
  store,
  tap,
  used,
} from "./harness";

import { TARGET } from "@/constants/metrics";
import { tell } from "@/src/store/noticeStore";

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
  await see("The monitor accepted “Room 4”");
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

test("a toast's button acts once, and takes the toast away", async () => {
  const onPress = jest.fn();
  await launch();
  await happen(() =>
    tell("presets.done", { name: "Film" }, { key: "common.retry", onPress }),
  );
  await tap("Retry");
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(inReach().queryByText(/Film/)).toBeNull();
});
