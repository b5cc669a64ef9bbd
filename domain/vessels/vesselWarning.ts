import type { BridgeState } from "../status/bridgeState";
import { WARNING_LEAD_MS } from "../status/closingWarning";
import type { VesselAssessment } from "../status/observations";
import {
  isReportRecent,
  MAX_WAIT_MS,
  projectArrivalMs,
  type Approach,
  type BridgeContext,
} from "./bridgeTraffic";
import { LOCK_ZONE_METERS } from "./spans";

/** At a lower speed, a projected time is dominated by speed noise. */
const MIN_PROJECTION_SPEED_KN = 1;

/** When the vessel reaches the lift distance, or null when that is unknown. */
function projectClosingMs(
  approach: Approach,
  { calibration, nowMs }: BridgeContext,
): number | null {
  const isPredictable =
    approach.motion === "moving" &&
    approach.speedKn >= MIN_PROJECTION_SPEED_KN &&
    isReportRecent(approach, nowMs);
  const liftDistanceMeters = calibration.liftDistanceMeters[approach.direction];
  return isPredictable ? projectArrivalMs(approach, liftDistanceMeters) : null;
}

function isHeldAtLock({ lockArrivalMs }: Approach, nowMs: number): boolean {
  return lockArrivalMs !== null && nowMs - lockArrivalMs <= MAX_WAIT_MS;
}

/** Clarence St has no lock, but it closes as a ship leaves the lock before it. */
function isLockNearLift(approach: Approach, { calibration }: BridgeContext) {
  const liftDistanceMeters = calibration.liftDistanceMeters[approach.direction];
  return (
    approach.isAtBridgeLock ||
    approach.distanceMeters <= liftDistanceMeters + LOCK_ZONE_METERS
  );
}

/** Whether the report can predate a passage that the last lift already served. */
function isPossiblyServed(approach: Approach, state: BridgeState): boolean {
  return (
    approach.mmsi === state.closure?.vesselMmsi ||
    approach.reportedAtMs <= (state.reopenedAtMs ?? -Infinity)
  );
}

function shouldStartWarning(approach: Approach, context: BridgeContext) {
  const { state, nowMs } = context;
  if (approach.isBehindLock || isPossiblyServed(approach, state)) return false;
  if (isHeldAtLock(approach, nowMs) && isLockNearLift(approach, context)) {
    return isReportRecent(approach, nowMs);
  }
  const closingAtMs = projectClosingMs(approach, context);
  return closingAtMs !== null && closingAtMs - nowMs <= WARNING_LEAD_MS;
}

/** A lower speed or a missing report does not withdraw a warning. */
function shouldKeepWarning(
  approach: Approach,
  { state: { bridge }, nowMs }: BridgeContext,
): boolean {
  const isInForce =
    bridge.status === "closing_soon" &&
    bridge.causeVesselMmsi === approach.mmsi;
  return (
    isInForce && (approach.motion === "moving" || isHeldAtLock(approach, nowMs))
  );
}

/** The warning of the nearest ship that has one. `approaches` is nearest first. */
export function getVesselWarning(
  approaches: readonly Approach[],
  context: BridgeContext,
): VesselAssessment["warning"] {
  const approach = approaches.find(
    (candidate) =>
      !candidate.isSmallCraft &&
      (shouldKeepWarning(candidate, context) ||
        shouldStartWarning(candidate, context)),
  );
  if (approach === undefined) return null;
  return {
    vesselMmsi: approach.mmsi,
    closingAtMs:
      approach.lockArrivalMs === null
        ? projectClosingMs(approach, context)
        : null,
  };
}
