import { View } from "react-native";

import { GradientFill } from "@/components/gradient-fill";
import { Touchable } from "@/components/touchable";

const PADDING_CLASSES = { regular: "p-4", dense: "p-3", rows: "px-4 py-1", none: "" };

/** A translucent surface. With `onPress`, the whole card is one button. */
export function Card({
  padding = "regular",
  isHighlighted = false,
  className = "",
  children,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  const borderClass = isHighlighted ? "border-cyan/50" : "border-border";
  return (
    <Container
      className={`overflow-hidden rounded-card border ${borderClass} ${PADDING_CLASSES[padding]} ${className}`}
      {...containerProps}
    >
      <GradientFill name="card" />
      {children}
    </Container>
  );
}
