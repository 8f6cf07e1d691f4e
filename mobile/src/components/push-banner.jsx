import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/registry";
import { Banner } from "@/components/banner";
import { useIsOffline } from "@/state/connection-store";
import { usePushStore } from "@/state/push-store";

export function PushBanner() {
  const { t } = useTranslation();
  const status = usePushStore((state) => state.status);
  const isOffline = useIsOffline();
  if (status === "unavailable" && !isOffline)
    return <Banner icon="bell-off" message={t("push.denied")} />;
  if (status !== "denied") return null;
  return (
    <Banner
      icon="bell-off"
      message={t("push.denied")}
      action={{ label: t("common.openSettings"), onPress: getAdapters().linking.openSettings }}
    />
  );
}
