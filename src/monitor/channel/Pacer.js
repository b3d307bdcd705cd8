// Some monitors need 200 ms from one command to the next. The rest covers jitter.
const GAP_MS = 215;

/** Decides when the next command may go: at once, unless this monitor needs a gap. */
export default class Pacer {
  #sentAt = -Infinity;
  #pacedUntil = 0;

  /** The wait in ms before a command, which may itself insist on being `spaced`. */
  delay(spaced) {
    return spaced || Date.now() < this.#pacedUntil ? this.#restOfGap() : 0;
  }

  /** Notes a send, and tells whether it came within the gap. */
  markSent() {
    const hurried = this.#restOfGap() > 0;
    this.#sentAt = Date.now();
    return hurried;
  }

  slowDown(until = Infinity) {
    this.#pacedUntil = Math.max(this.#pacedUntil, until);
  }

  #restOfGap() {
    const elapsed = Date.now() - this.#sentAt;
    // Negative when the phone's clock has been set back.
    return elapsed < 0 ? 0 : Math.max(0, GAP_MS - elapsed);
  }
}
