import { View } from "react-native";

import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";

/** The whole row is the switch, and its thumb follows the app's direction, not the device's. */
export function SwitchRow({ label, value, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3"
    >
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      <View
        className={`w-[52px] rounded-full p-[3px] ${value ? "items-end bg-success" : "items-start bg-track"}`}
      >
        <View className="h-[26px] w-[26px] rounded-full bg-primary" />
      </View>
    </Touchable>
  );
}
