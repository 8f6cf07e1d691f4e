import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/text";

const MAX_SHOWN_COUNT = 9;

/** The number of unread messages. Renders nothing for 0. */
export function CountBadge({ count = 0, className = "" }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View
      aria-label={t("chat.unread", { unreadCount: count })}
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1 ${className}`}
    >
      <Text variant="smallLabel" tone="background">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
