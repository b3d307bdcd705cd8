import { useTranslation } from "react-i18next";

import FactsCard from "@/src/components/features/details/FactsCard";
import ServiceCard from "@/src/components/features/details/ServiceCard";
import HeaderBar from "@/src/components/layout/HeaderBar";
import Page from "@/src/components/layout/Page";
import useScreenMonitor from "@/src/hooks/navigation/useScreenMonitor";
import { idAndAddressOf } from "@/src/utils/network/address";

export default function DetailsScreen() {
  const { t } = useTranslation();
  const monitor = useScreenMonitor();
  if (!monitor) return null;
  return (
    <Page
      header={<HeaderBar title={t("details.title")} subtitle={monitor.name} />}
    >
      <FactsCard key={idAndAddressOf(monitor)} monitor={monitor} />
      <ServiceCard monitor={monitor} />
    </Page>
  );
}
