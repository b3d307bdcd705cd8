import { StyleSheet, View } from "react-native";
import { create } from "zustand";

import { TARGET } from "@/constants/metrics";

const DOUBLE_TAP_MS = 300;

const useSpot = create(() => ({ spot: null }));
let timer = null;

/** Covers the place of a tap for a moment. A press by keyboard or TalkBack has no place. */
export function shieldTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (!pageX) return;
  useSpot.setState({
    spot: { left: pageX - TARGET / 2, top: pageY - TARGET / 2 },
  });
  clearTimeout(timer);
  timer = setTimeout(() => useSpot.setState({ spot: null }), DOUBLE_TAP_MS);
}

/**
 * Takes the second half of a double tap, which would land on whatever the first half
 * brought up: Power Off, say, in the place of a row. It goes last in each window.
 */
export default function TapShield() {
  const { spot } = useSpot();
  return spot && <View collapsable={false} style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({
  shield: { position: "absolute", width: TARGET, height: TARGET },
});
