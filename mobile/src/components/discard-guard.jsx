import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/confirmation-sheet";

/** Asks before any navigation away from a form that `hasUnsavedChanges`. */
export function DiscardGuard({ hasUnsavedChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      title={t("discard.title")}
      body={t("discard.body")}
      confirm={{ label: t("discard.confirm"), requiresNetwork: false, onPress: discardChanges }}
      dismissLabel={t("discard.keepEditing")}
      onClose={() => setBlockedAction(null)}
    />
  );
}
