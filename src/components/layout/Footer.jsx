import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER, READING_WIDTH } from "@/constants/metrics";

/** A screen's main buttons, which stay in reach under what scrolls. */
export default function Footer({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom + GUTTER }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: "100%",
    maxWidth: READING_WIDTH,
    alignSelf: "center",
    paddingHorizontal: GUTTER,
    paddingTop: GAP,
  },
});
