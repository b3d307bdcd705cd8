import { memo } from "react";
import { StyleSheet, Text } from "react-native";

import { FONTS, TEXT_SIZES } from "@/constants/metrics";
import useTones from "@/src/hooks/theme/useTones";

/** All text. `tone` is a key of the palette. */
export default memo(function Words({
  size = "body",
  weight = "medium",
  tone = "ink",
  centred,
  style,
  ...rest
}) {
  const look = [useTones()[tone], weights[weight], sizes[size]];
  return (
    <Text
      style={[styles.text, look, centred && styles.centred, style]}
      {...rest}
    />
  );
});

const stylesFor = (property, values) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(values).map(([key, value]) => [
        key,
        { [property]: value },
      ]),
    ),
  );

const weights = stylesFor("fontFamily", FONTS);
const sizes = stylesFor("fontSize", TEXT_SIZES);
const styles = StyleSheet.create({
  // Lets a long word break where it stands in a row.
  text: { minWidth: 0 },
  centred: { textAlign: "center" },
});
