import { View } from "react-native";

import { Icon } from "@/components/icon";
import { TINT_CLASSES } from "@/components/tint-classes";

export function IconDisc({ icon, tone = "cyan", size = 40 }) {
  return (
    <View
      className={`items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}
