import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { DiscardGuard } from "@/components/discard-guard";
import { ErrorBanner } from "@/components/error-banner";
import { navigateBack } from "@/components/navigation";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";

/** A page that edits `form`, passes its valid values to `onSave`, and then closes. */
export function EditScreen({ title, form, isLocked = false, onSave, children }) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const saveMutation = useMutation({ mutationFn: (values) => onSave(values) });

  // An effect, so that the guard is released before the screen closes.
  useEffect(() => {
    if (saveMutation.isSuccess) navigateBack();
  }, [saveMutation.isSuccess]);

  const footer = (
    <>
      <ErrorBanner error={saveMutation.error} />
      <Button
        label={t("common.save")}
        requiresNetwork
        isDisabled={isLocked}
        isBusy={saveMutation.isPending}
        onPress={form.handleSubmit((values) => saveMutation.mutate(values))}
      />
      <DiscardGuard hasUnsavedChanges={isDirty && !saveMutation.isSuccess} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      {children}
    </Screen>
  );
}
