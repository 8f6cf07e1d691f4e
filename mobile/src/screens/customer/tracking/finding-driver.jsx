import { getPickupPoint } from "@shayyal/backend/domain/geometry";
import { OFFER_WINDOW_MS, SEARCH_TIMEOUT_MS } from "@shayyal/backend/domain/limits";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { callFunction, getErrorReason } from "@/api/requests";
import { CardList } from "@/components/card-list";
import { CountdownRing } from "@/components/countdown";
import { ErrorBanner } from "@/components/error-banner";
import { Heading } from "@/components/heading";
import { IconDisc } from "@/components/icon-disc";
import { MapScreen } from "@/components/map-screen";
import { PendingState } from "@/components/pending-state";
import { PushBanner } from "@/components/push-banner";
import { Text } from "@/components/text";
import { useAnnouncement } from "@/components/use-announcement";
import { formatPrice } from "@/i18n/format";
import { formatTime } from "@/i18n/format-time";
import { useJobOffers } from "@/realtime/customer-queries";
import { OfferCard } from "@/screens/customer/tracking/offer-card";
import {
  getOfferBadges,
  isPendingOffer,
  mergeOffers
} from "@/screens/customer/tracking/offer-list-model";
import { CancelJobButton } from "@/screens/job/cancel-job-button";
import { JobOverview } from "@/screens/job/job-overview";
import { createStopMarker } from "@/screens/job/job-stops";
import { useClockValue } from "@/state/server-clock";

/** An offer stays pending when its driver goes offline, so `unavailableDriverIds` closes it here. */
function useListedOffers(jobId, unavailableDriverIds) {
  const { data: liveOffers, error, retry } = useJobOffers(jobId);
  const [listing, setListing] = useState({ liveOffers: undefined, offers: [] });
  if (liveOffers && liveOffers !== listing.liveOffers) {
    setListing({ liveOffers, offers: mergeOffers(listing.offers, liveOffers) });
  }
  const offers = listing.offers.map((offer) =>
    unavailableDriverIds.includes(offer.driverId) ? { ...offer, status: "expired" } : offer
  );
  return { offers, error, retry };
}

function SearchHeadline({ title, caption, children }) {
  useAnnouncement(title);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Heading numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Heading>
        <Text variant="caption" tone="tertiary">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function FindingDriver({ job, header }) {
  const { t } = useTranslation();
  const [unavailableDriverIds, setUnavailableDriverIds] = useState([]);
  const { offers, error, retry } = useListedOffers(job.id, unavailableDriverIds);
  const windowEndMs = job.searchStartedAt + OFFER_WINDOW_MS;
  const isWindowOpen = useClockValue((nowMs) => nowMs < windowEndMs);
  const acceptance = useMutation({
    mutationFn: (offer) =>
      callFunction("acceptOffer", {
        jobId: job.id,
        driverId: offer.driverId,
        expectedPrice: offer.price
      }),
    onError(acceptanceError, offer) {
      if (getErrorReason(acceptanceError) === "driver_unavailable") {
        setUnavailableDriverIds([...unavailableDriverIds, offer.driverId]);
      }
    }
  });

  const pendingOffers = offers.filter(isPendingOffer);
  const pickup = getPickupPoint(job);
  const price = formatPrice(job.estMid);

  function renderOffer({ item: offer }) {
    return (
      <OfferCard
        offer={offer}
        badges={getOfferBadges(offer, pendingOffers)}
        isFeatured={offer === pendingOffers[0]}
        isLocked={acceptance.isPending}
        isAccepting={acceptance.isPending && acceptance.variables.id === offer.id}
        onAccept={() => acceptance.mutate(offer)}
      />
    );
  }

  const headline = isWindowOpen ? (
    <SearchHeadline
      title={
        pendingOffers.length > 0
          ? t("finding.offerCount", { count: pendingOffers.length })
          : t("finding.title")
      }
      caption={t("finding.hint", { price })}
    >
      <CountdownRing deadlineMs={windowEndMs} />
    </SearchHeadline>
  ) : (
    <SearchHeadline
      title={t("finding.stillLooking")}
      caption={t("finding.stillLookingHint", {
        price,
        time: formatTime(job.searchStartedAt + SEARCH_TIMEOUT_MS)
      })}
    >
      <IconDisc icon="radar" size={56} />
    </SearchHeadline>
  );

  return (
    <MapScreen
      hasList={isWindowOpen}
      map={{
        markers: [createStopMarker("pickup", pickup, { type: "search" })],
        focusPoints: [pickup]
      }}
      header={header}
      sheetHeader={headline}
      footer={
        <>
          <ErrorBanner error={acceptance.error} />
          <CancelJobButton job={job} />
        </>
      }
    >
      <PushBanner />
      {isWindowOpen ? (
        <CardList
          data={offers}
          renderItem={renderOffer}
          ListEmptyComponent={
            <View className="gap-3">
              <PendingState error={error} onRetry={retry} rowCount={1} />
              <JobOverview job={job} />
            </View>
          }
        />
      ) : (
        <JobOverview job={job} />
      )}
    </MapScreen>
  );
}
