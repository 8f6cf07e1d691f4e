import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { useIsOffline } from "@/state/connection-store";

export function OfflineBanner({ message }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // Screens lower in the stack stay mounted, and each banner would be announced.
  const isFocused = useIsFocused();
  if (!isOffline || !isFocused) return null;
  return <Banner icon="wifi-off" message={message ?? t("offline.banner")} />;
}
