// The fixtures are what release 1.0.0 wrote for these monitors. Never edit them.
import { readFileSync } from "node:fs";
import path from "node:path";

import { readLink } from "@/src/utils/inventory/link";
import { MONITOR_DEFAULTS } from "@/src/utils/monitors/record";

import { scanCards } from "./scanCards";
import { imported, portable } from "./support";

const fixture = (name) => readFileSync(path.join(__dirname, "fixtures", name));

const MONITORS = [
  {
    name: "Salle d’été",
    host: "10.0.5.11",
    port: 4023,
    mac: "02:AA:00:00:00:0B",
    group: 'Café, "upper"',
    deviceId: 7,
    wakeAddress: "10.0.5.255",
    paced: true,
    inputs: {
      hdmi1: { name: "Laptop" },
      vga: { shown: false },
      hdmi3: { name: "a;=1", shown: true },
    },
  },
  { name: "=1+1", host: "10.0.5.12", mac: "02:AA:00:00:00:0C", group: "007" },
  { name: "10.0.5.13", host: "10.0.5.13", group: "n/a" },
].map((monitor) => portable({ ...MONITOR_DEFAULTS, ...monitor }));

test("an export of 1.0.0 opens whole", () => {
  const bytes = Uint8Array.from(fixture("export-1.0.0.csv"));
  expect(imported({ bytes }).map(portable)).toEqual(MONITORS);
});

test("the cards of 1.0.0 open whole", () => {
  const links = scanCards(fixture("cards-1.0.0.html").toString());
  expect(links.map(readLink)).toEqual(
    MONITORS.map(({ paced, starred, ...card }) => ({ ...card, inputs: {} })),
  );
});
