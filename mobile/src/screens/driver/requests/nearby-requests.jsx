import { REQUEST_RADIUS_KM } from "@shayyal/backend/domain/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/banner";
import { CardList } from "@/components/card-list";
import { Heading } from "@/components/heading";
import { LocationBanner } from "@/components/location-banner";
import { PendingState } from "@/components/pending-state";
import { PushBanner } from "@/components/push-banner";
import { StateMessage } from "@/components/state-message";
import { Text } from "@/components/text";
import { formatDistance, formatPrice } from "@/i18n/format";
import { useOpenRequests, useOwnOffers } from "@/realtime/driver-queries";
import { RequestCard } from "@/screens/driver/requests/request-card";
import { getRequestRows } from "@/screens/driver/requests/request-rows";
import { useLocationStore } from "@/state/location-store";

const REPORTED_CLOSE_REASONS = ["other_driver_chosen", "job_cancelled", "window_closed"];

/** Says why the driver's newest lost offer closed, until they dismiss it. */
function LostOfferBanner({ offers }) {
  const { t } = useTranslation();
  const [dismissedJobIds, setDismissedJobIds] = useState([]);
  const lostOffers = offers.filter((offer) => REPORTED_CLOSE_REASONS.includes(offer.closeReason));
  const offer = lostOffers.find(({ jobId }) => !dismissedJobIds.includes(jobId));
  if (!offer) return null;
  return (
    <Banner
      icon="info"
      message={t(`offer.closed.${offer.closeReason}`, { price: formatPrice(offer.price) })}
      action={{
        label: t("common.ok"),
        onPress: () => setDismissedJobIds(lostOffers.map(({ jobId }) => jobId))
      }}
    />
  );
}

function RequestList({ vehicle, position }) {
  const { t } = useTranslation();
  const { data: requests, error, retry } = useOpenRequests(position, vehicle.services);
  const { data: offers = [] } = useOwnOffers(vehicle.driverId);
  const rows = getRequestRows({ requests: requests ?? [], offers, vehicle, position });
  const radius = formatDistance(REQUEST_RADIUS_KM);

  const heading = (
    <View>
      <Heading>{t("driver.requestsTitle")}</Heading>
      <Text variant="caption" tone="tertiary">
        {t("driver.requestCount", { count: rows.length, radius })}
      </Text>
    </View>
  );
  const emptyState = (
    <StateMessage
      icon="radar"
      service={vehicle.services[0]}
      title={t("driver.noRequestsTitle")}
      body={t("driver.noRequestsBody", { radius })}
    />
  );

  return (
    <>
      <LostOfferBanner offers={offers} />
      <CardList
        data={rows}
        renderItem={({ item }) => (
          <RequestCard
            request={item.request}
            offer={item.offer}
            pickupDistanceKm={item.pickupDistanceKm}
            vehicle={vehicle}
          />
        )}
        ListHeaderComponent={rows.length > 0 ? heading : null}
        ListEmptyComponent={
          requests && !error ? emptyState : <PendingState error={error} onRetry={retry} />
        }
      />
    </>
  );
}

export function NearbyRequests({ vehicle }) {
  const { t } = useTranslation();
  const position = useLocationStore((state) => state.position);
  return (
    <>
      <PushBanner />
      <LocationBanner hint={t("errors.location_required")} />
      {position ? <RequestList vehicle={vehicle} position={position} /> : <PendingState />}
    </>
  );
}
