import { useTranslation } from "react-i18next";

import { FloatingTabs } from "@/components/floating-tabs";
import { useEndedJobNavigation } from "@/screens/customer/use-ended-job-navigation";
import { usePushNavigation } from "@/screens/root/use-push-navigation";

export function CustomerTabs() {
  const { t } = useTranslation();
  usePushNavigation("customer");
  useEndedJobNavigation();
  return (
    <FloatingTabs
      tabs={[
        { name: "index", icon: "map-pin", label: t("tabs.request") },
        { name: "jobs", icon: "receipt-text", label: t("tabs.myJobs") },
        { name: "profile", icon: "user", label: t("tabs.profile") }
      ]}
    />
  );
}
