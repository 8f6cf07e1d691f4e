import { View } from "react-native";

import { Mirrored } from "@/components/mirrored";
import { DIRECTIONAL_ICONS, ICONS } from "@/design/icons";
import { colors } from "@/design/tokens";

/** `color` is a key of the colour tokens. */
export function Icon({ name, size = 20, color = "primary", isFilled = false }) {
  const Glyph = ICONS[name];
  const Container = DIRECTIONAL_ICONS.includes(name) ? Mirrored : View;
  return (
    <Container>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : "none"} />
    </Container>
  );
}
