import { haveSame, withSame } from "@/src/utils/monitors/matching";
import { revisedMonitor } from "@/src/utils/monitors/record";

// In any other state a panel has not told its MAC, so it may be anyone's.
const IDENTIFIED = ["on", "asleep", "switchedOff"];

const wasHomeSince = (time, finding) =>
  IDENTIFIED.includes(finding?.status) &&
  !finding.otherMac &&
  finding.at >= time;

/**
 * The saved monitors whose panels last answered at another saved monitor's address, as
 * `{ monitor, foundAt }`. `findingFor(monitor)` gives what was last found at its address.
 */
export function findMoves(monitors, findingFor) {
  const sightings = monitors
    .filter((foundAt) => findingFor(foundAt)?.status === "otherPanel")
    .map((foundAt) => ({ foundAt, ...findingFor(foundAt) }))
    .sort((one, other) => one.at - other.at);
  const latest = new Map(sightings.map((each) => [each.otherMac, each]));

  return [...latest.values()].flatMap(({ foundAt, otherMac, at }) =>
    withSame("mac", { mac: otherMac }, monitors)
      .filter(
        (monitor) =>
          !haveSame("address", monitor, foundAt) &&
          !wasHomeSince(at, findingFor(monitor)),
      )
      .map((monitor) => ({ monitor, foundAt })),
  );
}

/** The list with these moves made, all at once, so that swaps and cycles come out right. */
export function applyMoves(moves, monitors) {
  const places = new Map(
    moves.map(({ monitor, foundAt }) => [monitor.id, foundAt]),
  );
  return monitors.map((monitor) => {
    if (!places.has(monitor.id)) return monitor;
    const { host, port, deviceId } = places.get(monitor.id);
    return revisedMonitor(monitor, { host, port, deviceId });
  });
}

/** The moves that end at an address which another monitor is not leaving, as `{ monitor, staying }`. */
export function findClashes(moves, monitors) {
  const moving = new Set(moves.map(({ monitor }) => monitor.id));
  const others = monitors.filter(({ id }) => !moving.has(id));
  return moves.flatMap(({ monitor, foundAt }) =>
    withSame("address", foundAt, others).map((staying) => ({
      monitor,
      staying,
    })),
  );
}

/** The list once the panel with this MAC is known to stand in the room with this id. */
export const withPanelIn = (id, mac, monitors) =>
  monitors.map((monitor) => {
    if (monitor.id === id)
      return revisedMonitor(monitor, { mac, finding: null });
    return monitor.mac === mac
      ? revisedMonitor(monitor, { mac: null })
      : monitor;
  });
