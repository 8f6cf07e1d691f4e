import { i18n } from "@/i18n";
import { createPersistedStore } from "@/state/persisted-store";

/** `language` is null until the user or their profile chooses one; the device's applies until then. */
export const useLanguageStore = createPersistedStore("language", { language: null });

useLanguageStore.subscribe(({ language }) => {
  if (language) i18n.changeLanguage(language);
});

export function setLanguage(language) {
  useLanguageStore.setState({ language });
}
