import { View } from "react-native";

import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";

function Stop({ stop, isPickup = false }) {
  const { title, caption, isPlaceholder, onPress } = stop;
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} className="flex-row gap-2.5">
      <View className="w-[18px] items-center pt-[7px]">
        <View
          className={`h-2.5 w-2.5 ${isPickup ? "rounded-full bg-cyan" : "rounded-[3px] bg-violet"}`}
        />
        {isPickup && <View className="-mb-1 mt-1 w-0.5 grow bg-track" />}
      </View>
      <View className={`flex-1 ${isPickup ? "pb-2" : ""}`}>
        <Text variant="label" tone={isPlaceholder ? "cyan" : "primary"} numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" tone="tertiary">
            {caption}
          </Text>
        ) : null}
      </View>
      {onPress ? (
        <View className="pt-2.5">
          <Icon name="search" color="tertiary" />
        </View>
      ) : null}
    </Container>
  );
}

/** The two ends of a trip. Each is `{title, caption, isPlaceholder, onPress}`. */
export function RouteStops({ pickup, drop }) {
  return (
    <View>
      <Stop stop={pickup} isPickup />
      <Stop stop={drop} />
    </View>
  );
}
