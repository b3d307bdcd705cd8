/** Why a scan gave no card. `code` is a key of `scan.problem` in the locales. */
export default class ScanError extends Error {
  constructor(code, options) {
    super(code, options);
    this.name = "ScanError";
    this.code = code;
  }
}
