import type { Bridge } from "@bascule/domain/schemas/bridge";

/** With the default intervals, a recovered page is read within one minute. */
const MAX_BACKOFF_IDLE_INTERVAL_COUNT = 6;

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
