import { otherWithSame } from "@/src/utils/monitors/matching";
import {
  isOnOtherSubnet,
  LOCAL_BROADCAST,
  wakeAddressReaches,
} from "@/src/utils/network/address";
import { DAY_MS } from "@/src/utils/time/format";

const WEEK_MS = 7 * DAY_MS;

/** Makes `isOnOtherSubnet` for one network. It keeps its answers, as the totals ask of every host at every result. */
export function otherSubnetTest(network) {
  const answers = {};
  return (host) => (answers[host] ??= isOnOtherSubnet(host, network));
}

/** A monitor in standby cannot be asked for its mode, but only Active standby answers at all. */
export const standbyModeOf = (finding) =>
  finding?.status === "standby" ? "active" : finding?.standbyMode;

/** Why a monitor may not start once it is off: "noMac", "wrongWakeAddress", "otherSubnet" or null. */
export function wakeObstacle(monitor, finding, { onOtherSubnet }) {
  if (standbyModeOf(finding) === "active") return null;
  if (!monitor.mac) return "noMac";
  const { host, wakeAddress } = monitor;
  if (wakeAddress && wakeAddress !== LOCAL_BROADCAST)
    return wakeAddressReaches(wakeAddress, host) ? null : "wrongWakeAddress";
  return onOtherSubnet(host) ? "otherSubnet" : null;
}

/**
 * What will cause trouble with a monitor later, as `{ code }` with the `other` monitor
 * or `answeredAt` where it is known. `site` has all the `monitors`, and `onOtherSubnet(host)`.
 */
export function concernsOf(monitor, finding, site) {
  const concerns = [];
  if (finding?.overheating) concerns.push({ code: "overheating" });
  if (finding?.otherMac) {
    const other = otherWithSame(
      "mac",
      { mac: finding.otherMac },
      site.monitors,
    );
    concerns.push({ code: other ? "savedPanel" : "otherPanel", other });
  }
  const silentFrom = finding?.answeredAt ?? finding?.silentSince;
  if (silentFrom && finding.at - silentFrom >= WEEK_MS)
    concerns.push({ code: "silent", answeredAt: finding.answeredAt });

  const neighbour = otherWithSame("address", monitor, site.monitors);
  if (neighbour) concerns.push({ code: "sameAddress", other: neighbour });
  const twin = otherWithSame("mac", monitor, site.monitors);
  if (twin) concerns.push({ code: "sameMac", other: twin });

  // A phone is often on another subnet than all the monitors, so that alone marks none of them.
  const obstacle = wakeObstacle(monitor, finding, site);
  if (
    obstacle &&
    (obstacle !== "otherSubnet" || standbyModeOf(finding) === "eco")
  )
    concerns.push({ code: obstacle });
  return concerns;
}
