import { StyleSheet, View } from "react-native";
import { create } from "zustand";

import { TARGET } from "@/constants/metrics";

const AFTER_TAP = { size: TARGET, ms: 300 };
// A sheet slides in, so its shield allows for a slower and less exact second tap.
const UNDER_SHEET = { size: 3 * TARGET, ms: 500 };

const useShield = create(() => ({ area: null }));
let lastTap = null;
let timer = null;

function raiseShield({ size, ms }) {
  if (!lastTap) return;
  const [left, top] = lastTap.map((centre) => centre - size / 2);
  useShield.setState({ area: { left, top, width: size, height: size } });
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ area: null }), ms);
}

/** Remembers where a finger was. A press by keyboard or TalkBack has no place. */
export function noteTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  lastTap = pageX ? [pageX, pageY] : null;
}

/** Covers the place of the last tap for as long as a double tap takes. */
export const shieldTap = () => raiseShield(AFTER_TAP);

/** Covers it afresh as a sheet appears, however long after the tap that is. */
export const shieldSheet = () => raiseShield(UNDER_SHEET);

/**
 * Takes the second half of a double tap, which would land on whatever the first half
 * brought up: Power Off, say, in the place of a row. It goes last in each window.
 */
export default function TapShield() {
  const { area } = useShield();
  return area && <View collapsable={false} style={[styles.shield, area]} />;
}

const styles = StyleSheet.create({ shield: { position: "absolute" } });
