import { Image, View } from "react-native";

import { Icon } from "@/components/icon";
import { Text } from "@/components/text";

/** Shows `photoUrl`, else the initial of `name`, which is null for a deleted account. */
export function Avatar({ name, photoUrl }) {
  if (photoUrl) {
    return (
      <Image
        testID="vehicle-photo"
        source={{ uri: photoUrl }}
        className="h-12 w-12 rounded-control bg-raised"
      />
    );
  }
  return (
    <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-blue/30">
      {name ? (
        <Text variant="subheading" maxFontSizeMultiplier={1}>
          {[...name][0].toUpperCase()}
        </Text>
      ) : (
        <Icon name="user" />
      )}
    </View>
  );
}
