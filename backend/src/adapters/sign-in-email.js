import { CODE_TTL_MS, MINUTE_MS } from "../domain/limits.js";
import { LANGUAGES } from "../domain/service-area.js";

const CODE_TTL_MINUTES = CODE_TTL_MS / MINUTE_MS;

const TEXTS = {
  ar: {
    direction: "rtl",
    appName: "شيّال",
    heading: "رمز الدخول إلى شيّال",
    instructions: `أدخل هذا الرمز في التطبيق خلال ${CODE_TTL_MINUTES} دقائق، ولا تشاركه مع أحد.`,
    disclaimer: "إن لم تطلب هذا الرمز فتجاهل الرسالة."
  },
  en: {
    direction: "ltr",
    appName: "Shayyal",
    heading: "Your Shayyal sign-in code",
    instructions: `Enter this code in the app within ${CODE_TTL_MINUTES} minutes. Never share it.`,
    disclaimer: "If you didn't ask for it, you can ignore this email."
  }
};

function renderPlainText(code, language) {
  const { heading, instructions, disclaimer } = TEXTS[language];
  return `${heading}: ${code}\n${instructions}\n${disclaimer}\n`;
}

// Mail clients drop style sheets, so every style is inline.
function renderHtml(code, language, otherLanguage) {
  const texts = TEXTS[language];
  const otherTexts = TEXTS[otherLanguage];
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
  </head>
  <body style="margin:0;background:#070B14">
    <div style="padding:32px 16px;background:#070B14;color:#C8D1EA;text-align:center;
        font:15px/1.7 'IBM Plex Sans Arabic','Segoe UI',Tahoma,Arial,sans-serif">
      <div dir="${texts.direction}" style="max-width:400px;margin:0 auto;padding:28px 20px;
          background:#101426;border:1px solid #28304D;border-radius:22px">
        <p style="margin:0;color:#00E5FF;font-size:26px;font-weight:700">${texts.appName}</p>
        <h1 style="margin:12px 0 20px;color:#F6F8FF;font-size:20px">${texts.heading}</h1>
        <p dir="ltr" style="margin:0 0 20px;padding:10px 0 10px 8px;background:#070B14;
            border:1px solid #4D75FF;border-radius:12px;color:#F6F8FF;font-size:36px;
            font-weight:700;letter-spacing:8px">${code}</p>
        <p style="margin:0">${texts.instructions}</p>
        <p style="margin:8px 0 0;color:#8C99BA;font-size:13px">${texts.disclaimer}</p>
      </div>
      <p lang="${otherLanguage}" dir="${otherTexts.direction}"
          style="max-width:400px;margin:20px auto 0;color:#8C99BA;font-size:13px">
        <strong style="color:#C8D1EA">${otherTexts.heading}: ${code}</strong><br>
        ${otherTexts.instructions} ${otherTexts.disclaimer}
      </p>
    </div>
  </body>
</html>`;
}

/** Returns the `subject`, `text` and `html` of a message in both languages, `language` first. */
export function renderSignInEmail(code, language) {
  const otherLanguage = LANGUAGES.find((candidate) => candidate !== language);
  return {
    subject: `${TEXTS[language].heading}: ${code}`,
    text: `${renderPlainText(code, language)}\n${renderPlainText(code, otherLanguage)}`,
    html: renderHtml(code, language, otherLanguage)
  };
}
