import Slider from "@react-native-community/slider";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { DIMMED, TARGET } from "@/constants/metrics";
import useVerticalSwipe from "@/src/hooks/interaction/useVerticalSwipe";
import usePalette from "@/src/hooks/theme/usePalette";

/**
 * The track and thumb of a LevelSlider. With a `valueText`, the value is not a real one, and
 * looks so. After `onSwipe`, which means that the finger is scrolling, it reports no more values.
 */
export default function SliderTrack({
  min,
  max,
  value,
  valueText,
  disabled,
  onValueChange,
  onSwipe,
  ...rest
}) {
  const palette = usePalette();
  const swiped = useRef(false);
  const swipe = useVerticalSwipe(() => {
    swiped.current = true;
    onSwipe();
  });
  const tint = valueText ? palette.track : palette.accent;

  return (
    <View style={[styles.frame, disabled && styles.dimmed]} {...swipe}>
      <Slider
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        // Android reads no aria-value here.
        accessibilityValue={{ text: valueText ?? "" }}
        aria-disabled={disabled}
        tabIndex={disabled ? -1 : 0}
        disabled={disabled}
        minimumValue={min}
        maximumValue={max}
        step={1}
        value={value}
        onValueChange={(next) => swiped.current || onValueChange(next)}
        trackHeight={6}
        thumbSize={20}
        // `style` goes to a wrapper. Only a prop reaches the SeekBar, which takes the touches.
        minHeight={TARGET}
        minimumTrackTintColor={tint}
        maximumTrackTintColor={palette.track}
        thumbTintColor={tint}
        style={styles.slider}
        {...rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, touchAction: "pan-y" },
  slider: { height: TARGET },
  dimmed: { opacity: DIMMED },
});
