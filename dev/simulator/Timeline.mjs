/** Runs steps after their delays, and never out of the order they were added in. */
export class Timeline {
  #steps = [];
  #timer = null;

  add(delayMs, run) {
    this.#steps.push({ dueAt: performance.now() + delayMs, run });
    this.#arm();
  }

  clear() {
    clearTimeout(this.#timer);
    this.#timer = null;
    this.#steps = [];
  }

  #arm() {
    if (this.#timer !== null || this.#steps.length === 0) return;
    const { dueAt } = this.#steps[0];
    this.#timer = setTimeout(
      () => {
        this.#timer = null;
        while (this.#steps[0]?.dueAt <= dueAt) this.#steps.shift().run();
        this.#arm();
      },
      Math.max(0, dueAt - performance.now()),
    );
  }
}
