import { hasArabicLetters } from "@shayyal/backend/domain/search-text";
import { getMessageText } from "@shayyal/backend/domain/threads";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { Text } from "@/components/text";
import { formatDay, formatTime } from "@/i18n/format-time";
import { useLanguage } from "@/i18n/use-language";
import { removeQueuedMessage } from "@/state/outbox-store";

const FIRST_LETTER = /[A-Za-z\u0621-\u064A]/;
const TAIL_RADIUS = 6;
const TICKS = {
  waiting: { name: "clock", color: "secondary" },
  sent: { name: "check", color: "secondary" },
  delivered: { name: "check-check", color: "cyan" },
  failed: { name: "circle-alert", color: "danger" }
};

function getTextDirection(text) {
  return hasArabicLetters(text.match(FIRST_LETTER)?.[0] ?? "") ? "rtl" : "ltr";
}

function getDeliveryStatus({ status = "waiting", sentAt, deliveredAt }) {
  if (!sentAt) return status;
  return deliveredAt ? "delivered" : "sent";
}

function getBubbleClass(isOwn, status) {
  if (!isOwn) return "bg-raised";
  return status === "failed" ? "bg-danger/20" : "bg-indigo";
}

/** `message` is a stored message, or an unacknowledged one, which has no `sentAt`. */
export const MessageBubble = memo(function MessageBubble({ message, isOwn, startsDay }) {
  const { t } = useTranslation();
  const text = getMessageText(message, useLanguage().language);
  const direction = getTextDirection(text);
  const status = getDeliveryStatus(message);
  const statusLabel = t(`chat.status.${status}`);

  return (
    <View testID="message">
      {startsDay ? (
        <Text variant="smallLabel" tone="tertiary" isCentered className="pb-2 pt-1">
          {formatDay(message.sentAt)}
        </Text>
      ) : null}
      <View className={`flex-row items-center gap-2 ${isOwn ? "justify-end" : ""}`}>
        {status === "failed" && (
          <IconButton
            icon="trash"
            label={t("chat.removeFailed")}
            onPress={() => removeQueuedMessage(message.id)}
          />
        )}
        <View
          className={`max-w-[80%] rounded-[18px] px-3.5 py-2 ${getBubbleClass(isOwn, status)}`}
          style={
            isOwn
              ? { borderBottomEndRadius: TAIL_RADIUS }
              : { borderBottomStartRadius: TAIL_RADIUS }
          }
        >
          <View dir={direction} style={{ direction }}>
            <Text selectable>{text}</Text>
          </View>
          <View className="flex-row items-center justify-end gap-1">
            <Text variant="small" tone="secondary">
              {message.sentAt ? formatTime(message.sentAt) : statusLabel}
            </Text>
            {isOwn ? (
              <View accessible role="img" aria-label={statusLabel}>
                <Icon size={14} {...TICKS[status]} />
              </View>
            ) : null}
          </View>
        </View>
      </View>
    </View>
  );
});
