import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ControlPage from "@/src/components/features/control/ControlPage";
import MonitorList from "@/src/components/features/list/MonitorList";
import OfflineBanner from "@/src/components/features/notices/OfflineBanner";
import Page from "@/src/components/layout/Page";
import EmptyState from "@/src/components/ui/EmptyState";
import usePanes from "@/src/hooks/usePanes";
import { endListModeOnBack } from "@/src/store/listStore";
import { useSessionStore } from "@/src/store/sessionStore";

/** Home. Where the list has a pane of its own, this is what stands beside it. */
export default function MonitorsScreen() {
  const { t } = useTranslation();
  const { twoPanes } = usePanes();
  const focused = useIsFocused();
  const monitor = useSessionStore((session) => session.monitor);
  useFocusEffect(endListModeOnBack);

  if (!twoPanes) return <MonitorList />;
  if (!focused) return null;
  if (monitor) return <ControlPage key={monitor.id} monitor={monitor} />;
  return (
    <Page>
      <EmptyState
        icon="remote"
        title={t("control.none")}
        message={t("control.noneHelp")}
      >
        <OfflineBanner />
      </EmptyState>
    </Page>
  );
}
