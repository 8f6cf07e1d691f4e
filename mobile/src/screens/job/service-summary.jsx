import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ServiceArt } from "@/components/service-art";
import { Text } from "@/components/text";
import { usePageInsets } from "@/design/use-page-insets";

/** The first row of a job or request card. `children` stack at the end of the row. */
export function ServiceSummary({ service, caption, children }) {
  const { t } = useTranslation();
  const { isCompact } = usePageInsets();
  return (
    <View className="flex-row items-center gap-3">
      <ServiceArt service={service} width={isCompact ? 48 : 64} />
      <View className="flex-1">
        <Text variant="subheading">{t(`service.${service}`)}</Text>
        <Text variant="caption" tone="tertiary">
          {caption}
        </Text>
      </View>
      <View className="items-end gap-0.5">{children}</View>
    </View>
  );
}
