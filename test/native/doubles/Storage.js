// A row must fit a CursorWindow to be read, and the library caps its database.
const ROW_BYTES = 2 * 1024 * 1024;
const DATABASE_BYTES = 6 * 1024 * 1024;

const bytesOf = (texts) => Buffer.byteLength(texts.join(""));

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
      const rows = keys.map((key) => [key, this.items.get(key) ?? null]);
      if (rows.some((row) => bytesOf(row) > ROW_BYTES))
        return callback({ message: "Row too big to fit into CursorWindow" });
      callback(null, rows);
    },
    multiSet: (pairs, callback) => {
      // One transaction: a bad pair keeps the good ones out as well.
      if (pairs.flat().some((part) => typeof part !== "string")) {
        return callback({ message: "Invalid Value" });
      }
      const rows = [...new Map([...this.items, ...pairs])];
      if (this.full || bytesOf(rows.flat()) > DATABASE_BYTES)
        return callback({ message: "database or disk is full" });
      pairs.forEach(([key, value]) => this.items.set(key, value));
      callback();
    },
  };
}
