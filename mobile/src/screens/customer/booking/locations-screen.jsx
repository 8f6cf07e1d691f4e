import { DETAILS_SCHEMAS } from "@shayyal/backend/domain/job-schemas";
import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";
import { router } from "expo-router";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Heading } from "@/components/heading";
import { LocationBanner } from "@/components/location-banner";
import { MapScreen } from "@/components/map-screen";
import { RouteStops } from "@/components/route-stops";
import { ScreenHeader } from "@/components/screen-header";
import { ServiceArt } from "@/components/service-art";
import { formatReason } from "@/i18n/format-error";
import { prepareSearchIndex } from "@/maps/address-search";
import { openAddressSearch } from "@/screens/customer/address/address-target";
import { DetailsFields } from "@/screens/customer/booking/details-fields";
import { DropSuggestions } from "@/screens/customer/booking/drop-suggestions";
import { NoteChip } from "@/screens/customer/booking/note-chip";
import { ScheduleChip } from "@/screens/customer/booking/schedule-chip";
import { getDraftError } from "@/screens/customer/booking/validate-draft";
import { useDevicePosition } from "@/screens/customer/use-device-position";
import { createStop, createStopMarker } from "@/screens/job/job-stops";
import { updateDraft, useBookingStore } from "@/state/booking-store";
import { selectExactPosition, selectIsLocating, useLocationStore } from "@/state/location-store";

function createDraggableMarker(type, point) {
  return createStopMarker(type, point, {
    onDragEnd: (nextPoint) => updateDraft({ [type]: createStop(nextPoint) })
  });
}

export function LocationsScreen() {
  const { t } = useTranslation();
  const draft = useBookingStore();
  const { service, details, drop } = draft;
  const position = useDevicePosition();
  const hasExactPosition = useLocationStore(selectExactPosition) !== null;
  const isLocating = useLocationStore(selectIsLocating);

  // Until the customer moves it, the pickup pin follows the device.
  const pickup = useMemo(
    () => draft.pickup ?? createStop(position ?? SERVICE_AREA.center),
    [draft.pickup, position]
  );
  const isPickupKnown = draft.pickup !== null || hasExactPosition;
  const errorReason = getDraftError({ ...draft, pickup });

  useEffect(() => {
    prepareSearchIndex();
  }, []);

  const map = useMemo(() => {
    const markers = [createDraggableMarker("pickup", pickup)];
    if (drop) markers.push(createDraggableMarker("drop", drop));
    return { markers, focusPoints: markers.map((marker) => marker.point) };
  }, [pickup, drop]);

  function confirmLocations() {
    updateDraft({ pickup, details: DETAILS_SCHEMAS[service].parse(details) });
    router.navigate("/booking/estimate");
  }

  function getNextAction() {
    if (!isPickupKnown && isLocating) return { label: t("location.locating"), isBusy: true };
    if (!isPickupKnown)
      return { label: t("booking.confirmPickup"), onPress: () => updateDraft({ pickup }) };
    if (!drop) return { label: t("booking.chooseDrop"), onPress: () => openAddressSearch("drop") };
    return {
      label: t("booking.confirmLocations"),
      isDisabled: errorReason !== null,
      onPress: confirmLocations
    };
  }

  return (
    <MapScreen
      map={map}
      header={<ScreenHeader />}
      sheetHeader={
        <View className="flex-row items-center justify-between">
          <Heading>{t(`service.${service}`)}</Heading>
          <ServiceArt service={service} width={64} />
        </View>
      }
      footer={
        <>
          {errorReason ? (
            <Banner tone="danger" icon="circle-alert" message={formatReason(errorReason)} />
          ) : null}
          <Button {...getNextAction()} />
        </>
      }
    >
      {!isPickupKnown && <LocationBanner hint={t("location.checkPin")} />}
      <Card padding="dense">
        <RouteStops
          pickup={{
            title: pickup.address,
            caption: t("booking.pickupHint"),
            onPress: () => openAddressSearch("pickup")
          }}
          drop={{
            title: drop?.address ?? t("booking.whereTo"),
            isPlaceholder: !drop,
            caption: t("stop.drop"),
            onPress: () => openAddressSearch("drop")
          }}
        />
      </Card>
      {!drop && <DropSuggestions onSelect={(stop) => updateDraft({ drop: stop })} />}
      <DetailsFields
        service={service}
        details={details}
        onChange={(nextDetails) => updateDraft({ details: nextDetails })}
      />
      <View className="flex-row flex-wrap gap-2">
        <ScheduleChip
          scheduledAt={draft.scheduledAt}
          onChange={(scheduledAt) => updateDraft({ scheduledAt })}
        />
        <NoteChip note={draft.note} onChange={(note) => updateDraft({ note })} />
      </View>
    </MapScreen>
  );
}
