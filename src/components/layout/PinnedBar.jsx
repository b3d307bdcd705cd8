import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER } from "@/constants/metrics";
import themedStyles from "@/src/hooks/theme/themedStyles";

/** How far what scrolls goes on behind the bar's round corners. */
export const BAR_OVERLAP = 24;

/** A pill of buttons that floats at the foot of a page. */
export default function PinnedBar({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[useStyles().bar, { marginBottom: bottom + GAP }]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    marginTop: -BAR_OVERLAP,
    marginHorizontal: GUTTER,
    padding: 5,
    borderRadius: 36,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.sheet,
  },
}));
