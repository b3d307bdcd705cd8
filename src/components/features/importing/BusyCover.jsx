import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { CARD_RADIUS } from "@/constants/metrics";
import themedStyles from "@/src/hooks/theme/themedStyles";
import usePalette from "@/src/hooks/theme/usePalette";

/** Lies over the screen and takes its taps. The system's spinner turns while JavaScript is blocked. */
export default function BusyCover() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    // Android would drop a view that draws nothing, and its taps would go through.
    <View collapsable={false} style={[StyleSheet.absoluteFill, styles.cover]}>
      <View style={styles.disc}>
        <ActivityIndicator
          accessible
          aria-label={t("importing.busy")}
          size="large"
          color={usePalette().accent}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  cover: { alignItems: "center", justifyContent: "center" },
  disc: {
    padding: 24,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.sheet,
  },
}));
