import { nameKey } from "@/src/utils/monitors/fields";
import { haveSame, matchMonitor } from "@/src/utils/monitors/matching";

/**
 * The saved monitor that a card opens with no question, or null. A card that has one
 * monitor's MAC and another's name does so only if its address decides for the first.
 */
export function openedBy(card, monitors) {
  const { same, namesake } = matchMonitor(card, monitors);
  if (!same || !namesake) return same;
  return haveSame("address", card, same) && !haveSame("address", card, namesake)
    ? same
    : null;
}

/** Where a card says that a monitor's panel is. A card with no MAC erases none. */
export const panelOnCard = ({ host, port, deviceId, mac }, monitor) => ({
  host,
  port,
  deviceId,
  mac: mac ?? monitor.mac,
});

// Presets find an input by its name, so a name that the card gives to one input leaves any other.
function mergedInputs(saved, given = {}) {
  const taken = Object.values(given).map(({ name = "" }) => nameKey(name));
  const entries = Object.keys({ ...saved, ...given }).map((input) => {
    const { name, ...rest } = saved[input] ?? {};
    const keepsName = name && !taken.includes(nameKey(name));
    return [input, { ...(keepsName && { name }), ...rest, ...given[input] }];
  });
  return Object.fromEntries(
    entries.filter(([, settings]) => Object.keys(settings).length > 0),
  );
}

/** The changes that update a monitor from a card. What the card leaves out stays. */
export const updateFromCard = (card, monitor) => ({
  ...panelOnCard(card, monitor),
  group: card.group ?? monitor.group,
  wakeAddress: card.wakeAddress ?? monitor.wakeAddress,
  inputs: mergedInputs(monitor.inputs, card.inputs),
});
