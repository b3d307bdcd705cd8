import { FAULT_GROUPS } from "../simulator/faults.mjs";
import { monitorLink, previewLink } from "./inventory.mjs";

const REFRESH_MS = 100;
const LOG_LENGTH = 8;
const ON_SCREEN_MS = { 140: 2000, 210: 10_000 };

const stillShows = (panel, opcode) =>
  Date.now() -
    panel.commands.findLast(
      (command) => command.opcode === opcode && command.reply === "P",
    )?.at <
  ON_SCREEN_MS[opcode];

function describe(panel, appUrl) {
  const {
    name,
    group,
    host,
    port,
    mac,
    power,
    booting,
    values,
    inputs,
    faults,
    replyMs,
  } = panel;
  return {
    name,
    group,
    host,
    port,
    mac,
    power,
    booting,
    values,
    inputs,
    faults,
    replyMs,
    link: previewLink(appUrl, monitorLink(panel)),
    clients: panel.connections.open,
    magicPackets: panel.magicPackets.length,
    key: stillShows(panel, "140") ? panel.keys.at(-1) : null,
    message: stillShows(panel, "210") ? panel.message : null,
    log: panel.commands
      .slice(-LOG_LENGTH)
      .map(({ line, reply }) => ({ line, reply })),
  };
}

const PANEL_ACTIONS = {
  change: (panel, values) => panel.change(values),
  faults: (panel, faults) => panel.setFaults(faults),
  clearFaults: (panel) => panel.clearFaults(),
  drop: (panel) => panel.dropConnections(),
  replyMs(panel, value) {
    panel.replyMs = Math.max(0, Number(value) || 0);
  },
};

/** Keeps one open simulator page up to date, and works its switches. */
export function feed(webSocket, { school, network, appUrl }) {
  let lastSent;
  function refresh() {
    const json = JSON.stringify({
      type: "school",
      wifi: network.state.local,
      panels: school.panels.map((panel) => describe(panel, appUrl)),
    });
    if (json !== lastSent) webSocket.send(json);
    lastSent = json;
  }

  webSocket.on("message", (json) => {
    try {
      const { action, name, value } = JSON.parse(json);
      if (action === "wifi") network.setWifi(value);
      else PANEL_ACTIONS[action](school.panel(name), value);
      refresh();
    } catch ({ message }) {
      webSocket.send(JSON.stringify({ type: "error", message }));
    }
  });

  // By the clock, because messages and menu keys fade without any event.
  const timer = setInterval(refresh, REFRESH_MS);
  webSocket.on("close", () => clearInterval(timer));
  webSocket.send(
    JSON.stringify({ type: "hello", appUrl, faultGroups: FAULT_GROUPS }),
  );
  refresh();
}
