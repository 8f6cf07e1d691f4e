import { View } from "react-native";

import { Text } from "@/components/text";
import { TINT_CLASSES } from "@/components/tint-classes";

export function Tag({ label, tone }) {
  return (
    <View className={`shrink rounded-full px-2.5 py-1 ${TINT_CLASSES[tone]}`}>
      <Text variant="smallLabel" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
