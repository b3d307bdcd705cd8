import { isPhoneFailure } from "@/src/monitor/MonitorError";

/**
 * The one word for a PanelState, which Control, the list and a check all show. `otherMac`
 * is the panel's MAC if it is not the monitor that was meant.
 */
export function statusOf({ power, link, values, standbyMode }, otherMac) {
  const { phase, offAt } = power;
  if (isPhoneFailure(link.error)) return "unknown";
  if (power.isRestarting) return "restarting";
  if (phase === "stopping") return "stopping";
  if (link.name === "untried") return "unknown";
  const mayHaveLeft = power.hasSignedOff && standbyMode !== "active";
  if (offAt && (phase === "absent" || mayHaveLeft)) return "switchedOff";
  if (phase === "absent") return "noAnswer";
  if (link.error || values.read.power === null) return "failed";
  return otherMac && power.isLit ? "otherPanel" : phase;
}

/** What the list keeps of a PanelState, or null if nothing new has been seen. */
export function findingFrom(panel, otherMac) {
  const status = statusOf(panel, otherMac);
  if (status === "unknown" || !panel.seenAt) return null;
  const { answeredAt, silentSince, standbyMode, overheating } = panel;
  const finding = {
    status,
    at: panel.seenAt,
    input: status === "on" && panel.values.read.input,
    cause: status === "failed" && (panel.link.error?.code ?? "unreadable"),
    offAt: panel.power.offAt,
    ...{ otherMac, answeredAt, silentSince, standbyMode, overheating },
  };
  return Object.fromEntries(
    Object.entries(finding).filter(([, value]) => value),
  );
}
