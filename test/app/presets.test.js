import {
  inputsDraftOf,
  inputsToShow,
  readInputsDraft,
} from "@/src/utils/monitors/inputs";
import {
  presetFrom,
  presetSteps,
  withValue,
} from "@/src/utils/monitors/presets";

const PRESENT = {
  power: "on",
  input: "hdmi2",
  volume: 0,
  mute: false,
  brightness: null,
  contrast: 48,
};
const HOME = {
  inputs: {
    hdmi2: { name: "Laptop" },
    vga: { shown: false },
    hdmi3: { shown: true },
  },
};

describe("a preset", () => {
  const preset = presetFrom(PRESENT, HOME, "Start lesson");

  test("starts with what Control knows", () => {
    expect(preset).toEqual({
      name: "Start lesson",
      inputName: "Laptop",
      values: { input: "hdmi2", volume: 0, mute: false },
    });
  });

  test.each([
    [{ usbC: { name: "laptop" }, hdmi2: { name: "Camera" } }, "usbC"],
    [{ usbC: { name: "Camera" } }, "hdmi2"],
    [{}, "hdmi2"],
  ])("on a monitor with inputs %j picks %s", (inputs, value) => {
    expect(presetSteps(preset, { inputs })[0]).toEqual({ key: "input", value });
  });

  test("sets modes before levels", () => {
    const film = withValue(preset, "pictureMode", "cinema", HOME);
    expect(presetSteps(film, HOME).map(({ key }) => key)).toEqual([
      "input",
      "pictureMode",
      "volume",
      "mute",
    ]);
  });

  test("loses the input's name with the input", () => {
    expect(withValue(preset, "input", null, HOME)).toEqual({
      inputName: null,
      values: { volume: 0, mute: false },
    });
  });
});

describe("a monitor's inputs", () => {
  test("are the standard eight unless changed", () => {
    expect(inputsToShow({ inputs: {} }, null).join()).toBe(
      "hdmi1,hdmi2,hdmiFront,usbC,vga,dp,android,ops",
    );
    expect(inputsToShow(HOME, null).join()).toBe(
      "hdmi1,hdmi2,hdmiFront,usbC,dp,android,ops,hdmi3",
    );
  });

  test.each(["vga", "typeC"])(
    "include a hidden %s while it is the current one",
    (current) => {
      expect(inputsToShow(HOME, current)).toContain(current);
    },
  );

  test("are stored only where they differ", () => {
    expect(readInputsDraft({ ...inputsDraftOf(HOME), dp: "  " })).toEqual(HOME);
  });

  test("can't share a name", () => {
    expect(readInputsDraft({ ...inputsDraftOf(HOME), dp: "LAPTOP" })).toEqual({
      errors: { dp: "nameTaken" },
    });
  });
});
