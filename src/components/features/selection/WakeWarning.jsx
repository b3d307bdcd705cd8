import { useTranslation } from "react-i18next";

import Banner from "@/src/components/ui/Banner";
import useListWording from "@/src/hooks/list/useListWording";
import useSite from "@/src/hooks/list/useSite";
import { findingOf, useFindingStore } from "@/src/store/findingStore";
import { wakeObstacle } from "@/src/utils/monitors/concerns";

const OBSTACLES = ["noMac", "wrongWakeAddress", "otherSubnet"];

/** Names those of `monitors` that may not start again once they are off. */
export default function WakeWarning({ monitors }) {
  const { t } = useTranslation();
  const { names } = useListWording();
  const site = useSite();
  const findings = useFindingStore();
  const obstacles = monitors.map((monitor) =>
    wakeObstacle(monitor, findingOf(findings, monitor), site),
  );
  const count = obstacles.filter(Boolean).length;
  const lines = OBSTACLES.filter((code) => obstacles.includes(code)).map(
    (code) =>
      t(`concern.${code}.named`, {
        names: names(monitors.filter((_, index) => obstacles[index] === code)),
      }),
  );

  return (
    count > 0 && (
      <Banner
        tone="busy"
        title={t("action.powerOff.noWake", { count })}
        message={lines.join("\n")}
      />
    )
  );
}
