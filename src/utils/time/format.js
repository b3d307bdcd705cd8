export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const STYLES = {
  weekday: { weekday: "long" },
  date: { day: "numeric", month: "short", year: "numeric" },
  time: { hour: "numeric", minute: "2-digit" },
  dayAndTime: {
    day: "numeric",
    month: "short",
    hour: "numeric",
    minute: "2-digit",
  },
};

// Making a formatter is slow, and a list asks for one on every row.
const formatters = {};

export function formatDate(date, style, locale) {
  formatters[style + locale] ??= new Intl.DateTimeFormat(locale, STYLES[style]);
  return formatters[style + locale].format(new Date(date));
}

/** Calendar days from `date` to today. */
export function daysAgo(date, now = Date.now()) {
  const midnight = (time) => new Date(time).setHours(0, 0, 0, 0);
  return Math.round((midnight(now) - midnight(date)) / DAY_MS);
}

/** "0:16" */
export function formatElapsed(ms) {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** How long before `now` a time was, as a `count` of the largest `unit` that fits. */
export function ageOf(time, now) {
  const ms = now - time;
  if (ms >= DAY_MS) return { unit: "days", count: Math.floor(ms / DAY_MS) };
  if (ms >= HOUR_MS) return { unit: "hours", count: Math.floor(ms / HOUR_MS) };
  return { unit: "minutes", count: Math.floor(ms / MINUTE_MS) };
}

/** "2026-03-02 16:05" in local time, which spreadsheets read as a date in every language. */
export function formatTimestamp(time) {
  const offset = new Date(time).getTimezoneOffset() * MINUTE_MS;
  return new Date(time - offset).toISOString().slice(0, 16).replace("T", " ");
}
