const toggle = {
  codes: [
    [false, 0],
    [true, 1],
  ],
};
const percent = { codes: Array.from({ length: 101 }, (_, n) => [n, n]) };
const choice = (codes) => ({
  codes: Object.entries(codes).map((entry) => entry.flat()),
});

/**
 * What a panel holds, with the opcodes that set and get it. Each of `codes` is
 * [value, set code, read code], the last only where the two differ.
 */
export const SETTINGS = {
  videoMute: { set: "13", get: "363", initial: false, ...toggle },
  input: {
    set: "12",
    get: "121",
    initial: "hdmi1",
    ...choice({
      hdmi1: [1, 7],
      hdmi2: [15, 8],
      hdmiFront: [26, 22],
      usbC: [27, 23],
      vga: [5, 2],
      dp: [20, 15],
      android: [24, 20],
      ops: [25, 21],
      hdmi3: [16, 9],
      hdmi4: [29, 25],
      usbC2: [30, 26],
      typeCFront: [31, 28],
      typeC: [32, 29],
    }),
  },
  volume: { set: "81", get: "120", initial: 20, ...percent },
  mute: { set: "80", get: "356", initial: false, ...toggle },
  brightness: { set: "21", get: "125", initial: 70, ...percent },
  contrast: { set: "22", get: "126", initial: 48, ...percent },
  soundMode: {
    set: "252",
    get: "139",
    initial: "classroom",
    ...choice({ standard: 1, user: 2, classroom: 3, meeting: 4, movie: 5 }),
  },
  pictureMode: {
    set: "20",
    get: "123",
    initial: "presentation",
    ...choice({
      presentation: 1,
      bright: 2,
      cinema: 3,
      user: 5,
      dicom: [13, 10],
      hdr: 21,
    }),
  },
  colorTemp: {
    set: "36",
    get: "128",
    initial: "warm",
    ...choice({ standard: [1, 0], cool: [2, 1], warm: [4, 3] }),
  },
  aspect: {
    set: "60",
    get: "127",
    initial: "16:9",
    ...choice({ "4:3": 1, "16:9": 2, pixel: 14 }),
  },
  freeze: { set: "04", initial: false, ...toggle },
  color: { set: "45", initial: 50, ...percent },
  backlight: { set: "251", initial: 50, ...percent },
  treble: { set: "95", initial: 50, ...percent },
  bass: { set: "96", initial: 50, ...percent },
  balance: { set: "99", initial: 50, ...percent },
  standbyMode: { set: "114", initial: "eco", ...choice({ eco: 0, active: 1 }) },
  pixelShift: {
    set: "250",
    initial: 0,
    codes: [0, 2, 3, 5, 30, 60].map((minutes) => [minutes, minutes]),
  },
  language: {
    set: "70",
    initial: "en",
    ...choice({
      en: 1,
      de: 2,
      fr: 3,
      it: 4,
      es: 5,
      pt: 6,
      pl: 7,
      nl: 8,
      sv: 9,
      no: 10,
      fi: 11,
      zhHant: 13,
      zhHans: 14,
      ru: 17,
      hu: 18,
      cs: 19,
      ar: 20,
      tr: 22,
      da: 24,
      ro: 27,
    }),
  },
};

export const SERIES_3_INPUTS = [
  "hdmi1",
  "hdmi2",
  "hdmiFront",
  "usbC",
  "vga",
  "dp",
  "android",
  "ops",
];

export const MENU_KEYS = new Map([
  ["10", "up"],
  ["11", "left"],
  ["12", "ok"],
  ["13", "right"],
  ["14", "down"],
  ["20", "menu"],
  ["47", "source"],
  ["74", "exit"],
]);

export function initialValues() {
  return Object.fromEntries(
    Object.entries(SETTINGS).map(([key, { initial }]) => [key, initial]),
  );
}

/** Compares as text, so that a padded code is refused. */
export function valueOfSetCode(key, text) {
  return SETTINGS[key].codes.find(([, code]) => String(code) === text)?.[0];
}

export function readCodeOf(key, value) {
  return SETTINGS[key]?.codes?.find(([known]) => known === value)?.at(-1);
}
