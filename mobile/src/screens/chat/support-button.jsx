import { getSupportThreadId } from "@shayyal/backend/domain/threads";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/icon-button";
import { useUnreadCount } from "@/state/chat-store";
import { useProfile } from "@/state/session-store";

export function openSupport(jobId) {
  router.navigate({ pathname: "/support", params: jobId ? { jobId } : {} });
}

export function useUnreadSupportCount() {
  return useUnreadCount(getSupportThreadId(useProfile().id));
}

/** Opens the support chat, with `jobId` linked if given. */
export function SupportButton({ jobId }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="headset"
      label={t("support.title")}
      badgeCount={useUnreadSupportCount()}
      onPress={() => openSupport(jobId)}
    />
  );
}
