import { getDropPoint, getPickupPoint } from "@shayyal/backend/domain/geometry";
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
import { useLanguage } from "@/i18n/use-language";
import { openSupport } from "@/screens/chat/support-button";
import { requestAgain } from "@/screens/customer/booking/request-again";
import { getCounterpart, isRatingDue } from "@/screens/job/job-display";
import { JobOverview } from "@/screens/job/job-overview";
import { JobRoute } from "@/screens/job/job-route";
import { JobTimeline } from "@/screens/job/job-timeline";
import { PriceBreakdown } from "@/screens/job/price-breakdown";
import { RatingButton, RatingFields, useRating } from "@/screens/job/rating-form";
import { useTripMap } from "@/screens/job/use-trip-map";
import { useProfile } from "@/state/session-store";

const MAP_PADDING = { top: 0, bottom: 0 };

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
  const { language } = useLanguage();
  const { id: userId, role } = useProfile();
  const { MapView } = getAdapters();
  const map = useTripMap(getPickupPoint(job), getDropPoint(job), job.polyline);
  const counterpart = getCounterpart(job, role);
  const isCustomer = role === "customer";

  return (
    <Screen
      header={<ScreenHeader title={t("job.detailTitle")} />}
      footer={
        isCustomer && (
          <Button
            icon="rotate-ccw"
            label={t("home.requestAgain")}
            onPress={() => requestAgain(job)}
          />
        )
      }
    >
      <Card padding="none" className="h-48">
        <MapView {...map} language={language} padding={MAP_PADDING} isInteractive={false} />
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
