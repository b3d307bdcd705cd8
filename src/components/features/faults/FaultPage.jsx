import { useTranslation } from "react-i18next";

import { version } from "@/package.json";
import Page from "@/src/components/layout/Page";
import EmptyState from "@/src/components/ui/EmptyState";
import PillButton from "@/src/components/ui/PillButton";
import { shareText } from "@/src/store/inventoryActions";

export default function FaultPage({ error, onBack }) {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState
        icon="bug-outline"
        title={t("fault.title")}
        message={t("fault.help")}
      >
        <PillButton text={t("fault.back")} look="filled" onPress={onBack} />
        <PillButton
          text={t("fault.share")}
          icon="share-variant-outline"
          onPress={() =>
            shareText(`Boardwand ${version}\n${error.stack ?? error}`)
          }
        />
      </EmptyState>
    </Page>
  );
}
