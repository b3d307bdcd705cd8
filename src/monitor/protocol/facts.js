import { PARAMS } from "@/constants/params";

/** What a monitor can tell about itself. They are read like parameters, and never set. */
export const FACTS = {
  wiredMac: { getTemplate: "555 1", kind: "mac" },
  wifiMac: { getTemplate: "555 2", kind: "mac" },
  model: { getTemplate: "151 3", kind: "text" },
  serial: { getTemplate: "353 1", kind: "text" },
  firmware: { getTemplate: "122 1", kind: "text" },
  hours: { getTemplate: "108 1", min: 0, max: Infinity },
  temperature: { getTemplate: "150 18", min: -40, max: 150 },
  resolution: { getTemplate: "150 4", kind: "text" },
  standby: { getTemplate: "150 16", codes: PARAMS.standbyMode.codes },
  dhcp: { getTemplate: "150 17", codes: PARAMS.mute.codes },
};

/** The facts that Monitor details and the report show. */
export const DETAILS = Object.keys(FACTS).filter(
  (key) => FACTS[key].kind !== "mac",
);
