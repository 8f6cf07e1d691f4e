import { View } from "react-native";

import { Icon } from "@/components/icon";
import { IconDisc } from "@/components/icon-disc";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";

const CHEVRON = <Icon name="chevron-right" color="tertiary" size={18} />;

/** A tappable row. `trailing` replaces the chevron. */
export function ListRow({ icon, tone, title, subtitle, trailing = CHEVRON, onPress }) {
  return (
    <Touchable onPress={() => onPress()} className="shrink grow flex-row items-center gap-3 py-2.5">
      <IconDisc icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="tertiary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}
