import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

/** Rows that lead to a monitor's own screens, for its menu and for Advanced. */
export default function useMonitorLinks(id, { onLeave, onShare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goTo = (screen) => () => {
    onLeave?.();
    navigation.navigate(screen, { id });
  };
  return [
    {
      title: t("common.edit"),
      icon: "pencil-outline",
      onPress: goTo("Editor"),
    },
    {
      title: t("inputs.title"),
      icon: "video-input-hdmi",
      onPress: goTo("Inputs"),
    },
    {
      title: t("details.title"),
      icon: "information-outline",
      onPress: goTo("Details"),
    },
    { title: t("sharing.title"), icon: "qrcode", onPress: onShare },
  ];
}
