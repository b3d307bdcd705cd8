import NetInfo from "@react-native-community/netinfo";

// "vpn" and "unknown" hide what lies beneath them, so a connect gets its chance.
const MAYBE_LOCAL = ["wifi", "ethernet", "vpn", "unknown"];
const UNKNOWN = { type: "unknown", details: null };
const NO_ADDRESS = { address: null, netmask: null };

function addressOf({ details }) {
  const address = details?.ipAddress;
  if (!address || address === "0.0.0.0") return null;
  return { address, netmask: details.subnet ?? null };
}

/** The phone's place on the local network. Make one: it configures netinfo. */
export function createNetwork() {
  // Netinfo would otherwise be free to probe a Google address. Configuring drops
  // its listeners, so this comes before any.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let reading = null;
  let everPinned = false;

  async function look() {
    // The default network is mobile data when the Wi-Fi has no internet, and only
    // the Wi-Fi's own address shows that the phone is on it.
    const [route, wifiState] = await Promise.all([
      NetInfo.refresh().catch(() => UNKNOWN),
      NetInfo.fetch("wifi").catch(() => UNKNOWN),
    ]);
    const wifi = addressOf(wifiState);
    // fetch("ethernet") answers with any interface's address, mobile data's too.
    const ethernet = route.type === "ethernet" ? addressOf(route) : null;

    // A pinned connect binds the whole process to that Wi-Fi network, and only
    // another pinned connect moves it on to the next one.
    if (wifi && route.type !== "wifi") everPinned = true;

    return {
      local: wifi !== null || MAYBE_LOCAL.includes(route.type),
      ...(wifi ?? ethernet ?? NO_ADDRESS),
      pinWifi: wifi !== null && everPinned,
      // False proves nothing: netinfo names a VPN after the network beneath it, if Android tells.
      vpn: route.type === "vpn",
    };
  }

  return {
    read() {
      reading ??= look().finally(() => {
        reading = null;
      });
      return reading;
    },

    subscribe(listener) {
      // Netinfo calls its listeners after every refresh. Passing on only what has
      // changed lets a listener read without being called again for it.
      let last;
      let subscribed = true;
      const remove = NetInfo.addEventListener(async (state) => {
        const current = `${state.type} ${state.details?.ipAddress}`;
        if (current === last) return;
        last = current;
        // A read in flight may be older than this change: don't let it be shared.
        await reading;
        if (subscribed) listener();
      });
      return () => {
        subscribed = false;
        remove();
      };
    },
  };
}
