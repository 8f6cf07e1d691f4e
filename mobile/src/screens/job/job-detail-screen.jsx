import { isFinishedStatus } from "@shayyal/backend/domain/job-status";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/registry";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { PersonSummary } from "@/components/person-summary";
import { Plate } from "@/components/plate";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Section } from "@/components/section";
import { openSupport } from "@/screens/chat/support-button";
import { requestAgain } from "@/screens/customer/booking/request-again";
import { JobOverview } from "@/screens/job/job-overview";
import { getCounterpart, isRatingDue } from "@/screens/job/job-parties";
import { JobRoute } from "@/screens/job/job-route";
import { JobTimeline } from "@/screens/job/job-timeline";
import { PriceBreakdown } from "@/screens/job/price-breakdown";
import { RatingButton, RatingFields, useRating } from "@/screens/job/rating-form";
import { useJobMap } from "@/screens/job/use-trip-map";
import { useProfile } from "@/state/session-store";

function RatingCard({ job }) {
  const rating = useRating(job);
  return (
    <Card isHighlighted className="gap-3">
      <RatingFields rating={rating} />
      <RatingButton rating={rating} variant="secondary" />
    </Card>
  );
}

function JobDetail({ job }) {
  const { t } = useTranslation();
  const { id: userId, role } = useProfile();
  const { MapView } = getAdapters();
  const map = useJobMap(job);
  const counterpart = getCounterpart(job, role);
  const isCustomer = role === "customer";

  return (
    <Screen
      header={<ScreenHeader title={t("job.detailTitle")} />}
      footer={
        isCustomer &&
        isFinishedStatus(job.status) && (
          <Button
            icon="rotate-ccw"
            label={t("home.requestAgain")}
            onPress={() => requestAgain(job)}
          />
        )
      }
    >
      <Card padding="none" className="h-48">
        <MapView {...map} isInteractive={false} />
      </Card>
      <JobOverview job={job} />
      {counterpart ? (
        <Section title={isCustomer ? t("job.driver") : t("job.customer")}>
          <Card>
            <PersonSummary person={counterpart}>
              {counterpart.plate ? <Plate plate={counterpart.plate} /> : null}
            </PersonSummary>
          </Card>
        </Section>
      ) : null}
      {isRatingDue(job, userId) && <RatingCard job={job} />}
      <Section title={t("price.title")}>
        <PriceBreakdown estimate={job} />
      </Section>
      <Section title={t("job.timeline")}>
        <JobTimeline job={job} />
      </Section>
      <Card padding="rows">
        {job.driverId ? (
          <ListRow
            icon="message-circle"
            title={t("job.chat")}
            onPress={() => router.navigate(`/chat/${job.id}`)}
          />
        ) : null}
        <ListRow icon="headset" title={t("support.aboutJob")} onPress={() => openSupport(job.id)} />
      </Card>
    </Screen>
  );
}

export function JobDetailScreen() {
  return <JobRoute component={JobDetail} />;
}
