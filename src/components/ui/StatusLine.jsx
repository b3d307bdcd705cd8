import { StyleSheet, View } from "react-native";

import Words from "@/src/components/ui/Words";
import usePalette from "@/src/hooks/theme/usePalette";

/** A coloured dot, and the word that says the same. */
export default function StatusLine({ tone, text, weight = "regular" }) {
  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: usePalette()[tone] }]} />
      <Words size="small" weight={weight} style={styles.text}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 9, height: 9, borderRadius: 5 },
  text: { flexShrink: 1 },
});
