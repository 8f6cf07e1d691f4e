import { expect, test } from "vitest";

import { SERVICES } from "../../domain/services.js";
import { TEXTS_BY_LANGUAGE } from "../texts.js";

const { ar: arabicTexts, en: englishTexts } = TEXTS_BY_LANGUAGE;
const VALUES = {
  service: "tow",
  price: 170,
  etaMin: 5,
  distanceKm: 2.3,
  driverName: "عمر",
  senderName: "ليلى",
  previews: { ar: "مرحبًا", en: "Hello" }
};

test.each(Object.keys(englishTexts))("%s has an Arabic text with no Latin letter", (textKey) => {
  const { title, body } = arabicTexts[textKey](VALUES);

  expect(`${title} ${body}`).not.toMatch(/[a-z]/i);
});

test("each service has an Arabic name", () => {
  const titles = SERVICES.map((service) => arabicTexts.newRequest({ ...VALUES, service }).title);

  expect(titles).toEqual(["طلب ونش قريب منك", "طلب نقل بضائع قريب منك", "طلب نقل أثاث قريب منك"]);
});

test.each([
  [1, "خلال دقيقة."],
  [2, "خلال دقيقتين."],
  [3, "خلال 3 دقائق."],
  [11, "خلال 11 دقيقة."],
  [100, "خلال 100 دقيقة."]
])("an ETA of %d min takes its Arabic plural form", (etaMin, expectedText) => {
  expect(arabicTexts.newOffer({ ...VALUES, etaMin }).body).toContain(expectedText);
});

test("a Latin name is isolated inside Arabic text", () => {
  const { body } = arabicTexts.driverAssigned({ ...VALUES, driverName: "Omar" });

  expect(body).toBe("سيتولّى \u2068Omar\u2069 طلبك بسعر 170\u00A0₪.");
});
