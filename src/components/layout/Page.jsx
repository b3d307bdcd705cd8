import { ScrollView, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER, READING_WIDTH } from "@/constants/metrics";
import Deferred from "@/src/components/layout/Deferred";
import Footer from "@/src/components/layout/Footer";
import PinnedBar, { BAR_OVERLAP } from "@/src/components/layout/PinnedBar";

const KEYBOARD_AWARE = {
  // Room between a field and the keyboard, for the field's hint or error and for the footer.
  bottomOffset: 120,
  // With insets, Android would not drag a form shorter than the screen out from under the keyboard.
  mode: "layout",
};

/**
 * A screen: its header over a column that scrolls. One with fields has a `footer`, which
 * rides on the keyboard. `pinned` buttons float at the foot.
 */
export default function Page({
  ref,
  header,
  footer,
  pinned,
  fullWidth,
  children,
}) {
  const { bottom } = useSafeAreaInsets();
  const Scroller = footer ? KeyboardAwareScrollView : ScrollView;
  const clearance = pinned ? BAR_OVERLAP : footer ? 0 : bottom;
  return (
    <View style={styles.page}>
      {header}
      <Deferred>
        <Scroller
          ref={ref}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrolled}
          {...(footer && KEYBOARD_AWARE)}
        >
          <View
            style={[
              styles.column,
              !fullWidth && styles.narrow,
              { paddingBottom: GUTTER + clearance },
            ]}
          >
            {children}
          </View>
        </Scroller>
        {pinned && <PinnedBar>{pinned}</PinnedBar>}
        {footer && (
          <KeyboardStickyView offset={{ opened: bottom }}>
            <Footer>{footer}</Footer>
          </KeyboardStickyView>
        )}
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  scrolled: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    width: "100%",
    alignSelf: "center",
    paddingHorizontal: GUTTER,
    gap: GAP,
  },
  narrow: { maxWidth: READING_WIDTH },
});
