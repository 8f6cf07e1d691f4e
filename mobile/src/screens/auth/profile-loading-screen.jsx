import { useTranslation } from "react-i18next";

import { PendingState } from "@/components/pending-state";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Logo } from "@/design/artwork/logo";

/** Shown between sign-in and the server's answer on whether the user has a profile. */
export function ProfileLoadingScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader leading={<Logo size={44} />} title={t("common.appName")} />}>
      <PendingState />
    </Screen>
  );
}
