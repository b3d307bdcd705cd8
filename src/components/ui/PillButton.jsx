import { View } from "react-native";

import { TARGET } from "@/constants/metrics";
import Glyph from "@/src/components/ui/Glyph";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";
import themedStyles from "@/src/hooks/theme/themedStyles";

const TONES = {
  plain: "ink",
  filled: "onAccent",
  danger: "onAccent",
  faint: "muted",
};

/** `look` is "plain", "filled", "danger" or "faint". `note` is small print under the text. */
export default function PillButton({
  text,
  label = text,
  note,
  icon,
  checked,
  look = checked ? "filled" : "plain",
  compact,
  style,
  ...rest
}) {
  const styles = useStyles();
  const tone = TONES[look];
  return (
    <Tappable
      label={label}
      checked={checked}
      accessibilityHint={note}
      style={[styles.pill, styles[look], compact && styles.compact, style]}
      {...rest}
    >
      {icon && <Glyph name={icon} size={20} tone={tone} />}
      <View style={styles.text}>
        <Words
          size={compact ? "small" : "body"}
          weight="strong"
          tone={tone}
          centred={!note}
        >
          {text}
        </Words>
        {note && (
          <Words size="tiny" tone={tone}>
            {note}
          </Words>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minHeight: 52,
    maxWidth: "100%",
    borderRadius: 26,
    paddingHorizontal: 14,
    paddingVertical: 6,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  compact: { minHeight: TARGET, paddingHorizontal: 10 },
  text: { flexShrink: 1 },
  plain: { backgroundColor: palette.glass },
  filled: { backgroundColor: palette.accent },
  danger: { backgroundColor: palette.bad },
  faint: { borderWidth: 1, borderColor: palette.line },
}));
