import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER, HEADER_HEIGHT, TARGET } from "@/constants/metrics";
import Glyph from "@/src/components/ui/Glyph";
import PillButton from "@/src/components/ui/PillButton";
import Words from "@/src/components/ui/Words";
import useAnnouncement from "@/src/hooks/interaction/useAnnouncement";
import usePanes from "@/src/hooks/navigation/usePanes";
import themedStyles from "@/src/hooks/theme/themedStyles";

const HEADER_BUTTON = GUTTER + TARGET + 5;
// A longer message takes the whole header, or it would grow down over the page.
const SHORT_MESSAGE = 60;

/**
 * A passing message over the header's title, clear of the page under it.
 * Only its `{ text, onPress }` action takes a tap.
 */
export default function Toast({ message, failed, action }) {
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  const { detailWidth } = usePanes();
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.place,
        { top, right, width: detailWidth },
        action && styles.placeWithAction,
        message.length > SHORT_MESSAGE && styles.wholeHeader,
      ]}
    >
      <View role={failed ? "alert" : "status"} style={styles.toast}>
        <View style={styles.message}>
          <Glyph
            name={failed ? "alert-circle-outline" : "check-circle-outline"}
            tone={failed ? "bad" : "good"}
          />
          <Words size="small" style={styles.text}>
            {message}
          </Words>
        </View>
        {action && <PillButton compact look="filled" {...action} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: {
    position: "absolute",
    alignItems: "center",
    paddingTop: GAP,
    paddingLeft: HEADER_BUTTON,
    paddingRight: HEADER_BUTTON,
    pointerEvents: "box-none",
  },
  placeWithAction: { paddingLeft: GUTTER },
  wholeHeader: { paddingLeft: GUTTER, paddingRight: GUTTER },
  toast: {
    width: "100%",
    maxWidth: 400,
    minHeight: HEADER_HEIGHT,
    padding: 5,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: HEADER_HEIGHT / 2,
    borderWidth: 1,
    borderColor: palette.muted,
    backgroundColor: palette.sheet,
    pointerEvents: "box-none",
  },
  message: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: GAP,
    pointerEvents: "none",
  },
  text: { flex: 1 },
}));
