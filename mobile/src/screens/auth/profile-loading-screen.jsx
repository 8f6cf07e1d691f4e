import { useTranslation } from "react-i18next";

import { signOutLocally } from "@/api/account";
import { Button } from "@/components/button";
import { PendingState } from "@/components/pending-state";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Logo } from "@/design/artwork/logo";

/** Shown between sign-in and the server's answer on whether the user has a profile. */
export function ProfileLoadingScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button
          variant="link"
          isSmall
          label={t("onboarding.useOtherEmail")}
          onPress={signOutLocally}
        />
      }
      header={<ScreenHeader leading={<Logo size={44} />} title={t("common.appName")} />}
    >
      <PendingState />
    </Screen>
  );
}
