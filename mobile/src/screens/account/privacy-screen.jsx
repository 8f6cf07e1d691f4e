import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/card";
import { IconDisc } from "@/components/icon-disc";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Text } from "@/components/text";

const ICONS_BY_TOPIC = {
  collected: "user",
  shared: "share",
  retention: "clock",
  deletion: "trash",
  credits: "map"
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t("privacy.title")} />}>
      {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
        <Card key={topic} className="gap-2">
          <View className="flex-row items-center gap-3">
            <IconDisc icon={icon} size={36} />
            <Text role="heading" variant="subheading" className="flex-1">
              {t(`privacy.heading.${topic}`)}
            </Text>
          </View>
          <Text tone="secondary">{t(`privacy.body.${topic}`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
