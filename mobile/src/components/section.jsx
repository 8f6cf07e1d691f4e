import { View } from "react-native";

import { Text } from "@/components/text";

export function Section({ title, children }) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="captionLabel" tone="secondary">
        {title}
      </Text>
      {children}
    </View>
  );
}
