import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_RADIUS, GUTTER, READING_WIDTH } from "@/constants/metrics";
import Deferred from "@/src/components/layout/Deferred";
import SheetFailure from "@/src/components/layout/SheetFailure";
import RoundButton from "@/src/components/ui/RoundButton";
import TapShield, {
  noteTap,
  shieldClosing,
  shieldOpening,
  shieldTap,
} from "@/src/components/ui/TapShield";
import Words from "@/src/components/ui/Words";
import themedStyles from "@/src/hooks/theme/themedStyles";

const SLIDE_IN = { duration: 180 };
const FULL_HEIGHT = { snapPoints: ["100%"], enableDynamicSizing: false };

/**
 * A bottom sheet, open while mounted. The Modal around it takes the back button and keeps
 * TalkBack and the keyboard inside. With a `label` in place of a `title` it has no heading,
 * and closes only by its own buttons or the back button. A `tall` one fills the window, so
 * that a field at its top stays put and clear of the keyboard.
 */
export default function Sheet({
  title,
  label = title,
  tall,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const margin = Math.max(
    left,
    right,
    (useWindowDimensions().width - READING_WIDTH) / 2,
  );
  useLayoutEffect(() => {
    shieldOpening();
    return shieldClosing;
  }, []);

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <View
          style={[StyleSheet.absoluteFill, styles.scrim]}
          onStartShouldSetResponder={() => Boolean(title)}
          onResponderRelease={(event) => {
            noteTap(event);
            shieldTap();
            onClose();
          }}
        />
        <Deferred>
          <BottomSheet
            // The library would call the sheet, its handle and its background sliders.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={Handle}
            animationConfigs={SLIDE_IN}
            enablePanDownToClose={Boolean(title)}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            // Or it keeps room for that under the sheet, which a focused button scrolls to.
            overDragResistanceFactor={0}
            topInset={top + GUTTER}
            onClose={onClose}
            style={[styles.sheet, { marginHorizontal: margin }]}
            {...(tall && FULL_HEIGHT)}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: bottom + 20 }]}>
                {title && (
                  <View style={styles.heading}>
                    <Words
                      role="heading"
                      aria-level={1}
                      size="heading"
                      weight="bold"
                      style={styles.title}
                    >
                      {title}
                    </Words>
                    <RoundButton
                      icon="close"
                      label={t("common.close")}
                      onPress={onClose}
                    />
                  </View>
                )}
                <SheetFailure />
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </Deferred>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  sheet: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    backgroundColor: palette.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    marginVertical: 12,
    alignSelf: "center",
    borderRadius: 2,
    backgroundColor: palette.muted,
  },
  content: { paddingHorizontal: 16, gap: GUTTER },
  heading: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, marginLeft: 8 },
}));
