import { useTranslation } from "react-i18next";

import ButtonRow from "@/src/components/ui/ButtonRow";
import Card from "@/src/components/ui/Card";
import PillButton from "@/src/components/ui/PillButton";
import useControlLayout from "@/src/hooks/control/useControlLayout";
import { takesCommands } from "@/src/hooks/control/useControlsEnabled";
import useTaskButton from "@/src/hooks/control/useTaskButton";
import { setValue, useSessionStore } from "@/src/store/sessionStore";

export default function PowerCard({ monitor }) {
  const { t } = useTranslation();
  const { large, captions, spacing } = useControlLayout();
  const power = useSessionStore((session) => session.values.power);
  const connected = useSessionStore(takesCommands);
  const taskButton = useTaskButton();
  const lit = (state) =>
    connected &&
    power === state && {
      look: "filled",
      accessibilityHint: t("power.present"),
    };
  // With no MAC, On can't wake the monitor, but it takes the tap to say so.
  const wakeLook = monitor.mac ? "outlined" : "faint";

  return (
    <Card caption={captions && t("param.power")}>
      <ButtonRow>
        <PillButton
          snug
          large={large}
          text={t("power.on")}
          label={t("action.powerOn.name")}
          icon="power"
          look={connected ? "plain" : wakeLook}
          {...lit("on")}
          {...taskButton({ type: "powerOn" })}
        />
        <PillButton
          snug
          large={large}
          text={t("power.off")}
          label={t("action.powerOff.name")}
          icon={spacing === "wide" && "power-off"}
          disabled={!connected}
          onPress={() => setValue("power", "off")}
          {...lit("off")}
        />
        <PillButton
          snug
          large={large}
          text={t("power.wakeDisplay")}
          icon={spacing !== "tight" && "white-balance-sunny"}
          disabled={!connected}
          onPress={() => setValue("videoMute", false)}
        />
      </ButtonRow>
    </Card>
  );
}
