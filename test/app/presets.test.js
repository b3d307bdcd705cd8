import {
  inputsDraftOf,
  inputsToShow,
  readInputsDraft,
} from "@/src/utils/monitors/inputs";
import {
  followRenaming,
  presetFrom,
  presetSteps,
  valuesFor,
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
      formerInputNames: [],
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
      name: "Start lesson",
      inputName: null,
      formerInputNames: [],
      values: { volume: 0, mute: false },
    });
  });
});

describe("when an input is renamed", () => {
  const room = (names) => ({
    inputs: Object.fromEntries(
      Object.entries(names).map(([input, name]) => [input, { name }]),
    ),
  });
  const LAPTOP = { inputName: "Laptop", values: { input: "hdmi2" } };
  const SOCKET = { inputName: null, values: { input: "hdmi2" } };

  // prettier-ignore
  test.each([
    ["a new name", LAPTOP, { vga: "Laptop" }, { vga: "PC" }, "vga", "PC"],
    ["a first name", SOCKET, {}, { hdmi2: "PC" }, "hdmi2", "PC"],
    ["the loss of the name", LAPTOP, { vga: "Laptop" }, {}, "vga", null],
    ["a name that moves", LAPTOP, { vga: "Laptop" }, { vga: "PC", dp: "Laptop" }, "dp", "Laptop"],
    ["no other input", LAPTOP, { vga: "Laptop" }, { vga: "Laptop", hdmi2: "PC" }, "vga", "Laptop"],
  ])("a preset follows %s", (_, preset, before, after, input, inputName) => {
    const followed = followRenaming(preset, room(before), room(after), []);
    expect(followed.inputName).toBe(inputName);
    expect(valuesFor(followed, room(after)).input).toBe(input);
  });

  test("room by room, the preset stays right in every room", () => {
    const sockets = ["vga", "dp", "usbC"];
    const rooms = sockets.map((socket) => room({ [socket]: "Laptop" }));
    let preset = LAPTOP;
    sockets.forEach((socket, index) => {
      const before = rooms[index];
      const others = rooms.filter((each) => each !== before);
      rooms[index] = room({ [socket]: "PC" });
      preset = followRenaming(preset, before, rooms[index], others);
      expect(rooms.map((each) => valuesFor(preset, each).input)).toEqual(
        sockets,
      );
    });
    expect(preset.formerInputNames).toEqual([]);
  });
});

describe("a monitor's inputs", () => {
  const read = (changes) =>
    readInputsDraft({ ...inputsDraftOf(HOME), ...changes }, (input) =>
      input.toUpperCase(),
    );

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
    expect(read({ dp: "  " })).toEqual(HOME);
  });

  test.each(["LAPTOP", "hdmi1", "VGA", "HDMI3"])(
    "can't share the name %s",
    (dp) => {
      expect(read({ dp })).toEqual({ errors: { dp: "nameTaken" } });
    },
  );

  test.each(["HDMI2", "HDMI4"])("can take %s, which no input shows", (dp) => {
    expect(read({ dp }).inputs.dp).toEqual({ name: dp });
  });
});
