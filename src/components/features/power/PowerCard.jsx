import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import ButtonRow from "@/src/components/ui/ButtonRow";
import Card from "@/src/components/ui/Card";
import PillButton from "@/src/components/ui/PillButton";
import { takesCommands } from "@/src/hooks/control/useControlsEnabled";
import useParam from "@/src/hooks/control/useParam";
import useTaskButton from "@/src/hooks/control/useTaskButton";
import { useSessionStore } from "@/src/store/sessionStore";

export default function PowerCard({ monitor }) {
  const { t } = useTranslation();
  const power = useParam("power");
  const videoMute = useParam("videoMute");
  const connected = useSessionStore(takesCommands);
  const taskButton = useTaskButton();
  const lit = (state) =>
    connected &&
    power.value === state && {
      look: "filled",
      accessibilityHint: t("power.present"),
    };

  return (
    <Card caption={t("param.power")}>
      <ButtonRow>
        <PillButton
          style={styles.button}
          text={t("power.on")}
          label={t("action.powerOn.name")}
          icon="power"
          // With no MAC it can't wake the monitor, but it takes the tap to say so.
          look={connected || monitor.mac ? "plain" : "faint"}
          {...lit("on")}
          {...taskButton({ type: "powerOn" })}
        />
        <PillButton
          style={styles.button}
          text={t("power.off")}
          label={t("action.powerOff.name")}
          icon="power-off"
          disabled={!connected}
          onPress={() => power.onChange("off")}
          {...lit("off")}
        />
        <PillButton
          style={styles.button}
          text={t("power.wakeDisplay")}
          icon="white-balance-sunny"
          disabled={!connected}
          onPress={() => videoMute.onChange(false)}
        />
      </ButtonRow>
    </Card>
  );
}

// The three stay on one line in every language.
const styles = StyleSheet.create({ button: { paddingHorizontal: 7 } });
