import pLimit from "p-limit";

import { FORMATS } from "@/src/utils/storage/formats";

export const NOTHING_SAVED = {
  monitors: FORMATS.monitors.empty,
  prefs: FORMATS.prefs.empty,
};

function decode(format, text) {
  if (text === null) return { value: format.empty, whole: true };
  try {
    return format.salvage(JSON.parse(text));
  } catch {
    return { value: format.empty, whole: false };
  }
}

/**
 * The monitors and preferences in storage. It never writes over what it could not read.
 * `onChange` gets `{ monitors, prefs }`, and after a read `trouble`: null, "unreadable"
 * or "damaged".
 */
export default class SavedData {
  #storage;
  #onChange;
  #inTurn = pLimit(1);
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
      if (!this.#data) await this.#read();
      const next = { ...this.#data, ...change(this.#data) };
      const repairing = this.#toSetAside.length > 0;
      const entries = Object.entries(FORMATS)
        .filter(([part]) => repairing || next[part] !== this.#data[part])
        .map(([part, { key, wrap }]) => [
          key,
          JSON.stringify(wrap(next[part])),
        ]);
      if (entries.length === 0) return;

      await this.#storage.multiSet([...this.#toSetAside, ...entries]);
      this.#toSetAside = [];
      this.#data = next;
      this.#onChange(next);
    });
  }

  async #read() {
    const data = {};
    const damaged = [];
    for (const [part, format] of Object.entries(FORMATS)) {
      const text = await this.#storage.getItem(format.key);
      const { value, whole } = decode(format, text);
      data[part] = value;
      if (!whole) damaged.push([`${format.key}.damaged.${Date.now()}`, text]);
    }
    this.#data = data;
    this.#toSetAside = damaged;
    this.#onChange({ ...data, trouble: damaged.length > 0 ? "damaged" : null });
  }
}
