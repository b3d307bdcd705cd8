/** Repeatable random choices, so that a panel loses the same replies in every run of a test. */
export class Chance {
  #state;

  constructor(seed) {
    this.#state = [...String(seed)].reduce(
      (hash, character) => Math.imul(hash, 31) + character.charCodeAt(0),
      7,
    );
  }

  happens(percent) {
    this.#state = (Math.imul(this.#state, 1_664_525) + 1_013_904_223) >>> 0;
    return this.#state / 2 ** 32 < percent / 100;
  }
}
