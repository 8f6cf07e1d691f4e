import { MINUTE_MS, STALE_POSITION_AGE_MS } from "@shayyal/backend/domain/limits";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { formatDuration } from "@/i18n/format-time";
import { useClockValue } from "@/state/server-clock";

export function StalePositionBanner({ positionStore }) {
  const { t } = useTranslation();
  const staleMinutes = useClockValue((nowMs) => {
    const ageMs = nowMs - (positionStore.getState().position?.updatedAt ?? nowMs);
    return ageMs > STALE_POSITION_AGE_MS ? Math.floor(ageMs / MINUTE_MS) : 0;
  });
  if (staleMinutes === 0) return null;
  return (
    <Banner
      icon="locate-off"
      message={t("tracking.stalePosition", { duration: formatDuration(staleMinutes) })}
    />
  );
}
