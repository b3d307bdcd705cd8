export const TEXT_SIZES = {
  tiny: 12,
  small: 14,
  body: 16,
  lead: 18,
  heading: 20,
  title: 24,
  figure: 32,
};

export const FONTS = {
  regular: "Urbanist_400Regular",
  medium: "Urbanist_500Medium",
  strong: "Urbanist_600SemiBold",
  bold: "Urbanist_700Bold",
};

export const TARGET = 48;
/** For a tablet that is worked standing up. */
export const LARGE_TARGET = 72;
export const GUTTER = 12;
export const GAP = 8;
export const CARD_RADIUS = 25;
export const HEADER_HEIGHT = 60;
export const DIMMED = 0.45;

/** From this window width the list stands beside the other screens. */
export const TWO_PANE_WIDTH = 768;
/** Forms, lists and sheets grow no wider. */
export const READING_WIDTH = 640;
