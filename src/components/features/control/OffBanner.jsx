import { useTranslation } from "react-i18next";

import Banner from "@/src/components/ui/Banner";
import { useSavedStore } from "@/src/store/savedStore";
import { daysAgo, formatDate } from "@/src/utils/time/format";

const SINCE = ["control.offToday", "control.offYesterday"];

/** A monitor that gives no answer, as it does every morning. */
export default function OffBanner({ monitor }) {
  const { t, i18n } = useTranslation();
  const offAt = monitor.finding?.offAt;
  const hasPresets = useSavedStore((saved) => saved.prefs.presets.length > 0);
  const since =
    offAt &&
    t(SINCE[daysAgo(offAt)] ?? "control.offOnDay", {
      time: formatDate(offAt, "time", i18n.language),
      day: formatDate(offAt, "date", i18n.language),
    });
  const sentences = [
    since,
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
