import { MINUTE_MS } from "../time/durations";

const LOWERING_DURATION_MS = 2 * MINUTE_MS;
export const MAX_TRACKED_TIME_AGE_MS = MINUTE_MS;

export function isTrackedTimeUsable(trackedMs: number, nowMs: number): boolean {
  return nowMs - trackedMs <= MAX_TRACKED_TIME_AGE_MS;
}

/** The observed reopening time: from the lowering phase, else from the vessel. */
export function getTrackedReopenMs(
  loweringStartedAtMs: number | null,
  vesselReopenAtMs: number | null,
  nowMs: number,
): number | null {
  const trackedMs =
    loweringStartedAtMs === null
      ? vesselReopenAtMs
      : loweringStartedAtMs + LOWERING_DURATION_MS;
  return trackedMs !== null && isTrackedTimeUsable(trackedMs, nowMs)
    ? trackedMs
    : null;
}
