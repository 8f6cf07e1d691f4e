import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { ServiceArt } from "@/components/service-art";
import { Text } from "@/components/text";
import { usePageInsets } from "@/design/use-page-insets";

/** One of three tiles in a row. `children` go under the service's name. */
export function ServiceTile({ service, children, ...cardProps }) {
  const { t } = useTranslation();
  const { isCompact } = usePageInsets();
  return (
    <Card padding="none" className="flex-1 items-center px-1 py-3" {...cardProps}>
      <ServiceArt service={service} width={isCompact ? 64 : 88} />
      <Text variant={isCompact ? "label" : "subheading"} isCentered className="mt-1">
        {t(`service.${service}`)}
      </Text>
      {children}
    </Card>
  );
}
