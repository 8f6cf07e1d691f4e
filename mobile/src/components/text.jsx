import { Text as NativeText } from "react-native";

export const MAX_FONT_SCALE = 1.6;

const VARIANT_CLASSES = {
  display: "text-display font-bold",
  title: "text-title font-bold",
  heading: "text-heading font-bold",
  subheading: "text-subheading font-semibold",
  label: "text-body font-semibold",
  body: "text-body font-regular",
  captionLabel: "text-caption font-semibold",
  caption: "text-caption font-regular",
  smallLabel: "text-small font-semibold",
  small: "text-small font-regular"
};

const TONE_CLASSES = {
  primary: "text-primary",
  secondary: "text-secondary",
  tertiary: "text-tertiary",
  background: "text-background",
  cyan: "text-cyan",
  lavender: "text-lavender",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger"
};

export function Text({
  variant = "body",
  tone = "primary",
  isCentered = false,
  className = "",
  ...textProps
}) {
  // React Native swaps left and right in a right-to-left layout, so `text-left` means "start".
  const alignClass = isCentered ? "text-center" : "text-left";
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${alignClass} ${className}`}
      {...textProps}
    />
  );
}
