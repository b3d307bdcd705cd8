import { useTranslation } from "react-i18next";

import Banner from "@/src/components/ui/Banner";
import { usePhoneStore } from "@/src/store/phoneStore";

export default function OfflineBanner() {
  const { t } = useTranslation();
  const local = usePhoneStore((phone) => phone.local);
  return (
    !local && (
      <Banner
        icon="wifi-off"
        title={t("problem.offline")}
        message={t("control.offlineHelp")}
      />
    )
  );
}
