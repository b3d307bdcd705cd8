import { PARAMS } from "@/constants/params";
import { FACTS } from "@/src/monitor/protocol/facts";
import { toScreenText } from "@/src/monitor/protocol/screenText";

// A command is a "query", a "set" or an "action". Only an action is unsafe to repeat.

// prettier-ignore
const MENU_KEYS = { up: 10, left: 11, ok: 12, right: 13, down: 14, menu: 20, source: 47, exit: 74 };

function command(type, deviceId, body, rest) {
  // A third digit would shift into the opcode, and turn HDMI 1 into a factory reset.
  const id = String(deviceId).padStart(2, "0");
  if (!/^\d\d$/.test(id))
    throw new RangeError(`No such device ID: ${deviceId}`);
  return { type, deviceId, line: `~${id}${body}`, ...rest };
}

export function queryCommand(deviceId, key) {
  const spec = PARAMS[key] ?? FACTS[key];
  return command("query", deviceId, spec.getTemplate, { key, spec });
}

/** The nearest value that the parameter can have. */
export function clamp(key, value) {
  const { kind, min, max } = PARAMS[key];
  return kind === "slider"
    ? Math.min(max, Math.max(min, Math.round(value)))
    : value;
}

/** The query that shows whether a parameter has been set, or null if there is none. */
export const readBackKey = (key) =>
  PARAMS[key].readable ? key : (PARAMS[key].reportedAs ?? null);

export function setCommand(deviceId, key, wanted) {
  const spec = PARAMS[key];
  const value = clamp(key, wanted);
  const code = spec.codes
    ? spec.codes.find((entry) => entry.value === value)?.set
    : value;
  if (!Number.isInteger(code))
    throw new RangeError(`No such ${key}: ${wanted}`);
  const body = spec.setTemplate.replace("{value}", code);
  return command("set", deviceId, body, {
    key,
    value,
    slow: spec.slow,
    readBack: readBackKey(key),
  });
}

export const keyCommand = (deviceId, name) =>
  command("action", deviceId, `140 ${MENU_KEYS[name]}`, { key: "menuKey" });

export const messageCommand = (deviceId, text) =>
  command("action", deviceId, `210 ${toScreenText(text)}`, { key: "message" });

export const restartCommand = (deviceId) =>
  command("action", deviceId, "00 3", { key: "restart", slow: true });

export const isPowerOff = ({ key, value }) =>
  key === "power" && value === "off";
