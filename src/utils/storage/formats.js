import * as z from "zod/mini";

import { PARAMS } from "@/constants/params";
import { PRESET_KEYS } from "@/src/utils/monitors/presets";
import { MONITOR_DEFAULTS } from "@/src/utils/monitors/record";

const VERSION = 1;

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

const FINDING = z.object({
  status: text,
  at: z.number(),
  input: z.nullish(text),
  cause: z.nullish(text),
  otherMac: z.nullish(mac),
  answeredAt: z.nullish(z.number()),
  offAt: z.nullish(z.number()),
  overheating: z.nullish(z.boolean()),
  standbyMode: z.nullish(text),
});

// These only check, so a field that they don't know is read as it was stored.
const MONITOR = z.object({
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
});

const PRESET = z.object({
  id: text,
  name: text,
  inputName: z.nullable(text),
  values: z.partial(
    z.object(
      Object.fromEntries(PRESET_KEYS.map((key) => [key, valueOf(PARAMS[key])])),
    ),
  ),
});

const PREFS = {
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

const fits = (schema) => (value) => schema.safeParse(value).success;

/**
 * The two stored documents. `salvage` takes a parsed object and gives what can be used
 * of it, and whether that is all of it.
 */
export const FORMATS = {
  monitors: {
    key: "boardwand.monitors",
    empty: [],
    wrap: (monitors) => ({ version: VERSION, monitors }),
    salvage({ monitors }) {
      if (!Array.isArray(monitors)) return { value: [], whole: false };
      const good = monitors
        .map((monitor) => ({ ...MONITOR_DEFAULTS, ...monitor }))
        .filter(fits(MONITOR))
        .map((monitor) =>
          !monitor.finding || fits(FINDING)(monitor.finding)
            ? monitor
            : { ...monitor, finding: null },
        );
      const value = [
        ...new Map(good.map((monitor) => [monitor.id, monitor])).values(),
      ];
      return { value, whole: value.length === monitors.length };
    },
  },
  prefs: {
    key: "boardwand.prefs",
    empty: DEFAULT_PREFS,
    wrap: (prefs) => ({ version: VERSION, ...prefs }),
    salvage({ version, ...stored }) {
      const entries = Object.entries(stored);
      const good = entries.filter(([key, value]) =>
        fits(PREFS[key] ?? z.unknown())(value),
      );
      const prefs = { ...DEFAULT_PREFS, ...Object.fromEntries(good) };
      const presets = prefs.presets.filter(fits(PRESET));
      return {
        value: { ...prefs, presets },
        whole:
          good.length === entries.length &&
          presets.length === prefs.presets.length,
      };
    },
  },
};
