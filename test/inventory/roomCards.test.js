import jsQR from "jsqr";

import { monitorLink } from "@/src/utils/inventory/link";
import { roomCardsHtml } from "@/src/utils/inventory/roomCards";

// The entry that Metro bundles, where Jest would take Node's.
jest.mock("qrcode", () => jest.requireActual("qrcode/lib/browser"));

const SCALE = 4;
const words = { title: "<Cards>", help: "Scan & <go>", language: "fr" };
const monitors = [
  { name: "<b>Lab</b>", host: "10.0.5.1", port: 23 },
  { name: "é".repeat(40), host: "10.0.5.2", port: 4023, group: "North" },
];

/** Paints the code's path, which is moves and horizontal strokes, and scans it. */
function scan(svg) {
  const side = SCALE * /viewBox="0 0 (\d+)/.exec(svg)[1];
  const pixels = new Uint32Array(side * side).fill(0xffffffff);
  const path = /stroke="[^"]+" d="([^"]+)"/.exec(svg)[1];
  let [x, y] = [0, 0];
  for (const [, command, across, down] of path.matchAll(
    /([Mmh])(\d+) ?(\d*)/g,
  )) {
    if (command === "M") [x, y] = [0, down * SCALE];
    const end = x + across * SCALE;
    for (let row = y; command === "h" && row < y + SCALE; row++) {
      pixels.fill(0, row * side + x, row * side + end);
    }
    x = end;
  }
  return jsQR(new Uint8ClampedArray(pixels.buffer), side, side)?.data;
}

test("each card's QR code is its monitor's link", async () => {
  const school = monitors.flatMap((monitor) =>
    Array.from({ length: 8 }, (_, index) => ({
      ...monitor,
      host: `10.${index}.5.${index}`,
    })),
  );
  const html = await roomCardsHtml(school, words);
  expect(html.match(/<svg.*?<\/svg>/g).map(scan)).toEqual(
    school.map(monitorLink),
  );
});

test("shows the name, address and help as text", async () => {
  const html = await roomCardsHtml(monitors, words);
  expect(html).toContain('lang="fr"');
  expect(html).toContain("&#60;b&#62;Lab");
  expect(html).toContain("10.0.5.2:4023");
  expect(html).toContain("Scan &#38;");
  expect(html).not.toMatch(/<(b|go|Cards)>/);
});
