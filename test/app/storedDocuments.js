import SavedData from "@/src/utils/storage/SavedData";

export const MONITORS = "boardwand.monitors";
export const PREFS = "boardwand.prefs";

/** A phone whose storage holds these documents, or raw text, and can be made to fail. */
export function phoneWith(documents) {
  const phone = { state: {}, writes: 0, failing: null, items: {} };
  for (const [key, value] of Object.entries(documents)) {
    phone.items[key] =
      typeof value === "string" ? value : JSON.stringify(value);
  }
  const storage = {
    async getItem(key) {
      if (phone.failing === "reads") throw new Error("database is locked");
      return phone.items[key] ?? null;
    },
    async multiSet(entries) {
      if (phone.failing === "writes") throw new Error("disk is full");
      phone.writes += 1;
      Object.assign(phone.items, Object.fromEntries(entries));
    },
  };
  phone.data = new SavedData(storage, (state) =>
    Object.assign(phone.state, state),
  );
  phone.stored = (key) => JSON.parse(phone.items[key]);
  phone.afterRestart = async () => {
    const restarted = phoneWith(phone.items);
    await restarted.data.load();
    return restarted.state;
  };
  phone.setAside = () =>
    Object.keys(phone.items)
      .filter((key) => key.includes(".damaged."))
      .map((key) => phone.items[key]);
  return phone;
}

export const rewriting = ({ monitors, prefs }) => ({
  monitors: [...monitors],
  prefs: { ...prefs },
});
