import { expect, test } from "./harness/index.mjs";
import { changesTo, LESSON } from "./harness/samples.mjs";

test.use({ locale: "de-AT" });

test("the app follows the phone until a language is chosen, and leaves the monitor's alone", async ({
  app,
  page,
  phone,
  school,
}) => {
  await phone.open({ active: "Room 4", prefs: { presets: [LESSON] } });
  await app.expectText("Verbunden");
  await expect(app.button("Erweitert")).toBeInViewport({ ratio: 1 });

  await app.tap("Zurück", "Einstellungen", "Sprache der App");
  await app.radio("Français").click();
  await expect(app.heading("Paramètres")).toBeVisible();
  await page.reload();
  await app.expectText("Connecté");
  await expect(app.button("Avancé")).toBeInViewport({ ratio: 1 });

  await app.tap("Retour", "Paramètres", "Langue de l’application");
  await app.radio("Español").click();
  await app.tap("Atrás");
  await app.row("Room 4").click();
  await expect(app.button("Más ajustes")).toBeInViewport({ ratio: 1 });
  expect(changesTo(school.panel("Room 4"))).toEqual([]);
});
