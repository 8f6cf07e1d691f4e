import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { PersonSummary } from "@/components/person-summary";
import { Tag } from "@/components/tag";
import { Text } from "@/components/text";
import { formatPrice } from "@/i18n/format";
import { formatDuration } from "@/i18n/format-time";
import { isPendingOffer } from "@/screens/customer/tracking/offer-list-model";
import { useVehiclePhoto } from "@/screens/job/use-vehicle-photo";

/** An offer that is no longer pending keeps its height, so that the cards below do not move. */
export function OfferCard({ offer, badges, isFeatured, isAccepting, isLocked, onAccept }) {
  const { t } = useTranslation();
  const photoUrl = useVehiclePhoto(offer.driverId);
  const isPending = isPendingOffer(offer);

  function getClosedLabel() {
    if (offer.status === "withdrawn") return t("finding.withdrawn");
    return offer.closeReason === "driver_busy" ? t("finding.driverBusy") : t("finding.offerClosed");
  }

  return (
    <Card
      testID={`offer-${offer.id}`}
      padding="dense"
      isHighlighted={isFeatured}
      className="gap-2.5"
    >
      <PersonSummary
        person={{ ...offer, name: offer.driverName }}
        photoUrl={photoUrl}
        detail={t(`capacity.${offer.capacity}`)}
      >
        <View className="items-end">
          <Text variant="heading" tone={isPending ? "primary" : "tertiary"}>
            {formatPrice(offer.price)}
          </Text>
          <Text variant="caption" tone="secondary">
            {t("finding.away", { duration: formatDuration(offer.etaMin) })}
          </Text>
        </View>
      </PersonSummary>
      <View className="min-h-11 flex-row items-center gap-1.5">
        <View className="flex-1 flex-row gap-1.5">
          {badges.map((badge) => (
            <Tag key={badge} tone="success" label={t(`finding.badge.${badge}`)} />
          ))}
          {!isPending && <Tag tone="secondary" label={getClosedLabel()} />}
        </View>
        {isPending && (
          <Button
            isSmall
            className="w-[38%]"
            variant={isFeatured ? "primary" : "secondary"}
            label={t("finding.accept")}
            requiresNetwork
            isBusy={isAccepting}
            isDisabled={isLocked && !isAccepting}
            onPress={onAccept}
          />
        )}
      </View>
    </Card>
  );
}
