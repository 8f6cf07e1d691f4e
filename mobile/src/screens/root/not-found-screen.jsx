import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { navigateBack } from "@/components/navigation";
import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t("notFound.action")} onPress={navigateBack} />}>
      <StateMessage
        icon="map"
        service="cargo"
        title={t("notFound.title")}
        body={t("notFound.body")}
      />
    </Screen>
  );
}
