import { obstacle, usePhoneStore } from "@/src/store/phoneStore";

/** Work with monitors that stops when cancelled, started again, or the app is left. */
export default class Errand {
  #controller = null;

  /**
   * Runs `work(signal)` to `{ value }` or `{ error }`. The error's code says why
   * if the phone stopped it. Gives null if it was cancelled or replaced.
   */
  async run(work) {
    this.cancel();
    const controller = new AbortController();
    this.#controller = controller;
    let stoppedBy = obstacle();
    if (stoppedBy) controller.abort();
    const unsubscribe = usePhoneStore.subscribe(() => {
      // The message may still be on the screen when the network is back.
      stoppedBy ??= obstacle() === "offline" ? "networkLost" : obstacle();
      if (stoppedBy) controller.abort();
    });
    const outcome = await work(controller.signal).then(
      (value) => ({ value }),
      (error) => ({ error }),
    );
    unsubscribe();
    if (controller !== this.#controller) return null;
    return stoppedBy ? { error: { code: stoppedBy } } : outcome;
  }

  cancel() {
    this.#controller?.abort();
    this.#controller = null;
  }
}
