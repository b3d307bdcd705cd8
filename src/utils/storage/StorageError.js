/** Why nothing was saved. `code` is a key of `storage` in the locales. */
export default class StorageError extends Error {
  constructor(code, options) {
    super(code, options);
    this.name = "StorageError";
    this.code = code;
  }
}
