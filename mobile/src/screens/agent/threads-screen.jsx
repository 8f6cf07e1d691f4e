import { MINUTE_MS } from "@shayyal/backend/domain/limits";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/avatar";
import { Card } from "@/components/card";
import { CardList } from "@/components/card-list";
import { Heading } from "@/components/heading";
import { IconText } from "@/components/icon-text";
import { PendingState } from "@/components/pending-state";
import { PushBanner } from "@/components/push-banner";
import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";
import { Tag } from "@/components/tag";
import { Text } from "@/components/text";
import { formatDuration } from "@/i18n/format-time";
import { useOpenThreads } from "@/realtime/agent-queries";
import { useLinkedJobSummary } from "@/screens/chat/linked-job-banner";
import { useClockValue } from "@/state/server-clock";

function WaitingTag({ waitingSince }) {
  const { t } = useTranslation();
  const waitingMinutes = useClockValue((nowMs) =>
    Math.max(1, Math.floor((nowMs - waitingSince) / MINUTE_MS))
  );
  return (
    <Tag tone="warning" label={t("agent.waiting", { duration: formatDuration(waitingMinutes) })} />
  );
}

function ThreadCard({ thread }) {
  const { t } = useTranslation();
  const jobSummary = useLinkedJobSummary(thread.jobId);
  return (
    <Card
      testID={thread.id}
      onPress={() => router.navigate(`/threads/${thread.id}`)}
      className="gap-2.5"
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={thread.userName} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {thread.userName}
          </Text>
          <Text variant="caption" tone="tertiary">
            {t(`role.${thread.userRole}`)}
          </Text>
        </View>
        <View className="max-w-[45%]">
          {thread.waitingSince ? (
            <WaitingTag waitingSince={thread.waitingSince} />
          ) : (
            <Tag tone="success" label={t("agent.answered")} />
          )}
        </View>
      </View>
      <Text numberOfLines={2}>{thread.lastMessageBody}</Text>
      {jobSummary ? (
        <IconText icon="truck" color="cyan" variant="caption" text={jobSummary} />
      ) : null}
    </Card>
  );
}

const renderThread = ({ item }) => <ThreadCard thread={item} />;

export function ThreadsScreen() {
  const { t } = useTranslation();
  const { data: threads, error, retry, loadMore } = useOpenThreads();
  const emptyState = (
    <StateMessage
      icon="inbox"
      tone="success"
      title={t("agent.noThreadsTitle")}
      body={t("agent.noThreadsBody")}
    />
  );
  return (
    <Screen hasTabBar isScrollable={false} header={<Heading>{t("agent.threadsTitle")}</Heading>}>
      <PushBanner />
      <CardList
        data={threads}
        renderItem={renderThread}
        onEndReached={loadMore}
        ListEmptyComponent={threads ? emptyState : <PendingState error={error} onRetry={retry} />}
      />
    </Screen>
  );
}
