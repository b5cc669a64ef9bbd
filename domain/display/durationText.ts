import { STATUS_MESSAGES } from "../messages/statusMessages";
import type { Locale } from "../schemas/common";
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_HOUR,
} from "../time/durations";

/** The minutes from `nowMs` to `targetMs`, rounded, and at least 1. */
export function getMinutesUntil(targetMs: number, nowMs: number): number {
  return Math.max(1, Math.round((targetMs - nowMs) / MINUTE_MS));
}

/** An age in its largest whole unit: "6 min", "2 h" or "3 days". */
export function formatElapsedTime(elapsedMs: number, locale: Locale): string {
  const { minuteUnit, hourUnit, dayCount } = STATUS_MESSAGES[locale];
  if (elapsedMs >= DAY_MS) return dayCount(Math.floor(elapsedMs / DAY_MS));
  if (elapsedMs >= HOUR_MS)
    return `${Math.floor(elapsedMs / HOUR_MS)} ${hourUnit}`;
  return `${Math.floor(elapsedMs / MINUTE_MS)} ${minuteUnit}`;
}

/** The length of a closure: "14 min", "1 h 5 min" or "3 days". */
export function formatClosureDuration(
  durationMs: number,
  locale: Locale,
): string {
  if (durationMs >= DAY_MS) return formatElapsedTime(durationMs, locale);
  const { minuteUnit, hourUnit } = STATUS_MESSAGES[locale];
  const totalMinutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} ${minuteUnit}`;
  if (minutes === 0) return `${hours} ${hourUnit}`;
  return `${hours} ${hourUnit} ${minutes} ${minuteUnit}`;
}

/** "13–19 min", or "13 min" when both ends are equal. */
export function formatMinuteRange(
  [low, high]: [number, number],
  locale: Locale,
): string {
  const range = low === high ? `${low}` : `${low}–${high}`;
  return `${range} ${STATUS_MESSAGES[locale].minuteUnit}`;
}
