import Slider from "@react-native-community/slider";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UNKNOWN } from "@/constants/marks";
import { DIMMED, TARGET } from "@/constants/metrics";
import RoundButton from "@/src/components/ui/RoundButton";
import Tag from "@/src/components/ui/Tag";
import Words from "@/src/components/ui/Words";
import useHoldToRepeat from "@/src/hooks/interaction/useHoldToRepeat";
import usePalette from "@/src/hooks/theme/usePalette";

// prettier-ignore
const KEY_STEPS = {
  ArrowLeft: -1, ArrowDown: -1, PageDown: -10, Home: -Infinity,
  ArrowRight: 1, ArrowUp: 1, PageUp: 10, End: Infinity,
};

/**
 * A number between minus and plus buttons. `onSlide` gets the values on the way, and
 * `onChange` the one that a finger lets go of. A null `value` is unknown.
 */
export default function LevelSlider({
  label,
  tag,
  min,
  max,
  value,
  disabled,
  onSlide,
  onChange,
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  // While a finger holds the thumb, nothing else moves it.
  const [held, setHeld] = useState(null);
  if (disabled && held !== null) setHeld(null);
  const shown = held ?? value;

  const step = (by) => {
    const next = Math.min(max, Math.max(min, shown + by));
    if (next !== shown) onSlide(next);
  };
  const cannotStep = disabled || shown === null;
  const minus = useHoldToRepeat(() => step(-1), cannotStep);
  const plus = useHoldToRepeat(() => step(1), cannotStep);

  return (
    <View style={styles.frame}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Words weight="strong">{label}</Words>
          {tag && <Tag>{tag}</Tag>}
        </View>
        <Words size="heading" weight="bold">
          {shown ?? UNKNOWN}
        </Words>
      </View>
      <View style={styles.controls}>
        <RoundButton
          icon="minus"
          label={t("common.decrease", { label })}
          {...minus}
        />
        <Slider
          // Disabled in mid-drag, the native slider would never end that drag.
          key={disabled}
          accessibilityLabel={label}
          accessibilityHint={tag}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={shown ?? min}
          aria-valuetext={shown === null ? t("common.unknown") : undefined}
          // Android reads no aria-value here.
          accessibilityValue={{
            text: shown === null ? t("common.unknown") : "",
          }}
          aria-disabled={disabled}
          tabIndex={disabled ? -1 : 0}
          disabled={disabled}
          minimumValue={min}
          maximumValue={max}
          step={1}
          value={shown ?? min}
          onSlidingStart={setHeld}
          onValueChange={(next) => {
            // TalkBack changes the value with no start and no end.
            setHeld((current) => (current === null ? null : next));
            onSlide(next);
          }}
          onSlidingComplete={(next) => {
            setHeld(null);
            onChange(next);
          }}
          onKeyDown={(event) => {
            if (!KEY_STEPS[event.key] || disabled) return;
            event.preventDefault();
            step(KEY_STEPS[event.key]);
          }}
          trackHeight={6}
          thumbSize={20}
          // `style` goes to a wrapper. Only a prop reaches the SeekBar, which takes the touches.
          minHeight={TARGET}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.track}
          thumbTintColor={shown === null ? palette.track : palette.accent}
          style={[styles.slider, disabled && styles.dimmed]}
        />
        <RoundButton
          icon="plus"
          label={t("common.increase", { label })}
          {...plus}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: 10 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
  },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10,
  },
  controls: { flexDirection: "row", alignItems: "center", gap: 6 },
  // A browser that took a drag over for scrolling would never report its end.
  slider: { flex: 1, height: TARGET, touchAction: "none" },
  dimmed: { opacity: DIMMED },
});
