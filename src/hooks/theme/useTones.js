import themedStyles from "@/src/hooks/theme/themedStyles";

const TONES = ["ink", "muted", "accent", "onAccent", "good", "busy", "bad"];

/** A style for each colour that text and icons can have. */
export default themedStyles((palette) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }])),
);
