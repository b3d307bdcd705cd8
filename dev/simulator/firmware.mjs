import {
  MENU_KEYS,
  SETTINGS,
  initialValues,
  readCodeOf,
  valueOfSetCode,
} from "./settings.mjs";

const FRAME = /^~(\d\d)(\d{2,3}) ([\x20-\x7e]+)$/;
const MESSAGE_LIMIT = 30;
const ZERO_MAC = "00:00:00:00:00:00";
const POWER_SET = "00";
const POWER_GET = "124";

const REFUSED = { reply: "F" };
const accepted = (effect) => ({ reply: "P", effect });

/** Splits one line into its parts. A line that is no frame has only `line`. */
export function parseCommand(line) {
  const [, id, opcode, value] = FRAME.exec(line) ?? [];
  return id ? { line, deviceId: Number(id), opcode, value } : { line };
}

export const concernsPower = ({ opcode }) =>
  opcode === POWER_SET || opcode === POWER_GET;

export const switchesPowerOrInput = ({ opcode }) =>
  opcode === POWER_SET || opcode === SETTINGS.input.set;

function setPower(panel, value) {
  if (value === "0") return accepted(() => panel.switchOff());
  if (value === "1" && panel.power !== "sleep") {
    return accepted(() => panel.switchOn());
  }
  if (value === "3" && panel.running) return accepted(() => panel.restart());
  return REFUSED;
}

const setSetting = (key) => (panel, code) => {
  const value = valueOfSetCode(key, code);
  if (value === undefined) return REFUSED;
  if (key === "input" && !panel.inputs.includes(value)) return REFUSED;
  return accepted(() => panel.change({ [key]: value }));
};

const settings = Object.entries(SETTINGS);

const ACTIONS = new Map([
  ...settings.map(([key, { set }]) => [set, setSetting(key)]),
  [POWER_SET, setPower],
  [
    "140",
    (panel, code) =>
      MENU_KEYS.has(code)
        ? accepted(() => panel.pressKey(MENU_KEYS.get(code)))
        : REFUSED,
  ],
  [
    "210",
    (panel, text) =>
      text.length <= MESSAGE_LIMIT
        ? accepted(() => panel.showMessage(text))
        : REFUSED,
  ],
  [
    "112",
    (panel, value) =>
      value === "1" ? accepted(() => factoryReset(panel)) : REFUSED,
  ],
]);

function factoryReset(panel) {
  panel.factoryResets += 1;
  panel.change(initialValues());
}

const QUERIES = new Map([
  ...settings
    .filter(([, { get }]) => get)
    .map(([key, { get }]) => [
      `${get} 1`,
      (panel) => readCodeOf(key, panel.values[key]),
    ]),
  [`${POWER_GET} 1`, (panel) => Number(panel.running)],
  ["149 1", (panel) => panel.deviceType],
  ["555 1", (panel) => (panel.faults.zeroMac ? ZERO_MAC : panel.mac)],
  ["555 2", (panel) => (!panel.faults.zeroMac && panel.wifiMac) || ZERO_MAC],
  ["151 3", (panel) => panel.model],
  ["353 1", (panel) => panel.serial],
  ["122 1", (panel) => panel.firmware],
  ["108 1", (panel) => panel.hours],
  ["150 4", () => "3840x2160"],
  ["150 16", (panel) => readCodeOf("standbyMode", panel.values.standbyMode)],
  ["150 17", (panel) => Number(panel.dhcp)],
  ["150 18", (panel) => (panel.faults.overheating ? 78 : 41)],
]);

/**
 * What a faultless panel does with a command: `reading` for a query, or else
 * `reply`, with an `effect` that the caller runs once the reply is on its way.
 */
export function interpret(panel, command) {
  const { opcode, value } = command;
  if (!panel.running && !concernsPower(command)) return REFUSED;
  const reading = QUERIES.get(`${opcode} ${value}`)?.(panel) ?? null;
  if (reading !== null) return { reading };
  return ACTIONS.get(opcode)?.(panel, value) ?? REFUSED;
}
