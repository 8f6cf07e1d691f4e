import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { deleteAccount } from "@/api/account";
import { ConfirmationSheet } from "@/components/confirmation-sheet";
import { useUnfinishedJobs } from "@/state/job-cache";
import { useOutboxStore } from "@/state/outbox-store";
import { useProfile } from "@/state/session-store";
import { signOutUser } from "@/sync/sign-out";

function BlockedByJobSheet({ jobId, body, onClose }) {
  const { t } = useTranslation();
  const { role } = useProfile();

  function openJob() {
    onClose();
    router.navigate(role === "driver" ? "/driver/job" : `/tracking/${jobId}`);
  }

  return (
    <ConfirmationSheet
      title={t("profile.blockedTitle")}
      body={body}
      confirm={{
        variant: "primary",
        requiresNetwork: false,
        label: t("profile.openJob"),
        onPress: openJob
      }}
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
  const signOut = useMutation({ mutationFn: signOutUser });

  if (role === "driver" && unfinishedJob) {
    return (
      <BlockedByJobSheet
        jobId={unfinishedJob.id}
        body={t("profile.signOutBlocked")}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmationSheet
      title={t("profile.signOutTitle")}
      body={hasUnsentMessages ? t("profile.signOutUnsent") : t("profile.signOutBody")}
      confirm={{ label: t("profile.signOut"), isBusy: signOut.isPending, onPress: signOut.mutate }}
      error={signOut.error}
      onClose={onClose}
    />
  );
}

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const [unfinishedJob] = useUnfinishedJobs();
  const deletion = useMutation({ mutationFn: deleteAccount });

  if (unfinishedJob) {
    return (
      <BlockedByJobSheet jobId={unfinishedJob.id} body={t("errors.active_job")} onClose={onClose} />
    );
  }
  return (
    <ConfirmationSheet
      title={t("profile.deleteTitle")}
      body={t("profile.deleteBody")}
      confirm={{
        label: t("profile.deleteConfirm"),
        isBusy: deletion.isPending,
        onPress: deletion.mutate
      }}
      error={deletion.error}
      onClose={onClose}
    />
  );
}
