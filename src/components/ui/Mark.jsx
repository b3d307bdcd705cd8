import { View } from "react-native";

import Glyph from "@/src/components/ui/Glyph";
import themedStyles from "@/src/hooks/theme/themedStyles";

const GLYPHS = {
  button: ["chevron-right"],
  radio: ["radiobox-blank", "radiobox-marked"],
  checkbox: ["checkbox-blank-outline", "checkbox-marked"],
};

/** Draws the role and state of the control that it stands in. */
export default function Mark({ kind, checked = false }) {
  const styles = useStyles();
  if (kind !== "switch") {
    return (
      <Glyph
        name={GLYPHS[kind][Number(checked)]}
        size={24}
        tone={checked ? "accent" : "muted"}
      />
    );
  }
  return (
    <View style={[styles.track, checked && styles.trackOn]}>
      <View style={[styles.thumb, checked && styles.thumbOn]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: palette.muted,
  },
  trackOn: {
    alignItems: "flex-end",
    borderColor: palette.accent,
    backgroundColor: palette.accent,
  },
  thumb: {
    width: 18,
    height: 18,
    borderRadius: 9,
    backgroundColor: palette.muted,
  },
  thumbOn: { backgroundColor: palette.onAccent },
}));
