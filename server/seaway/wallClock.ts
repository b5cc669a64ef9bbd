import { DAY_MS, HOUR_MS, MINUTE_MS } from "@bascule/domain/time/durations";
import { SEAWAY_TIME_ZONE } from "@bascule/domain/time/instants";
import { tzOffset } from "@date-fns/tz";

// The pages give Toronto times with no offset. A "wall time" here is such a
// date and time, encoded in epoch milliseconds as if it were UTC.

/** The Seaway's clock can be this far ahead of ours. */
const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;

/** `H:MM` or `HH:MM`, from 0:00 to 23:59. */
export const CLOCK_TIME_PATTERN = String.raw`\b(?:[01]?\d|2[0-3]):[0-5]\d\b`;

function getOffsetMs(timeMs: number): number {
  return tzOffset(SEAWAY_TIME_ZONE, new Date(timeMs)) * MINUTE_MS;
}

/** The milliseconds from midnight to `clockTime`. */
export function parseClockTime(clockTime: string): number {
  const [hours, minutes] = clockTime.split(":");
  return Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
}

/** Two instants in the hour that repeats in November, otherwise one. */
function listInstants(wallTimeMs: number): [number, ...number[]] {
  const withEarlierOffsetMs = wallTimeMs - getOffsetMs(wallTimeMs - DAY_MS);
  const withLaterOffsetMs = wallTimeMs - getOffsetMs(wallTimeMs + DAY_MS);
  const [firstMs, ...otherInstantsMs] = [
    ...new Set([withEarlierOffsetMs, withLaterOffsetMs]),
  ].filter((timeMs) => timeMs + getOffsetMs(timeMs) === wallTimeMs);
  // No instant matches in the hour that is skipped in March.
  return [firstMs ?? withEarlierOffsetMs, ...otherInstantsMs];
}

export function resolveWallTime(wallTimeMs: number): number {
  return listInstants(wallTimeMs)[0];
}

/** The occurrences of `clockTime` yesterday, today and tomorrow. */
function listOccurrences(clockTime: string, nowMs: number): number[] {
  const todayMs = Math.floor((nowMs + getOffsetMs(nowMs)) / DAY_MS) * DAY_MS;
  return [todayMs - DAY_MS, todayMs, todayMs + DAY_MS].flatMap((dayMs) =>
    listInstants(dayMs + parseClockTime(clockTime)),
  );
}

export function resolveNearestTime(clockTime: string, nowMs: number): number {
  return listOccurrences(clockTime, nowMs).reduce((nearestMs, timeMs) =>
    Math.abs(timeMs - nowMs) < Math.abs(nearestMs - nowMs) ? timeMs : nearestMs,
  );
}

export function resolvePastTime(clockTime: string, nowMs: number): number {
  const pastTimesMs = listOccurrences(clockTime, nowMs).filter(
    (timeMs) => timeMs <= nowMs + MAX_CLOCK_SKEW_MS,
  );
  return Math.min(Math.max(...pastTimesMs), nowMs);
}
