import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";
import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";

const CHART_DAY_COUNT = 7;

/** Returns `{start, end}` ranges in local time: this week, this month, and `days` up to today. */
export function getEarningsPeriods(nowMs) {
  const today = startOfDay(nowMs);
  const end = addDays(today, 1);
  return {
    week: { start: startOfWeek(today, { weekStartsOn: SERVICE_AREA.weekStartsOn }), end },
    month: { start: startOfMonth(today), end },
    days: Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
      const start = addDays(end, index - CHART_DAY_COUNT);
      return { start, end: addDays(start, 1) };
    })
  };
}
