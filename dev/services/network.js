/** Stands in for netinfo, from the state that the bridge last pushed. */
export function createNetwork(bridge) {
  const listeners = new Set();
  let state = null;
  const known = new Promise((resolve) => bridge.once("network", resolve));

  bridge.on("network", (next) => {
    const changed = state && JSON.stringify(next) !== JSON.stringify(state);
    state = next;
    if (changed) listeners.forEach((listener) => listener());
  });

  return {
    async read() {
      await known;
      return { pinWifi: false, vpn: false, ...state };
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
