import { readFileSync } from "node:fs";
import path from "node:path";

import { PORTS } from "../../dev/emulator-config.js";
import { ROOT_DIRECTORY } from "../../dev/stack/processes.js";
import { test as baseTest, expect } from "../support/fixtures.js";

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 }
];
// Map tiles and fades give no event to wait for.
const SETTLE_MS = 400;
const LARGE_FONT_SCALE = 1.3;

const SAMPLE_TEXTS = {
  en: {
    customer: "Layla Haddad",
    drivers: ["Samer Khalil", "Yousef Awad", "Fadi Odeh"],
    agent: "Rana Saleh",
    longName: "Abdulrahman Muhammad Abdulkarim Al-Barghouthi Al-Maqdisi",
    longAddress:
      "Near the Palestine Technical Institute for Industrial Vocational Training, Birzeit",
    note: "White hatchback by the pharmacy, hazard lights on.",
    chat: ["I'm on my way. Which side of the square?", "Got it, two minutes."],
    question: "My driver hasn't moved for ten minutes. Can you check?",
    answer: "Sorry about that. I'm calling him now."
  },
  ar: {
    customer: "ليلى حداد",
    drivers: ["سامر خليل", "يوسف عوض", "فادي عودة"],
    agent: "رنا صالح",
    longName: "عبد الرحمن محمد عبد الكريم البرغوثي المقدسي أبو الهيجاء",
    longAddress: "قرب معهد فلسطين التقني للتدريب المهني والصناعي والتعليم المستمر، بيرزيت",
    note: "سيارة بيضاء بجانب الصيدلية، والغمازات شغالة.",
    chat: ["أنا في الطريق. في أي جهة من الدوار؟", "تمام، دقيقتين."],
    question: "السائق لم يتحرك منذ عشر دقائق، ممكن تتأكدوا؟",
    answer: "نعتذر عن التأخير، أتصل به الآن."
  }
};

function scaleFonts(scale) {
  for (const element of document.querySelectorAll(".text-left, .text-center")) {
    element.style.zoom = element.parentElement.closest(".text-left, .text-center") ? "" : scale;
  }
}

export const test = baseTest.extend({
  /** Returns the text of a translation key in the captured language, up to any placeholder. */
  async t({ locale }, provide) {
    const texts = JSON.parse(
      readFileSync(path.join(ROOT_DIRECTORY, `mobile/src/i18n/locales/${locale}.json`))
    );
    await provide(
      (key) =>
        key
          .split(".")
          .reduce((group, name) => group[name], texts)
          .split("{{")[0]
    );
  },

  async samples({ locale }, provide) {
    await provide(SAMPLE_TEXTS[locale]);
  },

  /** Waits for `text`, then saves the screen at each size as screenshots/SIZE/NAME.LANGUAGE.png. */
  async capture({ locale }, provide) {
    await provide(async (app, name, text) => {
      const { page } = app;
      async function saveScreenshot(directoryName) {
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({
          path: path.join(ROOT_DIRECTORY, "screenshots", directoryName, `${name}.${locale}.png`)
        });
      }

      await expect(text ? app.getText(text) : app.getByRole("progressbar").first()).toBeVisible();
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await saveScreenshot(`${viewport.width}x${viewport.height}`);
      }
      await page.evaluate(scaleFonts, LARGE_FONT_SCALE);
      await saveScreenshot("large-text");
      await page.evaluate(scaleFonts, 1);
    });
  }
});

/** Leaves every request to `service` ("firestore" or "functions") unanswered. */
export function stallService(app, service) {
  return app.page.route(
    (url) => url.port === String(PORTS[service]),
    () => {}
  );
}

export function failService(app, service) {
  return app.page.route(
    (url) => url.port === String(PORTS[service]),
    (route) => route.abort()
  );
}
