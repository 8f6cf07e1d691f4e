import { updateProfile } from "@/api/account";
import { setLanguage, useLanguageStore } from "@/state/language-store";
import { logFailure, runForValue } from "@/sync/lifecycle";

/** Saves this device's language to the profile, which sets the language of push. */
export function syncLanguage(user) {
  if (!useLanguageStore.getState().language) setLanguage(user.language);
  let savedLanguage = user.language;

  function saveLanguage(language) {
    if (language === savedLanguage) return;
    savedLanguage = language;
    updateProfile(user.id, { language }).catch(logFailure("saving the language"));
  }

  return runForValue(useLanguageStore, (state) => state.language, saveLanguage);
}
