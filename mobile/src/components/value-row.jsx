import { View } from "react-native";

import { Text } from "@/components/text";

export function ValueRow({ label, value, isEmphasized = false }) {
  return (
    <View accessible className="flex-row items-center gap-3">
      <Text
        variant={isEmphasized ? "label" : "body"}
        tone={isEmphasized ? "primary" : "secondary"}
        className="flex-1"
      >
        {label}
      </Text>
      <Text variant={isEmphasized ? "subheading" : "body"}>{value}</Text>
    </View>
  );
}
