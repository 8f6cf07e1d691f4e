import { noteSchema } from "@shayyal/backend/domain/field-schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Chip } from "@/components/chip";
import { ModalSheet } from "@/components/modal-sheet";
import { TextField } from "@/components/text-field";
import { formatIssue } from "@/i18n/format-error";

/** Edits `note` as it is typed, so that closing the sheet loses nothing. */
export function NoteChip({ note, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const issue = noteSchema.safeParse(note).error?.issues[0];

  return (
    <>
      <Chip
        icon="pencil-line"
        label={note.trim() ? t("booking.editNote") : t("booking.addNote")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet
          title={t("booking.note")}
          onClose={closeSheet}
          footer={
            <Button
              label={t("common.done")}
              isDisabled={issue !== undefined}
              onPress={closeSheet}
            />
          }
        >
          <TextField
            autoFocus
            multiline
            isLabelHidden
            label={t("booking.note")}
            placeholder={t("booking.notePlaceholder")}
            hint={t("booking.noteHint")}
            error={formatIssue(issue)}
            value={note}
            onChangeText={onChange}
          />
        </ModalSheet>
      )}
    </>
  );
}
