import pLimit from "p-limit";

import { FORMATS, VERSION } from "@/src/utils/storage/formats";
import StorageError from "@/src/utils/storage/StorageError";

export const NOTHING_SAVED = {
  monitors: FORMATS.monitors.empty,
  prefs: FORMATS.prefs.empty,
};

// Android writes a row of any size, but cannot read one of over 2 MB.
const MAX_BYTES = 1_800_000;

const PARTS = Object.keys(FORMATS);

const bytesOf = (text) => new TextEncoder().encode(text).length;

function notSaved(cause) {
  throw new StorageError("notSaved", { cause });
}

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** A document as `{ text, value, trouble }`, where `value` is all that can be used of it. */
function decode(format, text) {
  if (text === null) return { text, value: format.empty };
  const stored = parse(text);
  const { value, whole } = stored
    ? format.salvage(stored)
    : { value: format.empty };
  if (stored?.version > VERSION) return { text, value, trouble: "newer" };
  return whole ? { text, value } : { text, value, trouble: "damaged" };
}

/** The document with a new value. One that is over the limit already may still shrink. */
function encode(format, value, previous) {
  for (const text of format.texts(value)) {
    const bytes = bytesOf(text);
    if (bytes <= MAX_BYTES || bytes <= bytesOf(previous.text ?? ""))
      return { text, value };
  }
  throw new StorageError("tooBig");
}

/**
 * The monitors and preferences in storage. It never writes over what it has not read.
 * `onChange` gets `{ monitors, prefs }`, and after a read that found something new
 * `trouble`: null, "unreadable", "damaged" or "newer".
 */
export default class SavedData {
  #storage;
  #onChange;
  #inTurn = pLimit(1);
  #documents = null;

  constructor(storage, onChange) {
    this.#storage = storage;
    this.#onChange = onChange;
  }

  async load() {
    // An empty update reads, and sets damaged text aside. If that write fails, the next does it.
    await this.update(() => ({})).catch((error) => {
      if (!(error instanceof StorageError)) throw error;
      if (!this.#documents)
        this.#onChange({ ...NOTHING_SAVED, trouble: "unreadable" });
    });
  }

  /** Stores the parts that `change(data)` returns, in one transaction, or rejects with a StorageError. */
  update(change) {
    return this.#inTurn(async () => {
      await this.#read();
      const data = this.#data();
      const next = { ...data, ...change(data) };
      const damaged = this.#partsThatAre("damaged");
      const changed = PARTS.filter(
        (part) => next[part] !== data[part] || damaged.includes(part),
      );
      if (changed.length === 0) return;
      if (this.#partsThatAre("newer").length > 0)
        throw new StorageError("newer");

      const documents = { ...this.#documents };
      for (const part of changed)
        documents[part] = encode(FORMATS[part], next[part], documents[part]);
      await this.#storage
        .multiSet([
          ...damaged.map((part) => [
            `${FORMATS[part].key}.damaged.${Date.now()}`,
            this.#documents[part].text,
          ]),
          ...changed.map((part) => [FORMATS[part].key, documents[part].text]),
        ])
        .catch(notSaved);
      this.#documents = documents;
      this.#onChange(this.#data());
    });
  }

  #data() {
    return Object.fromEntries(
      PARTS.map((part) => [part, this.#documents[part].value]),
    );
  }

  #partsThatAre(trouble) {
    return PARTS.filter((part) => this.#documents[part].trouble === trouble);
  }

  async #read() {
    const fresh = {};
    for (const [part, format] of Object.entries(FORMATS)) {
      const text = await this.#storage.getItem(format.key).catch(notSaved);
      if (text !== this.#documents?.[part].text)
        fresh[part] = decode(format, text);
    }
    if (Object.keys(fresh).length === 0) return;

    this.#documents = { ...this.#documents, ...fresh };
    const trouble = ["newer", "damaged"].find(
      (each) => this.#partsThatAre(each).length > 0,
    );
    this.#onChange({ ...this.#data(), trouble: trouble ?? null });
  }
}
