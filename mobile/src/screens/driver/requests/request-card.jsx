import { getDropPoint, getPickupPoint } from "@shayyal/backend/domain/geometry";
import { useMutation } from "@tanstack/react-query";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { sendOffer, withdrawOffer } from "@/api/offers";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { CountdownLabel } from "@/components/countdown";
import { Divider } from "@/components/divider";
import { ErrorBanner } from "@/components/error-banner";
import { RouteStops } from "@/components/route-stops";
import { Text } from "@/components/text";
import { formatDetails, formatDistance, formatPrice } from "@/i18n/format";
import { useLanguage } from "@/i18n/use-language";
import { getAddress } from "@/maps/reverse-geocode";
import { OfferSheet } from "@/screens/driver/requests/offer-sheet";
import { RequestNotes } from "@/screens/job/request-notes";
import { ServiceSummary } from "@/screens/job/service-summary";
import { useIsOffline } from "@/state/connection-store";
import { useLocationStore } from "@/state/location-store";
import { getProfile } from "@/state/session-store";

function OfferActions({ request, offer, vehicle }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const withdrawal = useMutation({ mutationFn: () => withdrawOffer(request.id, vehicle.driverId) });
  const offerMutation = useMutation({
    mutationFn: (price) =>
      sendOffer({
        request,
        vehicle,
        price,
        driver: getProfile(),
        position: useLocationStore.getState().position
      })
  });

  // An offer can also arrive after its request has timed out.
  if (offer && isSheetOpen) setIsSheetOpen(false);

  return (
    <>
      {!isSheetOpen && <ErrorBanner error={offer ? withdrawal.error : offerMutation.error} />}
      {offer ? (
        <Banner
          tone="cyan"
          icon="hourglass"
          message={t("offer.pending", { price: formatPrice(offer.price) })}
          action={{ label: t("offer.withdraw"), isDisabled: isOffline, onPress: withdrawal.mutate }}
        />
      ) : (
        <View className="flex-row gap-2.5">
          <Button
            isSmall
            className="flex-[3]"
            label={t("offer.atEstimate")}
            requiresNetwork
            isBusy={offerMutation.isPending}
            onPress={() => offerMutation.mutate(request.estMid)}
          />
          <Button
            isSmall
            className="flex-[2]"
            variant="secondary"
            label={t("offer.send")}
            requiresNetwork
            isDisabled={offerMutation.isPending}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      {isSheetOpen && (
        <OfferSheet
          request={request}
          offerMutation={offerMutation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** `offer` is the driver's pending offer on `request`, if any. */
export const RequestCard = memo(function RequestCard({
  request,
  pickupDistanceKm,
  offer,
  vehicle
}) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const tripDistance = formatDistance(request.distanceKm);
  return (
    <Card testID={`request-${request.id}`} className="gap-3">
      <ServiceSummary service={request.service} caption={formatDetails(request)}>
        <Text variant="heading">{formatPrice(request.estMid)}</Text>
        <CountdownLabel deadlineMs={request.offersCloseAt} />
      </ServiceSummary>
      <Divider />
      <RouteStops
        pickup={{
          title: getAddress(getPickupPoint(request), language),
          caption: t("driver.pickupDistance", { distance: formatDistance(pickupDistanceKm) })
        }}
        drop={{
          title: getAddress(getDropPoint(request), language),
          caption: request.isApproximate
            ? t("driver.approximateTripDistance", { distance: tripDistance })
            : t("driver.tripDistance", { distance: tripDistance })
        }}
      />
      <RequestNotes request={request} />
      <OfferActions request={request} offer={offer} vehicle={vehicle} />
    </Card>
  );
});
