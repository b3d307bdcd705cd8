import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import de from "@/src/locales/de.json";
import en from "@/src/locales/en.json";
import es from "@/src/locales/es.json";
import fr from "@/src/locales/fr.json";

const TRANSLATIONS = { en, de, fr, es };

export const LANGUAGES = Object.keys(TRANSLATIONS);

/** The chosen language, or the phone's first that the app has, with the phone's region for dates. */
export function localeFor(chosen, phoneLocales) {
  const wanted = LANGUAGES.includes(chosen) ? [chosen] : LANGUAGES;
  return (
    phoneLocales.find(({ languageCode }) => wanted.includes(languageCode))
      ?.languageTag ?? wanted[0]
  );
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((code) => [code, { translation: TRANSLATIONS[code] }]),
  ),
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
});

export default i18n;
