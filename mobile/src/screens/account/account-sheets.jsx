import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { deleteAccount } from "@/api/account";
import { ConfirmationSheet } from "@/components/confirmation-sheet";
import { useUnfinishedJobs } from "@/state/job-cache";
import { useOutboxStore } from "@/state/outbox-store";
import { useProfile } from "@/state/session-store";
import { signOutUser } from "@/sync/sign-out";

/** Confirms `action` or, while there is a `blockingJob`, explains and links to that job. */
function AccountActionSheet({
  action,
  title,
  body,
  confirmLabel,
  blockingJob,
  blockedBody,
  onClose
}) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const { mutate, isPending, error } = useMutation({ mutationFn: action });

  function openJob() {
    onClose();
    router.navigate(role === "driver" ? "/driver/job" : `/tracking/${blockingJob.id}`);
  }

  if (blockingJob) {
    const confirm = {
      variant: "primary",
      requiresNetwork: false,
      label: t("profile.openJob"),
      onPress: openJob
    };
    return (
      <ConfirmationSheet
        title={t("profile.blockedTitle")}
        body={blockedBody}
        confirm={confirm}
        onClose={onClose}
      />
    );
  }
  const confirm = { label: confirmLabel, isBusy: isPending, onPress: mutate };
  return (
    <ConfirmationSheet
      title={title}
      body={body}
      confirm={confirm}
      error={error}
      onClose={onClose}
    />
  );
}

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const [unfinishedJob] = useUnfinishedJobs();
  const hasUnsentMessages = useOutboxStore((state) =>
    state.messages.some(({ status }) => status === "waiting")
  );
  return (
    <AccountActionSheet
      action={signOutUser}
      title={t("profile.signOutTitle")}
      body={hasUnsentMessages ? t("profile.signOutUnsent") : t("profile.signOutBody")}
      confirmLabel={t("profile.signOut")}
      blockingJob={role === "driver" ? unfinishedJob : undefined}
      blockedBody={t("profile.signOutBlocked")}
      onClose={onClose}
    />
  );
}

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const [unfinishedJob] = useUnfinishedJobs();
  return (
    <AccountActionSheet
      action={deleteAccount}
      title={t("profile.deleteTitle")}
      body={t("profile.deleteBody")}
      confirmLabel={t("profile.deleteConfirm")}
      blockingJob={unfinishedJob}
      blockedBody={t("errors.active_job")}
      onClose={onClose}
    />
  );
}
