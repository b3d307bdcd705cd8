import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import LiveParam from "@/src/components/features/params/LiveParam";
import Card from "@/src/components/ui/Card";
import Tile from "@/src/components/ui/Tile";
import useSwitch from "@/src/hooks/control/useSwitch";

export default function AudioCard() {
  const { t } = useTranslation();
  return (
    <Card caption={t("control.audio")} style={styles.card}>
      <View style={styles.volume}>
        <LiveParam name="volume" />
      </View>
      <Tile
        icon="volume-off"
        style={styles.mute}
        {...useSwitch("mute", t("param.mute"))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: 2,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 0,
    columnGap: 8,
  },
  volume: { flexGrow: 1000, flexBasis: 220 },
  mute: { flexGrow: 1, minWidth: 72, marginVertical: 10 },
});
