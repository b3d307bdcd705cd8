import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Glyph from "@/src/components/ui/Glyph";
import Words from "@/src/components/ui/Words";
import useConcerns from "@/src/hooks/list/useConcerns";

/** Why a monitor is among those to look at. */
export default memo(function RowConcerns({ monitor }) {
  return useConcerns(monitor).map(({ reason }) => (
    <View key={reason} style={styles.line}>
      <Glyph name="alert-outline" size={15} tone="busy" />
      <Words size="small" weight="regular" tone="busy" style={styles.text}>
        {reason}
      </Words>
    </View>
  ));
});

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 4 },
  text: { flexShrink: 1 },
});
