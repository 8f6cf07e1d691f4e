import { isolateLeftToRight } from "@shayyal/backend/domain/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/text";

export function Plate({ plate }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t("vehicle.plateValue", { plate })}
      className="rounded-lg bg-primary px-2 py-1"
    >
      <Text variant="label" tone="background">
        {isolateLeftToRight(plate)}
      </Text>
    </View>
  );
}
