import { MINUTE_MS, SECOND_MS } from "../time/durations";
import {
  DIRECTION_SIGNS,
  findChannelPosition,
  getCourseDirection,
  METERS_PER_SECOND_PER_KNOT,
  type ChannelPosition,
  type Direction,
} from "./channelGeometry";
import { isInLockZone, listSpansAhead } from "./spans";
import type { PositionReport } from "./vesselReports";

/** An older report supports no projection and no interpolation. */
export const REPORT_MAX_AGE_MS = 3 * MINUTE_MS;

/** From this speed, a single report's speed and course are more than noise. */
export const MIN_RELIABLE_SPEED_KN = 2;

/** The first direction needs less evidence, since it reverses nothing. */
const MIN_INITIAL_SPEED_KN = 1;

/** Slower vessels are judged by displacement, with margins for GPS noise. */
const MIN_ADVANCE_METERS = 30;
const MIN_REVERSAL_METERS = 100;

const SPEED_TIME_CONSTANT_MS = MINUTE_MS;

type BridgeEvent = { bridgeId: string; occurredAtMs: number };

/** What the reports of one vessel imply about its movement in a channel. */
export type ChannelProgress = {
  channelId: string;
  offsetMeters: number;
  reportedAtMs: number;
  /** An exponential moving average. */
  speedKn: number;
  /** Null until the vessel has been observed to move along the channel. */
  direction: Direction | null;
  /** The offset and the time of the last report that showed movement. */
  movedOffsetMeters: number;
  movedAtMs: number;
  /** When the vessel last passed each span. */
  passages: BridgeEvent[];
  /** When the vessel entered the lock zone of the next span, if it is in one. */
  lockArrival: BridgeEvent | null;
};

/** The direction in which `report` shows movement, or null when it shows none. */
function detectMovement(
  previous: ChannelProgress,
  position: ChannelPosition,
  { speedKn, courseDeg }: PositionReport,
): Direction | null {
  const minSpeedKn =
    previous.direction === null ? MIN_INITIAL_SPEED_KN : MIN_RELIABLE_SPEED_KN;
  if (courseDeg !== null && (speedKn ?? 0) >= minSpeedKn) {
    const courseDirection = getCourseDirection(position, courseDeg);
    if (courseDirection !== null) return courseDirection;
  }
  const displacementMeters = position.offsetMeters - previous.movedOffsetMeters;
  const direction = displacementMeters > 0 ? "upbound" : "downbound";
  const minMeters =
    direction === previous.direction ? MIN_ADVANCE_METERS : MIN_REVERSAL_METERS;
  return Math.abs(displacementMeters) >= minMeters ? direction : null;
}

function smoothSpeedKn(
  previous: ChannelProgress,
  { offsetMeters }: ChannelPosition,
  report: PositionReport,
): number {
  const intervalMs = report.receivedAtMs - previous.reportedAtMs;
  if (intervalMs === 0) return report.speedKn ?? previous.speedKn;
  const distanceMeters = Math.abs(offsetMeters - previous.offsetMeters);
  const speedKn =
    report.speedKn ??
    distanceMeters / (intervalMs / SECOND_MS) / METERS_PER_SECOND_PER_KNOT;
  const weight = 1 - Math.exp(-intervalMs / SPEED_TIME_CONSTANT_MS);
  return previous.speedKn + weight * (speedKn - previous.speedKn);
}

/** Adds each span between two consecutive positions, with an interpolated time. */
function updatePassages(
  previous: ChannelProgress,
  { offsetMeters, reportedAtMs, direction }: ChannelProgress,
): BridgeEvent[] {
  const intervalMs = reportedAtMs - previous.reportedAtMs;
  if (direction === null || intervalMs > REPORT_MAX_AGE_MS) {
    return previous.passages;
  }
  const advanceMeters =
    DIRECTION_SIGNS[direction] * (offsetMeters - previous.offsetMeters);
  const newPassages = listSpansAhead({ ...previous, direction })
    .filter((span) => span.distanceMeters <= advanceMeters)
    .map(({ bridgeId, distanceMeters }) => ({
      bridgeId,
      occurredAtMs: Math.round(
        previous.reportedAtMs + (intervalMs * distanceMeters) / advanceMeters,
      ),
    }));
  const retainedPassages = previous.passages.filter(({ bridgeId }) =>
    newPassages.every((passage) => passage.bridgeId !== bridgeId),
  );
  return [...retainedPassages, ...newPassages];
}

function updateLockArrival(progress: ChannelProgress): BridgeEvent | null {
  const { direction, lockArrival, reportedAtMs } = progress;
  if (direction === null) return null;
  const [span] = listSpansAhead({ ...progress, direction });
  if (span === undefined) return null;
  // An arrival is retained when GPS noise moves the vessel out of the zone.
  if (span.bridgeId === lockArrival?.bridgeId) return lockArrival;
  return isInLockZone(span)
    ? { bridgeId: span.bridgeId, occurredAtMs: reportedAtMs }
    : null;
}

function createProgress(
  { channelId, offsetMeters }: ChannelPosition,
  report: PositionReport,
): ChannelProgress {
  return {
    channelId,
    offsetMeters,
    reportedAtMs: report.receivedAtMs,
    speedKn: report.speedKn ?? 0,
    direction: null,
    movedOffsetMeters: offsetMeters,
    movedAtMs: report.receivedAtMs,
    passages: [],
    lockArrival: null,
  };
}

/** Applies `report`. Returns null for a position outside every channel. */
export function advanceProgress(
  lastProgress: ChannelProgress | null,
  report: PositionReport,
): ChannelProgress | null {
  const position = findChannelPosition(report);
  if (position === null) return null;
  const previous =
    lastProgress?.channelId === position.channelId
      ? lastProgress
      : createProgress(position, report);
  const movementDirection = detectMovement(previous, position, report);
  const progress: ChannelProgress = {
    ...previous,
    offsetMeters: position.offsetMeters,
    reportedAtMs: report.receivedAtMs,
    speedKn: smoothSpeedKn(previous, position, report),
    ...(movementDirection !== null && {
      direction: movementDirection,
      movedOffsetMeters: position.offsetMeters,
      movedAtMs: report.receivedAtMs,
    }),
  };
  return {
    ...progress,
    passages: updatePassages(previous, progress),
    lockArrival: updateLockArrival(progress),
  };
}
