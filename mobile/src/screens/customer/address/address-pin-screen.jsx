import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { Icon } from "@/components/icon";
import { MapScreen } from "@/components/map-screen";
import { ScreenHeader } from "@/components/screen-header";
import { Text } from "@/components/text";
import { useAddressTarget, useSearchOrigin } from "@/screens/customer/address/address-target";
import { createStop } from "@/screens/job/job-stops";
import { useBookingStore } from "@/state/booking-store";

/** The bottom padding equals the pin's height, which puts its tip on the centre of the map. */
function CenterPin({ isPickup }) {
  return (
    <View pointerEvents="none" className="items-center pb-14">
      <View
        className={`h-10 w-10 items-center justify-center rounded-full border-2 border-primary ${isPickup ? "bg-cyan" : "bg-violet"}`}
      >
        <Icon
          name={isPickup ? "map-pin" : "flag"}
          color={isPickup ? "background" : "primary"}
          size={18}
        />
      </View>
      <View className="h-4 w-0.5 bg-primary" />
    </View>
  );
}

export function AddressPinScreen() {
  const { t } = useTranslation();
  const { target, isSavedAddress, selection } = useAddressTarget();
  const origin = useSearchOrigin();
  const [focusPoints] = useState(() => [useBookingStore.getState()[target] ?? origin]);
  const [center, setCenter] = useState(focusPoints[0]);
  const stop = createStop(center);

  return (
    <MapScreen
      map={{ focusPoints, onCenterChange: setCenter }}
      mapOverlay={<CenterPin isPickup={target === "pickup"} />}
      header={<ScreenHeader title={t(`stop.${target}`)} />}
      sheetHeader={
        <View>
          <Text variant="caption" tone="tertiary">
            {t("address.moveMap")}
          </Text>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {stop.address}
          </Text>
        </View>
      }
      footer={
        <>
          <ErrorBanner error={selection.error} />
          <Button
            label={t("address.usePin")}
            requiresNetwork={isSavedAddress}
            isBusy={selection.isPending}
            onPress={() => selection.mutate(stop)}
          />
        </>
      }
    />
  );
}
