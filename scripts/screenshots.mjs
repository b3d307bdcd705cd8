// `npm run screenshots` redraws the README's pictures from the preview and the simulator.
import { fileURLToPath } from "node:url";

import { chromium } from "@playwright/test";

import {
  launchOptions,
  PHONE_VIEWPORT,
} from "../test/browser/harness/chromium.mjs";
import { exportPreview } from "../test/browser/harness/exportPreview.mjs";
import { Phone } from "../test/browser/harness/Phone.mjs";
import { startStage } from "../test/browser/harness/stage.mjs";

const PRESETS = [
  { name: "Start lesson", values: { input: "hdmi2", volume: 35 } },
  { name: "Film", values: { volume: 60 } },
].map((preset) => ({ id: preset.name, inputName: null, ...preset }));

const lesson = { active: "Room 4", shows: "Connected" };
const check = { taps: ["Check all"], shows: "Checked today" };

const PICTURES = {
  phone: [
    lesson,
    { active: "Library", shows: "seems to be off" },
    { ...lesson, appearance: "light", taps: ["More settings"] },
    check,
  ],
  tablet: [{ ...lesson, ...check, viewport: { width: 1180, height: 720 } }],
};

const build = await exportPreview();
const browser = await chromium.launch(launchOptions());

async function capture({
  active,
  appearance,
  taps = [],
  shows,
  viewport = PHONE_VIEWPORT,
}) {
  const stage = await startStage(build.folder, { bootMs: 30_000 });
  stage.school.panel("Room 4").change({ input: "hdmi2", volume: 35 });
  const page = await browser.newPage({ viewport, locale: "en-GB" });
  await new Phone(page, stage).open({
    active,
    monitors: stage.school.panels.map((panel) => ({
      panel,
      inputs: { hdmi2: { name: "Laptop" } },
    })),
    prefs: { appearance, presets: PRESETS },
  });
  for (const name of taps) await page.getByRole("button", { name }).click();
  await page.getByText(shows).filter({ visible: true }).waitFor();
  // The last values arrive, and a sheet finishes sliding in.
  await page.waitForTimeout(1000);
  const png = await page.screenshot();
  await page.close();
  await stage.stop();
  return `<img style="border-radius: 28px" src="data:image/png;base64,${png.toString("base64")}">`;
}

try {
  for (const [name, scenes] of Object.entries(PICTURES)) {
    const images = await Promise.all(scenes.map(capture));
    const page = await browser.newPage();
    await page.setContent(
      `<main style="display: flex; gap: 20px; width: max-content">${images.join("")}</main>`,
    );
    const path = fileURLToPath(
      new URL(`../docs/images/${name}.png`, import.meta.url),
    );
    await page.locator("main").screenshot({ path, omitBackground: true });
  }
} finally {
  await browser.close();
  await build.remove();
}
