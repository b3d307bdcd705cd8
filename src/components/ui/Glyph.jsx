import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo } from "react";

import usePalette from "@/src/hooks/theme/usePalette";

export default memo(function Glyph({ name, size = 22, tone = "ink" }) {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[tone]}
    />
  );
});
