import { LANGUAGES } from "@shayyal/backend/domain/service-area";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/segmented-control";
import { useLanguage } from "@/i18n/use-language";
import { setLanguage } from "@/state/language-store";

export function LanguageToggle() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  return (
    <SegmentedControl
      label={t("profile.language")}
      options={LANGUAGES}
      value={language}
      getOptionLabel={(option) => t("common.languageName", { lng: option })}
      onChange={setLanguage}
    />
  );
}
