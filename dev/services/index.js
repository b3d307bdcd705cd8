import { backButton } from "./backButton";
import { BridgeClient } from "./BridgeClient";
import { files, printer, sharing } from "./documents";
import { createLinks } from "./links";
import { createNetwork } from "./network";
import { photos } from "./photos";
import { createStorage } from "./storage";
import { createTcp } from "./tcp";
import { createUdp } from "./udp";

// `npm run dev` sets both. The browser tests serve the app from the bridge's own port.
const bridgePort = process.env.EXPO_PUBLIC_BRIDGE_PORT || window.location.port;
const networkName = process.env.EXPO_PUBLIC_BRIDGE_NETWORK || "simulated";

const bridge = new BridgeClient(
  `ws://127.0.0.1:${bridgePort}/bridge/${networkName}`,
);

export const services = {
  tcp: createTcp(bridge),
  udp: createUdp(bridge),
  network: createNetwork(bridge),
  // A simulated monitor's address may be a real panel's on the LAN.
  storage: createStorage(networkName === "lan" ? "lan." : ""),
  links: createLinks(),
  files,
  photos,
  sharing,
  printer,
  backButton,
};
