import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { ar } from "date-fns/locale/ar";
import { enUS } from "date-fns/locale/en-US";

import { i18n } from "@/i18n";

const DATE_LOCALES = { ar, en: enUS };
const RELATIVE_DAY_KEYS = { [-1]: "time.yesterday", 0: "time.today", 1: "time.tomorrow" };

/** Formats with date-fns, because `Intl` follows the phone's calendar, which may be Hijri. */
const formatDate = (time, pattern) =>
  format(time, pattern, { locale: DATE_LOCALES[i18n.language] });

export const formatTime = (timeMs) => formatDate(timeMs, "h:mm a");
export const formatWeekday = (date) => formatDate(date, "EEE");

export function formatDay(timeMs) {
  const today = new Date();
  const relativeKey = RELATIVE_DAY_KEYS[differenceInCalendarDays(timeMs, today)];
  if (relativeKey) return i18n.t(relativeKey);
  const isThisYear = new Date(timeMs).getFullYear() === today.getFullYear();
  return formatDate(timeMs, isThisYear ? "d MMM" : "d MMM yyyy");
}

export function formatDateTime(timeMs) {
  return i18n.t("time.dayAndTime", { day: formatDay(timeMs), time: formatTime(timeMs) });
}

export function formatDuration(durationMin) {
  const hours = Math.floor(durationMin / 60);
  const minutes = i18n.t("units.minutes", { count: durationMin % 60 });
  if (hours === 0) return minutes;
  const wholeHours = i18n.t("units.hours", { count: hours });
  return durationMin % 60 === 0
    ? wholeHours
    : i18n.t("units.hoursAndMinutes", { hours: wholeHours, minutes });
}

export function formatCountdown(totalSeconds) {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}
