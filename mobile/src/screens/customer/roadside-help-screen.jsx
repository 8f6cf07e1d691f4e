import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";
import { removeDirectionMarks } from "@shayyal/backend/domain/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getAdapters } from "@/adapters/registry";
import { getMapUrl, getSmsUrl } from "@/api/external-links";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { IconDisc } from "@/components/icon-disc";
import { IconText } from "@/components/icon-text";
import { LocationBanner } from "@/components/location-banner";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { useLanguage } from "@/i18n/use-language";
import { formatCoordinates, getAddress } from "@/maps/reverse-geocode";
import { useDevicePosition } from "@/screens/customer/use-device-position";
import { dialPhone } from "@/screens/job/call-button";

const EMERGENCY_ICONS = { police: "siren", ambulance: "cross", civilDefense: "flame" };
const SAFETY_STEPS = ["pullOver", "leaveCar", "placeTriangle"];

export function RoadsideHelpScreen() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const position = useDevicePosition();
  const address = position && getAddress(position, language);

  function sendLocation() {
    const body = t("roadside.smsBody", {
      address: removeDirectionMarks(address),
      url: getMapUrl(position)
    });
    getAdapters().linking.openUrl(getSmsUrl(body));
  }

  return (
    <Screen
      header={<ScreenHeader title={t("roadside.title")} subtitle={t("roadside.subtitle")} />}
      offlineMessage={t("roadside.offline")}
      footer={
        <Button
          icon="message-square-text"
          label={t("roadside.sendSms")}
          isDisabled={!position}
          onPress={sendLocation}
        />
      }
    >
      <LocationBanner />
      <Section title={t("roadside.emergency")}>
        <View className="flex-row gap-2.5">
          {Object.entries(SERVICE_AREA.emergencyNumbers).map(([agency, phone]) => (
            <Card
              key={agency}
              padding="none"
              onPress={() => dialPhone(phone)}
              className="flex-1 items-center px-1 py-3"
            >
              <IconDisc icon={EMERGENCY_ICONS[agency]} tone="danger" />
              <Text variant="title">{phone}</Text>
              <Text variant="caption" tone="secondary" isCentered>
                {t(`roadside.agency.${agency}`)}
              </Text>
            </Card>
          ))}
        </View>
      </Section>
      <Section title={t("roadside.safety")}>
        <Card className="gap-3">
          {SAFETY_STEPS.map((step, index) => (
            <View key={step} accessible className="flex-row gap-3">
              <View className="h-7 w-7 items-center justify-center rounded-full bg-cyan/10">
                <Text variant="captionLabel" tone="cyan">
                  {index + 1}
                </Text>
              </View>
              <Text className="flex-1">{t(`roadside.step.${step}`)}</Text>
            </View>
          ))}
        </Card>
      </Section>
      {position ? (
        <Section title={t("location.yours")}>
          <Card className="gap-2">
            <IconText icon="map-pin" color="cyan" text={address} />
            <IconText icon="locate-fixed" text={formatCoordinates(position)} />
          </Card>
        </Section>
      ) : null}
    </Screen>
  );
}
