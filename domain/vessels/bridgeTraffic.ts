import type { BridgeState } from "../status/bridgeState";
import { MINUTE_MS, SECOND_MS } from "../time/durations";
import type { Calibration } from "./calibration";
import { METERS_PER_SECOND_PER_KNOT, type Direction } from "./channelGeometry";
import { REPORT_MAX_AGE_MS } from "./channelProgress";
import { hasLockBefore } from "./locks";
import { getDistanceAhead, getSpan, type Span } from "./spans";
import { isVesselVisible } from "./vesselExpiry";
import { isSmallCraft, type VesselTrack } from "./vesselTrack";

/** A vessel that has not moved for this long has stopped. */
const STOP_DURATION_MS = 3 * MINUTE_MS;

/** A longer stop is a berth or a suspension of traffic, not a lockage. */
export const MAX_WAIT_MS = 45 * MINUTE_MS;

/** A vessel whose direction of travel leads to the bridge. */
export type Approach = {
  mmsi: string;
  isSmallCraft: boolean;
  direction: Direction;
  distanceMeters: number;
  speedKn: number;
  reportedAtMs: number;
  motion: "moving" | "waiting" | "moored";
  /** The vessel must first enter a lock, where it will stop. */
  isBehindLock: boolean;
  /** When the vessel entered the lock zone that it is in, of any bridge. */
  lockArrivalMs: number | null;
  /** That lock zone is this bridge's. */
  isAtBridgeLock: boolean;
};

export type Passage = {
  mmsi: string;
  isSmallCraft: boolean;
  passedAtMs: number;
};

/** The vessels that matter to one bridge. `approaches` is nearest first. */
export type BridgeTraffic = { approaches: Approach[]; passages: Passage[] };

/** The inputs of the vessel rules other than the traffic. */
export type BridgeContext = {
  state: BridgeState;
  calibration: Calibration;
  nowMs: number;
};

function getMotion(
  stopDurationMs: number,
  hasMooredStatus: boolean,
): Approach["motion"] {
  // Crews often leave the status at "moored", so movement takes precedence.
  if (stopDurationMs < STOP_DURATION_MS) return "moving";
  return hasMooredStatus || stopDurationMs > MAX_WAIT_MS ? "moored" : "waiting";
}

function findApproach(track: VesselTrack, span: Span): Approach | null {
  const { progress, report } = track;
  if (progress === null || progress.direction === null) return null;
  const { channelId, offsetMeters, direction, lockArrival, reportedAtMs } =
    progress;
  const position = { channelId, offsetMeters, direction };
  const distanceMeters = getDistanceAhead(span, position);
  if (distanceMeters <= 0) return null;
  return {
    mmsi: report.mmsi,
    isSmallCraft: isSmallCraft(track),
    direction,
    distanceMeters,
    speedKn: progress.speedKn,
    reportedAtMs,
    // Measured between reports, so that a receiver outage is not a stop.
    motion: getMotion(
      reportedAtMs - progress.movedAtMs,
      report.hasMooredStatus,
    ),
    isBehindLock: hasLockBefore(span, position),
    lockArrivalMs: lockArrival?.occurredAtMs ?? null,
    isAtBridgeLock: lockArrival?.bridgeId === span.bridgeId,
  };
}

function findPassage(track: VesselTrack, bridgeId: string): Passage | null {
  const passage = track.progress?.passages.find(
    (candidate) => candidate.bridgeId === bridgeId,
  );
  if (passage === undefined) return null;
  return {
    mmsi: track.report.mmsi,
    isSmallCraft: isSmallCraft(track),
    passedAtMs: passage.occurredAtMs,
  };
}

export function getBridgeTraffic(
  tracks: readonly VesselTrack[],
  bridgeId: string,
  nowMs: number,
): BridgeTraffic {
  const span = getSpan(bridgeId);
  const channelTracks = tracks.filter(
    (track) =>
      track.progress?.channelId === span.channelId &&
      isVesselVisible(track.vessel, nowMs),
  );
  return {
    approaches: channelTracks
      .flatMap((track) => findApproach(track, span) ?? [])
      .sort((first, second) => first.distanceMeters - second.distanceMeters),
    passages: channelTracks.flatMap(
      (track) => findPassage(track, bridgeId) ?? [],
    ),
  };
}

export function isReportRecent(approach: Approach, nowMs: number): boolean {
  return nowMs - approach.reportedAtMs < REPORT_MAX_AGE_MS;
}

/**
 * When the vessel is `remainingMeters` from the span at its current speed. The
 * result depends on the report's time, so it changes only with a new report.
 */
export function projectArrivalMs(
  { distanceMeters, speedKn, reportedAtMs }: Approach,
  remainingMeters: number,
): number {
  const durationSec =
    (distanceMeters - remainingMeters) / (speedKn * METERS_PER_SECOND_PER_KNOT);
  return Math.round(reportedAtMs + durationSec * SECOND_MS);
}
