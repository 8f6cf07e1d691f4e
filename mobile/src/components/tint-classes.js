/** The translucent background that goes behind text or an icon of each tone. */
export const TINT_CLASSES = {
  secondary: "bg-fill",
  cyan: "bg-cyan/10",
  lavender: "bg-violet/20",
  success: "bg-success/10",
  warning: "bg-warning/10",
  danger: "bg-danger/10"
};
