import { ALERT_OPTION_MESSAGES } from "../messages/alertOptionMessages";
import { ALERT_SCREEN_MESSAGES } from "../messages/alertScreenMessages";
import type { SubscriptionOptions, TimeRange } from "../schemas/install";
import {
  formatClockTime,
  formatTime,
  type TimeFormat,
} from "../time/timeFormats";
import { WEEKDAY_ORDER } from "./scheduleEditing";

const MIN_ABBREVIATED_RUN_LENGTH = 3;

const WEEKDAY_PATTERNS = { narrow: "EEEEE", short: "EEE", long: "EEEE" };

/** A local date for formatters and pickers, in a week without a clock change. */
export function createScheduleDate(minuteOfDay: number, weekday = 0): Date {
  // 1 January 2023 was a Sunday.
  return new Date(2023, 0, 1 + weekday, 0, minuteOfDay);
}

export function formatWeekday(
  weekday: number,
  width: keyof typeof WEEKDAY_PATTERNS,
  timeFormat: TimeFormat,
): string {
  const timeMs = createScheduleDate(0, weekday).getTime();
  return formatTime(timeMs, WEEKDAY_PATTERNS[width], {
    ...timeFormat,
    timeZone: undefined,
  });
}

export function formatMinuteOfDay(
  minuteOfDay: number,
  timeFormat: TimeFormat,
): string {
  const timeMs = createScheduleDate(minuteOfDay).getTime();
  return formatClockTime(timeMs, { ...timeFormat, timeZone: undefined });
}

function groupConsecutiveWeekdays(weekdays: number[]): number[][] {
  const runs: number[][] = [[]];
  for (const weekday of WEEKDAY_ORDER) {
    if (weekdays.includes(weekday)) runs.at(-1)?.push(weekday);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** "Every day", "Mon–Fri" or "Mon, Wed–Fri". */
export function formatWeekdays(
  weekdays: number[],
  timeFormat: TimeFormat,
): string {
  if (weekdays.length === WEEKDAY_ORDER.length) {
    return ALERT_OPTION_MESSAGES[timeFormat.locale].everyDay;
  }
  return groupConsecutiveWeekdays(weekdays)
    .map((run) => {
      const names = run.map((day) => formatWeekday(day, "short", timeFormat));
      return names.length >= MIN_ABBREVIATED_RUN_LENGTH
        ? `${names[0]}–${names.at(-1)}`
        : names.join(", ");
    })
    .join(", ");
}

/** The word joiners keep a range on one line. */
function formatTimeRange(range: TimeRange, timeFormat: TimeFormat): string {
  return [range.startMinute, range.endMinute]
    .map((minuteOfDay) => formatMinuteOfDay(minuteOfDay, timeFormat))
    .join("\u2060–\u2060");
}

/** "With early warning · Mon–Fri 07:00–09:00". */
export function formatSubscriptionOptions(
  { includesClosingSoon, schedule }: SubscriptionOptions,
  timeFormat: TimeFormat,
): string {
  const messages = ALERT_SCREEN_MESSAGES[timeFormat.locale];
  const kinds = includesClosingSoon
    ? messages.withEarlyWarning
    : messages.closesAndReopens;
  if (schedule === null) return `${kinds}\u00A0· ${messages.anyTime}`;
  const ranges = schedule.timeRanges
    .map((range) => formatTimeRange(range, timeFormat))
    .join(", ");
  return `${kinds}\u00A0· ${formatWeekdays(schedule.weekdays, timeFormat)} ${ranges}`;
}
