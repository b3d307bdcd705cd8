import { View } from "react-native";

import themedStyles from "@/src/hooks/theme/themedStyles";

export default function ProgressBar({ label, done, total }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.fill, { flex: done }]} />
      <View style={{ flex: total - done }} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    height: 6,
    flexDirection: "row",
    borderRadius: 3,
    backgroundColor: palette.line,
  },
  fill: { borderRadius: 3, backgroundColor: palette.accent },
}));
