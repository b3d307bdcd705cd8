import { useTranslation } from "react-i18next";

import PillButton from "@/src/components/ui/PillButton";
import { openScan } from "@/src/store/scanStore";

export default function ScanButton() {
  const { t } = useTranslation();
  return (
    <PillButton text={t("scan.title")} icon="qrcode-scan" onPress={openScan} />
  );
}
