import type { Vessel } from "../schemas/vessel";
import { MINUTE_MS } from "../time/durations";

/** An older position leaves the map and affects no bridge. */
export const POSITION_MAX_AGE_MS = 15 * MINUTE_MS;

export function isVesselVisible(vessel: Vessel, nowMs: number): boolean {
  return nowMs - Date.parse(vessel.reportedAt) <= POSITION_MAX_AGE_MS;
}
