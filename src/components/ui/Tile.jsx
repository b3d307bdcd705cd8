import Glyph from "@/src/components/ui/Glyph";
import Tappable from "@/src/components/ui/Tappable";
import Words from "@/src/components/ui/Words";
import themedStyles from "@/src/hooks/theme/themedStyles";

/** Largest first, each with the `width` that it needs. */
export const TILE_SIZES = {
  wide: { width: 220, iconSize: 38, textSize: "heading", besideText: 86 },
  large: { width: 120, iconSize: 34, textSize: "lead" },
  medium: { width: 90, iconSize: 30, textSize: "small" },
  small: { width: 70, iconSize: 26, textSize: "tiny" },
};

/** An icon over a word, or in the "wide" size beside it, lit while `checked`. */
export default function Tile({
  icon,
  text,
  note,
  size,
  checked,
  style,
  ...rest
}) {
  const styles = useStyles();
  const { iconSize, textSize } = TILE_SIZES[size];
  const wide = size === "wide";
  const tone = checked ? "onAccent" : "ink";
  return (
    <Tappable
      label={text}
      checked={checked}
      style={[styles.tile, wide && styles.wide, checked && styles.lit, style]}
      {...rest}
    >
      <Glyph name={icon} size={iconSize} tone={tone} />
      <Words
        size={textSize}
        weight="strong"
        tone={tone}
        centred={!wide}
        style={styles.text}
      >
        {note ? `${text} ${note}` : text}
      </Words>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    minHeight: 56,
    borderRadius: 18,
    paddingVertical: 4,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    backgroundColor: palette.glass,
  },
  wide: {
    flexDirection: "row",
    justifyContent: "flex-start",
    paddingLeft: 24,
    paddingRight: 8,
    gap: 16,
  },
  lit: { backgroundColor: palette.accent },
  text: { maxWidth: "100%", flexShrink: 1 },
}));
