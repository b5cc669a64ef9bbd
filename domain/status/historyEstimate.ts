import type { ClosureRecord } from "../schemas/closure";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "../time/durations";
import { getPercentile } from "./percentile";

export const MAX_SAMPLE_COUNT = 20;
export const MIN_SAMPLE_COUNT = 3;
const MAX_SAMPLE_AGE_MS = 90 * DAY_MS;
export const OVERDUE_EXTENSION_MS = 5 * MINUTE_MS;

/** The 25th, 50th and 75th percentile of a bridge's closure durations. */
export type DurationQuartiles = {
  lowMs: number;
  medianMs: number;
  highMs: number;
};

export type HistoryEstimate = {
  reopenAtMs: number;
  lowAtMs: number;
  highAtMs: number;
  isOverdue: boolean;
};

/**
 * Summarises the last 20 vessel closures with a measured duration in the 90
 * days before `nowMs`. `closures` belong to one bridge and can be in any order.
 * Returns null with fewer than 3.
 */
export function getDurationQuartiles(
  closures: readonly ClosureRecord[],
  nowMs: number,
): DurationQuartiles | null {
  const durationsMs = closures
    .filter((closure) => closure.reason === "vessel")
    .filter(
      (closure) => nowMs - Date.parse(closure.startedAt) <= MAX_SAMPLE_AGE_MS,
    )
    .sort(
      (first, second) =>
        Date.parse(second.startedAt) - Date.parse(first.startedAt),
    )
    .flatMap(({ durationSec }) =>
      durationSec === null ? [] : durationSec * SECOND_MS,
    )
    .slice(0, MAX_SAMPLE_COUNT);
  if (durationsMs.length < MIN_SAMPLE_COUNT) return null;
  return {
    lowMs: getPercentile(durationsMs, 0.25),
    medianMs: getPercentile(durationsMs, 0.5),
    highMs: getPercentile(durationsMs, 0.75),
  };
}

export function estimateFromHistory(
  startedAtMs: number,
  quartiles: DurationQuartiles,
  nowMs: number,
): HistoryEstimate {
  const isOverdue = nowMs - startedAtMs > quartiles.highMs;
  // An overdue estimate moves once per minute, not on every poll.
  const currentMinuteMs = Math.floor(nowMs / MINUTE_MS) * MINUTE_MS;
  return {
    reopenAtMs: isOverdue
      ? currentMinuteMs + OVERDUE_EXTENSION_MS
      : startedAtMs + quartiles.medianMs,
    lowAtMs: startedAtMs + quartiles.lowMs,
    highAtMs: startedAtMs + quartiles.highMs,
    isOverdue,
  };
}
