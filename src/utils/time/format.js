const DAY_MS = 86_400_000;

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
export function daysAgo(date) {
  const midnight = (time) => new Date(time).setHours(0, 0, 0, 0);
  return Math.round((midnight(Date.now()) - midnight(date)) / DAY_MS);
}

/** "0:16" */
export function formatElapsed(ms) {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
