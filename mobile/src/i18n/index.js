// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six plural forms.
import "intl-pluralrules";

import * as limits from "@shayyal/backend/domain/limits";
import { LANGUAGES } from "@shayyal/backend/domain/service-area";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import ar from "@/i18n/locales/ar.json";
import en from "@/i18n/locales/en.json";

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
  // Texts name a limit by its constant, as in {{MAX_NOTE_LENGTH}}.
  interpolation: { escapeValue: false, defaultVariables: { ...limits } }
});
