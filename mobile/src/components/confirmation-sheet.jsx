import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { ModalSheet } from "@/components/modal-sheet";

/** Asks before an action. `confirm` holds the props of its button, destructive by default. */
export function ConfirmationSheet({ confirm, dismissLabel, error, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button variant="danger" requiresNetwork {...confirm} />
      <Button variant="link" isSmall label={dismissLabel ?? t("common.notNow")} onPress={onClose} />
    </>
  );
  return <ModalSheet footer={footer} onClose={onClose} {...sheetProps} />;
}
