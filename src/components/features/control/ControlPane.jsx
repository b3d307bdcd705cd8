import { useTranslation } from "react-i18next";

import ControlPage from "@/src/components/features/control/ControlPage";
import OfflineBanner from "@/src/components/features/notices/OfflineBanner";
import Page from "@/src/components/layout/Page";
import EmptyState from "@/src/components/ui/EmptyState";
import usePanes from "@/src/hooks/navigation/usePanes";
import { useListStore } from "@/src/store/listStore";

/** Control, or why there is none. Beside a selection, its buttons would seem to be for that. */
export default function ControlPane({ monitor }) {
  const { t } = useTranslation();
  const { twoPanes } = usePanes();
  const selecting = useListStore((list) => twoPanes && list.selected !== null);

  if (monitor && !selecting) return <ControlPage monitor={monitor} />;
  return (
    <Page>
      <EmptyState
        icon={selecting ? "checkbox-multiple-marked-outline" : "remote"}
        title={t(selecting ? "selection.title" : "control.none")}
        message={t(selecting ? "selection.help" : "control.noneHelp")}
      >
        <OfflineBanner />
      </EmptyState>
    </Page>
  );
}
