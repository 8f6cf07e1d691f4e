import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { FloatingTabs } from "@/components/floating-tabs";
import { navigateWithoutDuplicate } from "@/components/navigation";
import { useUnreadSupportCount } from "@/screens/chat/support-button";
import { LocationBlocker } from "@/screens/driver/location-blocker";
import { usePushNavigation } from "@/screens/root/use-push-navigation";
import { useUnreadCount } from "@/state/chat-store";
import { useDriverStore } from "@/state/driver-store";
import { useActiveJob } from "@/state/job-cache";

/** Shows the Job tab at start-up with a job, on a new assignment, and when the job ends. */
function useJobTabFocus(currentJobId, isJobActive) {
  useEffect(() => {
    if (currentJobId) navigateWithoutDuplicate("/driver/job");
  }, [currentJobId, isJobActive]);
}

export function DriverTabs() {
  const { t } = useTranslation();
  const currentJobId = useDriverStore((state) => state.currentJobId);
  const activeJob = useActiveJob();
  const unreadJobCount = useUnreadCount(activeJob?.id);
  const unreadSupportCount = useUnreadSupportCount();
  useJobTabFocus(currentJobId, activeJob !== undefined);
  usePushNavigation("driver");

  return (
    <LocationBlocker job={activeJob}>
      <FloatingTabs
        tabs={[
          { name: "index", icon: "radar", label: t("tabs.requests") },
          { name: "job", icon: "truck", label: t("tabs.job"), badgeCount: unreadJobCount },
          {
            name: "profile",
            icon: "user",
            label: t("tabs.profile"),
            badgeCount: unreadSupportCount
          }
        ]}
      />
    </LocationBlocker>
  );
}
