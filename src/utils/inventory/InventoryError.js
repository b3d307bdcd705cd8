/** Refuses a whole file, paste or link. `problem` is `{ code, ...values }`, to translate. */
export default class InventoryError extends Error {
  constructor(problem, options) {
    super(problem.code, options);
    this.name = "InventoryError";
    this.problem = problem;
  }
}
