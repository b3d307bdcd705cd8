import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UNKNOWN } from "@/constants/marks";
import { DIMMED } from "@/constants/metrics";
import RoundButton from "@/src/components/ui/RoundButton";
import SliderTrack from "@/src/components/ui/SliderTrack";
import Tag from "@/src/components/ui/Tag";
import Words from "@/src/components/ui/Words";
import useHoldToRepeat from "@/src/hooks/interaction/useHoldToRepeat";

// A held button covers the range at the same pace whatever its stride.
const MS_PER_UNIT = 80;
const LARGE_BUTTON = { look: "plain", size: 64 };

// prettier-ignore
const KEY_STEPS = {
  ArrowLeft: -1, ArrowDown: -1, PageDown: -10, Home: -Infinity,
  ArrowRight: 1, ArrowUp: 1, PageUp: 10, End: Infinity,
};

/**
 * A number between minus and plus buttons. `onSlide` gets the values on the way, and
 * `onChange` the one that a finger lets go of. A null `value` is unknown, and an `unset` one
 * only a default. The buttons move to the next multiple of `stride`.
 */
export default function LevelSlider({
  label,
  tag,
  min,
  max,
  value,
  unset,
  stride = 1,
  large,
  disabled,
  onSlide,
  onChange,
}) {
  const { t } = useTranslation();
  // While a finger holds the thumb, nothing else moves it.
  const [held, setHeld] = useState(null);
  // A drag that a swipe or disabling cuts short never ends, so a new track takes over.
  const [track, setTrack] = useState(0);
  const cutDragShort = () => {
    setHeld(null);
    setTrack(track + 1);
  };
  if (disabled && held !== null) cutDragShort();
  const shown = held ?? value;

  const step = (by) => {
    const next = Math.min(max, Math.max(min, shown + by));
    if (next !== shown) onSlide(next);
  };
  const repeat = {
    everyMs: stride * MS_PER_UNIT,
    disabled: disabled || shown === null,
  };
  const minus = useHoldToRepeat(
    () => step(-(shown % stride || stride)),
    repeat,
  );
  const plus = useHoldToRepeat(() => step(stride - (shown % stride)), repeat);
  const valueText =
    shown === null
      ? t("common.unknown")
      : unset
        ? t("common.notSet")
        : undefined;

  return (
    <View style={[styles.frame, large && styles.large]}>
      <View
        aria-disabled={disabled}
        style={[styles.heading, disabled && styles.dimmed]}
      >
        <View style={styles.titles}>
          <Words size={large ? "heading" : "body"} weight="strong">
            {label}
          </Words>
          {tag && <Tag>{tag}</Tag>}
        </View>
        {unset && (
          <Words size="small" weight="regular" tone="muted">
            {t("common.notSet")}
          </Words>
        )}
        <Words
          size={large ? "figure" : "heading"}
          weight={unset ? "regular" : "bold"}
          tone={unset ? "muted" : "ink"}
        >
          {unset ? `(${shown})` : (shown ?? UNKNOWN)}
        </Words>
      </View>
      <View style={styles.controls}>
        <RoundButton
          icon="minus"
          label={t("common.decrease", { label })}
          {...(large && LARGE_BUTTON)}
          {...minus}
        />
        <SliderTrack
          key={track}
          accessibilityLabel={label}
          accessibilityHint={tag}
          {...{ min, max, valueText, disabled }}
          value={shown ?? min}
          onSwipe={cutDragShort}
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
        />
        <RoundButton
          icon="plus"
          label={t("common.increase", { label })}
          {...(large && LARGE_BUTTON)}
          {...plus}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: 10 },
  large: { paddingBottom: 10, paddingHorizontal: 4, gap: 4 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
  },
  titles: { flex: 1, gap: 3 },
  controls: { flexDirection: "row", alignItems: "center", gap: 6 },
  dimmed: { opacity: DIMMED },
});
