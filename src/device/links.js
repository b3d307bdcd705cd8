import { addEventListener, getInitialURL } from "expo-linking";

export const links = {
  initial: () => getInitialURL(),

  subscribe(listener) {
    const subscription = addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
