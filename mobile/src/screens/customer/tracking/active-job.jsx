import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getAdapters } from "@/adapters/registry";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Heading } from "@/components/heading";
import { IconButton } from "@/components/icon-button";
import { MapScreen } from "@/components/map-screen";
import { PersonSummary } from "@/components/person-summary";
import { Plate } from "@/components/plate";
import { PushBanner } from "@/components/push-banner";
import { Text } from "@/components/text";
import { formatFirstName, formatPrice } from "@/i18n/format";
import { formatDuration } from "@/i18n/format-time";
import { useDriverPosition } from "@/realtime/use-driver-position";
import { getShareText } from "@/screens/customer/tracking/share-text";
import { TrackingHeader } from "@/screens/customer/tracking/tracking-header";
import { dialPhone } from "@/screens/job/call-button";
import { CancelJobButton } from "@/screens/job/cancel-job-button";
import { StalePositionBanner } from "@/screens/job/stale-position-banner";
import { StatusSteps } from "@/screens/job/status-steps";
import { useLiveRoute } from "@/screens/job/use-live-route";
import { useVehiclePhoto } from "@/screens/job/use-vehicle-photo";
import { useUnreadCount } from "@/state/chat-store";

function ArrivalHeadline({ job, nextStop, route }) {
  const { t } = useTranslation();

  function getTitle() {
    if (job.status === "arrived") return t("tracking.arrived");
    if (!route) return t(`status.${job.status}`);
    return t(`tracking.eta.${nextStop}`, { duration: formatDuration(route.durationMin) });
  }

  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <Text variant="caption" tone="tertiary" numberOfLines={1}>
          {t(`tracking.caption.${job.status}`, { name: formatFirstName(job.driver.name) })}
        </Text>
        <Heading testID="eta">{getTitle()}</Heading>
      </View>
      <View className="items-end">
        <Text variant="caption" tone="tertiary">
          {t("price.agreed")}
        </Text>
        <Text variant="heading">{formatPrice(job.agreedPrice)}</Text>
      </View>
    </View>
  );
}

export function ActiveJob({ job }) {
  const { t } = useTranslation();
  const positionStore = useDriverPosition(job.driverId);
  const { nextStop, route, map } = useLiveRoute(job, positionStore);
  const photoUrl = useVehiclePhoto(job.driverId);
  const unreadCount = useUnreadCount(job.id);
  const shareJob = () => getAdapters().linking.shareText(getShareText(job, { nextStop, route }));

  return (
    <MapScreen
      map={map}
      header={
        <TrackingHeader jobId={job.id}>
          <IconButton icon="share" label={t("share.action")} onPress={shareJob} />
        </TrackingHeader>
      }
      sheetHeader={<ArrivalHeadline job={job} nextStop={nextStop} route={route} />}
      footer={
        <>
          <View className="flex-row gap-3">
            <Button
              className="flex-1"
              icon="message-circle"
              label={t("job.chat")}
              badgeCount={unreadCount}
              onPress={() => router.navigate(`/chat/${job.id}`)}
            />
            <Button
              className="flex-1"
              variant="secondary"
              icon="phone"
              label={t("job.call")}
              onPress={() => dialPhone(job.driver.phone)}
            />
          </View>
          <CancelJobButton job={job} />
        </>
      }
    >
      <StalePositionBanner positionStore={positionStore} />
      <StatusSteps status={job.status} />
      <Card padding="dense">
        <PersonSummary
          person={job.driver}
          photoUrl={photoUrl}
          detail={t(`capacity.${job.driver.capacity}`)}
        >
          <Plate plate={job.driver.plate} />
        </PersonSummary>
      </Card>
      {job.isAutoAssigned && job.status === "assigned" ? (
        <Banner tone="cyan" icon="info" message={t("tracking.autoAssigned")} />
      ) : null}
      <PushBanner />
    </MapScreen>
  );
}
