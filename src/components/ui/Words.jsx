import { memo } from "react";
import { Text } from "react-native";

import { FONTS, TEXT_SIZES } from "@/constants/metrics";
import usePalette from "@/src/hooks/theme/usePalette";

/** All text. `tone` is a key of the palette. */
export default memo(function Words({
  size = "body",
  weight = "medium",
  tone = "ink",
  centred,
  style,
  ...rest
}) {
  const look = {
    color: usePalette()[tone],
    fontFamily: FONTS[weight],
    fontSize: TEXT_SIZES[size],
    textAlign: centred ? "center" : undefined,
    // Lets a long word break where it stands in a row.
    minWidth: 0,
  };
  return <Text style={[look, style]} {...rest} />;
});
