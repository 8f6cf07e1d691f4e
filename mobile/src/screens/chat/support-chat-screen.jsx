import { getSupportThreadId } from "@shayyal/backend/domain/threads";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { callFunction } from "@/api/requests";
import { ScreenHeader } from "@/components/screen-header";
import { StateMessage } from "@/components/state-message";
import { Chat } from "@/screens/chat/chat";
import { LinkedJobBanner } from "@/screens/chat/linked-job-banner";
import { useProfile } from "@/state/session-store";

export function SupportChatScreen() {
  const { t } = useTranslation();
  const { jobId = null } = useLocalSearchParams();
  const threadId = getSupportThreadId(useProfile().id);

  // Links the job. The chat does not wait for it, so that messages can be queued offline.
  useQuery({
    queryKey: ["supportThread", jobId],
    queryFn: () => callFunction("openSupportThread", { jobId }),
    staleTime: Infinity,
    gcTime: 0,
    retry: 3
  });

  return (
    <Chat
      threadId={threadId}
      header={
        <>
          <ScreenHeader title={t("support.title")} subtitle={t("support.hours")} />
          <LinkedJobBanner jobId={jobId} />
        </>
      }
      notice={t("support.retention")}
      emptyState={
        <StateMessage
          icon="headset"
          title={t("support.emptyTitle")}
          body={t("support.emptyBody")}
        />
      }
    />
  );
}
