import { INPUTS } from "@/constants/inputs";

/** `{ value: code }`, or `{ value: [setCode, readCode] }` where the two differ. */
const coded = (table) =>
  Object.entries(table).map(([value, codes]) => {
    const [set, read = set] = [codes].flat();
    return { value, set, read };
  });

const SLIDER = { kind: "slider", min: 0, max: 100, defaultValue: 50 };
const TOGGLE = {
  kind: "toggle",
  defaultValue: false,
  codes: [
    { value: false, set: 0, read: 0 },
    { value: true, set: 1, read: 1 },
  ],
};
const choice = (codes) => ({
  kind: "choice",
  codes,
  options: codes.map(({ value }) => value),
  defaultValue: codes[0].value,
});

const POWER = choice(coded({ off: 0, on: 1 }));
const PICTURE_MODE = choice(
  coded({
    presentation: 1,
    bright: 2,
    cinema: 3,
    user: 5,
    dicom: [13, 10],
    hdr: 21,
  }),
);
const COLOR_TEMP = choice(
  coded({ standard: [1, 0], cool: [2, 1], warm: [4, 3] }),
);
const ASPECT = choice(coded({ "4x3": 1, "16x9": 2, pixelForPixel: 14 }));
const SOUND_MODE = choice(
  coded({ standard: 1, user: 2, classroom: 3, meeting: 4, movie: 5 }),
);
const STANDBY_MODE = choice(coded({ eco: 0, active: 1 }));
const PIXEL_SHIFT = choice(
  coded({ off: 0, min2: 2, min3: 3, min5: 5, min30: 30, min60: 60 }),
);
// prettier-ignore
const LANGUAGE = choice(coded({
  en: 1, de: 2, fr: 3, it: 4, es: 5, pt: 6, pl: 7, nl: 8, sv: 9, no: 10,
  fi: 11, zhHant: 13, zhHans: 14, ru: 17, hu: 18, cs: 19, ar: 20, tr: 22, da: 24, ro: 27,
}));

// In the order in which they are read, and shown in their `section` of Advanced.
// A monitor can take seconds over the `slow` ones. `reportedAs` names the fact that tells a set-only value.
// prettier-ignore
const ROWS = [
  // key          values          set    get
  ["power",       POWER,          "00",  "124", { onControl: true, slow: true }],
  ["input",       choice(INPUTS), "12",  "121", { onControl: true, slow: true }],
  ["volume",      SLIDER,         "81",  "120", { onControl: true }],
  ["mute",        TOGGLE,         "80",  "356", { onControl: true }],
  ["brightness",  SLIDER,         "21",  "125", { onControl: true }],
  ["freeze",      TOGGLE,         "04",  null,  { onControl: true }],
  ["contrast",    SLIDER,         "22",  "126", { section: "picture" }],
  ["pictureMode", PICTURE_MODE,   "20",  "123", { section: "picture", icon: "image-outline" }],
  ["colorTemp",   COLOR_TEMP,     "36",  "128", { section: "picture", icon: "thermometer" }],
  ["aspect",      ASPECT,         "60",  "127", { section: "picture", icon: "aspect-ratio" }],
  ["backlight",   SLIDER,         "251", null,  { section: "picture" }],
  ["color",       SLIDER,         "45",  null,  { section: "picture" }],
  ["videoMute",   TOGGLE,         "13",  "363", { section: "picture", icon: "eye-off-outline", onControl: true }],
  ["soundMode",   SOUND_MODE,     "252", "139", { section: "sound", icon: "volume-high" }],
  ["treble",      SLIDER,         "95",  null,  { section: "sound" }],
  ["bass",        SLIDER,         "96",  null,  { section: "sound" }],
  ["balance",     SLIDER,         "99",  null,  { section: "sound" }],
  ["language",    LANGUAGE,       "70",  null,  { section: "system", icon: "translate" }],
  ["standbyMode", STANDBY_MODE,   "114", null,  { section: "system", icon: "leaf", reportedAs: "standby" }],
  ["pixelShift",  PIXEL_SHIFT,    "250", null,  { section: "system", icon: "dots-grid" }],
];

/** The ParamSpec table, by key. */
export const PARAMS = Object.fromEntries(
  ROWS.map(([key, values, set, get, traits]) => [
    key,
    {
      key,
      label: `param.${key}`,
      ...values,
      ...traits,
      readable: get !== null,
      defaultValue: get ? null : values.defaultValue,
      setTemplate: `${set} {value}`,
      getTemplate: get && `${get} 1`,
    },
  ]),
);

export const keysWhere = (test) =>
  Object.keys(PARAMS).filter((key) => test(PARAMS[key]));

export const READABLE_KEYS = keysWhere((spec) => spec.readable);
export const CONTROL_KEYS = keysWhere(
  (spec) => spec.readable && spec.onControl,
);
export const ADVANCED_KEYS = keysWhere((spec) => spec.readable && spec.section);
