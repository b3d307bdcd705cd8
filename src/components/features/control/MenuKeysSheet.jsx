import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Sheet from "@/src/components/layout/Sheet";
import Banner from "@/src/components/ui/Banner";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Card from "@/src/components/ui/Card";
import PillButton from "@/src/components/ui/PillButton";
import RoundButton from "@/src/components/ui/RoundButton";
import useControlsEnabled from "@/src/hooks/control/useControlsEnabled";
import { pressKey } from "@/src/store/sessionStore";

const KEY_SIZE = 72;

export default function MenuKeysSheet({ onClose }) {
  const { t } = useTranslation();
  const enabled = useControlsEnabled();

  const key = (name) => ({
    label: t(`keys.${name}`),
    disabled: !enabled,
    repeatable: true,
    onPress: () => pressKey(name),
  });
  const arrow = (name) => (
    <RoundButton icon={`chevron-${name}`} size={KEY_SIZE} {...key(name)} />
  );
  const pill = (name, icon) => (
    <PillButton text={t(`keys.${name}`)} icon={icon} compact {...key(name)} />
  );

  return (
    <Sheet title={t("keys.title")} onClose={onClose}>
      {!enabled && <Banner tone="accent" message={t("keys.unavailable")} />}
      <Card style={styles.pad}>
        {arrow("up")}
        <View style={styles.middle}>
          {arrow("left")}
          <PillButton
            text={t("keys.ok")}
            look="filled"
            style={styles.ok}
            {...key("ok")}
          />
          {arrow("right")}
        </View>
        {arrow("down")}
      </Card>
      <ButtonRow>
        {pill("menu", "menu")}
        {pill("source", "import")}
        {pill("exit", "keyboard-return")}
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pad: {
    alignSelf: "center",
    alignItems: "center",
    padding: 4,
    gap: 0,
    borderRadius: 2 * KEY_SIZE,
  },
  middle: { flexDirection: "row" },
  ok: { minWidth: KEY_SIZE, minHeight: KEY_SIZE, borderRadius: KEY_SIZE },
});
