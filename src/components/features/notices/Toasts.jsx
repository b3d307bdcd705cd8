import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast, Toaster } from "sonner-native";

import { CARD_RADIUS } from "@/constants/metrics";
import Banner from "@/src/components/ui/Banner";
import themedStyles from "@/src/hooks/themedStyles";
import { useNoticeStore } from "@/src/store/noticeStore";

const ABOVE_BUTTONS = 76;
const FADE = { enter: FadeIn.duration(120), exit: FadeOut.duration(120) };

/** Shows the stores' passing messages. Touches go through them to the controls beneath. */
export default function Toasts() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  useEffect(
    () =>
      useNoticeStore.subscribe(({ notice: { key, values, failed } }) => {
        if (failed)
          notificationAsync(NotificationFeedbackType.Error).catch(() => {});
        toast.custom(
          <View style={styles.toast}>
            <Banner tone={failed ? "bad" : "good"} message={t(key, values)} />
          </View>,
          // A refused drag fails many times, and is told once.
          { id: key },
        );
      }),
    [t, styles],
  );

  return (
    <View style={styles.layer}>
      <Toaster
        position="bottom-center"
        offset={bottom + ABOVE_BUTTONS}
        visibleToasts={1}
        animation={FADE}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  toast: {
    width: "92%",
    maxWidth: 420,
    alignSelf: "center",
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: palette.muted,
    backgroundColor: palette.sheet,
  },
}));
