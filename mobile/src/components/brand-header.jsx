import { useTranslation } from "react-i18next";

import { ScreenHeader } from "@/components/screen-header";
import { Logo } from "@/design/artwork/logo";
import { formatFirstName } from "@/i18n/format";
import { useClockValue } from "@/state/server-clock";
import { useProfile } from "@/state/session-store";

const isBeforeNoon = (nowMs) => new Date(nowMs).getHours() < 12;

export function BrandHeader({ children }) {
  const { t } = useTranslation();
  const name = formatFirstName(useProfile().name);
  const isMorning = useClockValue(isBeforeNoon);
  return (
    <ScreenHeader
      leading={<Logo size={44} />}
      title={t("common.appName")}
      subtitle={isMorning ? t("common.goodMorning", { name }) : t("common.hello", { name })}
    >
      {children}
    </ScreenHeader>
  );
}
