import { useTranslation } from "react-i18next";

import { FloatingTabs } from "@/components/floating-tabs";
import { usePushNavigation } from "@/screens/root/use-push-navigation";

export function AgentTabs() {
  const { t } = useTranslation();
  usePushNavigation("agent");
  return (
    <FloatingTabs
      tabs={[
        { name: "index", icon: "inbox", label: t("tabs.threads") },
        { name: "jobs", icon: "truck", label: t("tabs.allJobs") },
        { name: "profile", icon: "user", label: t("tabs.profile") }
      ]}
    />
  );
}
