import { View } from "react-native";

import { LARGE_TARGET, TARGET } from "@/constants/metrics";
import Glyph from "@/src/components/ui/Glyph";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";
import themedStyles from "@/src/hooks/theme/themedStyles";

const TONES = {
  plain: "ink",
  filled: "onAccent",
  danger: "onAccent",
  outlined: "ink",
  faint: "muted",
};

/**
 * `look` is a key of TONES, and `note` is small print under the text. It can be `compact` or
 * `large`. A `snug` one asks for little room beside its text, so that a full row stays on one line.
 */
export default function PillButton({
  text,
  label = text,
  note,
  icon,
  checked,
  look = checked ? "filled" : "plain",
  compact,
  large,
  snug,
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
      style={[
        styles.pill,
        styles[look],
        compact && styles.compact,
        large && styles.large,
        snug && styles.snug,
        style,
      ]}
      {...rest}
    >
      {icon && <Glyph name={icon} size={large ? 28 : 20} tone={tone} />}
      <View style={styles.text}>
        <Words
          size={large ? "heading" : compact ? "small" : "body"}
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
    // Every look has the border, so that a change of look moves nothing.
    borderWidth: 2,
    borderColor: "transparent",
    paddingHorizontal: 12,
    paddingVertical: 4,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  compact: { minHeight: TARGET, paddingHorizontal: 8 },
  large: { minHeight: LARGE_TARGET, borderRadius: LARGE_TARGET / 2 },
  snug: { minWidth: TARGET, paddingHorizontal: 2 },
  text: { flexShrink: 1 },
  plain: { backgroundColor: palette.glass },
  filled: { backgroundColor: palette.accent },
  danger: { backgroundColor: palette.bad },
  outlined: { borderColor: palette.accent, backgroundColor: palette.glass },
  faint: { borderColor: palette.line },
}));
