import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/metrics";
import StayAwake from "@/src/components/ui/StayAwake";
import usePanes from "@/src/hooks/navigation/usePanes";
import { useSavedStore } from "@/src/store/savedStore";

/** Puts `side` beside its children when there is room. They stay mounted as the phone turns. */
export default function Panes({ side, children }) {
  const { twoPanes, sideWidth } = usePanes();
  const keepScreenOn = useSavedStore((saved) => saved.prefs.keepScreenOn);
  return (
    <View role="main" style={styles.row}>
      {twoPanes && (
        <View style={[styles.side, { width: sideWidth }]}>{side}</View>
      )}
      <View style={styles.detail}>{children}</View>
      {keepScreenOn && <StayAwake />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row" },
  side: { marginRight: -GAP },
  detail: { flex: 1 },
});
