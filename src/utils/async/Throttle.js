/** Runs an action at once, then at most one per interval. The latest always runs. */
export default class Throttle {
  #intervalMs;
  #timer = null;
  #waiting = null;

  constructor(intervalMs) {
    this.#intervalMs = intervalMs;
  }

  run(action) {
    if (this.#timer) {
      this.#waiting = action;
      return;
    }
    this.#timer = setTimeout(() => {
      const waiting = this.#waiting;
      this.cancel();
      if (waiting) this.run(waiting);
    }, this.#intervalMs);
    action();
  }

  cancel() {
    clearTimeout(this.#timer);
    this.#timer = null;
    this.#waiting = null;
  }
}
