import pLimit from "p-limit";

import { FORMATS } from "@/src/utils/storage/formats";

export const NOTHING_SAVED = {
  monitors: FORMATS.monitors.empty,
  prefs: FORMATS.prefs.empty,
};

const PARTS = Object.entries(FORMATS);

function decode(format, text) {
  if (text === null) return { value: format.empty, whole: true };
  try {
    return format.salvage(JSON.parse(text));
  } catch {
    return { value: format.empty, whole: false };
  }
}

/**
 * The monitors and preferences in storage. It never writes over what it has not read.
 * `onChange` gets `{ monitors, prefs }`, and after a read that found something new
 * `trouble`: null, "unreadable" or "damaged".
 */
export default class SavedData {
  #storage;
  #onChange;
  #inTurn = pLimit(1);
  #texts = {};
  #data = null;
  #toSetAside = [];

  constructor(storage, onChange) {
    this.#storage = storage;
    this.#onChange = onChange;
  }

  async load() {
    // An empty update reads, and sets damaged text aside. If that write fails, the next does it.
    await this.update(() => ({})).catch(() => {
      if (!this.#data)
        this.#onChange({ ...NOTHING_SAVED, trouble: "unreadable" });
    });
  }

  /** Stores the parts that `change(data)` returns, in one transaction, or rejects. */
  update(change) {
    return this.#inTurn(async () => {
      await this.#read();
      const next = { ...this.#data, ...change(this.#data) };
      const repairing = this.#toSetAside.length > 0;
      const entries = PARTS.filter(
        ([part]) => repairing || next[part] !== this.#data[part],
      ).map(([part, { key, wrap }]) => [key, JSON.stringify(wrap(next[part]))]);
      if (entries.length === 0) return;

      await this.#storage.multiSet([...this.#toSetAside, ...entries]);
      Object.assign(this.#texts, Object.fromEntries(entries));
      this.#toSetAside = [];
      this.#data = next;
      this.#onChange(next);
    });
  }

  async #read() {
    const texts = {};
    for (const [, { key }] of PARTS)
      texts[key] = await this.#storage.getItem(key);
    if (PARTS.every(([, { key }]) => texts[key] === this.#texts[key])) return;

    const data = {};
    const damaged = [];
    for (const [part, format] of PARTS) {
      const text = texts[format.key];
      const { value, whole } = decode(format, text);
      data[part] = value;
      if (!whole) damaged.push([`${format.key}.damaged.${Date.now()}`, text]);
    }
    this.#texts = texts;
    this.#data = data;
    this.#toSetAside = damaged;
    this.#onChange({ ...data, trouble: damaged.length > 0 ? "damaged" : null });
  }
}
