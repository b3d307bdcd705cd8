import Glyph from "@/src/components/ui/Glyph";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";
import themedStyles from "@/src/hooks/theme/themedStyles";

/** An icon over a word, lit while `checked`. */
export default function Tile({
  icon,
  text,
  label = text,
  checked,
  style,
  ...rest
}) {
  const styles = useStyles();
  const tone = checked ? "onAccent" : "ink";
  return (
    <Tappable
      label={label}
      checked={checked}
      style={[styles.tile, checked && styles.lit, style]}
      {...rest}
    >
      <Glyph name={icon} size={26} tone={tone} />
      <Words
        size="tiny"
        weight="strong"
        tone={tone}
        centred
        style={styles.text}
      >
        {text}
      </Words>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    minHeight: 68,
    borderRadius: 18,
    paddingVertical: 6,
    paddingHorizontal: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    backgroundColor: palette.glass,
  },
  lit: { backgroundColor: palette.accent },
  text: { maxWidth: "100%" },
}));
