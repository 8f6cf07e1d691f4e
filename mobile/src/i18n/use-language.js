import { useTranslation } from "react-i18next";

import { i18n } from "@/i18n";

export function useLanguage() {
  // Subscribes the component to language changes.
  useTranslation();
  const isRtl = i18n.language === "ar";
  return { language: i18n.language, isRtl, direction: isRtl ? "rtl" : "ltr" };
}
