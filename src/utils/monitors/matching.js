import { DEFAULT_PORT, nameKey } from "@/src/utils/monitors/fields";
import { addressOf } from "@/src/utils/network/address";

/** The three ways to tell which monitor is meant. Each gives a key, or nothing for a blank. */
const KEYS = {
  mac: ({ mac }) => mac,
  name: ({ name }) => name && nameKey(name),
  address: ({ host, port = DEFAULT_PORT, deviceId = 0 }) =>
    host && addressOf({ host, port, deviceId }),
};

export const haveSame = (trait, one, other) =>
  Boolean(KEYS[trait](one)) && KEYS[trait](one) === KEYS[trait](other);

// Lists are never changed in place, so an index holds for as long as its list exists.
const indexes = {
  mac: new WeakMap(),
  name: new WeakMap(),
  address: new WeakMap(),
};

function indexOf(trait, monitors) {
  if (indexes[trait].has(monitors)) return indexes[trait].get(monitors);
  const index = new Map();
  for (const monitor of monitors) {
    const key = KEYS[trait](monitor);
    if (index.has(key)) index.get(key).push(monitor);
    else if (key) index.set(key, [monitor]);
  }
  indexes[trait].set(monitors, index);
  return index;
}

const NONE = [];

/** The monitors that have the "mac", "name" or "address" of `wanted`. */
export const withSame = (trait, wanted, monitors) =>
  indexOf(trait, monitors).get(KEYS[trait](wanted)) ?? NONE;

const isItself = (one, other) =>
  one === other || (Boolean(one.id) && one.id === other.id);

/** The first monitor, apart from `monitor` itself, that has its "mac", "name" or "address". */
export const otherWithSame = (trait, monitor, monitors) =>
  withSame(trait, monitor, monitors).find((each) => !isItself(each, monitor)) ??
  null;

/**
 * Which saved monitor a card, a link or a row means. `same` is certain: it has the MAC, or
 * both the name and the address. `namesake` and `neighbour` are other monitors, which have
 * the name or the address, and which only the user can say are meant.
 */
export function matchMonitor(wanted, monitors) {
  const [named] = withSame("name", wanted, monitors);
  const isHere = (monitor) => haveSame("address", monitor, wanted);
  const withMac = withSame("mac", wanted, monitors);
  const same =
    withMac.length > 0
      ? (withMac.find((each) => each === named) ??
        withMac.find(isHere) ??
        withMac[0])
      : named && isHere(named)
        ? named
        : null;
  return {
    same,
    namesake: named && named !== same ? named : null,
    neighbour:
      withSame("address", wanted, monitors).find((each) => each !== same) ??
      null,
  };
}
