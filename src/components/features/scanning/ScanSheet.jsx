import { useTranslation } from "react-i18next";

import ScanProgress from "@/src/components/features/scanning/ScanProgress";
import Sheet from "@/src/components/layout/Sheet";
import Banner from "@/src/components/ui/Banner";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import Paragraph from "@/src/components/ui/Paragraph";
import useCardScan from "@/src/hooks/scanning/useCardScan";
import { receiveLink } from "@/src/store/linkStore";
import { canTakePhotos, openCameraSettings } from "@/src/store/scanActions";

export default function ScanSheet({ onClose }) {
  const { t } = useTranslation();
  const { step, problem, scan } = useCardScan((link) => {
    onClose();
    receiveLink(link);
  });
  const canTake = canTakePhotos();
  const settings = { text: t("scan.settings"), onPress: openCameraSettings };

  return (
    <Sheet title={t("scan.title")} onClose={onClose}>
      {problem ? (
        <Banner
          message={t([`scan.problem.${problem}`, "problem.unexpected"])}
          actions={problem === "denied" ? [settings] : []}
        />
      ) : (
        <Paragraph>{t(canTake ? "scan.help" : "scan.helpSaved")}</Paragraph>
      )}
      {step ? (
        <ScanProgress text={t(`scan.${step}`)} />
      ) : (
        <Card ruled>
          {canTake && (
            <CardRow
              icon="camera-outline"
              title={t("scan.take")}
              onPress={() => scan("take")}
            />
          )}
          <CardRow
            icon="image-outline"
            title={t("scan.choose")}
            onPress={() => scan("choose")}
          />
        </Card>
      )}
    </Sheet>
  );
}
