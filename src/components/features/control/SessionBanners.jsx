import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import SubnetBanner from "@/src/components/features/editor/SubnetBanner";
import OfflineBanner from "@/src/components/features/notices/OfflineBanner";
import Banner from "@/src/components/ui/Banner";
import useWording from "@/src/hooks/app/useWording";
import { reviseMonitors } from "@/src/store/monitorActions";
import { savePrefs, useSavedStore } from "@/src/store/savedStore";
import {
  dismissOverheating,
  reconnect,
  useSessionStore,
} from "@/src/store/sessionStore";
import { isUnderWay, useTaskStore } from "@/src/store/taskStore";

/** Whatever stands between the user and the active monitor, and what to do about it. */
export default function SessionBanners({ monitor }) {
  const { t } = useTranslation();
  const say = useWording();
  const navigation = useNavigation();
  const waking = useTaskStore(isUnderWay);
  // Once read, the warning comes back only when it may explain a failure.
  const subnetNoted = useSavedStore((saved) => saved.prefs.subnetNoted);
  const [status, lastError, strangerMac, overheating, power] = useSessionStore(
    useShallow((session) => [
      session.status,
      session.lastError,
      session.strangerMac,
      session.overheating,
      session.values.power,
    ]),
  );

  const edit = {
    text: t("control.editAddress"),
    onPress: () =>
      navigation.navigate("Editor", { id: monitor.id, focus: "host" }),
  };
  const accept = {
    text: t("control.acceptMonitor"),
    onPress: () =>
      reviseMonitors([monitor.id], { mac: strangerMac, macLearnt: true }),
  };
  const retry = { text: t("control.tryAgain"), onPress: reconnect };
  const onWillDo = lastError === "unreachable" && monitor.mac;

  return (
    <>
      <OfflineBanner />
      {overheating && (
        <Banner
          icon="thermometer-alert"
          title={t("control.overheating")}
          message={t("control.overheatingHelp")}
          onDismiss={dismissOverheating}
        />
      )}
      {strangerMac && (
        <Banner
          title={t("control.stranger")}
          message={t("control.strangerHelp", {
            name: monitor.name,
            saved: monitor.mac,
            found: strangerMac,
          })}
          actions={[edit, accept]}
        />
      )}
      {lastError && lastError !== "offline" && !waking && (
        <Banner
          message={say.problem({ code: lastError })}
          actions={onWillDo ? [] : [retry]}
        />
      )}
      {power === "off" && !waking && (
        <Banner
          tone="accent"
          icon="power-sleep"
          // With no link, someone may have switched it on since.
          message={t(
            status === "disconnected" ? "control.wentOff" : "control.isOff",
          )}
        />
      )}
      {(!subnetNoted || lastError) && (
        <SubnetBanner
          monitor={monitor}
          onDismiss={
            subnetNoted ? undefined : () => savePrefs({ subnetNoted: true })
          }
        />
      )}
    </>
  );
}
