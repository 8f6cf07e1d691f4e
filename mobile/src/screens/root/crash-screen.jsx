import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { DirectionRoot } from "@/components/direction-root";
import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";

/** Replaces the root layout when a screen throws. */
export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <DirectionRoot>
      <Screen footer={<Button icon="rotate-ccw" label={t("common.tryAgain")} onPress={retry} />}>
        <StateMessage
          icon="wrench"
          tone="warning"
          title={t("crash.title")}
          body={t("crash.body")}
        />
      </Screen>
    </DirectionRoot>
  );
}
