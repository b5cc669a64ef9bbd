import { tz } from "@date-fns/tz";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { COMMON_MESSAGES } from "../messages/commonMessages";
import { formatMonthDay, type TimeFormat } from "../time/timeFormats";

/** "Today", "Yesterday" or "Mar 14". */
export function formatRelativeDay(
  timeMs: number,
  nowMs: number,
  timeFormat: TimeFormat,
): string {
  const { locale, timeZone } = timeFormat;
  const dayCount = differenceInCalendarDays(nowMs, timeMs, {
    in: timeZone === undefined ? undefined : tz(timeZone),
  });
  if (dayCount === 0) return COMMON_MESSAGES[locale].today;
  if (dayCount === 1) return COMMON_MESSAGES[locale].yesterday;
  return formatMonthDay(timeMs, timeFormat);
}
