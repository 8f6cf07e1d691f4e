import { View } from "react-native";

import { Card } from "@/components/card";
import { Text } from "@/components/text";
import { formatPrice, joinParts } from "@/i18n/format";
import { formatDay, formatWeekday } from "@/i18n/format-time";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 130;

/** One bar for each of `days`, whose last is today. */
export function EarningsChart({ days }) {
  const maxAmount = Math.max(1, ...days.map((day) => day.amount));
  return (
    <Card padding="dense" className="min-h-52 flex-row items-end">
      {days.map(({ start, amount }, index) => {
        const isToday = index === days.length - 1;
        return (
          <View
            key={index}
            accessible
            aria-label={joinParts([formatDay(start), formatPrice(amount)])}
            className="flex-1 items-center gap-1"
          >
            <Text variant="smallLabel" tone="secondary" maxFontSizeMultiplier={1.2}>
              {amount > 0 ? amount : ""}
            </Text>
            <View
              className={`w-6 rounded-md ${isToday ? "bg-cyan" : "bg-blue/60"}`}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (amount / maxAmount) * MAX_BAR_HEIGHT) }}
            />
            <Text
              variant="small"
              tone={isToday ? "primary" : "tertiary"}
              maxFontSizeMultiplier={1.2}
            >
              {formatWeekday(start)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
