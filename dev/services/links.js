/** Reads `#link=…` and clears it, so that a reload does not open the link again. */
function takeLink() {
  const { hash, pathname, search } = window.location;
  const link = new URLSearchParams(hash.slice(1)).get("link");
  if (link !== null)
    window.history.replaceState(window.history.state, "", pathname + search);
  return link || null;
}

/** Stands in for the phone's handling of boardwand:// links. */
export function createLinks() {
  const launchLink = takeLink();
  const listeners = new Set();
  window.addEventListener("hashchange", () => {
    const link = takeLink();
    if (link) listeners.forEach((listener) => listener(link));
  });

  return {
    initial: async () => launchLink,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
