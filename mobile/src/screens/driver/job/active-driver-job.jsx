import { getNextStatus } from "@shayyal/backend/domain/job-status";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getAdapters } from "@/adapters/registry";
import { getNavigationUrl } from "@/api/external-links";
import { callFunction } from "@/api/requests";
import { Button } from "@/components/button";
import { Chip } from "@/components/chip";
import { ConfirmationSheet } from "@/components/confirmation-sheet";
import { ErrorBanner } from "@/components/error-banner";
import { IconButton } from "@/components/icon-button";
import { IconText } from "@/components/icon-text";
import { LocationBanner } from "@/components/location-banner";
import { MapScreen } from "@/components/map-screen";
import { PersonSummary } from "@/components/person-summary";
import { Text } from "@/components/text";
import { formatDetails, formatDistance, formatPrice, joinParts } from "@/i18n/format";
import { formatDuration } from "@/i18n/format-time";
import { openSupport, SupportButton } from "@/screens/chat/support-button";
import { CallButton } from "@/screens/job/call-button";
import { CancelJobButton } from "@/screens/job/cancel-job-button";
import { JobRouteStops } from "@/screens/job/job-route-stops";
import { getJobStops } from "@/screens/job/job-stops";
import { RequestNotes } from "@/screens/job/request-notes";
import { StatusSteps } from "@/screens/job/status-steps";
import { useLiveRoute } from "@/screens/job/use-live-route";
import { useUnreadCount } from "@/state/chat-store";
import { useLocationStore } from "@/state/location-store";

function NavigationBar({ job, nextStop, route }) {
  const { t } = useTranslation();
  const openNavigation = () =>
    getAdapters().linking.openUrl(getNavigationUrl(getJobStops(job)[nextStop]));
  return (
    <View className="flex-row items-center gap-2 rounded-card border border-border bg-overlay py-2 pe-2.5 ps-4">
      <View className="flex-1">
        <Text variant="caption" tone="tertiary">
          {joinParts([t(`driver.heading.${nextStop}`), route && formatDistance(route.distanceKm)])}
        </Text>
        <Text variant="heading">{route ? formatDuration(route.durationMin) : "…"}</Text>
      </View>
      <Chip icon="navigation" label={t("driver.navigate")} onPress={openNavigation} />
      <SupportButton jobId={job.id} />
    </View>
  );
}

/** Completion cannot be undone and closes the chat, so it asks first. */
function NextStatusButton({ job }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = getNextStatus(job.status);
  const update = useMutation({
    mutationFn: () => callFunction("updateJobStatus", { jobId: job.id, status })
  });
  const isBusy = update.isPending || update.isSuccess;

  return (
    <>
      {!isSheetOpen && <ErrorBanner error={update.error} />}
      <Button
        label={t(`driver.action.${status}`)}
        requiresNetwork
        isBusy={isBusy}
        onPress={status === "completed" ? () => setIsSheetOpen(true) : update.mutate}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t("driver.completeTitle")}
          body={t("driver.completeBody", { price: formatPrice(job.agreedPrice) })}
          confirm={{
            variant: "primary",
            label: t("driver.completeConfirm"),
            isBusy,
            onPress: update.mutate
          }}
          error={update.error}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function ActiveDriverJob({ job }) {
  const { t } = useTranslation();
  const { nextStop, route, map } = useLiveRoute(job, useLocationStore);
  const unreadCount = useUnreadCount(job.id);

  return (
    <MapScreen
      hasTabBar
      map={map}
      header={<NavigationBar job={job} nextStop={nextStop} route={route} />}
      sheetHeader={<StatusSteps status={job.status} />}
      footer={<NextStatusButton key={job.status} job={job} />}
    >
      <LocationBanner />
      <PersonSummary
        person={job.customer}
        detail={t("driver.collect", { price: formatPrice(job.agreedPrice) })}
      >
        <View className="flex-row gap-2 pt-1">
          <IconButton
            icon="message-circle"
            label={t("job.chat")}
            badgeCount={unreadCount}
            onPress={() => router.navigate(`/chat/${job.id}`)}
          />
          <CallButton phone={job.customer.phone} />
        </View>
      </PersonSummary>
      <JobRouteStops job={job} />
      <View className="gap-1.5">
        <IconText
          icon="truck"
          text={joinParts([t(`service.${job.service}`), formatDetails(job)])}
        />
        <RequestNotes request={job} />
        <CancelJobButton job={job} />
        {job.status === "arrived" && (
          <Button
            variant="link"
            isSmall
            label={t("driver.cannotStart")}
            onPress={() => openSupport(job.id)}
          />
        )}
      </View>
    </MapScreen>
  );
}
