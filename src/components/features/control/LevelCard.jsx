import { StyleSheet, View } from "react-native";

import { GAP, GUTTER } from "@/constants/metrics";
import LiveParam from "@/src/components/features/params/LiveParam";
import Card from "@/src/components/ui/Card";
import useControlLayout from "@/src/hooks/control/useControlLayout";

// One tap on − or + has to make a difference that the room notices.
const STRIDE = 5;

/** A card around one parameter's slider, with buttons `beside` or `under` it. */
export default function LevelCard({ caption, name, beside, under }) {
  const { large, captions } = useControlLayout();
  return (
    <Card grow caption={captions && caption} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.level}>
          <LiveParam name={name} stride={STRIDE} large={large} />
        </View>
        {beside && <View style={styles.beside}>{beside}</View>}
      </View>
      {under && <View style={styles.under}>{under}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, gap: 0 },
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: GAP },
  level: { flex: 1 },
  beside: { marginVertical: GAP },
  under: { marginBottom: GUTTER - 2 },
});
