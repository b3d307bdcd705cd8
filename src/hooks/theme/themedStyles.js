import { StyleSheet } from "react-native";

import { PALETTES } from "@/constants/palettes";
import usePalette from "@/src/hooks/theme/usePalette";

/** Makes a hook that gives a component its StyleSheet in the present palette. */
export default function themedStyles(describe) {
  const sheets = new Map(
    Object.values(PALETTES).map((palette) => [
      palette,
      StyleSheet.create(describe(palette)),
    ]),
  );
  return function useStyles() {
    return sheets.get(usePalette());
  };
}
