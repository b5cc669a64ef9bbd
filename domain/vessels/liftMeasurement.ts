import type { ClosureRecord } from "../schemas/closure";
import type { ActiveClosure } from "../status/activeClosure";
import { MINUTE_MS, SECOND_MS } from "../time/durations";
import { getBridgeTraffic } from "./bridgeTraffic";
import type { LiftSample } from "./calibration";
import { METERS_PER_SECOND_PER_KNOT, type Direction } from "./channelGeometry";
import type { VesselTrack } from "./vesselTrack";

/** After a longer time, the span was held for an untracked vessel or a fault. */
const MAX_CLEARANCE_MS = 15 * MINUTE_MS;

export type LiftStart = {
  vesselMmsi: string;
  direction: Direction;
  liftDistanceMeters: number;
};

/** The position of the ship for which `closure` has just started, if known. */
export function measureLiftStart(
  tracks: readonly VesselTrack[],
  { bridgeId, vesselMmsi, startedAtMs, startPrecision }: ActiveClosure,
): LiftStart | null {
  if (startPrecision !== "measured") return null;
  const approach = getBridgeTraffic(
    tracks,
    bridgeId,
    startedAtMs,
  ).approaches.find(({ mmsi }) => mmsi === vesselMmsi);
  if (approach === undefined || approach.isSmallCraft) return null;
  const reportAgeSec = (startedAtMs - approach.reportedAtMs) / SECOND_MS;
  const advanceMeters =
    reportAgeSec * approach.speedKn * METERS_PER_SECOND_PER_KNOT;
  return {
    vesselMmsi: approach.mmsi,
    direction: approach.direction,
    liftDistanceMeters: Math.max(
      0,
      Math.round(approach.distanceMeters - advanceMeters),
    ),
  };
}

/**
 * The sample of a `closure` that has just ended, or null when no tracked ship
 * passed. `start` counts only if its ship passed: otherwise the cause was wrong.
 */
export function measureLift(
  tracks: readonly VesselTrack[],
  closure: ClosureRecord,
  start: LiftStart | null,
): LiftSample | null {
  const { bridgeId, reason, durationSec, endedAt } = closure;
  if (reason !== "vessel" || durationSec === null || endedAt === null) {
    return null;
  }
  const endedAtMs = Date.parse(endedAt);
  const passages = getBridgeTraffic(
    tracks,
    bridgeId,
    endedAtMs,
  ).passages.filter(
    ({ isSmallCraft, passedAtMs }) =>
      !isSmallCraft &&
      passedAtMs >= Date.parse(closure.startedAt) &&
      passedAtMs <= endedAtMs,
  );
  if (passages.length === 0) return null;
  const confirmedStart = passages.some(({ mmsi }) => mmsi === start?.vesselMmsi)
    ? start
    : null;
  const clearanceMs =
    endedAtMs - Math.max(...passages.map(({ passedAtMs }) => passedAtMs));
  return {
    direction: confirmedStart?.direction ?? null,
    liftDistanceMeters: confirmedStart?.liftDistanceMeters ?? null,
    clearanceMs: clearanceMs <= MAX_CLEARANCE_MS ? clearanceMs : null,
  };
}
