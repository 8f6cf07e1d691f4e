import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Skeleton } from "@/components/skeleton";
import { StateMessage } from "@/components/state-message";
import { useIsOffline } from "@/state/connection-store";

/** Stands in for data that has not arrived: offline, failed with a retry, or loading. */
export function PendingState({ error, onRetry, rowCount }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <StateMessage
        icon="wifi-off"
        tone="warning"
        title={t("offline.title")}
        body={t("offline.body")}
      />
    );
  }
  if (error) {
    return (
      <StateMessage
        icon="triangle-alert"
        tone="danger"
        title={t("loadError.title")}
        body={t("loadError.body")}
      >
        <Button
          variant="secondary"
          icon="rotate-ccw"
          label={t("common.tryAgain")}
          onPress={onRetry}
        />
      </StateMessage>
    );
  }
  return <Skeleton rowCount={rowCount} />;
}
