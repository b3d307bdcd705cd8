import { inRecentOrder, search } from "@/src/utils/monitors/listing";

const USUAL_ROWS = 6;
const MOST_ROWS = 12;

const isFamiliar = ({ starred, lastUsedAt }) => starred || lastUsedAt;

/** Whether there are more other rooms than the room sheet usually shows. */
export const needsSearch = (monitors) => monitors.length - 1 > USUAL_ROWS;

/**
 * The `rooms` that the room sheet shows, starred and recent ones first, and how many `more`
 * there are. The open room is among them only when a search finds it.
 */
export function roomsToOffer(monitors, openId, query) {
  const found = query.trim()
    ? search(monitors, query)
    : monitors.filter(({ id }) => id !== openId);
  const starred = found.filter((monitor) => monitor.starred).length;
  const rows = Math.min(MOST_ROWS, Math.max(USUAL_ROWS, starred));
  // Sorting a long list is slow, and the familiar rooms often fill the sheet.
  const familiar = found.filter(isFamiliar);
  const rooms = inRecentOrder(familiar.length >= rows ? familiar : found).slice(
    0,
    rows,
  );
  return { rooms, more: found.length - rooms.length };
}
