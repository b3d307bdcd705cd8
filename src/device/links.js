import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

// Not getInitialURL, which knows only the link that began the task. When Android has
// ended the process, the next card's link comes before any script can listen for it.
function takeLatest() {
  const url = getLinkingURL();
  if (url) clearInitialURL();
  return url;
}

export const links = {
  initial: async () => takeLatest(),

  subscribe(listener) {
    const subscription = addEventListener("url", ({ url }) => {
      clearInitialURL();
      listener(url);
    });
    const missed = takeLatest();
    if (missed) listener(missed);
    return () => subscription.remove();
  },
};
