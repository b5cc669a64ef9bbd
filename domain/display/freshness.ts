import type { Bridge, BridgeStatus } from "../schemas/bridge";
import { MINUTE_MS } from "../time/durations";

/** Older data shows the stale banner. */
export const STALE_BANNER_AGE_MS = 3 * MINUTE_MS;

/** An older status is shown as unknown. */
export const STATUS_MAX_AGE_MS = 5 * MINUTE_MS;

/** The last time at which the status of `bridge` can be shown as current. */
export function getStaleTimeMs(bridge: Bridge): number {
  return Date.parse(bridge.updatedAt) + STATUS_MAX_AGE_MS;
}

export function getVisibleStatus(bridge: Bridge, nowMs: number): BridgeStatus {
  return nowMs > getStaleTimeMs(bridge) ? "unknown" : bridge.status;
}
