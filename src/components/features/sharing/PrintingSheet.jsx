import { useTranslation } from "react-i18next";

import Sheet from "@/src/components/layout/Sheet";
import Paragraph from "@/src/components/ui/Paragraph";
import PillButton from "@/src/components/ui/PillButton";
import ProgressBar from "@/src/components/ui/ProgressBar";
import { usePrintStore } from "@/src/store/printStore";

/** Shows while many room cards are being made. */
export default function PrintingSheet() {
  const { t } = useTranslation();
  const progress = usePrintStore((printing) => printing.progress);
  if (!progress) return null;

  const { done, total, cancel } = progress;
  const title = t("sharing.makingCards");
  return (
    <Sheet title={title} onClose={cancel}>
      <ProgressBar label={title} done={done} total={total} />
      <Paragraph centred>{t("importing.some", { done, total })}</Paragraph>
      <PillButton text={t("common.cancel")} onPress={cancel} />
    </Sheet>
  );
}
