import { MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";

import type { PushResult } from "./pushTransport";

export const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/**
 * The delay before the transient failures in `results` are retried, after
 * `failureCount` earlier attempts failed. `Infinity` when there are none.
 */
export function getRetryDelayMs(
  results: readonly PushResult[],
  failureCount: number,
): number {
  const requestedDelaysMs = results.flatMap((result) =>
    result.outcome === "transient_failure" ? result.retryAfterMs : [],
  );
  if (requestedDelaysMs.length === 0) return Infinity;
  const backoffMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return Math.max(backoffMs, ...new Set(requestedDelaysMs));
}
