export const colors = {
  background: "#070B14",
  backgroundEnd: "#101426",
  sheet: "#121B30",
  raised: "#18233C",
  overlay: "rgba(10, 16, 30, 0.92)",
  scrim: "rgba(3, 6, 12, 0.64)",
  fill: "rgba(147, 177, 255, 0.07)",
  border: "rgba(147, 177, 255, 0.18)",
  track: "#2A3757",
  primary: "#F6F8FF",
  secondary: "#C8D1EA",
  tertiary: "#8C99BA",
  cyan: "#00E5FF",
  blue: "#4D75FF",
  indigo: "#2B47B0",
  violet: "#8B5CF6",
  lavender: "#C7B7FF",
  success: "#33E7A8",
  warning: "#FFD166",
  danger: "#FF6B8A"
};

export const mapColors = {
  land: "#0A1424",
  water: "#060D1A",
  minorRoad: "#1B2847",
  majorRoad: "#2A3D6E",
  label: colors.tertiary,
  route: colors.cyan,
  routeGlow: "rgba(0, 229, 255, 0.18)"
};

export const gradients = {
  page: [colors.background, colors.backgroundEnd],
  sheet: [colors.sheet, colors.background],
  card: ["rgba(36, 46, 72, 0.72)", "rgba(18, 26, 44, 0.72)"],
  action: ["#9B73FF", "#5F8BFF", colors.cyan],
  mapHeader: ["rgba(7, 11, 20, 0.94)", "rgba(7, 11, 20, 0.72)", "rgba(7, 11, 20, 0)"]
};

export const shadows = {
  action: "0 10px 26px rgba(60, 103, 255, 0.28)",
  floating: "0 12px 36px rgba(0, 0, 0, 0.45)"
};

export const radii = { control: 12, banner: 16, card: 22, sheet: 28 };

export const sizes = {
  touchTarget: 44,
  input: 54,
  button: 56,
  tabBar: 70,
  gutter: 20,
  compactGutter: 12,
  compactWidth: 360
};

export const fonts = {
  regular: "IBMPlexSansArabic_400Regular",
  semibold: "IBMPlexSansArabic_600SemiBold",
  bold: "IBMPlexSansArabic_700Bold"
};

/** `[fontSize, lineHeight]`. Arabic ascenders and descenders clip below a ratio of about 1.45. */
export const typeScale = {
  display: [34, 50],
  title: [26, 38],
  heading: [20, 30],
  subheading: [17, 26],
  body: [15, 23],
  caption: [13, 20],
  small: [12, 18]
};

export const motion = { pressMs: 80, enterMs: 220 };
