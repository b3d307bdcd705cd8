import { useTranslation } from "react-i18next";

import ScanProgress from "@/src/components/features/scanning/ScanProgress";
import Sheet from "@/src/components/layout/Sheet";
import Banner from "@/src/components/ui/Banner";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import Paragraph from "@/src/components/ui/Paragraph";
import {
  canTakePhotos,
  closeScan,
  openCameraSettings,
  scanCard,
  useScanStore,
} from "@/src/store/scanStore";

export default function ScanSheet() {
  const { t } = useTranslation();
  const { scan } = useScanStore();
  if (!scan) return null;

  const { step, problem } = scan;
  const canTake = canTakePhotos();
  const settings = { text: t("scan.settings"), onPress: openCameraSettings };

  return (
    <Sheet title={t("scan.title")} onClose={closeScan}>
      {problem ? (
        <Banner
          message={t(`scan.problem.${problem}`)}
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
              onPress={() => scanCard("take")}
            />
          )}
          <CardRow
            icon="image-outline"
            title={t("scan.choose")}
            onPress={() => scanCard("choose")}
          />
        </Card>
      )}
    </Sheet>
  );
}
