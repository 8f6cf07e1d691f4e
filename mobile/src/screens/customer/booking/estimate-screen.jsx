import { calculateEstimate } from "@shayyal/backend/domain/pricing";
import { useQuery } from "@tanstack/react-query";
import { Redirect, router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { fetchRoute } from "@/api/routes";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Chip } from "@/components/chip";
import { ErrorBanner } from "@/components/error-banner";
import { IconButton } from "@/components/icon-button";
import { IconText } from "@/components/icon-text";
import { MapScreen } from "@/components/map-screen";
import { ScreenHeader } from "@/components/screen-header";
import { ServiceArt } from "@/components/service-art";
import { Skeleton } from "@/components/skeleton";
import { Text } from "@/components/text";
import { usePageInsets } from "@/design/use-page-insets";
import { formatDetails, formatDistance, formatPriceRange } from "@/i18n/format";
import { formatDuration } from "@/i18n/format-time";
import { usePricing } from "@/realtime/customer-queries";
import { useJobCreation } from "@/screens/customer/booking/use-job-creation";
import { PriceBreakdown } from "@/screens/job/price-breakdown";
import { RequestNotes } from "@/screens/job/request-notes";
import { useTripMap } from "@/screens/job/use-trip-map";
import { useBookingStore } from "@/state/booking-store";

/** Returns the route and prices for `draft`, or undefined while the route loads. */
function useEstimate({ service, details, pickup, drop }) {
  const pricing = usePricing();
  const { data: route } = useQuery({
    queryKey: ["route", pickup.lat, pickup.lng, drop.lat, drop.lng],
    queryFn: () => fetchRoute(pickup, drop),
    // Offline, the request fails into the approximate route, which a reconnect replaces.
    networkMode: "offlineFirst",
    staleTime: (query) => (query.state.data?.isApproximate ? 0 : Infinity)
  });
  return route && { ...route, ...calculateEstimate(pricing[service], details, route.distanceKm) };
}

function PriceHeadline({ service, estimate }) {
  const { t } = useTranslation();
  const { isCompact } = usePageInsets();
  const isLongPrice = estimate?.estMax >= 1000;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="caption" tone="tertiary">
          {estimate?.isApproximate ? t("estimate.approximateTitle") : t("estimate.title")}
        </Text>
        <Text
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          variant={isCompact || isLongPrice || !estimate ? "title" : "display"}
        >
          {estimate
            ? formatPriceRange(estimate.estMin, estimate.estMax)
            : t("estimate.calculating")}
        </Text>
      </View>
      <ServiceArt service={service} width={isCompact ? 64 : 92} />
    </View>
  );
}

function Estimate({ draft }) {
  const { t } = useTranslation();
  const creation = useJobCreation();
  // Set when `createJob` refuses with a different price, which the customer then confirms.
  const [serverEstimate, setServerEstimate] = useState(null);
  const localEstimate = useEstimate(draft);
  const estimate = serverEstimate ?? localEstimate;
  const map = useTripMap(draft.pickup, draft.drop, estimate?.polyline);

  function confirmRequest() {
    creation.mutate(estimate.estMid, {
      onError: (error) => setServerEstimate(error.details?.estimate ?? serverEstimate)
    });
  }

  return (
    <MapScreen
      map={map}
      header={
        <ScreenHeader
          title={draft.drop.address}
          subtitle={t("estimate.fromAddress", { address: draft.pickup.address })}
        >
          <IconButton
            icon="pencil-line"
            label={t("estimate.edit")}
            onPress={() => router.dismissTo("/booking/locations")}
          />
        </ScreenHeader>
      }
      sheetHeader={<PriceHeadline service={draft.service} estimate={estimate} />}
      footer={
        <>
          <ErrorBanner error={creation.error} />
          <Button
            label={t("estimate.confirm")}
            requiresNetwork
            isDisabled={!estimate}
            isBusy={creation.isPending}
            onPress={confirmRequest}
          />
        </>
      }
    >
      {estimate ? (
        <>
          <View className="flex-row flex-wrap gap-2">
            <Chip icon="route" label={formatDistance(estimate.distanceKm)} />
            <Chip icon="clock" label={formatDuration(estimate.durationMin)} />
            <Chip icon={draft.service === "tow" ? "car" : "truck"} label={formatDetails(draft)} />
          </View>
          {estimate.isApproximate ? (
            <Banner icon="info" message={t("estimate.approximate")} />
          ) : null}
          <RequestNotes request={draft} />
          <PriceBreakdown estimate={estimate} />
          <IconText
            icon="shield-check"
            color="success"
            variant="caption"
            text={t("estimate.noHiddenFees")}
          />
        </>
      ) : (
        <Skeleton rowCount={2} />
      )}
    </MapScreen>
  );
}

export function EstimateScreen() {
  const draft = useBookingStore();
  return draft.pickup && draft.drop ? (
    <Estimate draft={draft} />
  ) : (
    <Redirect href="/booking/locations" />
  );
}
