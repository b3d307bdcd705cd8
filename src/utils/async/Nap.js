/** A wait that can be cut short, for a loop that sleeps until there is work. */
export default class Nap {
  #end = null;

  take(ms) {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, ms);
      this.#end = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  interrupt() {
    this.#end?.();
  }
}
