/** The two looks. LOOK.md says where each colour may stand. */
export const PALETTES = {
  dark: {
    isDark: true,
    gradient: ["#08235C", "#0C5597"],
    card: "rgba(3, 16, 48, 0.46)",
    glass: "rgba(255, 255, 255, 0.1)",
    line: "rgba(255, 255, 255, 0.14)",
    track: "rgba(255, 255, 255, 0.3)",
    sheet: "#0A2A63",
    scrim: "rgba(2, 8, 26, 0.66)",
    ink: "#FFFFFF",
    muted: "#D6E5F7",
    placeholder: "#AFC5E2",
    accent: "#8FD3FF",
    onAccent: "#06224D",
    good: "#5BE39B",
    busy: "#FFC85C",
    bad: "#FFA39B",
  },
  light: {
    isDark: false,
    gradient: ["#F4F9FF", "#CFE5FA"],
    card: "rgba(255, 255, 255, 0.82)",
    glass: "rgba(11, 60, 130, 0.07)",
    line: "rgba(11, 60, 130, 0.14)",
    track: "rgba(11, 60, 130, 0.24)",
    sheet: "#F4F9FF",
    scrim: "rgba(10, 33, 71, 0.45)",
    ink: "#0A2147",
    muted: "#425A7B",
    placeholder: "#526887",
    accent: "#0B5CAD",
    onAccent: "#FFFFFF",
    good: "#0B7A43",
    busy: "#8A5A00",
    bad: "#B3261E",
  },
};

/** QR codes and printed cards are dark on white in both looks, or cameras miss them. */
export const PAPER = { ground: "#FFFFFF", ink: "#000000", rule: "#8A94A6" };
