import { v4 as uuid } from "uuid";

import { withSame } from "@/src/utils/monitors/matching";
import { PRESET_KEYS } from "@/src/utils/monitors/presets";
import { DEFAULT_PREFS } from "@/src/utils/storage/formats";

const doTheSame = (one, other) =>
  one.inputName === other.inputName &&
  PRESET_KEYS.every((key) => one.values[key] === other.values[key]);

const wakeAlike = (one, other) =>
  one.wolPort === other.wolPort && one.wolBroadcast === other.wolBroadcast;

function presetRow(preset, { presets }) {
  const [saved] = withSame("name", preset, presets);
  if (!saved) return { kind: "new", preset };
  const kind = doTheSame(preset, saved) ? "unchanged" : "conflict";
  return { kind, preset, saved };
}

function wakeRow(wake, saved) {
  if (wakeAlike(wake, saved)) return { kind: "unchanged", wake, saved };
  const kind = wakeAlike(saved, DEFAULT_PREFS) ? "changed" : "conflict";
  return { kind, wake, saved };
}

/** A row of `{ kind, saved }` for each `preset` of a set-up file, and one for its `wake` settings. */
export const planSettings = ({ presets = [], wake }, prefs) => [
  ...presets.map((preset) => presetRow(preset, prefs)),
  ...(wake ? [wakeRow(wake, prefs)] : []),
];

/** The preferences with these rows applied, except where they were edited after the plan. */
export const applySettings = (rows, current) =>
  rows.reduce((prefs, { preset, wake, saved }) => {
    if (wake) return wakeAlike(prefs, saved) ? { ...prefs, ...wake } : prefs;
    const [present] = withSame("name", preset, prefs.presets);
    const isAsPlanned = saved ? present && doTheSame(present, saved) : !present;
    if (!isAsPlanned) return prefs;
    const presets = present
      ? prefs.presets.map((each) =>
          each === present ? { ...preset, id: present.id } : each,
        )
      : [...prefs.presets, { ...preset, id: uuid() }];
    return { ...prefs, presets };
  }, current);
