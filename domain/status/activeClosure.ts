import { STATUS_MAX_AGE_MS } from "../display/freshness";
import type { ClosureReason } from "../schemas/bridge";
import type { ClosureRecord } from "../schemas/closure";
import { MINUTE_MS, SECOND_MS } from "../time/durations";
import { formatInstant } from "../time/instants";
import { findActiveMaintenanceEndMs } from "./maintenance";
import type { PageReading } from "./observations";

/** A start or end inside a longer feed gap is too imprecise for a duration. */
const MAX_MEASURED_GAP_MS = 2 * MINUTE_MS;

/** A closure in progress. It lasts until the road reopens. */
export type ActiveClosure = {
  id: string;
  bridgeId: string;
  startedAtMs: number;
  /** `approximate` allows an estimate but no duration; `unobserved`, neither. */
  startPrecision: "measured" | "approximate" | "unobserved";
  reason: ClosureReason;
  loweringStartedAtMs: number | null;
  vesselMmsi: string | null;
};

export type ClosedObservation = {
  reading: PageReading;
  causeVesselMmsi: string | null;
  /** The time since the previous known status; infinite on the first read. */
  gapMs: number;
  nowMs: number;
};

function getStartPrecision(gapMs: number): ActiveClosure["startPrecision"] {
  if (gapMs > STATUS_MAX_AGE_MS) return "unobserved";
  return gapMs > MAX_MEASURED_GAP_MS ? "approximate" : "measured";
}

function isMaintenanceReading({ reading, nowMs }: ClosedObservation): boolean {
  const isAnnounced =
    findActiveMaintenanceEndMs(reading.maintenanceWindows, nowMs) !== null;
  return (
    reading.closureReason === "maintenance" ||
    (isAnnounced && reading.closurePhase === null)
  );
}

export function continueClosure(
  closure: ActiveClosure,
  observation: ClosedObservation,
): ActiveClosure {
  const { reading, causeVesselMmsi, gapMs, nowMs } = observation;
  // A bridge that is closed for work still lifts for ships. Such a lift does
  // not reopen the road, so the reason never changes back to `vessel`.
  const reason = isMaintenanceReading(observation)
    ? "maintenance"
    : closure.reason;
  // A long gap can hide a reopening, so earlier observations no longer apply.
  const verifiedClosure: ActiveClosure =
    gapMs > STATUS_MAX_AGE_MS
      ? {
          ...closure,
          startPrecision: "unobserved",
          loweringStartedAtMs: null,
          vesselMmsi: null,
        }
      : closure;
  return {
    ...verifiedClosure,
    reason,
    loweringStartedAtMs:
      reading.closurePhase === "lowering"
        ? (verifiedClosure.loweringStartedAtMs ?? nowMs)
        : null,
    vesselMmsi:
      reason === "vessel"
        ? (causeVesselMmsi ?? verifiedClosure.vesselMmsi)
        : null,
  };
}

export function startClosure(
  bridgeId: string,
  observation: ClosedObservation,
): ActiveClosure {
  const { reading, gapMs, nowMs } = observation;
  const startPrecision = getStartPrecision(gapMs);
  const closure: ActiveClosure = {
    id: `${bridgeId}-${nowMs}`,
    bridgeId,
    startedAtMs:
      startPrecision === "unobserved"
        ? (reading.raisedSinceMs ?? nowMs)
        : nowMs,
    startPrecision,
    reason: "vessel",
    loweringStartedAtMs: null,
    vesselMmsi: null,
  };
  return continueClosure(closure, observation);
}

export function buildClosureRecord(closure: ActiveClosure): ClosureRecord {
  return {
    id: closure.id,
    bridgeId: closure.bridgeId,
    startedAt: formatInstant(closure.startedAtMs),
    endedAt: null,
    durationSec: null,
    vesselMmsi: closure.vesselMmsi,
    reason: closure.reason,
  };
}

export function endClosure(
  closure: ActiveClosure,
  gapMs: number,
  nowMs: number,
): ClosureRecord {
  const isMeasured =
    closure.startPrecision === "measured" && gapMs <= MAX_MEASURED_GAP_MS;
  return {
    ...buildClosureRecord(closure),
    endedAt: formatInstant(nowMs),
    durationSec: isMeasured
      ? Math.round((nowMs - closure.startedAtMs) / SECOND_MS)
      : null,
  };
}
