import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import usePalette from "@/src/hooks/theme/usePalette";

/** The gradient behind everything. It keeps clear of every inset but the bottom one, which content scrolls under. */
export default function Backdrop({ children, ...rest }) {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={palette.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        styles.fill,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
      {...rest}
    >
      <StatusBar style={palette.isDark ? "light" : "dark"} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
