import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { toast, Toaster } from "sonner-native";

import { CARD_RADIUS } from "@/constants/metrics";
import Banner from "@/src/components/ui/Banner";
import themedStyles from "@/src/hooks/themedStyles";
import { useNoticeStore } from "@/src/store/noticeStore";

/** Shows the stores' passing messages. */
export default function Toasts() {
  const { t } = useTranslation();
  const styles = useStyles();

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

  return <Toaster position="bottom-center" visibleToasts={1} />;
}

const useStyles = themedStyles((palette) => ({
  toast: {
    width: "92%",
    maxWidth: 420,
    alignSelf: "center",
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.sheet,
  },
}));
