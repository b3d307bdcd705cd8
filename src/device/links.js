import { addEventListener, getInitialURL } from "expo-linking";

// A development build is started by a link to its launcher, which is not a monitor's.
const isForApp = (url) =>
  /^boardwand:(?!\/\/expo-development-client)/i.test(url);

export const links = {
  async initial() {
    const url = await getInitialURL();
    return url && isForApp(url) ? url : null;
  },

  subscribe(listener) {
    const subscription = addEventListener("url", ({ url }) => {
      if (isForApp(url)) listener(url);
    });
    return () => subscription.remove();
  },
};
