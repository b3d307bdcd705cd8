import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CARD_RADIUS, GUTTER } from "@/constants/metrics";
import ButtonRow from "@/src/components/ui/ButtonRow";
import Glyph from "@/src/components/ui/Glyph";
import PillButton from "@/src/components/ui/PillButton";
import RoundButton from "@/src/components/ui/RoundButton";
import Words from "@/src/components/ui/Words";
import useAnnouncement from "@/src/hooks/interaction/useAnnouncement";
import themedStyles from "@/src/hooks/theme/themedStyles";

const ICONS = {
  bad: "alert-circle-outline",
  busy: "alert-outline",
  good: "check-circle-outline",
  accent: "information-outline",
};

/** A state worth knowing, and `{ text, onPress }` actions for what to do about it. */
export default function Banner({
  tone = "bad",
  icon = ICONS[tone],
  title,
  message,
  actions = [],
  onDismiss,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(title ?? message);
  return (
    <View role={tone === "bad" ? "alert" : "status"} style={styles.banner}>
      <View style={[styles.row, title && styles.fromTop]}>
        <Glyph name={icon} tone={tone} />
        <View style={styles.text}>
          {title && (
            <Words weight="bold" tone={tone === "accent" ? "ink" : tone}>
              {title}
            </Words>
          )}
          {message && <Words size="small">{message}</Words>}
        </View>
        {onDismiss && (
          <RoundButton
            icon="close"
            label={t("common.dismiss")}
            style={styles.dismiss}
            onPress={onDismiss}
          />
        )}
      </View>
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map((action) => (
            <PillButton key={action.text} compact {...action} />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    padding: GUTTER,
    gap: 10,
    borderRadius: CARD_RADIUS,
    backgroundColor: palette.card,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 4,
  },
  fromTop: { alignItems: "flex-start" },
  text: { flex: 1, gap: 2 },
  dismiss: { margin: -10 },
}));
