import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/registry";
import { Banner } from "@/components/banner";
import { usePushStore } from "@/state/push-store";

export function PushBanner() {
  const { t } = useTranslation();
  const isDenied = usePushStore((state) => state.status === "denied");
  if (!isDenied) return null;
  return (
    <Banner
      icon="bell-off"
      message={t("push.denied")}
      action={{ label: t("common.openSettings"), onPress: getAdapters().linking.openSettings }}
    />
  );
}
