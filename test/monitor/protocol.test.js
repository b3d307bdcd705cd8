import {
  keyCommand,
  messageCommand,
  queryCommand,
  restartCommand,
  setCommand,
} from "@/src/monitor/protocol/commands";
import { PARAMS } from "@/constants/params";
import { decodeReply } from "@/src/monitor/protocol/replies";

const LEVELS = [
  [0, 0],
  [7, 7],
  [35, 35],
  [100, 100],
];
const SWITCH = [
  [false, 0],
  [true, 1],
];
const named = (codes) => Object.entries(codes).map((entry) => entry.flat());

// Each value is [value, set code, read code if it differs].
// prettier-ignore
const TABLE = [
  ["power",       "~0000",  "~00124 1", named({ off: 0, on: 1 })],
  ["videoMute",   "~0013",  "~00363 1", SWITCH],
  ["input",       "~0012",  "~00121 1", named({
    hdmi1: [1, 7], hdmi2: [15, 8], hdmiFront: [26, 22], usbC: [27, 23], vga: [5, 2],
    dp: [20, 15], android: [24, 20], ops: [25, 21], hdmi3: [16, 9], hdmi4: [29, 25],
    usbC2: [30, 26], typeCFront: [31, 28], typeC: [32, 29],
  })],
  ["volume",      "~0081",  "~00120 1", LEVELS],
  ["mute",        "~0080",  "~00356 1", SWITCH],
  ["brightness",  "~0021",  "~00125 1", LEVELS],
  ["contrast",    "~0022",  "~00126 1", LEVELS],
  ["soundMode",   "~00252", "~00139 1", named({ standard: 1, user: 2, classroom: 3, meeting: 4, movie: 5 })],
  ["pictureMode", "~0020",  "~00123 1", named({ presentation: 1, bright: 2, cinema: 3, user: 5, dicom: [13, 10], hdr: 21 })],
  ["colorTemp",   "~0036",  "~00128 1", named({ standard: [1, 0], cool: [2, 1], warm: [4, 3] })],
  ["aspect",      "~0060",  "~00127 1", named({ "4x3": 1, "16x9": 2, pixelForPixel: 14 })],
  ["freeze",      "~0004",  null, SWITCH],
  ["color",       "~0045",  null, LEVELS],
  ["backlight",   "~00251", null, LEVELS],
  ["treble",      "~0095",  null, LEVELS],
  ["bass",        "~0096",  null, LEVELS],
  ["balance",     "~0099",  null, LEVELS],
  ["standbyMode", "~00114", null, named({ eco: 0, active: 1 })],
  ["pixelShift",  "~00250", null, named({ off: 0, min2: 2, min3: 3, min5: 5, min30: 30, min60: 60 })],
  ["language",    "~0070",  null, named({
    en: 1, de: 2, fr: 3, it: 4, es: 5, pt: 6, pl: 7, nl: 8, sv: 9, no: 10, fi: 11,
    zhHant: 13, zhHans: 14, ru: 17, hu: 18, cs: 19, ar: 20, tr: 22, da: 24, ro: 27,
  })],
];

const read = (key, reply) => decodeReply(queryCommand(0, key), reply);

test("there are these twenty parameters and no other", () => {
  expect(Object.keys(PARAMS).sort()).toEqual(TABLE.map(([key]) => key).sort());
});

test.each(TABLE)("%s is set by %s and read by %s", (key, set, get, values) => {
  const { readable, options } = PARAMS[key];
  expect(readable).toBe(get !== null);
  if (options) expect(options).toEqual(values.map(([value]) => value));
  if (get) expect(queryCommand(0, key).line).toBe(get);
  for (const [value, setCode, readCode = setCode] of values) {
    expect(setCommand(0, key, value).line).toBe(`${set} ${setCode}`);
    if (get) expect(read(key, `OK${readCode}`)).toEqual({ value });
  }
});

test.each([
  ["wiredMac", "~00555 1", "OK02:00:5e:10:00:28", "02:00:5E:10:00:28"],
  ["wifiMac", "~00555 2", "OK02:00:5E:20:00:28", "02:00:5E:20:00:28"],
  ["model", "~00151 3", "OKSIM3652", "SIM3652"],
  ["serial", "~00353 1", "OKQ7 001", "Q7 001"],
  ["firmware", "~00122 1", "OKC01.07", "C01.07"],
  ["hours", "~00108 1", "OK01284", 1284],
  ["resolution", "~00150 4", "OK3840x2160", "3840x2160"],
  ["standby", "~00150 16", "OK1", "active"],
  ["dhcp", "~00150 17", "OK0", false],
  ["temperature", "~00150 18", "OK41", 41],
])("%s is read by %s", (key, line, reply, value) => {
  expect(queryCommand(0, key).line).toBe(line);
  expect(read(key, reply)).toEqual({ value });
});

// prettier-ignore
test.each(named({ up: 10, left: 11, ok: 12, right: 13, down: 14, menu: 20, source: 47, exit: 74 }))(
  "the %s key is %d",
  (name, code) => expect(keyCommand(0, name).line).toBe(`~00140 ${code}`),
);

test("Restart is a power command, and a device ID has two digits", () => {
  expect(restartCommand(0).line).toBe("~0000 3");
  expect(restartCommand(7).line).toBe("~0700 3");
  expect(restartCommand(99).line).toBe("~9900 3");
});

test.each([
  ["Fire drill at 10", "Fire drill at 10"],
  ["  Größe\r\n– “Café” ", 'Groesse - "Cafe"'],
  ["x\r~00112 1", "x 00112 1"],
  ["a".repeat(31), "a".repeat(30)],
])("the message %j goes out as %j", (text, sent) => {
  expect(messageCommand(0, text).line).toBe(`~00210 ${sent}`);
});

test.each([
  ["volume", "P"],
  ["volume", "OK"],
  ["volume", "OK101"],
  ["volume", "OK-1"],
  ["volume", "OK3.5"],
  ["volume", "OK0x10"],
  ["mute", "OK2"],
  ["input", "OK1"],
  ["pictureMode", "OK13"],
  ["colorTemp", "OK4"],
  ["wiredMac", "OK1"],
  ["wiredMac", "OK00:00:00:00:00:00"],
])("%s is not guessed from %s", (key, reply) => {
  expect(read(key, reply).value).toBeNull();
});

test.each([
  ["input", "scart"],
  ["mute", 1],
  ["volume", NaN],
  ["volume", "1\r~00112 1"],
])("%s cannot be set to %j", (key, value) => {
  expect(() => setCommand(0, key, value)).toThrow(RangeError);
});

test.each(["001", 100, -1, 1.5, null])(
  "device ID %j makes no command, so HDMI 1 cannot become a factory reset",
  (deviceId) => {
    expect(() => setCommand(deviceId, "input", "hdmi1")).toThrow(RangeError);
  },
);
