import { useState } from "react";
import { useTranslation } from "react-i18next";

import FixAddressesSheet from "@/src/components/features/identity/FixAddressesSheet";
import DeleteSheet from "@/src/components/features/list/DeleteSheet";
import ShareSheet from "@/src/components/features/sharing/ShareSheet";
import Sheet from "@/src/components/layout/Sheet";
import Card from "@/src/components/ui/Card";
import CardRow from "@/src/components/ui/CardRow";
import Paragraph from "@/src/components/ui/Paragraph";
import useConcerns from "@/src/hooks/list/useConcerns";
import useMonitorLinks from "@/src/hooks/navigation/useMonitorLinks";
import { reviseMonitors } from "@/src/store/monitorActions";

/** A monitor's note and what can be done with it. The star and the concerns are for someone with `several`. */
export default function MonitorMenu({ monitor, several, onClose }) {
  const { t } = useTranslation();
  const [step, setStep] = useState("menu");
  const [otherMac, setOtherMac] = useState(null);
  const concerns = useConcerns(monitor, {
    onLeave: onClose,
    onFix: setOtherMac,
  });
  const links = useMonitorLinks(monitor.id, {
    onLeave: onClose,
    onShare: () => setStep("share"),
  });
  const { id, name, note, starred } = monitor;

  if (otherMac)
    return <FixAddressesSheet otherMac={otherMac} onClose={onClose} />;
  if (step === "share")
    return <ShareSheet monitor={monitor} onClose={onClose} />;
  if (step === "delete")
    return <DeleteSheet monitors={[monitor]} onClose={onClose} />;

  function toggleStar() {
    onClose();
    reviseMonitors([id], { starred: !starred });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      {note && <Paragraph>{note}</Paragraph>}
      {several &&
        concerns.map(({ reason, remedy }) => (
          <Card key={reason} ruled caption={reason}>
            <CardRow {...remedy} />
          </Card>
        ))}
      <Card ruled>
        {several && (
          <CardRow
            title={t(starred ? "list.unstar" : "list.star")}
            icon={starred ? "star" : "star-outline"}
            onPress={toggleStar}
          />
        )}
        {links.map((link) => (
          <CardRow key={link.title} {...link} />
        ))}
        <CardRow
          title={t("common.delete")}
          icon="trash-can-outline"
          danger
          onPress={() => setStep("delete")}
        />
      </Card>
    </Sheet>
  );
}
