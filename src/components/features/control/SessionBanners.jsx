import { useState } from "react";
import { useTranslation } from "react-i18next";

import OffBanner from "@/src/components/features/control/OffBanner";
import SubnetBanner from "@/src/components/features/editor/SubnetBanner";
import CardBanner from "@/src/components/features/identity/CardBanner";
import OtherPanelBanner from "@/src/components/features/identity/OtherPanelBanner";
import OfflineBanner from "@/src/components/features/notices/OfflineBanner";
import Banner from "@/src/components/ui/Banner";
import useWording from "@/src/hooks/app/useWording";
import useSituation from "@/src/hooks/control/useSituation";
import { savePrefs, useSavedStore } from "@/src/store/savedStore";
import { reconnect, useSessionStore } from "@/src/store/sessionStore";
import { useTaskStore } from "@/src/store/taskStore";

/** Whether a wake has gone unanswered since the monitor was last connected. */
function useWakeFailed() {
  const connected = useSessionStore(({ status }) => status === "connected");
  const failsNow = useTaskStore(({ error }) => error?.code === "noWake");
  const [failedBefore, setFailedBefore] = useState(false);
  const failed = !connected && (failsNow || failedBefore);
  if (failed !== failedBefore) setFailedBefore(failed);
  return failed;
}

/** Whatever stands between the user and the active monitor, and what to do about it. */
export default function SessionBanners({ monitor }) {
  const { t } = useTranslation();
  const say = useWording();
  const situation = useSituation();
  const wakeFailed = useWakeFailed();
  const lastError = useSessionStore((session) => session.lastError);
  // Once read, the warning comes back only when it may explain a failure.
  const subnetNoted = useSavedStore((saved) => saved.prefs.subnetNoted);
  const failed = situation === "failed" || (situation === "off" && wakeFailed);

  return (
    <>
      <OfflineBanner />
      <OtherPanelBanner monitor={monitor} />
      {failed && (
        <Banner
          message={say.problem({ code: lastError ?? "unreachable" })}
          actions={[{ text: t("control.tryAgain"), onPress: reconnect }]}
        />
      )}
      {situation === "off" && !failed && <OffBanner monitor={monitor} />}
      {situation === "standby" && (
        <Banner tone="accent" icon="power-sleep" message={t("control.isOff")} />
      )}
      {situation === "restarting" && (
        <Banner
          tone="accent"
          icon="restart"
          title={t("finding.restarting")}
          message={t("control.restartingHelp")}
        />
      )}
      <CardBanner monitor={monitor} />
      {(!subnetNoted || failed) && (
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
