/** AsyncStorageModule.java, as far as the app uses it. */
export class Storage {
  items = new Map();
  full = false;

  reset() {
    this.items.clear();
    this.full = false;
  }

  module = {
    multiGet: (keys, callback) => {
      callback(
        null,
        keys.map((key) => [key, this.items.get(key) ?? null]),
      );
    },
    multiSet: (pairs, callback) => {
      if (this.full) return callback({ message: "database or disk is full" });
      // One transaction: a bad pair keeps the good ones out as well.
      if (pairs.flat().some((part) => typeof part !== "string")) {
        return callback({ message: "Invalid Value" });
      }
      pairs.forEach(([key, value]) => this.items.set(key, value));
      callback();
    },
  };
}
