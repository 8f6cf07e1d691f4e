import {
  ACTIVE_STATUSES,
  FINISHED_STATUSES,
  PROGRESS_STATUSES,
  UNFINISHED_STATUSES
} from "@shayyal/backend/domain/job-status";
import { SERVICES, SIZE_CLASSES, VEHICLE_TYPES } from "@shayyal/backend/domain/services";

import { i18n } from "@/i18n";
import ar from "@/i18n/locales/ar.json";
import en from "@/i18n/locales/en.json";
import { CANCEL_REASONS_BY_ROLE } from "@/screens/job/cancel-reasons";

import { findMatches, readSource } from "../../../jest/source-files";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const ROLES = ["customer", "driver", "agent"];
// A failed route becomes the approximate one, and an empty message only disables Send.
const HIDDEN_REASONS = ["route_unavailable", "message_empty"];

/** Returns a `{key, pluralForm, text}` for each text of `resource`. */
function listEntries(resource, prefix = "") {
  return Object.entries(resource).flatMap(([name, text]) => {
    if (typeof text !== "string") return listEntries(text, `${prefix}${name}.`);
    return {
      key: prefix + name.replace(PLURAL_SUFFIX, ""),
      pluralForm: name.match(PLURAL_SUFFIX)?.[1],
      text
    };
  });
}

const englishEntries = listEntries(en);
const arabicEntries = listEntries(ar);
const listKeys = (entries) => [...new Set(entries.map(({ key }) => key))].sort();
const keys = listKeys(englishEntries);
const getUndefinedKeys = (usedKeys) => usedKeys.filter((key) => !keys.includes(key));
const appSource = readSource("mobile/src");
const allSource = appSource + readSource("backend/src");

function listPlaceholders(entries) {
  const placeholders = entries.flatMap(({ key, text }) =>
    findMatches(text, /{{(\w+)}}/g).map((name) => `${key}: ${name}`)
  );
  return [...new Set(placeholders)].sort();
}

test("both languages have the same keys", () => {
  expect(listKeys(arabicEntries)).toEqual(keys);
});

test("both languages have the same placeholders", () => {
  expect(listPlaceholders(arabicEntries)).toEqual(listPlaceholders(englishEntries));
});

test("each upper-case placeholder names a limit", () => {
  const names = findMatches(JSON.stringify(en), /{{([A-Z_]+)}}/g);

  expect(Object.keys(i18n.options.interpolation.defaultVariables)).toEqual(
    expect.arrayContaining(names)
  );
});

test("no Arabic text is left in English", () => {
  const untranslatedEntries = arabicEntries.filter(
    ({ text }) => /[a-z]/i.test(text.replace(/{{\w+}}/g, "")) && !/[ء-ي]/.test(text)
  );

  expect(listKeys(untranslatedEntries)).toEqual(["signIn.emailPlaceholder"]);
});

test.each([
  ["English", ["one", "other"], englishEntries],
  ["Arabic", ["zero", "one", "two", "few", "many", "other"], arabicEntries]
])("each %s plural has the forms %j", (_language, forms, entries) => {
  const pluralKeys = listKeys(
    [...englishEntries, ...arabicEntries].filter((entry) => entry.pluralForm)
  );

  for (const key of pluralKeys) {
    const definedForms = entries
      .filter((entry) => entry.key === key)
      .map((entry) => entry.pluralForm);
    expect({ key, forms: definedForms }).toEqual({ key, forms });
  }
});

test("each key that the source names is defined", () => {
  const namespacedKey = new RegExp(`"((?:${Object.keys(en).join("|")})\\.[\\w.]+)"`, "g");
  const usedKeys = [
    ...findMatches(appSource, /\bt\(\s*"([^"]+)"/g),
    ...findMatches(appSource, namespacedKey)
  ];

  expect(usedKeys).toContain("signIn.sendCode");
  expect(getUndefinedKeys(usedKeys)).toEqual([]);
});

test.each([
  [["status"], [...UNFINISHED_STATUSES, ...FINISHED_STATUSES]],
  [["tracking.caption"], ACTIVE_STATUSES],
  [["driver.action"], PROGRESS_STATUSES.slice(1)],
  [["service"], SERVICES],
  [["vehicleType"], VEHICLE_TYPES],
  [["size", "capacity", "loadSummary", "loadExample"], SIZE_CLASSES],
  [["role", "cancel.body", "cancel.by", "driver.lostJob", "ended.title", "ended.body"], ROLES],
  [["cancel.reason"], Object.values(CANCEL_REASONS_BY_ROLE).flat()],
  [
    ["stop", "tracking.eta", "share.eta", "driver.heading"],
    ["pickup", "drop"]
  ],
  [["location.problem"], ["undetermined", "denied", "disabled", "approximate", "noFix"]]
])("the computed keys under %j are defined for each value", (prefixes, values) => {
  const usedKeys = prefixes.flatMap((prefix) => values.map((value) => `${prefix}.${value}`));

  expect(getUndefinedKeys(usedKeys)).toEqual([]);
});

test("each key is named by the source, or computed from a value in it", () => {
  function isUsed(key) {
    const [, prefix, value] = key.match(/^(.+)\.(\w+)$/);
    const isComputed =
      appSource.includes(`\`${prefix}.\${`) &&
      new RegExp(`"${value}"|\\b${value}:`).test(allSource);
    return isComputed || appSource.includes(`"${key}"`);
  }

  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

test("each error reason that a user can meet is translated", () => {
  const domainSource = readSource("backend/src/domain");
  const reasons = [
    ...findMatches(allSource, /create\w*Error\(\s*"(\w+)"/g),
    ...findMatches(domainSource, /(?:\.\w+|Schema)\([^\n"]*"([a-z]+_[a-z_]+)"/g),
    ...findMatches(domainSource, /return "([a-z]+_[a-z_]+)"/g)
  ].filter((reason) => !HIDDEN_REASONS.includes(reason));

  expect(reasons).toEqual(
    expect.arrayContaining(["wrong_code", "invalid_phone", "invalid_rooms", "schedule_too_far"])
  );
  expect(getUndefinedKeys(reasons.map((reason) => `errors.${reason}`))).toEqual([]);
});
