// Some monitors need 200 ms from one command to the next. The rest covers jitter.
const GAP_MS = 215;
/** How long a monitor may ignore or refuse commands after a change of power or input. */
export const BUSY_MS = 8000;

/** Decides when the next command may go: at once, unless this monitor needs a gap. */
export default class Pacer {
  #sentAt = -Infinity;
  #busyUntil = 0;
  #pacedUntil = 0;

  get busy() {
    return Date.now() < this.#busyUntil;
  }

  markBusy() {
    this.#busyUntil = Date.now() + BUSY_MS;
  }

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

  slowDown() {
    this.#pacedUntil = Infinity;
  }

  /**
   * A hurried command failed and its spaced retry worked. Tells whether that proves the
   * need: a busy monitor may simply have become ready in between.
   */
  noteGapHelped() {
    if (this.busy)
      this.#pacedUntil = Math.max(this.#pacedUntil, this.#busyUntil);
    else this.slowDown();
    return !this.busy;
  }

  #restOfGap() {
    const elapsed = Date.now() - this.#sentAt;
    // Negative when the phone's clock has been set back.
    return elapsed < 0 ? 0 : Math.max(0, GAP_MS - elapsed);
  }
}
