// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six plural forms.
import "intl-pluralrules";

import * as limits from "@shayyal/backend/domain/limits";
import { LANGUAGES } from "@shayyal/backend/domain/service-area";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import ar from "@/i18n/locales/ar.json";
import en from "@/i18n/locales/en.json";

/** Texts name a limit by its constant, as in {{MAX_NOTE_LENGTH}}. */
const TEXT_CONSTANTS = {
  ...limits,
  CODE_TTL_MIN: limits.CODE_TTL_MS / limits.MINUTE_MS,
  SCHEDULE_LEAD_MIN: limits.SCHEDULE_LEAD_MS / limits.MINUTE_MS,
  MAX_SCHEDULE_DAYS: limits.MAX_SCHEDULE_AHEAD_MS / limits.DAY_MS,
  MIN_TRIP_METERS: limits.MIN_TRIP_DISTANCE_KM * 1000
};

function getDeviceLanguage() {
  const deviceLanguages = getLocales().map((locale) => locale.languageCode);
  return deviceLanguages.find((language) => LANGUAGES.includes(language)) ?? "en";
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { ar: { translation: ar }, en: { translation: en } },
  lng: getDeviceLanguage(),
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false, defaultVariables: TEXT_CONSTANTS }
});
