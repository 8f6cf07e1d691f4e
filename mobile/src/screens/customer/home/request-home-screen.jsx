import { calculateEstimate } from "@shayyal/backend/domain/pricing";
import { SERVICES } from "@shayyal/backend/domain/services";
import { router, useIsFocused } from "expo-router";
import { useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BrandHeader } from "@/components/brand-header";
import { Heading } from "@/components/heading";
import { IconButton } from "@/components/icon-button";
import { LocationBanner } from "@/components/location-banner";
import { MapScreen } from "@/components/map-screen";
import { ServiceTile } from "@/components/service-tile";
import { Text } from "@/components/text";
import { formatPrice } from "@/i18n/format";
import { useLanguage } from "@/i18n/use-language";
import { getAddress } from "@/maps/reverse-geocode";
import { usePricing } from "@/realtime/customer-queries";
import { SupportButton } from "@/screens/chat/support-button";
import { JobShortcut } from "@/screens/customer/home/job-shortcut";
import { useDevicePosition } from "@/screens/customer/use-device-position";
import { createStopMarker } from "@/screens/job/job-stops";
import { DEFAULT_DETAILS, selectService } from "@/state/booking-store";
import { useUnfinishedJobs } from "@/state/job-cache";
import { locateDevice } from "@/state/location-store";

/** Opens the job in progress when the app starts, unless the user has already gone elsewhere. */
function useJobResume(jobId) {
  const isFocused = useIsFocused();
  const hasNavigated = useRef(false);

  useEffect(() => {
    if (isFocused && jobId && !hasNavigated.current) router.navigate(`/tracking/${jobId}`);
    if (!isFocused || jobId) hasNavigated.current = true;
  }, [isFocused, jobId]);
}

function startBooking(service) {
  selectService(service);
  router.navigate("/booking/locations");
}

export function RequestHomeScreen() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const position = useDevicePosition();
  const pricing = usePricing();
  const currentJob = useUnfinishedJobs().find((job) => job.status !== "scheduled");
  useJobResume(currentJob?.id);

  const map = useMemo(() => {
    const focusPoints = position ? [position] : [];
    const markers = focusPoints.map((point) =>
      createStopMarker("pickup", point, { label: getAddress(point, language) })
    );
    return { focusPoints, markers };
  }, [position, language]);

  return (
    <MapScreen
      hasTabBar
      map={map}
      onRecenter={() => locateDevice({ canPrompt: true })}
      header={
        <BrandHeader>
          <IconButton
            icon="siren"
            label={t("roadside.title")}
            onPress={() => router.navigate("/roadside-help")}
          />
          <SupportButton />
        </BrandHeader>
      }
      sheetHeader={<Heading>{t("home.question")}</Heading>}
    >
      <LocationBanner hint={t("location.placePinByHand")} />
      <View className="flex-row gap-2.5">
        {SERVICES.map((service) => {
          const { estMid } = calculateEstimate(pricing[service], DEFAULT_DETAILS[service], 0);
          return (
            <ServiceTile key={service} service={service} onPress={() => startBooking(service)}>
              <Text variant="caption" tone="tertiary" isCentered>
                {t("home.fromPrice", { price: formatPrice(estMid) })}
              </Text>
            </ServiceTile>
          );
        })}
      </View>
      <JobShortcut currentJob={currentJob} />
    </MapScreen>
  );
}
