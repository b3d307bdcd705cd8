import { now } from "@/src/utils/async/clock";

/** Tells the first of a run of like events from its repeats. A quiet spell ends the run. */
export default class Streak {
  #quietMs;
  #kind = null;
  #endsAt = 0;

  constructor(quietMs) {
    this.#quietMs = quietMs;
  }

  /** Notes an event, and tells whether it begins a run. */
  begins(kind) {
    const first = kind !== this.#kind || now() >= this.#endsAt;
    this.#kind = kind;
    this.#endsAt = now() + this.#quietMs;
    return first;
  }

  /** Keeps the present run going, if there is one. */
  prolong() {
    if (now() < this.#endsAt) this.begins(this.#kind);
  }
}
