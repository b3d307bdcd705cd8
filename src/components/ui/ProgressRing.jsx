import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import Glyph from "@/src/components/ui/Glyph";
import usePalette from "@/src/hooks/theme/usePalette";

const SIZE = 112;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: 52,
  strokeWidth: 7,
  fill: "none",
};
const LENGTH = 2 * Math.PI * RING.r;

/** An icon in a ring that is filled by `share`, from 0 to 1. */
export default function ProgressRing({ share, icon, tone = "accent" }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={palette.line} />
          <Circle
            {...RING}
            stroke={palette[tone]}
            strokeDasharray={[share * LENGTH, LENGTH]}
          />
        </Svg>
      </View>
      <Glyph name={icon} size={46} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
