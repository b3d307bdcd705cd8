import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { FadeIn, FadeOut } from "react-native-reanimated";
import { toast, Toaster } from "sonner-native";

import { CARD_RADIUS } from "@/constants/metrics";
import Banner from "@/src/components/ui/Banner";
import themedStyles from "@/src/hooks/theme/themedStyles";
import { useNoticeStore } from "@/src/store/noticeStore";

// Each message replaces the last: a refused drag fails many times over.
const ID = "notice";
const dismiss = () => toast.dismiss(ID);
const FADE = { enter: FadeIn.duration(120), exit: FadeOut.duration(120) };

/** Shows the stores' passing messages. */
export default function Toasts() {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(
    () =>
      useNoticeStore.subscribe(({ notice: { key, values, failed } }) => {
        if (failed) {
          notificationAsync(NotificationFeedbackType.Error).catch(() => {});
          // It would cover the toast.
          Keyboard.dismiss();
        }
        toast.custom(
          <View style={styles.toast}>
            <Banner
              tone={failed ? "bad" : "good"}
              message={t(key, values)}
              onDismiss={dismiss}
            />
          </View>,
          // On Android the toast's own gesture takes every tap from its button.
          { id: ID, onPress: dismiss },
        );
      }),
    [t, styles],
  );

  return <Toaster position="bottom-center" animation={FADE} />;
}

const useStyles = themedStyles((palette) => ({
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
