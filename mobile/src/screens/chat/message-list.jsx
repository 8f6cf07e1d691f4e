import { isSameDay } from "date-fns/isSameDay";
import { FlatList } from "react-native";

import { Text } from "@/components/text";
import { MessageBubble } from "@/screens/chat/message-bubble";
import { isIncomingMessage } from "@/state/chat-store";
import { useProfile } from "@/state/session-store";

const CONTENT_STYLE = { gap: 8, paddingVertical: 4 };
const getMessageId = (message) => message.id;

/** `messages` is newest first. `notice` is shown above the oldest one. */
export function MessageList({ messages, notice, onEndReached }) {
  const userId = useProfile().id;

  function renderMessage({ item: message, index }) {
    const startsDay =
      Boolean(message.sentAt) && !isSameDay(message.sentAt, messages[index + 1]?.sentAt);
    return (
      <MessageBubble
        message={message}
        isOwn={!isIncomingMessage(message, userId)}
        startsDay={startsDay}
      />
    );
  }

  return (
    <FlatList
      inverted
      testID="message-list"
      data={messages}
      keyExtractor={getMessageId}
      renderItem={renderMessage}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.3}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={CONTENT_STYLE}
      ListFooterComponent={
        <Text variant="caption" tone="tertiary" isCentered className="py-2">
          {notice}
        </Text>
      }
    />
  );
}
