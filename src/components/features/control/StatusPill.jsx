import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import ConnectionStatus from "@/src/components/features/control/ConnectionStatus";
import ConfirmSheet from "@/src/components/layout/ConfirmSheet";
import Glyph from "@/src/components/ui/Glyph";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";
import useAnnouncement from "@/src/hooks/interaction/useAnnouncement";
import themedStyles from "@/src/hooks/theme/themedStyles";
import { dismissOverheating, useSessionStore } from "@/src/store/sessionStore";

// Room for the longest status and for the warning, so that neither changes the header's height.
const WIDTH = 118;
const HEIGHT = 38;

/** The connection, and the overheating warning, which here neither scrolls away nor moves a control. */
export default function StatusPill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const overheating = useSessionStore((session) => session.overheating);
  const [explaining, setExplaining] = useState(false);
  useAnnouncement(overheating && t("control.overheating"));

  const size = { minWidth: WIDTH * fontScale, minHeight: HEIGHT * fontScale };
  const connection = (
    <View accessible role="status" aria-live="polite" style={styles.line}>
      <ConnectionStatus weight="strong" />
    </View>
  );
  return (
    <>
      {overheating ? (
        <Tappable
          label={t("control.overheating")}
          hitSlop={5}
          style={[styles.pill, size]}
          onPress={() => setExplaining(true)}
        >
          {connection}
          <View style={[styles.line, styles.warning]}>
            <Glyph name="thermometer-alert" size={14} tone="onAccent" />
            <Words size="tiny" weight="bold" tone="onAccent">
              {t("control.tooHot")}
            </Words>
          </View>
        </Tappable>
      ) : (
        <View style={[styles.pill, size]}>{connection}</View>
      )}
      {explaining && (
        <ConfirmSheet
          title={t("control.overheating")}
          message={t("control.overheatingHelp")}
          cancelText={t("control.keepWarning")}
          confirmText={t("common.dismiss")}
          onConfirm={dismissOverheating}
          onClose={() => setExplaining(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    borderRadius: HEIGHT / 2,
    overflow: "hidden",
    backgroundColor: palette.card,
  },
  line: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 5,
    gap: 2,
  },
  warning: { backgroundColor: palette.bad },
}));
