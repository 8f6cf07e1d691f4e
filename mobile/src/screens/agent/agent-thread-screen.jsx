import { documentIdSchema } from "@shayyal/backend/domain/field-schemas";
import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { callFunction } from "@/api/requests";
import { ConfirmationSheet } from "@/components/confirmation-sheet";
import { IconButton } from "@/components/icon-button";
import { navigateBack } from "@/components/navigation";
import { PendingScreen } from "@/components/pending-screen";
import { ScreenHeader } from "@/components/screen-header";
import { joinParts } from "@/i18n/format";
import { useLiveDocument } from "@/realtime/use-listener";
import { Chat } from "@/screens/chat/chat";
import { LinkedJobBanner } from "@/screens/chat/linked-job-banner";
import { CallButton } from "@/screens/job/call-button";
import { NotFoundScreen } from "@/screens/root/not-found-screen";
import { useProfile } from "@/state/session-store";
import { watchThread } from "@/sync/inbox-sync";

function CloseThreadButton({ threadId }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeMutation = useMutation({
    mutationFn: () => callFunction("closeSupportThread", { threadId }),
    onSuccess: navigateBack
  });
  return (
    <>
      <IconButton
        icon="check"
        color="success"
        label={t("agent.closeThread")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t("agent.closeThreadTitle")}
          body={t("agent.closeThreadBody")}
          confirm={{
            variant: "primary",
            label: t("agent.closeThread"),
            isBusy: closeMutation.isPending,
            onPress: closeMutation.mutate
          }}
          error={closeMutation.error}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function AgentThread({ thread }) {
  const { t } = useTranslation();
  const agentId = useProfile().id;
  const { data: user } = useLiveDocument("users", thread.userId);
  const isOpen = thread.status === "open";
  useEffect(() => watchThread(thread.id, agentId), [thread.id, agentId]);

  const header = (
    <>
      <ScreenHeader
        title={thread.userName}
        subtitle={joinParts([t(`role.${thread.userRole}`), !isOpen && t("agent.closed")])}
      >
        <CallButton phone={user?.phone} />
        {isOpen && <CloseThreadButton threadId={thread.id} />}
      </ScreenHeader>
      <LinkedJobBanner
        jobId={thread.jobId}
        action={{
          label: t("agent.openJob"),
          onPress: () => router.navigate(`/dispatch/${thread.jobId}`)
        }}
      />
    </>
  );
  return <Chat threadId={thread.id} header={header} />;
}

export function AgentThreadScreen() {
  const { data: threadId } = documentIdSchema.safeParse(useLocalSearchParams().threadId);
  const { data: thread, error, retry } = useLiveDocument("supportThreads", threadId);
  if (thread) return <AgentThread thread={thread} />;
  if (!threadId || thread === null) return <NotFoundScreen />;
  return <PendingScreen error={error} onRetry={retry} />;
}
