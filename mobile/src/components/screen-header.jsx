import { View } from "react-native";

import { BackButton } from "@/components/back-button";
import { Text } from "@/components/text";

/** `leading` replaces the back button. `children` are actions at the end of the row. */
export function ScreenHeader({ leading = <BackButton />, title, subtitle, children }) {
  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-3">
      {leading}
      <View pointerEvents="none" className="flex-1">
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone="tertiary" numberOfLines={1} className="-mt-1">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center gap-2">{children}</View>
    </View>
  );
}
