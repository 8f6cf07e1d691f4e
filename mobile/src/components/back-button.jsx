import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/icon-button";

/** Goes back, or home when a link opened this screen first. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon="arrow-left" label={t("common.back")} onPress={navigateBack} />;
}
