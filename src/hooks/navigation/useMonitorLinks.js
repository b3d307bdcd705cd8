import { CommonActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { toTop } from "@/src/hooks/navigation/stackChanges";

/** Rows that lead to a monitor's own screens, for its menu and for Advanced. */
export default function useMonitorLinks(id, { onLeave, onShare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goTo =
    (screen, change = CommonActions.navigate) =>
    () => {
      onLeave?.();
      navigation.dispatch(change(screen, { id }));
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
      // It holds no draft, so it can take the place of another monitor's details.
      onPress: goTo("Details", toTop),
    },
    { title: t("sharing.title"), icon: "qrcode", onPress: onShare },
  ];
}
