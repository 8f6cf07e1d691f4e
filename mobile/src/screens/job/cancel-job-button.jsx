import { noteSchema } from "@shayyal/backend/domain/field-schemas";
import { canCancelJob, isFinishedStatus } from "@shayyal/backend/domain/job-status";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { callFunction } from "@/api/requests";
import { Button } from "@/components/button";
import { ConfirmationSheet } from "@/components/confirmation-sheet";
import { SelectionMark } from "@/components/selection-mark";
import { Text } from "@/components/text";
import { TextField } from "@/components/text-field";
import { Touchable } from "@/components/touchable";
import { formatIssue } from "@/i18n/format-error";
import { CANCEL_REASONS_BY_ROLE } from "@/screens/job/cancel-reasons";
import { useProfile } from "@/state/session-store";

function ReasonList({ reasons, value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("cancel.reasonLabel")}>
      {reasons.map((reason) => (
        <Touchable
          key={reason}
          role="radio"
          aria-checked={reason === value}
          onPress={() => onChange(reason)}
          className="flex-row items-center gap-3"
        >
          <SelectionMark isSelected={reason === value} />
          <Text className="flex-1">{t(`cancel.reason.${reason}`)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

/** Cancels `job` after a confirmation. An open sheet says so if it becomes too late to cancel. */
export function CancelJobButton({ job }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [cancelNote, setCancelNote] = useState("");
  const cancellation = useMutation({
    mutationFn: () => callFunction("cancelJob", { jobId: job.id, cancelNote })
  });
  const canCancel = canCancelJob(job.status, role);
  if (isFinishedStatus(job.status)) return null;

  const isAgent = role === "agent";
  const noteIssue = noteSchema.safeParse(cancelNote).error?.issues[0];
  const isNoteInvalid = isAgent && (cancelNote.trim() === "" || noteIssue !== undefined);

  return (
    <>
      {canCancel && (
        <Button
          variant="dangerLink"
          isSmall
          requiresNetwork
          label={role === "customer" ? t("cancel.request") : t("cancel.job")}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ConfirmationSheet
          title={role === "customer" ? t("cancel.requestTitle") : t("cancel.jobTitle")}
          body={canCancel ? t(`cancel.body.${role}`) : t("errors.cancel_not_allowed")}
          confirm={{
            label: t("cancel.confirm"),
            isDisabled: !canCancel || isNoteInvalid,
            isBusy: cancellation.isPending,
            onPress: cancellation.mutate
          }}
          dismissLabel={t("cancel.keep")}
          error={cancellation.error}
          onClose={() => setIsSheetOpen(false)}
        >
          {isAgent ? (
            <TextField
              multiline
              label={t("cancel.reasonLabel")}
              value={cancelNote}
              onChangeText={setCancelNote}
              error={formatIssue(noteIssue)}
            />
          ) : (
            <ReasonList
              reasons={CANCEL_REASONS_BY_ROLE[role]}
              value={cancelNote}
              onChange={setCancelNote}
            />
          )}
        </ConfirmationSheet>
      )}
    </>
  );
}
