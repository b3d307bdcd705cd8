import { getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";

import { exportMonitors, shareSetup } from "@/src/store/inventoryActions";
import { printCards } from "@/src/store/printStore";

/** Hands monitors out as a file or as room cards, in the user's language and conventions. */
export default function useDocuments() {
  const { t, i18n } = useTranslation();
  return {
    exportList: (monitors) => exportMonitors(monitors, getLocales()[0]),
    shareSetup,
    printCards: (monitors) =>
      printCards(monitors, {
        title: t("sharing.cardsTitle"),
        help: t("sharing.cardHelp"),
        language: i18n.resolvedLanguage,
      }),
  };
}
