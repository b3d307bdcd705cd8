import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import LiveParam from "@/src/components/features/params/LiveParam";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Card from "@/src/components/ui/Card";
import PillButton from "@/src/components/ui/PillButton";
import useSwitch from "@/src/hooks/control/useSwitch";

export default function PictureCard() {
  const { t } = useTranslation();
  const freeze = useSwitch("freeze", t("param.freeze"));
  const blank = useSwitch("videoMute", t("control.blank"));
  return (
    <Card caption={t("advanced.picture")} style={styles.card}>
      <LiveParam name="brightness" />
      <ButtonRow>
        <PillButton icon="snowflake" note={t("control.notRead")} {...freeze} />
        <PillButton icon="eye-off-outline" style={styles.blank} {...blank} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, gap: 2 },
  blank: { minWidth: 124 },
});
