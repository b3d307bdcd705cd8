import { useTranslation } from "react-i18next";

import Banner from "@/src/components/ui/Banner";
import { dismissTrouble, reload, useSavedStore } from "@/src/store/savedStore";

export default function StorageBanner() {
  const { t } = useTranslation();
  const trouble = useSavedStore((saved) => saved.trouble);
  const remedy = {
    unreadable: { actions: [{ text: t("common.retry"), onPress: reload }] },
    damaged: { onDismiss: dismissTrouble },
    newer: { tone: "busy" },
  }[trouble];
  return trouble && <Banner message={t(`storage.${trouble}`)} {...remedy} />;
}
