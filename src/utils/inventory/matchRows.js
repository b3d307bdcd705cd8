import { readEntry } from "@/src/utils/inventory/readEntry";
import { nameKey } from "@/src/utils/monitors/fields";
import {
  haveSame,
  matchMonitor,
  withSame,
} from "@/src/utils/monitors/matching";

/** A row with a monitor's name and IP address is about it, whatever port and device ID it states. */
function matchRow(given, savedMonitors) {
  const { name, host, mac } = given;
  const { port, deviceId } = withSame("name", given, savedMonitors)[0] ?? given;
  return matchMonitor({ name, host, mac, port, deviceId }, savedMonitors);
}

export const givensOf = (rows) =>
  rows.map(({ given }) => given).filter(Boolean);

const hasNameAndGroup = (monitor) => Boolean(monitor?.name && monitor.group);

/** Puts the group in front of a name that a monitor in another group has too. */
export function withGroupsInNames(rows, savedMonitors) {
  const groupsByName = new Map();
  for (const { name, group } of givensOf(rows).filter(hasNameAndGroup)) {
    const groups = groupsByName.get(nameKey(name)) ?? new Set();
    groupsByName.set(nameKey(name), groups.add(nameKey(group)));
  }

  // The saved monitor that has the bare name keeps it.
  function needsGroup(given) {
    const { same, namesake } = matchRow(given, savedMonitors);
    if (same && haveSame("name", same, given)) return false;
    return namesake?.group
      ? nameKey(namesake.group) !== nameKey(given.group)
      : groupsByName.get(nameKey(given.name)).size > 1;
  }

  return rows.map((row) => {
    const { entry, given } = row;
    if (!hasNameAndGroup(given) || !needsGroup(given)) return row;
    const name = `${given.group} ${given.name}`;
    return readEntry({ ...entry, draft: { ...entry.draft, name } });
  });
}

function findByMacOrName(given, savedMonitors, givens) {
  const { same, namesake } = matchRow(given, savedMonitors);
  if (!same || namesake) return { saved: namesake, certain: false };
  // When a panel is carried to another room, its old room has a row of its own.
  const wasCarried =
    !haveSame("name", same, given) && withSame("name", same, givens).length > 0;
  return { saved: wasCarried ? null : same, certain: true };
}

/** Makes a search for the monitors at a row's address. A port or device ID that the row leaves out fits any. */
function addressSearch(monitors) {
  const byHost = {};
  for (const monitor of monitors) (byHost[monitor.host] ??= []).push(monitor);
  return (given) =>
    (byHost[given.host] ?? []).filter((monitor) =>
      haveSame("address", monitor, { ...monitor, ...given }),
    );
}

/**
 * Maps each of a source's `givens` to the `saved` monitor that it is about, whether that is
 * `certain`, and whether it is `atSavedAddress`. An address alone points to a monitor only if
 * no row has that monitor's MAC or name.
 */
export function findSaved(givens, savedMonitors) {
  const matches = givens.map((given) =>
    findByMacOrName(given, savedMonitors, givens),
  );
  const claimed = new Set(matches.map(({ saved }) => saved));
  const savedAt = addressSearch(savedMonitors);
  return new Map(
    givens.map((given, index) => {
      const here = savedAt(given);
      const { saved, certain } = matches[index].saved
        ? matches[index]
        : {
            saved: here.find((each) => !claimed.has(each)) ?? null,
            certain: false,
          };
      return [given, { saved, certain, atSavedAddress: here.length > 0 }];
    }),
  );
}
