// Draws every picture in assets/. Run with `node scripts/draw-icons.mjs`.
import { fileURLToPath } from "node:url";

import { chromium } from "@playwright/test";
import which from "which";

/** A four-pointed spark. */
function spark(x, y, radius) {
  const waist = radius * 0.14;
  return `<path d="M${x} ${y - radius}
    Q${x + waist} ${y - waist} ${x + radius} ${y}
    Q${x + waist} ${y + waist} ${x} ${y + radius}
    Q${x - waist} ${y + waist} ${x - radius} ${y}
    Q${x - waist} ${y - waist} ${x} ${y - radius}Z"/>`;
}

// Everything is drawn on an adaptive icon's 108 units. Launchers show the middle 72
// at most, and promise only a circle of 66, which the mark stays inside.
const WHOLE = "0 0 108 108";
const VISIBLE = "18 18 72 72";
const WAND = 'transform="translate(53 54.5) rotate(135)"';

const DEFINITIONS = `<defs>
  <linearGradient id="ground" gradientUnits="userSpaceOnUse" x1="18" y1="18" x2="90" y2="90">
    <stop stop-color="#08235C"/><stop offset="1" stop-color="#0C5597"/>
  </linearGradient>
  <linearGradient id="screen" gradientUnits="userSpaceOnUse" x1="34" y1="70" x2="74" y2="32">
    <stop stop-color="#3F9FEF"/><stop offset=".6" stop-color="#8FD3FF"/>
    <stop offset="1" stop-color="#BDE6FF"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="#3F9FEF" stop-opacity=".35"/>
    <stop offset="1" stop-color="#3F9FEF" stop-opacity="0"/>
  </radialGradient>
  <mask id="cuts" maskUnits="userSpaceOnUse" x="0" y="0" width="108" height="108">
    <rect width="108" height="108" fill="#fff"/>
    ${spark(60.5, 47, 8.8)}${spark(71, 41, 3.4)}${spark(69.5, 56, 2.6)}
    <rect ${WAND} x="-1.8" y="-3.9" width="36" height="7.8" rx="2.6"/>
  </mask>
</defs>`;

const GROUND = `<rect width="108" height="108" fill="url(#ground)"/>
  <circle cx="56" cy="50" r="42" fill="url(#glow)"/>`;

/** A panel, and a wand that lights it. */
const mark = (screen) => `
  <g mask="url(#cuts)" fill="${screen}">
    <rect x="30" y="34" width="48" height="32" rx="6"/>
    <rect x="46" y="69" width="16" height="3.6" rx="1.8"/>
  </g>
  <g ${WAND} fill="#fff">
    <rect y="-2.1" width="5.6" height="4.2" rx=".9"/>
    <rect x="6.8" y="-2.1" width="22.4" height="4.2" rx=".9"/>
  </g>`;

const MARK = mark("url(#screen)");

const PICTURES = [
  { name: "icon", size: 1024, view: VISIBLE, body: GROUND + MARK },
  { name: "adaptive-background", size: 432, view: WHOLE, body: GROUND },
  { name: "adaptive-foreground", size: 432, view: WHOLE, body: MARK },
  { name: "adaptive-monochrome", size: 432, view: WHOLE, body: mark("#fff") },
  { name: "splash", size: 768, view: VISIBLE, body: MARK },
  {
    name: "favicon",
    size: 64,
    view: "23 23 62 62",
    body: `<rect x="23" y="23" width="62" height="62" rx="14" fill="url(#ground)"/>${MARK}`,
  },
];

const executablePath = ["chromium", "chromium-browser", "google-chrome"]
  .map((name) => which.sync(name, { nothrow: true }))
  .find(Boolean);
if (!executablePath)
  throw new Error("Put Chromium on the PATH to draw the icons.");

const browser = await chromium.launch({ executablePath });
try {
  const page = await browser.newPage();
  for (const { name, size, view, body } of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="${view}" style="display:block">${DEFINITIONS}${body}</svg>`,
    );
    await page.screenshot({
      path: fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)),
      omitBackground: true,
    });
  }
} finally {
  await browser.close();
}
