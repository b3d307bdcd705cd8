import { StyleSheet, View } from "react-native";
import { create } from "zustand";

import { TARGET } from "@/constants/metrics";

const DOUBLE_TAP_MS = 300;
// It takes a moment to see that the screen has changed, so a second tap is slower and less exact.
const NOTICE_MS = 500;
const SHEET_BUTTONS = { left: 0, right: 0, bottom: 0, height: 3 * TARGET };

const useShield = create(() => ({ areas: [] }));
let lastTap = null;
let timer = null;

function raiseShield(ms, size, ...otherAreas) {
  if (!lastTap) return;
  const [left, top] = lastTap.map((centre) => centre - size / 2);
  const areas = [{ left, top, width: size, height: size }, ...otherAreas];
  useShield.setState({ areas });
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ areas: [] }), ms);
}

/** Remembers where a finger was. A press by keyboard or TalkBack has no place. */
export function noteTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  lastTap = pageX ? [pageX, pageY] : null;
}

/** Covers the place of the last tap for as long as a double tap takes. */
export const shieldTap = () => raiseShield(DOUBLE_TAP_MS, TARGET);

/** Covers it afresh as a screen or a sheet appears, however long after the tap that is. */
export const shieldOpening = () => raiseShield(NOTICE_MS, 3 * TARGET);

/** Also covers where a sheet's buttons were, as it may have closed by itself ahead of a finger. */
export const shieldClosing = () =>
  raiseShield(NOTICE_MS, 3 * TARGET, SHEET_BUTTONS);

/**
 * Takes the second half of a double tap, which would land on whatever the first half
 * brought up: Power Off, say, in the place of a row. It goes last in each window.
 */
export default function TapShield() {
  return useShield().areas.map((area, index) => (
    <View key={index} collapsable={false} style={[styles.shield, area]} />
  ));
}

const styles = StyleSheet.create({ shield: { position: "absolute" } });
