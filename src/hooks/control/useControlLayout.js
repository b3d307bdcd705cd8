import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER, HEADER_HEIGHT, TEXT_SIZES } from "@/constants/metrics";
import usePanes from "@/src/hooks/navigation/usePanes";

// The least room that each layout needs, with text at its normal size.
const CAPTIONS = { width: 0, height: 700 };
const TWO_COLUMNS = { width: 640, height: 480 };
const INPUTS_IN_PAIRS = { width: 640, height: 640 };
const LARGE_IN_TWO_COLUMNS = { width: 790, height: 690 };
const LARGE_IN_ONE_COLUMN = { width: 440, height: 940 };

const LARGE_TEXT = TEXT_SIZES.heading / TEXT_SIZES.body;

const spacingIn = (width) =>
  width >= 400 ? "wide" : width >= 330 ? "usual" : "tight";

/**
 * How Control fills its pane: in one column or two, and with `large` targets or usual ones.
 * A short pane has no `captions`, which keeps the volume in sight under three rows of inputs.
 * `spacing` is "tight", "usual" or "wide": how much room a row of three buttons has for icons.
 */
export default function useControlLayout() {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { detailWidth } = usePanes();
  const paneHeight = windowHeight - top - bottom;
  const fits = ({ width, height }) =>
    detailWidth >= width * fontScale && paneHeight >= height * fontScale;

  const upright = detailWidth < 0.8 * paneHeight;
  const twoColumns = fits(TWO_COLUMNS) && !upright;
  const large = fits(twoColumns ? LARGE_IN_TWO_COLUMNS : LARGE_IN_ONE_COLUMN);
  const columnWidth = (detailWidth - GUTTER) / (twoColumns ? 2 : 1) - GUTTER;
  const textScale = fontScale * (large ? LARGE_TEXT : 1);
  return {
    twoColumns,
    large,
    captions: fits(CAPTIONS),
    columnWidth,
    columnHeight: paneHeight - HEADER_HEIGHT - 2 * GAP - GUTTER,
    inputColumns: twoColumns && fits(INPUTS_IN_PAIRS) ? 2 : 4,
    spacing: spacingIn(columnWidth / textScale),
  };
}
