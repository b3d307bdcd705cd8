import { TARGET } from "@/constants/metrics";
import Glyph from "@/src/components/ui/Glyph";
import Tappable from "@/src/components/ui/Tappable";
import themedStyles from "@/src/hooks/theme/themedStyles";

/** An icon with a `label` for TalkBack. `look` is "bare", "plain" or "filled". */
export default function RoundButton({
  icon,
  look = "bare",
  size = TARGET,
  style,
  ...rest
}) {
  const styles = useStyles();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Tappable style={[styles.button, circle, styles[look], style]} {...rest}>
      <Glyph
        name={icon}
        size={size / 2}
        tone={look === "filled" ? "onAccent" : "ink"}
      />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { alignItems: "center", justifyContent: "center" },
  plain: { backgroundColor: palette.glass },
  filled: { backgroundColor: palette.accent },
}));
