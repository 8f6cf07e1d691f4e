import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Screen } from "@/components/screen";
import { ServiceArt } from "@/components/service-art";
import { Text } from "@/components/text";
import { useAnnouncement } from "@/components/use-announcement";
import { usePageInsets } from "@/design/use-page-insets";
import { formatFirstName, formatPrice } from "@/i18n/format";
import { isRatingDue } from "@/screens/job/job-parties";
import { JobRouteStops } from "@/screens/job/job-route-stops";
import { RatingButton, RatingFields, useRating } from "@/screens/job/rating-form";
import { useProfile } from "@/state/session-store";

/** The final price and the rating, for the customer and for the driver. */
export function CompletedJob({ job, header, hasTabBar, onDone }) {
  const { t } = useTranslation();
  const { id: userId, role } = useProfile();
  const { isCompact } = usePageInsets();
  const rating = useRating(job);
  const isDue = isRatingDue(job, userId);
  useAnnouncement(t("completed.title"));

  const footer = isDue ? (
    <>
      <RatingButton rating={rating} />
      <Button variant="link" isSmall label={t("common.notNow")} onPress={onDone} />
    </>
  ) : (
    <Button label={t("common.done")} onPress={onDone} />
  );

  return (
    <Screen header={header} hasTabBar={hasTabBar} footer={footer}>
      <View className="grow items-center justify-center">
        {!isCompact && <ServiceArt service={job.service} width={120} />}
        <Text role="heading" variant="subheading" tone="success" className="mt-1">
          {t("completed.title")}
        </Text>
        <Text variant="display">{formatPrice(job.agreedPrice)}</Text>
        <Text tone="secondary" isCentered>
          {t(`completed.payment.${role}`, { name: formatFirstName(rating.counterpart.name) })}
        </Text>
      </View>
      {isDue ? (
        <RatingFields rating={rating} />
      ) : (
        <Banner tone="success" icon="circle-check" message={t("rating.thanks")} />
      )}
      <Card>
        <JobRouteStops job={job} />
      </Card>
    </Screen>
  );
}
