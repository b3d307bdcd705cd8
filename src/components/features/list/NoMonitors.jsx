import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListHeader from "@/src/components/features/list/ListHeader";
import StorageBanner from "@/src/components/features/notices/StorageBanner";
import ScanButton from "@/src/components/features/scanning/ScanButton";
import Page from "@/src/components/layout/Page";
import EmptyState from "@/src/components/ui/EmptyState";
import PillButton from "@/src/components/ui/PillButton";

export default function NoMonitors() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page header={<ListHeader shown={[]} />}>
      <StorageBanner />
      <EmptyState
        icon="monitor-shimmer"
        title={t("list.empty")}
        message={t("list.emptyHelp")}
      >
        <PillButton
          text={t("list.add")}
          icon="plus"
          look="filled"
          onPress={() => navigation.navigate("Add")}
        />
        <ScanButton />
        <PillButton
          text={t("importing.title")}
          icon="tray-arrow-down"
          onPress={() => navigation.navigate("Import")}
        />
      </EmptyState>
    </Page>
  );
}
