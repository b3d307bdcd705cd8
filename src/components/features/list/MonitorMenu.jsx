import { useState } from "react";
import { useTranslation } from "react-i18next";

import DeleteSheet from "@/src/components/features/list/DeleteSheet";
import ShareSheet from "@/src/components/features/sharing/ShareSheet";
import MenuSheet from "@/src/components/layout/MenuSheet";
import useMonitorLinks from "@/src/hooks/navigation/useMonitorLinks";
import { deleteMonitors } from "@/src/store/monitorActions";

export default function MonitorMenu({ monitor, onClose }) {
  const { t } = useTranslation();
  const [step, setStep] = useState("menu");
  const links = useMonitorLinks(monitor.id, {
    onLeave: onClose,
    onShare: () => setStep("share"),
  });

  if (step === "share")
    return <ShareSheet monitor={monitor} onClose={onClose} />;
  if (step === "delete") {
    return (
      <DeleteSheet
        monitors={[monitor]}
        onConfirm={() => deleteMonitors([monitor.id])}
        onClose={onClose}
      />
    );
  }
  const remove = {
    title: t("common.delete"),
    icon: "trash-can-outline",
    danger: true,
    onPress: () => setStep("delete"),
  };
  return (
    <MenuSheet
      title={monitor.name}
      items={[...links, remove]}
      onClose={onClose}
    />
  );
}
