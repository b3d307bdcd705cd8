import { useTranslation } from "react-i18next";

import Banner from "@/src/components/ui/Banner";
import { usePhoneStore } from "@/src/store/phoneStore";
import { isOnOtherSubnet } from "@/src/utils/network/address";

/** Says what will and won't work when the monitor is not on the phone's subnet. */
export default function SubnetBanner({
  monitor: { host, wakeAddress },
  onDismiss,
}) {
  const { t } = useTranslation();
  const elsewhere = usePhoneStore(
    (phone) => phone.local && isOnOtherSubnet(host, phone),
  );
  return (
    elsewhere && (
      <Banner
        tone="busy"
        icon="lan-disconnect"
        title={t("editor.subnet")}
        message={t(
          wakeAddress ? "editor.subnetWithWake" : "editor.subnetHelp",
          { wakeAddress },
        )}
        onDismiss={onDismiss}
      />
    )
  );
}
