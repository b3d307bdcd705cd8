import { createRequire } from "node:module";

import { onPhoneAndTablet, SMALL_PHONE } from "./harness/devices.mjs";
import { expect, test } from "./harness/index.mjs";
import {
  axeFindings,
  brokenWords,
  inReach,
  overflowing,
} from "./harness/inspections.mjs";
import { ALL_ROOMS, LESSON, minutesAgo, SIZES } from "./harness/samples.mjs";

const monitors = [
  ...ALL_ROOMS.map((panel) => ({
    panel,
    inputs: {
      hdmi2: { name: "Dokumentenkamera" },
      vga: { name: "Chromebook" },
    },
    lastUsedAt: minutesAgo(60),
  })),
  ...[70, 71].map((n) => ({ name: `Aula ${n}`, host: `192.168.1.${n}` })),
];

async function expectWholeWords(app, place) {
  await expect.poll(() => overflowing(app.surface), place).toEqual([]);
  await expect.poll(() => brokenWords(app.surface), place).toEqual([]);
}

// The buttons that lead to each screen or sheet, and words that show it is ready.
const GERMAN_STOPS = [
  [[], "Noch in Room 4?"],
  [["Raum wechseln"], "Die Suche findet"],
  [["Schließen", "Ja, ich bin hier"], "Überhitzt"],
  [["Der Monitor überhitzt"], "Warnung behalten"],
  [["Warnung behalten", "Szenen", "Start lesson bearbeiten"], "Was dazugehört"],
  [["Zurück", "Erweitert"], "Nicht gesetzt"],
  [["Zurück", "Room 4, Raum wechseln", "Library"], "scheint aus zu sein"],
];

onPhoneAndTablet(() => {
  for (const appearance of ["dark", "light"])
    test(`in German and the ${appearance} theme, axe finds nothing and no word breaks`, async ({
      app,
      page,
      phone,
      school,
    }) => {
      test.slow();
      await phone.open({
        active: "Room 4",
        monitors,
        prefs: { appearance, language: "de", presets: [LESSON] },
      });
      await app.expectText(/^70$/);
      school.panel("Room 4").setFaults({ overheating: true });
      for (const [taps, sign] of GERMAN_STOPS) {
        await app.tap(...taps);
        await app.expectText(sign);
        expect.soft(await axeFindings(page), sign).toEqual([]);
        await expectWholeWords(app, sign);
      }
    });
});

const WINDOWS = [
  ...Object.values(SIZES),
  SMALL_PHONE,
  { width: 768, height: 1024 },
  { width: 1024, height: 768 },
  { width: 1024, height: 600 },
  { width: 1280, height: 720 },
];

for (const language of ["en", "de", "fr", "es"])
  for (const listHidden of [false, true])
    test(`in ${language} with the list ${listHidden ? "hidden" : "shown"}, no word on Control breaks and Freeze is in reach at any size`, async ({
      app,
      page,
      phone,
    }) => {
      await phone.open({
        active: "Room 4",
        monitors: monitors.filter(({ panel }) => panel === "Room 4"),
        prefs: { language, listHidden, presets: [LESSON] },
      });
      await app.expectText(/^70$/);
      const [, freeze, blank] = await app.switch().all();
      const topOf = async (control) => (await control.boundingBox()).y;
      for (const size of WINDOWS) {
        const place = `${size.width} × ${size.height}`;
        await page.setViewportSize(size);
        await page.reload();
        await app.expectText(/^70$/);
        await expectWholeWords(app, place);
        expect.soft(await inReach(freeze), place).toBe(true);
        expect.soft(await topOf(blank), place).toBe(await topOf(freeze));
      }
    });

for (const language of ["en", "de", "fr", "es"])
  test(`in ${language} at 320 wide, no word breaks on the screens behind Control`, async ({
    app,
    page,
    phone,
  }) => {
    const { common, control, inputs, keys, presets, settings } = createRequire(
      import.meta.url,
    )(`../../src/locales/${language}.json`);
    await page.setViewportSize(SIZES.small);
    await phone.open({ active: "Room 4", prefs: { language } });
    await app.expectText(/^70$/);
    for (const [taps, sign] of [
      [[keys.title], keys.exit],
      [[common.close, presets.title, presets.add], presets.keep],
      [[common.back, control.more], inputs.title],
      [[inputs.title], inputs.help],
      [[common.back, common.back, common.back, settings.title], settings.wake],
    ]) {
      await app.tap(...taps);
      await app.expectText(sign);
      await expectWholeWords(app, sign);
    }
  });
