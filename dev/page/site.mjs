import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { staticSite } from "../bridge/staticSite.mjs";
import { feed } from "./feed.mjs";
import { monitorsCsv } from "./inventory.mjs";

const CLIENT = fileURLToPath(new URL("client", import.meta.url));
const FONTS = path.dirname(
  createRequire(import.meta.url).resolve(
    "@expo-google-fonts/urbanist/package.json",
  ),
);

/** The simulator's page, as a site for startBridge. An empty `appUrl` is the same origin. */
export function simulatorSite({ school, network, appUrl = "", prefix = "/" }) {
  const client = staticSite(CLIENT, prefix);
  const fonts = staticSite(FONTS, `${prefix}fonts/`);
  return {
    async get(urlPath) {
      if (urlPath === `${prefix}monitors.csv`) {
        return {
          type: "text/csv; charset=utf-8",
          body: monitorsCsv(school.panels),
        };
      }
      return (await fonts.get(urlPath)) ?? client.get(urlPath);
    },
    sockets: {
      [`${prefix}feed`]: (webSocket) =>
        feed(webSocket, { school, network, appUrl }),
    },
  };
}
