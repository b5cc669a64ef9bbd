import { TZDate } from "@date-fns/tz";

import type { AlertSchedule } from "../schemas/install";
import { MINUTES_PER_HOUR } from "../time/durations";
import { SEAWAY_TIME_ZONE } from "../time/instants";

const DAYS_PER_WEEK = 7;

/** What a clock at the bridge shows. `weekday` 0 is Sunday. */
export type LocalTime = { weekday: number; minuteOfDay: number };

export function getSeawayLocalTime(timeMs: number): LocalTime {
  const date = new TZDate(timeMs, SEAWAY_TIME_ZONE);
  return {
    weekday: date.getDay(),
    minuteOfDay: date.getHours() * MINUTES_PER_HOUR + date.getMinutes(),
  };
}

/** A range includes its start and excludes its end. Null means any time. */
export function isScheduleActive(
  schedule: AlertSchedule | null,
  { weekday, minuteOfDay }: LocalTime,
): boolean {
  if (schedule === null) return true;
  const previousWeekday = (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const startsToday = schedule.weekdays.includes(weekday);
  const startsYesterday = schedule.weekdays.includes(previousWeekday);
  return schedule.timeRanges.some(({ startMinute, endMinute }) => {
    const isAfterStart = startsToday && minuteOfDay >= startMinute;
    const isBeforeEnd = minuteOfDay < endMinute;
    return startMinute < endMinute
      ? isAfterStart && isBeforeEnd
      : isAfterStart || (startsYesterday && isBeforeEnd);
  });
}
