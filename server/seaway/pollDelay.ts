import type { Bridge } from "@bascule/domain/schemas/bridge";
import { MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";

/** With the default intervals, a recovered page is read within one minute. */
const MAX_BACKOFF_IDLE_INTERVAL_COUNT = 6;

/** A mistaken `Retry-After` must not stop a region for hours. */
const MAX_RETRY_AFTER_MS = 15 * MINUTE_MS;

export type PollIntervals = {
  idlePollIntervalMs: number;
  activePollIntervalMs: number;
};

function isLiftExpectedOrUnderWay(bridge: Bridge): boolean {
  return (
    bridge.status === "closing_soon" ||
    bridge.closureReason === "vessel" ||
    bridge.nextLiftAt !== null
  );
}

/** `bridges` are those of one region. */
export function getPollIntervalMs(
  bridges: readonly Bridge[],
  intervals: PollIntervals,
): number {
  return bridges.some(isLiftExpectedOrUnderWay)
    ? intervals.activePollIntervalMs
    : intervals.idlePollIntervalMs;
}

/** `header` is a number of seconds or an HTTP date. Returns 0 when invalid. */
export function parseRetryAfterMs(
  header: string | null,
  nowMs: number,
): number {
  if (header === null) return 0;
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * SECOND_MS
    : Date.parse(header) - nowMs;
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}

/** The delay after `failureCount` consecutive failures. */
export function getBackoffMs(
  failureCount: number,
  retryAfterMs: number,
  intervals: PollIntervals,
): number {
  const backoffMs = Math.min(
    intervals.activePollIntervalMs * 2 ** (failureCount - 1),
    intervals.idlePollIntervalMs * MAX_BACKOFF_IDLE_INTERVAL_COUNT,
  );
  return Math.max(backoffMs, retryAfterMs);
}
