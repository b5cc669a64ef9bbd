import { MINUTE_MS } from "../time/durations";
import {
  isReportRecent,
  projectArrivalMs,
  type Approach,
  type BridgeContext,
  type BridgeTraffic,
  type Passage,
} from "./bridgeTraffic";
import type { Calibration } from "./calibration";
import { MIN_RELIABLE_SPEED_KN } from "./channelProgress";
import { getSpan, LOCK_ZONE_METERS } from "./spans";

// Recorded lifts started with the ship at most 2,000 m or 15 minutes away.
const MAX_CAUSE_DISTANCE_METERS = 2500;
const MAX_CAUSE_TRAVEL_TIME_MS = 15 * MINUTE_MS;

/** Extends these limits for a bridge whose learned lift distance is near them. */
const MAX_CAUSE_DISTANCE_FACTOR = 1.5;

/** The vessels that the current closure serves, or that one starting now would. */
export type LiftTraffic = {
  /** The vessel that the span is raised for, until it has passed. */
  cause: Approach | null;
  /** The vessels that have yet to pass. It includes `cause`. */
  pending: Approach[];
  passages: Passage[];
};

function isInsideLiftDistance(approach: Approach, calibration: Calibration) {
  return (
    approach.distanceMeters <=
    calibration.liftDistanceMeters[approach.direction]
  );
}

function isCauseCandidate(approach: Approach, calibration: Calibration) {
  const { motion, distanceMeters, direction, reportedAtMs } = approach;
  if (motion === "moored") return false;
  const liftDistanceMeters = calibration.liftDistanceMeters[direction];
  if (motion === "waiting" || approach.isSmallCraft || approach.isBehindLock) {
    return distanceMeters <= Math.max(LOCK_ZONE_METERS, liftDistanceMeters);
  }
  return (
    distanceMeters <= MAX_CAUSE_DISTANCE_METERS ||
    distanceMeters <= MAX_CAUSE_DISTANCE_FACTOR * liftDistanceMeters ||
    projectArrivalMs(approach, 0) - reportedAtMs <= MAX_CAUSE_TRAVEL_TIME_MS
  );
}

/** `candidates` is nearest first. */
function selectCause(
  candidates: readonly Approach[],
  calibration: Calibration,
): Approach | null {
  const [nearest] = candidates;
  if (nearest === undefined || nearest.motion === "moving") {
    return nearest ?? null;
  }
  // Vessels do not overtake near a span, so only an opposing one can pass
  // before the waiting one.
  const opposing = candidates.find(
    ({ direction }) => direction !== nearest.direction,
  );
  if (opposing?.motion !== "moving") return nearest;
  // A span is raised for a vessel in its lock before that vessel moves.
  const isRaisedForLock =
    nearest.isAtBridgeLock && !isInsideLiftDistance(opposing, calibration);
  return isRaisedForLock ? nearest : opposing;
}

function excludeSmallCraftBesideShips(traffic: BridgeTraffic): BridgeTraffic {
  const approaches = traffic.approaches.filter((item) => !item.isSmallCraft);
  const passages = traffic.passages.filter((item) => !item.isSmallCraft);
  const hasShip = approaches.length > 0 || passages.length > 0;
  return hasShip ? { approaches, passages } : traffic;
}

export function getLiftTraffic(
  traffic: BridgeTraffic,
  { state, calibration, nowMs }: BridgeContext,
): LiftTraffic {
  const startedAtMs = state.closure?.startedAtMs ?? nowMs;
  const { approaches, passages } = excludeSmallCraftBesideShips({
    approaches: traffic.approaches.filter((approach) =>
      isCauseCandidate(approach, calibration),
    ),
    passages: traffic.passages.filter(
      ({ passedAtMs }) => passedAtMs >= startedAtMs,
    ),
  });
  const imminentApproaches = approaches.filter(
    (approach) =>
      approach.motion === "moving" &&
      isInsideLiftDistance(approach, calibration),
  );
  // After a passage, the span stays raised only for an imminent vessel.
  const cause = selectCause(
    passages.length > 0 ? imminentApproaches : approaches,
    calibration,
  );
  const pending = approaches.filter(
    (approach) => approach === cause || imminentApproaches.includes(approach),
  );
  return { cause, pending, passages };
}

/** The last passage plus the clearance time; null when a passage is unpredictable. */
export function projectReopeningMs(
  { pending, passages }: LiftTraffic,
  { state, calibration, nowMs }: BridgeContext,
): number | null {
  const hasLock = getSpan(state.bridge.id).lockId !== null;
  const isPredictable = pending.every(
    (approach) =>
      !hasLock &&
      !approach.isBehindLock &&
      approach.speedKn >= MIN_RELIABLE_SPEED_KN &&
      isReportRecent(approach, nowMs),
  );
  const passingTimesMs = [
    ...passages.map((passage) => passage.passedAtMs),
    ...pending.map((approach) => projectArrivalMs(approach, 0)),
  ];
  return isPredictable && passingTimesMs.length > 0
    ? Math.max(...passingTimesMs) + calibration.clearanceMs
    : null;
}
