import { MAX_SAMPLE_COUNT, MIN_SAMPLE_COUNT } from "../status/historyEstimate";
import { getPercentile } from "../status/percentile";
import { SECOND_MS } from "../time/durations";
import type { Direction } from "./channelGeometry";

const DEFAULT_LIFT_DISTANCE_METERS = 1000;
const DEFAULT_CLEARANCE_MS = 200 * SECOND_MS;

/** The measurements of one closure. A null field could not be measured. */
export type LiftSample = {
  direction: Direction | null;
  /** The vessel's distance from the span when the road closed. */
  liftDistanceMeters: number | null;
  /** The time from the last vessel's passage to the reopening. */
  clearanceMs: number | null;
};

/** What the server has learned about one bridge. */
export type Calibration = {
  liftDistanceMeters: Record<Direction, number>;
  clearanceMs: number;
};

function getRecentMedian(
  values: readonly (number | null)[],
  defaultValue: number,
): number {
  const recentValues = values
    .filter((value) => value !== null)
    .slice(0, MAX_SAMPLE_COUNT);
  return recentValues.length < MIN_SAMPLE_COUNT
    ? defaultValue
    : getPercentile(recentValues, 0.5);
}

function getLiftDistanceMeters(
  samples: readonly LiftSample[],
  direction: Direction,
): number {
  return getRecentMedian(
    samples
      .filter((sample) => sample.direction === direction)
      .map((sample) => sample.liftDistanceMeters),
    DEFAULT_LIFT_DISTANCE_METERS,
  );
}

/** `samples` belong to one bridge, newest first. */
export function getCalibration(samples: readonly LiftSample[]): Calibration {
  return {
    liftDistanceMeters: {
      upbound: getLiftDistanceMeters(samples, "upbound"),
      downbound: getLiftDistanceMeters(samples, "downbound"),
    },
    clearanceMs: getRecentMedian(
      samples.map((sample) => sample.clearanceMs),
      DEFAULT_CLEARANCE_MS,
    ),
  };
}

export const DEFAULT_CALIBRATION = getCalibration([]);
