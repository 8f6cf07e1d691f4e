import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Heading } from "@/components/heading";
import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";
import { JobList } from "@/screens/job/job-list";
import { useUnfinishedJobs } from "@/state/job-cache";

export function JobsScreen() {
  const { t } = useTranslation();
  const unfinishedJobs = useUnfinishedJobs();
  return (
    <Screen hasTabBar isScrollable={false} header={<Heading>{t("tabs.myJobs")}</Heading>}>
      <JobList
        unfinishedJobs={unfinishedJobs}
        emptyState={
          <StateMessage
            icon="receipt-text"
            service="cargo"
            title={t("jobs.emptyTitle")}
            body={t("jobs.emptyBody")}
          >
            <Button label={t("jobs.emptyAction")} onPress={() => router.navigate("/customer")} />
          </StateMessage>
        }
      />
    </Screen>
  );
}
