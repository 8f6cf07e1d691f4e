import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { Banner } from "@/components/banner";
import { ErrorBanner } from "@/components/error-banner";
import { PendingState } from "@/components/pending-state";
import { Screen } from "@/components/screen";
import { useThreadMessages } from "@/realtime/use-thread-messages";
import { Composer } from "@/screens/chat/composer";
import { MessageList } from "@/screens/chat/message-list";
import { markThreadRead, useChatStore } from "@/state/chat-store";
import { useConnectionStore } from "@/state/connection-store";
import { useOutboxStore } from "@/state/outbox-store";

/** While the thread is on screen, marks it as read and silences its push alerts. */
function useVisibleThread(threadId, latestSentAt = 0) {
  const isFocused = useIsFocused();
  const isVisible = useConnectionStore((state) => state.isInForeground) && isFocused;

  useEffect(() => {
    if (!isVisible) return undefined;
    useChatStore.setState({ openThreadId: threadId });
    return () => useChatStore.setState({ openThreadId: null });
  }, [isVisible, threadId]);

  useEffect(() => {
    if (isVisible) markThreadRead(threadId, latestSentAt);
  }, [isVisible, threadId, latestSentAt]);
}

function Conversation({ threadId, notice, emptyState }) {
  const { t } = useTranslation();
  const {
    messages: storedMessages,
    hasOlder,
    error,
    olderPageError,
    loadOlder,
    retry
  } = useThreadMessages(threadId);
  const queuedMessages = useOutboxStore(
    useShallow((state) => state.messages.filter((message) => message.threadId === threadId))
  );
  useVisibleThread(threadId, storedMessages?.find(({ sentAt }) => sentAt)?.sentAt);

  const unsentMessages = queuedMessages.filter(
    ({ id }) => !storedMessages?.some((stored) => stored.id === id)
  );
  const messages = [...unsentMessages.reverse(), ...(storedMessages ?? [])];

  if (messages.length > 0) {
    return (
      <>
        <ErrorBanner
          error={olderPageError}
          action={{ label: t("common.tryAgain"), onPress: loadOlder }}
        />
        <MessageList
          messages={messages}
          notice={hasOlder ? t("common.loading") : notice}
          onEndReached={olderPageError ? undefined : loadOlder}
        />
      </>
    );
  }
  return (
    <ScrollView contentContainerClassName="grow">
      {storedMessages ? emptyState : <PendingState error={error} onRetry={retry} />}
    </ScrollView>
  );
}

/** The page of a job chat or a support thread. `readOnlyReason` replaces the composer. */
export function Chat({ threadId, header, notice, emptyState, quickReplyKeys, readOnlyReason }) {
  const { t } = useTranslation();
  const footer = readOnlyReason ? (
    <Banner tone="secondary" icon="lock" message={readOnlyReason} />
  ) : (
    <Composer threadId={threadId} quickReplyKeys={quickReplyKeys} />
  );
  return (
    <Screen header={header} footer={footer} offlineMessage={t("chat.offline")} isScrollable={false}>
      <Conversation key={threadId} threadId={threadId} notice={notice} emptyState={emptyState} />
    </Screen>
  );
}
