import { FlashList } from "@shopify/flash-list";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER } from "@/constants/metrics";
import Deferred from "@/src/components/layout/Deferred";
import Footer from "@/src/components/layout/Footer";

// By default FlashList holds on to a visible row, and so hides new rows above it.
const FROM_THE_TOP = { disabled: true };

/**
 * A screen whose list may be long. `intro` scrolls with the list, and `footer` stays under it.
 * Unmount it while its screen is hidden: rows have no height there, so it would draw them all.
 */
export default function ListPage({
  header,
  intro,
  footer,
  clearance = 0,
  ...list
}) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      {header}
      <Deferred>
        <FlashList
          keyboardShouldPersistTaps="handled"
          // Not keyboardDismissMode: in a browser, a search's own scroll to the top would end the typing.
          onScrollBeginDrag={Keyboard.dismiss}
          maintainVisibleContentPosition={FROM_THE_TOP}
          contentContainerStyle={{
            paddingHorizontal: GUTTER,
            paddingBottom: footer ? 0 : bottom + clearance,
          }}
          ListHeaderComponent={
            <View style={styles.intro}>
              {intro}
              <View />
            </View>
          }
          {...list}
        />
        {footer && <Footer>{footer}</Footer>}
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  intro: { gap: GAP },
});
