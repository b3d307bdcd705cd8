// Metro takes the package's browser entry, whose SVG needs no canvas and no Buffer.
import QRCode from "qrcode";

import { PAPER } from "@/constants/palettes";
import { pause } from "@/src/utils/async/waits";
import { monitorLink } from "@/src/utils/inventory/link";

// Three rows of 82 mm fit both A4 and the shorter Letter. Each row is a line of inline
// boxes, which no browser splits across pages.
const STYLE = `
@page { margin: 12mm; }
* { box-sizing: border-box; margin: 0; }
body { background: ${PAPER.ground}; color: ${PAPER.ink}; font-size: 0; orphans: 1; widows: 1; }
article {
  display: inline-flex; flex-direction: column; gap: 1mm; vertical-align: top;
  width: 50%; height: 82mm; padding: 4mm; border: 0.2mm dashed ${PAPER.rule};
  font: 10pt/1.2 sans-serif; text-align: center; overflow-wrap: anywhere;
  break-inside: avoid;
}
h2 { font-size: 20pt; }
h2.long { font-size: 13pt; }
svg { flex: 1 1 0; min-height: 0; width: 100%; }`;

const LONG_NAME = 20;
// A slow phone draws this many codes in about a tenth of a second.
const CARDS_AT_ONCE = 15;

const escapeHtml = (text) =>
  text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

async function card(monitor, help) {
  const code = await QRCode.toString(monitorLink(monitor), {
    type: "svg",
    // Readers take any of the eight masks, and trying each is most of the work.
    maskPattern: 2,
    color: { dark: PAPER.ink, light: PAPER.ground },
  });
  const size = monitor.name.length > LONG_NAME ? ' class="long"' : "";
  const group = monitor.group
    ? `<p dir="auto">${escapeHtml(monitor.group)}</p>`
    : "";
  return `<article>
<h2 dir="auto"${size}>${escapeHtml(monitor.name)}</h2>
${group}${code}<p>${escapeHtml(help)}</p>
</article>`;
}

/**
 * A page to print, six cards to a sheet, that loads nothing from elsewhere. Between batches of
 * many cards it tells `onProgress` how many are made, and gives null if `signal` has aborted.
 */
export async function roomCardsHtml(
  monitors,
  { title, help, language },
  { onProgress, signal } = {},
) {
  const cards = [];
  for (const monitor of monitors) {
    if (cards.length > 0 && cards.length % CARDS_AT_ONCE === 0) {
      onProgress?.(cards.length);
      await pause(0);
      if (signal?.aborted) return null;
    }
    cards.push(await card(monitor, help));
  }
  return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
</head>
<body>${cards.join("")}</body>
</html>`;
}
