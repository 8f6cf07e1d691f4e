import { isActiveStatus } from "@shayyal/backend/domain/job-status";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "@/components/screen-header";
import { StateMessage } from "@/components/state-message";
import { joinParts } from "@/i18n/format";
import { Chat } from "@/screens/chat/chat";
import { SupportButton } from "@/screens/chat/support-button";
import { CallButton } from "@/screens/job/call-button";
import { getCounterpart } from "@/screens/job/job-parties";
import { JobRoute } from "@/screens/job/job-route";
import { useProfile } from "@/state/session-store";

const QUICK_REPLY_KEYS_BY_ROLE = {
  customer: ["im_here", "where_are_you", "call_me"],
  driver: ["on_my_way", "im_here", "where_are_you"]
};
const IN_PROGRESS_QUICK_REPLY_KEYS = ["where_are_you", "call_me", "thank_you"];

function JobChat({ job }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const counterpart = getCounterpart(job, role);
  const isOpen = isActiveStatus(job.status);

  return (
    <Chat
      threadId={job.id}
      header={
        <ScreenHeader
          title={counterpart?.name ?? t("job.chat")}
          subtitle={joinParts([t(`service.${job.service}`), t(`status.${job.status}`)])}
        >
          <CallButton phone={counterpart?.phone} />
          <SupportButton jobId={job.id} />
        </ScreenHeader>
      }
      notice={t("chat.retention")}
      emptyState={
        <StateMessage
          icon="message-circle"
          service={job.service}
          title={isOpen ? t("chat.emptyTitle") : t("chat.clearedTitle")}
          body={isOpen ? t("chat.emptyBody") : t("chat.retention")}
        />
      }
      quickReplyKeys={
        job.status === "in_progress" ? IN_PROGRESS_QUICK_REPLY_KEYS : QUICK_REPLY_KEYS_BY_ROLE[role]
      }
      readOnlyReason={isOpen ? null : t("chat.readOnly")}
    />
  );
}

export function JobChatScreen() {
  return <JobRoute component={JobChat} />;
}
