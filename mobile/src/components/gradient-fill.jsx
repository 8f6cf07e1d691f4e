import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { gradients } from "@/design/tokens";

/** Fills its parent with the gradient token `name`. */
export function GradientFill({ name, isHorizontal = false }) {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0, y: 0 }}
      end={isHorizontal ? { x: 1, y: 0 } : { x: 0, y: 1 }}
      style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}
    />
  );
}
