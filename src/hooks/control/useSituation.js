import { useSessionStore } from "@/src/store/sessionStore";
import { isUnderWay, useTaskStore } from "@/src/store/taskStore";

function situationOf({ monitor, status, panelStatus, lastError, values }) {
  if (lastError === "offline") return "offline";
  if (panelStatus === "restarting") return "restarting";
  // In Eco standby a monitor leaves the network, and its MAC is all that waking it takes.
  if (lastError === "unreachable" && monitor.mac) return "off";
  if (lastError) return "failed";
  if (values.power !== "off") return null;
  return status === "connected" ? "standby" : "off";
}

/**
 * Why the active monitor is not in use: "offline", "starting", "restarting", "standby",
 * "off" (as far as can be told) or "failed". Null when nothing is known to be in the way.
 */
export default function useSituation() {
  const starting = useTaskStore(isUnderWay);
  const situation = useSessionStore(situationOf);
  return starting ? "starting" : situation;
}
