import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { enCA } from "date-fns/locale/en-CA";
import { es } from "date-fns/locale/es";
import { frCA } from "date-fns/locale/fr-CA";

import type { Locale, Localized } from "../schemas/common";
import { SEAWAY_TIME_ZONE } from "./instants";

export type TimeFormat = {
  locale: Locale;
  uses24HourClock: boolean;
  /**
   * An IANA time zone. The phone omits it and uses its own, because
   * `@date-fns/tz` needs polyfills on Hermes.
   */
  timeZone?: string;
};

const DATE_LOCALES = { en: enCA, fr: frCA, es };

const MONTH_DAY_PATTERNS: Localized<string> = {
  en: "MMM d",
  fr: "d MMM",
  es: "d MMM",
};

/** The format of text that is built without the phone's clock settings. */
export function getSeawayTimeFormat(locale: Locale): TimeFormat {
  return {
    locale,
    uses24HourClock: locale !== "en",
    timeZone: SEAWAY_TIME_ZONE,
  };
}

/** Formats `timeMs` with the date-fns `pattern`. */
export function formatTime(
  timeMs: number,
  pattern: string,
  { locale, timeZone }: TimeFormat,
): string {
  return format(timeMs, pattern, {
    locale: DATE_LOCALES[locale],
    in: timeZone === undefined ? undefined : tz(timeZone),
  });
}

/** "08:21" or "8:21 AM". */
export function formatClockTime(
  timeMs: number,
  timeFormat: TimeFormat,
): string {
  const pattern = timeFormat.uses24HourClock ? "HH:mm" : "h:mm\u00A0a";
  return formatTime(timeMs, pattern, timeFormat);
}

/** "Mar 14". */
export function formatMonthDay(timeMs: number, timeFormat: TimeFormat): string {
  return formatTime(timeMs, MONTH_DAY_PATTERNS[timeFormat.locale], timeFormat);
}

/** "Mar 14" in the Seaway's time zone. Works on the server and on Hermes. */
export function formatSeawayDate(timeMs: number, locale: Locale): string {
  return new Date(timeMs).toLocaleDateString(locale, {
    timeZone: SEAWAY_TIME_ZONE,
    month: "short",
    day: "numeric",
  });
}

function isSameCalendarDay(
  firstMs: number,
  secondMs: number,
  timeFormat: TimeFormat,
): boolean {
  return (
    formatTime(firstMs, "yyyy-MM-dd", timeFormat) ===
    formatTime(secondMs, "yyyy-MM-dd", timeFormat)
  );
}

/** The clock time when `timeMs` is on the day of `nowMs`, else the date. */
export function formatClockTimeOrDate(
  timeMs: number,
  nowMs: number,
  timeFormat: TimeFormat,
): string {
  return isSameCalendarDay(timeMs, nowMs, timeFormat)
    ? formatClockTime(timeMs, timeFormat)
    : formatMonthDay(timeMs, timeFormat);
}

/** The clock time, preceded by the date unless it is the day of `nowMs`. */
export function formatClockTimeWithDate(
  timeMs: number,
  nowMs: number,
  timeFormat: TimeFormat,
): string {
  const clockTime = formatClockTime(timeMs, timeFormat);
  return isSameCalendarDay(timeMs, nowMs, timeFormat)
    ? clockTime
    : `${formatMonthDay(timeMs, timeFormat)}, ${clockTime}`;
}
