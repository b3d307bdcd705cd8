import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import { ADVANCED_KEYS, keysWhere } from "@/constants/params";
import SessionBanners from "@/src/components/features/control/SessionBanners";
import SessionHeader from "@/src/components/features/control/SessionHeader";
import LiveParam from "@/src/components/features/params/LiveParam";
import RoomCheck from "@/src/components/features/rooms/RoomCheck";
import ShareSheet from "@/src/components/features/sharing/ShareSheet";
import Page from "@/src/components/layout/Page";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import useWatchedKeys from "@/src/hooks/control/useWatchedKeys";
import useMonitorLinks from "@/src/hooks/navigation/useMonitorLinks";
import useScreenMonitor from "@/src/hooks/navigation/useScreenMonitor";

const SECTIONS = ["picture", "sound", "system"];

export default function AdvancedScreen() {
  const { t } = useTranslation();
  const monitor = useScreenMonitor();
  const [sharing, setSharing] = useState(false);
  const links = useMonitorLinks(monitor?.id, {
    onShare: () => setSharing(true),
  });
  // The first section fills a phone, so the others can follow a moment later.
  const sections = useDeferredValue(SECTIONS, SECTIONS.slice(0, 1));
  useWatchedKeys(ADVANCED_KEYS);

  if (!monitor) return null;
  return (
    <Page
      header={
        <SessionHeader title={t("advanced.title")} subtitle={monitor.name} />
      }
    >
      <SessionBanners monitor={monitor} />
      {sections.map((section) => (
        <Card key={section} ruled caption={t(`advanced.${section}`)}>
          {keysWhere((spec) => spec.section === section).map((key) => (
            <LiveParam key={key} name={key} />
          ))}
        </Card>
      ))}
      {sections === SECTIONS && (
        <Card ruled caption={t("advanced.monitor")}>
          {links.map((link) => (
            <CardRow key={link.title} {...link} />
          ))}
        </Card>
      )}
      {sharing && (
        <ShareSheet monitor={monitor} onClose={() => setSharing(false)} />
      )}
      <RoomCheck monitor={monitor} />
    </Page>
  );
}
