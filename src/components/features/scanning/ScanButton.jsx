import { useState } from "react";
import { useTranslation } from "react-i18next";

import ScanSheet from "@/src/components/features/scanning/ScanSheet";
import PillButton from "@/src/components/ui/PillButton";

/** Reads a room card from a photo, and follows it as any other link. */
export default function ScanButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PillButton
        text={t("scan.title")}
        icon="qrcode-scan"
        onPress={() => setOpen(true)}
      />
      {open && <ScanSheet onClose={() => setOpen(false)} />}
    </>
  );
}
