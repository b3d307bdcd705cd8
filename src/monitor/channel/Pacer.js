// Some monitors need 200 ms from one command to the next. The rest covers jitter.
const GAP_MS = 215;

function restOfGap(since) {
  const elapsed = Date.now() - since;
  // Negative when the phone's clock has been set back.
  return elapsed < 0 ? 0 : Math.max(0, GAP_MS - elapsed);
}

/** Decides when the next command may go: at once, unless this monitor needs a gap. */
export default class Pacer {
  #sentAt = -Infinity;
  #repliedAt = -Infinity;
  #pacedUntil = 0;
  #sendsStrays = false;

  /** The wait in ms before a command, which may itself insist on being `spaced`. */
  delay(spaced) {
    if (this.#sendsStrays) return restOfGap(this.#repliedAt);
    return spaced || Date.now() < this.#pacedUntil
      ? restOfGap(this.#sentAt)
      : 0;
  }

  /** Notes a send, and tells whether it came within the gap. */
  markSent() {
    const hurried = restOfGap(this.#sentAt) > 0;
    this.#sentAt = Date.now();
    return hurried;
  }

  markReplied() {
    this.#repliedAt = Date.now();
  }

  slowDown(until = Infinity) {
    this.#pacedUntil = Math.max(this.#pacedUntil, until);
  }

  /** An extra reply would answer the next command, so from now on a gap follows each reply. */
  expectStrays() {
    this.#sendsStrays = true;
  }
}
