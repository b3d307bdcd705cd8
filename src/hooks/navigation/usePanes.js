import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TWO_PANE_WIDTH } from "@/constants/metrics";
import { useSavedStore } from "@/src/store/savedStore";

/**
 * How the window is shared between the list and the screen beside it. With `listHidden`
 * there is room for both, and the user has chosen one at a time.
 */
export default function usePanes() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const hasRoom = width >= TWO_PANE_WIDTH;
  const listHidden = useSavedStore(({ prefs }) => hasRoom && prefs.listHidden);
  const twoPanes = hasRoom && !listHidden;
  const sideWidth = twoPanes ? Math.min(374, Math.round(width * 0.42)) : 0;
  return {
    twoPanes,
    listHidden,
    sideWidth,
    detailWidth: width - left - right - sideWidth,
  };
}
