import { useTranslation } from "react-i18next";

import Banner from "@/src/components/ui/Banner";
import useWording from "@/src/hooks/app/useWording";
import { findingOf, useFindingStore } from "@/src/store/findingStore";
import { useSavedStore } from "@/src/store/savedStore";

/** A monitor that gives no answer, as it does every morning. */
export default function OffBanner({ monitor }) {
  const { t } = useTranslation();
  const say = useWording();
  const finding = useFindingStore((findings) => findingOf(findings, monitor));
  const hasPresets = useSavedStore((saved) => saved.prefs.presets.length > 0);
  const sentences = [
    finding?.status === "switchedOff" &&
      `${say.status(finding, monitor).text}.`,
    t(hasPresets ? "control.tapOnOrPreset" : "control.tapOn"),
    t("control.connectsItself"),
  ];
  return (
    <Banner
      tone="accent"
      icon="power-sleep"
      title={t("control.seemsOff", { name: monitor.name })}
      message={sentences.filter(Boolean).join(" ")}
    />
  );
}
