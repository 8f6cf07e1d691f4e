import { View } from "react-native";

import { Icon } from "@/components/icon";
import { Text } from "@/components/text";

export function IconText({ icon, color = "tertiary", variant = "body", text }) {
  return (
    <View className="flex-row gap-2.5">
      <View className="pt-0.5">
        <Icon name={icon} color={color} size={18} />
      </View>
      <Text variant={variant} tone="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
