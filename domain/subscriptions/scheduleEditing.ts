import type { AlertSchedule, TimeRange } from "../schemas/install";
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from "../time/durations";

/** Monday first, so that the working week and the weekend are contiguous. */
export const WEEKDAY_ORDER = [1, 2, 3, 4, 5, 6, 0];

function buildHourRange(startHour: number, endHour: number): TimeRange {
  return {
    startMinute: startHour * MINUTES_PER_HOUR,
    endMinute: endHour * MINUTES_PER_HOUR,
  };
}

const MORNING_COMMUTE = buildHourRange(7, 9);
const EVENING_COMMUTE = buildHourRange(16, 18);
const NOON_MINUTE = 12 * MINUTES_PER_HOUR;

export const DEFAULT_SCHEDULE: AlertSchedule = {
  weekdays: [1, 2, 3, 4, 5],
  timeRanges: [MORNING_COMMUTE, EVENING_COMMUTE],
};

/** Adds or removes `weekday`. The last remaining day cannot be removed. */
export function toggleWeekday(
  schedule: AlertSchedule,
  weekday: number,
): AlertSchedule {
  const weekdays = WEEKDAY_ORDER.filter(
    (day) => schedule.weekdays.includes(day) !== (day === weekday),
  );
  return weekdays.length === 0 ? schedule : { ...schedule, weekdays };
}

/** Adds the commute in the half of the day that has no range yet. */
export function addTimeRange(schedule: AlertSchedule): AlertSchedule {
  const hasMorningRange = schedule.timeRanges.some(
    ({ startMinute }) => startMinute < NOON_MINUTE,
  );
  const timeRanges = hasMorningRange
    ? [...schedule.timeRanges, EVENING_COMMUTE]
    : [MORNING_COMMUTE, ...schedule.timeRanges];
  return { ...schedule, timeRanges };
}

export function removeTimeRange(
  schedule: AlertSchedule,
  rangeIndex: number,
): AlertSchedule {
  return {
    ...schedule,
    timeRanges: schedule.timeRanges.filter((_, index) => index !== rangeIndex),
  };
}

export function updateTimeRange(
  schedule: AlertSchedule,
  rangeIndex: number,
  change: Partial<TimeRange>,
): AlertSchedule {
  return {
    ...schedule,
    timeRanges: schedule.timeRanges.map((range, index) =>
      index === rangeIndex ? { ...range, ...change } : range,
    ),
  };
}

export function isOvernightRange(range: TimeRange): boolean {
  return range.endMinute <= range.startMinute;
}

/** The parts of a 24-hour dial that `range` covers: two when it is overnight. */
export function splitRangeAtMidnight(range: TimeRange): TimeRange[] {
  if (!isOvernightRange(range)) return [range];
  return [
    { startMinute: range.startMinute, endMinute: MINUTES_PER_DAY },
    { startMinute: 0, endMinute: range.endMinute },
  ];
}
