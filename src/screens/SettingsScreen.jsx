import { useTranslation } from "react-i18next";

import AboutCard from "@/src/components/features/settings/AboutCard";
import LanguageRow from "@/src/components/features/settings/LanguageRow";
import HeaderBar from "@/src/components/layout/HeaderBar";
import Page from "@/src/components/layout/Page";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import ChoiceBar from "@/src/components/ui/ChoiceBar";
import useDocuments from "@/src/hooks/inventory/useDocuments";
import { savePrefs, useSavedStore } from "@/src/store/savedStore";
import { APPEARANCES } from "@/src/utils/storage/formats";

const ICONS = {
  dark: "weather-night",
  light: "white-balance-sunny",
  system: "cellphone",
};

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { monitors, prefs } = useSavedStore();
  const { exportList, shareSetup, printCards } = useDocuments();
  const none = monitors.length === 0;

  return (
    <Page header={<HeaderBar title={t("settings.title")} />}>
      <Card caption={t("settings.appearance")}>
        <ChoiceBar
          label={t("settings.appearance")}
          choices={APPEARANCES.map((value) => ({
            value,
            text: t(`settings.${value}`),
            icon: ICONS[value],
          }))}
          value={prefs.appearance}
          onChange={(appearance) => savePrefs({ appearance })}
        />
      </Card>
      <Card ruled>
        <LanguageRow />
        <CardRow
          role="switch"
          icon="lightbulb-on-outline"
          title={t("settings.keepScreenOn")}
          detail={t("settings.keepScreenOnHelp")}
          checked={prefs.keepScreenOn}
          onPress={() => savePrefs({ keepScreenOn: !prefs.keepScreenOn })}
        />
      </Card>
      <Card ruled caption={t("list.title")}>
        <CardRow
          icon="tray-arrow-down"
          title={t("importing.title")}
          onPress={() => navigation.navigate("Import")}
        />
        <CardRow
          icon="share-variant-outline"
          title={t("sharing.shareSetup")}
          detail={t("sharing.setupHelp")}
          disabled={none}
          onPress={() => shareSetup(monitors)}
        />
        <CardRow
          icon="tray-arrow-up"
          title={t("sharing.export")}
          disabled={none}
          onPress={() => exportList(monitors)}
        />
        <CardRow
          icon="printer-outline"
          title={t("sharing.printCards")}
          disabled={none}
          onPress={() => printCards(monitors)}
        />
        <CardRow
          icon="access-point"
          title={t("settings.wake")}
          value={`${prefs.wolBroadcast}:${prefs.wolPort}`}
          onPress={() => navigation.navigate("WakeSettings")}
        />
      </Card>
      <AboutCard />
    </Page>
  );
}
