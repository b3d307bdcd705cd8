import * as z from "zod/mini";

import { PARAMS } from "@/constants/params";
import { PRESET_KEYS } from "@/src/utils/monitors/presets";
import { MONITOR_DEFAULTS } from "@/src/utils/monitors/record";

// An optional field needs no new version: earlier releases keep what they don't know.
export const VERSION = 1;

export const APPEARANCES = ["dark", "light", "system"];

export const DEFAULT_PREFS = {
  activeMonitorId: null,
  wolPort: 9,
  wolBroadcast: "255.255.255.255",
  appearance: "dark",
  // The app's own language. Null follows the phone.
  language: null,
  // The user has dismissed Control's warning about another subnet.
  subnetNoted: false,
  // On a tablet, Control has the whole screen.
  listHidden: false,
  keepScreenOn: false,
  presets: [],
};

// The schemas only check, so a field that they don't know is read as it was stored.
const text = z.string().check(z.minLength(1));
const between = (min, max) => z.int().check(z.gte(min), z.lte(max));
const time = z.iso.datetime({ offset: true });

const valueOf = ({ kind, min, max, options }) =>
  ({
    slider: () => between(min, max),
    toggle: () => z.boolean(),
    choice: () => z.enum(options),
  })[kind]();

const mac = z.string().check(z.regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){5}$/));

// A launch runs these two on every monitor, so they are compiled.
const FINDING = z.compile(
  z.nullable(
    z.object({
      status: text,
      at: z.number(),
      input: z.nullish(text),
      cause: z.nullish(text),
      otherMac: z.nullish(mac),
      answeredAt: z.nullish(z.number()),
      silentSince: z.nullish(z.number()),
      offAt: z.nullish(z.number()),
      overheating: z.nullish(z.boolean()),
      standbyMode: z.nullish(text),
    }),
  ),
);

const MONITOR = z.compile(
  z.object({
    id: text,
    name: text,
    host: z.ipv4(),
    port: between(1, 65535),
    mac: z.nullable(mac),
    group: z.nullable(text),
    deviceId: between(0, 99),
    wakeAddress: z.nullable(z.ipv4()),
    paced: z.boolean(),
    inputs: z.record(
      z.string(),
      z.partial(z.object({ name: text, shown: z.boolean() })),
    ),
    note: z.nullable(text),
    starred: z.boolean(),
    createdAt: time,
    updatedAt: time,
    lastUsedAt: z.nullable(time),
  }),
);

export const PRESET = z.object({
  id: text,
  name: text,
  inputName: z.nullable(text),
  // Names that its input had, while other monitors still use them.
  formerInputNames: z.optional(z.array(text)),
  values: z.partial(
    z.object(
      Object.fromEntries(PRESET_KEYS.map((key) => [key, valueOf(PARAMS[key])])),
    ),
  ),
});

export const PREFS = {
  activeMonitorId: z.nullable(text),
  wolPort: between(1, 65535),
  wolBroadcast: z.ipv4(),
  appearance: z.enum(APPEARANCES),
  language: z.nullable(text),
  subnetNoted: z.boolean(),
  listHidden: z.boolean(),
  keepScreenOn: z.boolean(),
  presets: z.array(z.unknown()),
};

const isEmpty = (value) =>
  typeof value === "object" &&
  value !== null &&
  Object.keys(value).length === 0;
const isDefault = (value, usual) =>
  value === usual || (isEmpty(usual) && isEmpty(value));

const withoutDefaults = (values, defaults) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) => !isDefault(value, defaults[key]),
    ),
  );

/** A stored entry as a monitor, or null. A finding can be made again, so a bad one costs nothing else. */
function readMonitor(stored) {
  const monitor = { ...MONITOR_DEFAULTS, ...stored };
  if (!z.validate(MONITOR, monitor)) return null;
  return z.validate(FINDING, monitor.finding)
    ? monitor
    : { ...monitor, finding: null };
}

// Monitors are never changed in place, so a save checks and spells out only the new ones.
const readable = new WeakSet();
const entries = { withFinding: new WeakMap(), bare: new WeakMap() };

function entryFor(monitor, withFinding) {
  const known = withFinding ? entries.withFinding : entries.bare;
  if (known.has(monitor)) return known.get(monitor);
  const values = withFinding ? monitor : { ...monitor, finding: null };
  const entry = JSON.stringify(withoutDefaults(values, MONITOR_DEFAULTS));
  if (!readable.has(monitor) && !readMonitor(JSON.parse(entry)))
    throw new Error(`This monitor would not be read back: ${entry}`);
  known.set(monitor, entry);
  return entry;
}

// Findings give way to what the user entered. One of another panel guards a room, and goes last.
const FINDINGS_TO_KEEP = [
  () => true,
  (finding) => finding?.otherMac,
  () => false,
];

const monitorsFormat = {
  key: "boardwand.monitors",
  empty: [],
  salvage({ monitors }) {
    if (!Array.isArray(monitors)) return { value: [], whole: false };
    const byId = new Map();
    for (const monitor of monitors.map(readMonitor).filter(Boolean)) {
      readable.add(monitor);
      byId.set(monitor.id, monitor);
    }
    return { value: [...byId.values()], whole: byId.size === monitors.length };
  },
  *texts(monitors) {
    if (new Set(monitors.map(({ id }) => id)).size < monitors.length)
      throw new Error("Two monitors with one id would not be read back");
    for (const keeps of FINDINGS_TO_KEEP) {
      const list = monitors.map((monitor) =>
        entryFor(monitor, keeps(monitor.finding)),
      );
      yield `{"version":${VERSION},"monitors":[${list.join(",")}]}`;
    }
  },
};

const prefsFormat = {
  key: "boardwand.prefs",
  empty: DEFAULT_PREFS,
  salvage({ version, ...stored }) {
    const all = Object.entries(stored);
    const good = all.filter(
      ([key, value]) =>
        !Object.hasOwn(PREFS, key) || z.validate(PREFS[key], value),
    );
    const prefs = { ...DEFAULT_PREFS, ...Object.fromEntries(good) };
    const presets = prefs.presets.filter((preset) =>
      z.validate(PRESET, preset),
    );
    return {
      value: { ...prefs, presets },
      whole:
        good.length === all.length && presets.length === prefs.presets.length,
    };
  },
  texts(prefs) {
    const json = JSON.stringify({
      version: VERSION,
      ...withoutDefaults(prefs, DEFAULT_PREFS),
    });
    if (!prefsFormat.salvage(JSON.parse(json)).whole)
      throw new Error(`These preferences would not be read back: ${json}`);
    return [json];
  },
};

/**
 * The two stored documents. `salvage` takes a parsed document and gives what can be used of
 * it, and whether that is all of it. `texts` gives the ways to store a value, fullest first,
 * and throws for one that `salvage` would not give back.
 */
export const FORMATS = { monitors: monitorsFormat, prefs: prefsFormat };
