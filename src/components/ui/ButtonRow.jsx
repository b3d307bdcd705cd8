import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/metrics";

/** Buttons side by side that share the width, and wrap when their text needs more. */
export default function ButtonRow({ children, style }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(
        children,
        (child) => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
