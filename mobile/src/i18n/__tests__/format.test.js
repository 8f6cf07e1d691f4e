/** Loads the translations on a phone with `deviceLanguages` and, like Hermes, no PluralRules. */
function loadI18n(...deviceLanguages) {
  jest.resetModules();
  delete Intl.PluralRules;
  jest.doMock("expo-localization", () => ({
    getLocales: () => deviceLanguages.map((languageCode) => ({ languageCode }))
  }));
  return { ...require("@/i18n"), ...require("@/i18n/format"), ...require("@/i18n/format-time") };
}

test.each([
  [["ar"], "ar"],
  [["he", "ar", "en"], "ar"],
  [["fr"], "en"]
])("a phone with the languages %j starts in %s", (deviceLanguages, expectedLanguage) => {
  expect(loadI18n(...deviceLanguages).i18n.language).toBe(expectedLanguage);
});

test.each([
  [0, "لا عروض"],
  [1, "عرض واحد"],
  [2, "عرضان"],
  [3, "3 عروض"],
  [11, "11 عرضًا"],
  [100, "100 عرض"]
])("%i offers in Arabic is %s", (count, expectedText) => {
  expect(loadI18n("ar").i18n.t("finding.offerCount", { count })).toBe(expectedText);
});

test.each([
  [59, "en", "59 min"],
  [60, "en", "1 h"],
  [125, "en", "2 h 5 min"],
  [125, "ar", "ساعتين و5 دقائق"]
])("%i minutes in %s is %s", (durationMin, language, expectedText) => {
  expect(loadI18n(language).formatDuration(durationMin)).toBe(expectedText);
});

test("an Arabic date is Gregorian, with Latin digits", () => {
  expect(loadI18n("ar").formatDay(new Date(2020, 2, 10).getTime())).toBe("10 مارس 2020");
});

test.each([
  ["Layla Haddad", "Layla"],
  ["عبد الرحمن خليل", "عبد الرحمن"],
  ["أبو أحمد", "أبو أحمد"],
  ["أمل حداد", "أمل"]
])("the first name of %s is %s", (name, firstName) => {
  expect(loadI18n("ar").formatFirstName(name)).toBe(`\u2068${firstName}\u2069`);
});
