import { View } from "react-native";

import { Text } from "@/components/text";
import { i18n } from "@/i18n";

const MAX_SHOWN_COUNT = 9;

/** Returns what a screen reader says after the label of a button that shows `count`. */
export function formatUnreadHint(count) {
  return count > 0 ? i18n.t("chat.unread", { unreadCount: count }) : undefined;
}

/** The number of unread messages. Renders nothing for 0. */
export function CountBadge({ count = 0, className = "" }) {
  if (count === 0) return null;
  return (
    <View
      aria-label={formatUnreadHint(count)}
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1 ${className}`}
    >
      <Text variant="smallLabel" tone="background">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
