import { keysWhere, PARAMS } from "@/constants/params";
import { statusOf } from "@/src/monitor/panel/status";

const KEYS = Object.keys(PARAMS);
const SET_ONLY_KEYS = keysWhere(({ readable }) => !readable);

const CONNECTION = {
  untried: "connecting",
  answering: "connected",
  lost: "connecting",
  failed: "disconnected",
};

const byKey = (keys, valueOf) =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key)]));

export const NO_SESSION = {
  status: "disconnected",
  panelStatus: "unknown",
  lastError: null,
  // The MAC of another panel that answers at this monitor's address.
  otherMac: null,
  overheating: false,
  values: byKey(KEYS, (key) => PARAMS[key].defaultValue),
  // The set-only parameters that the user has set, and what the monitor reports of any.
  chosen: {},
  reported: { standbyMode: null },
};

/** What Control shows of a PanelState, under the `wanted` values of taps that are not yet confirmed. */
export function sessionStateOf(panel, otherMac, wanted) {
  const { link, power, values } = panel;
  const panelStatus = statusOf(panel, otherMac);
  const wentOff = ["stopping", "switchedOff"].includes(panelStatus);
  const isDown = wentOff || panelStatus === "restarting";
  const connection = {
    ...NO_SESSION,
    status:
      wentOff && link.name === "lost" ? "disconnected" : CONNECTION[link.name],
    panelStatus,
    lastError: (!isDown && link.error?.code) || null,
  };
  if (panelStatus === "otherPanel")
    return { ...connection, otherMac: otherMac };

  function shownPower() {
    if (isDown) return "off";
    if (!link.isLive || values.read.power === null) return null;
    return power.isOff ? "off" : "on";
  }
  const shown = (key) =>
    wanted.get(key)?.value ?? (key === "power" ? shownPower() : values.of(key));
  const isChosen = (key) => wanted.has(key) || values.isSet(key);
  return {
    ...connection,
    values: byKey(KEYS, shown),
    chosen: byKey(SET_ONLY_KEYS.filter(isChosen), () => true),
    reported: { standbyMode: values.read.standby ?? null },
  };
}
