import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/avatar";
import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { formatRating, joinParts } from "@/i18n/format";

/** A name with its rating and `detail`. `children` go at the end of the row. */
export function PersonSummary({ person, photoUrl, detail, children }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={person.name} photoUrl={photoUrl} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {person.name ?? t("common.deletedUser")}
        </Text>
        <View className="flex-row gap-1">
          <View className="pt-[3px]">
            <Icon name="star" size={14} color="warning" isFilled />
          </View>
          <Text variant="caption" tone="secondary" className="shrink">
            {joinParts([formatRating(person), detail])}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
