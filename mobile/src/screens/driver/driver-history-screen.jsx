import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { StateMessage } from "@/components/state-message";
import { JobList } from "@/screens/job/job-list";

export function DriverHistoryScreen() {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t("jobs.historyTitle")} />}>
      <JobList
        emptyState={
          <StateMessage
            icon="receipt-text"
            title={t("jobs.driverEmptyTitle")}
            body={t("jobs.driverEmptyBody")}
          />
        }
      />
    </Screen>
  );
}
