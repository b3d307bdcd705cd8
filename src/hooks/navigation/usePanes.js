import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TWO_PANE_WIDTH } from "@/constants/metrics";

/** How the window is shared between the list and the screen beside it. */
export default function usePanes() {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const twoPanes = width >= TWO_PANE_WIDTH;
  const sideWidth = twoPanes ? Math.min(374, Math.round(width * 0.42)) : 0;
  return {
    twoPanes,
    sideWidth,
    detailWidth: width - left - right - sideWidth,
    fontScale,
  };
}
