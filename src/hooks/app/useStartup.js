import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Urbanist_400Regular } from "@expo-google-fonts/urbanist/400Regular";
import { Urbanist_500Medium } from "@expo-google-fonts/urbanist/500Medium";
import { Urbanist_600SemiBold } from "@expo-google-fonts/urbanist/600SemiBold";
import { Urbanist_700Bold } from "@expo-google-fonts/urbanist/700Bold";
import { useFonts } from "expo-font";
import { useLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useLayoutEffect, useState } from "react";

import i18n, { localeFor } from "@/src/i18n";
import { reportBug } from "@/src/store/bugStore";
import { useSavedStore } from "@/src/store/savedStore";
import { startApp } from "@/src/store/startApp";

const FONT_FILES = {
  Urbanist_400Regular,
  Urbanist_500Medium,
  Urbanist_600SemiBold,
  Urbanist_700Bold,
  ...MaterialCommunityIcons.font,
};

SplashScreen.preventAutoHideAsync();

/** Starts the app behind its splash screen, and tells when it is ready to be shown. */
export default function useStartup(services) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [started, setStarted] = useState(false);
  const locale = localeFor(
    useSavedStore((saved) => saved.prefs.language),
    useLocales(),
  );
  const ready = started && (fontsLoaded || Boolean(fontError));

  useEffect(() => {
    const starting = startApp(services).catch(reportBug);
    starting.then(() => setStarted(true));
    return () => {
      starting.then((stop) => stop?.());
    };
  }, [services]);

  useLayoutEffect(() => {
    i18n.changeLanguage(locale);
  }, [locale]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready;
}
