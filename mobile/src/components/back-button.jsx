import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/icon-button";
import { navigateBack } from "@/components/navigation";

export function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon="arrow-left" label={t("common.back")} onPress={navigateBack} />;
}
