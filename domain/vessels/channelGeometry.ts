import { CHANNELS } from "../catalog/channels";
import { convertToRadians, getDistanceMeters } from "../geography/distance";
import type { Coordinates } from "../schemas/common";
import type { Channel } from "../schemas/referenceData";

const CHANNEL_EXTENSION_METERS = 3000;
const MAX_LATERAL_DISTANCE_METERS = 500;
const METERS_PER_DEGREE = getDistanceMeters(
  { lat: 0, lng: 0 },
  { lat: 1, lng: 0 },
);

/** A course that differs more from the channel's axis crosses the channel. */
const MAX_COURSE_DEVIATION_DEG = 60;

export const METERS_PER_SECOND_PER_KNOT = 1852 / 3600;

export type Direction = "upbound" | "downbound";

/** The sign of the change in `offsetMeters` for each direction of travel. */
export const DIRECTION_SIGNS: Record<Direction, number> = {
  upbound: 1,
  downbound: -1,
};

export type ChannelPosition = {
  channelId: string;
  /** The distance from the first waypoint; negative before it. */
  offsetMeters: number;
  upboundBearingDeg: number;
};

/** A straight part of a centre line, in a plane that is tangent at `start`. */
type Segment = {
  channelId: string;
  start: Coordinates;
  startOffsetMeters: number;
  bearingRad: number;
  /** The extent from `start`. It includes the extension at a channel's ends. */
  minMeters: number;
  maxMeters: number;
};

function getMetersPerLongitudeDegree({ lat }: Coordinates): number {
  return METERS_PER_DEGREE * Math.cos(convertToRadians(lat));
}

function getDisplacementMeters(from: Coordinates, to: Coordinates) {
  return {
    east: (to.lng - from.lng) * getMetersPerLongitudeDegree(from),
    north: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

function buildSegments({ id, upboundWaypoints }: Channel): Segment[] {
  const segments: Segment[] = [];
  let startOffsetMeters = 0;
  for (const [index, start] of upboundWaypoints.entries()) {
    const end = upboundWaypoints[index + 1];
    if (end === undefined) break;
    const { east, north } = getDisplacementMeters(start, end);
    const lengthMeters = Math.hypot(east, north);
    const isLast = index === upboundWaypoints.length - 2;
    segments.push({
      channelId: id,
      start,
      startOffsetMeters,
      bearingRad: Math.atan2(east, north),
      minMeters: index === 0 ? -CHANNEL_EXTENSION_METERS : 0,
      maxMeters: lengthMeters + (isLast ? CHANNEL_EXTENSION_METERS : 0),
    });
    startOffsetMeters += lengthMeters;
  }
  return segments;
}

const SEGMENTS = CHANNELS.flatMap(buildSegments);

function getBearingDeg({ bearingRad }: Segment): number {
  return ((bearingRad * 180) / Math.PI + 360) % 360;
}

/** The nearest point of a centre line, or null when it is over 500 m away. */
export function findChannelPosition(
  point: Coordinates,
): ChannelPosition | null {
  let position: ChannelPosition | null = null;
  let minDistanceMeters = MAX_LATERAL_DISTANCE_METERS;
  for (const segment of SEGMENTS) {
    const { east, north } = getDisplacementMeters(segment.start, point);
    const unitEast = Math.sin(segment.bearingRad);
    const unitNorth = Math.cos(segment.bearingRad);
    const alongMeters = Math.min(
      Math.max(east * unitEast + north * unitNorth, segment.minMeters),
      segment.maxMeters,
    );
    const distanceMeters = Math.hypot(
      east - alongMeters * unitEast,
      north - alongMeters * unitNorth,
    );
    if (distanceMeters <= minDistanceMeters) {
      minDistanceMeters = distanceMeters;
      position = {
        channelId: segment.channelId,
        offsetMeters: segment.startOffsetMeters + alongMeters,
        upboundBearingDeg: getBearingDeg(segment),
      };
    }
  }
  return position;
}

/** The inverse of `findChannelPosition`, with the bearing of `direction`. */
export function getChannelPoint(
  channelId: string,
  offsetMeters: number,
  direction: Direction,
): Coordinates & { bearingDeg: number } {
  const segment = SEGMENTS.find(
    (candidate) =>
      candidate.channelId === channelId &&
      offsetMeters <= candidate.startOffsetMeters + candidate.maxMeters,
  );
  if (segment === undefined) {
    throw new RangeError(
      `offsetMeters=${offsetMeters} is outside channelId="${channelId}"`,
    );
  }
  const { start, bearingRad } = segment;
  const alongMeters = offsetMeters - segment.startOffsetMeters;
  return {
    lat: start.lat + (alongMeters * Math.cos(bearingRad)) / METERS_PER_DEGREE,
    lng:
      start.lng +
      (alongMeters * Math.sin(bearingRad)) / getMetersPerLongitudeDegree(start),
    bearingDeg:
      (getBearingDeg(segment) + (direction === "upbound" ? 0 : 180)) % 360,
  };
}

/** The direction of `courseDeg`, or null when it crosses the channel. */
export function getCourseDirection(
  { upboundBearingDeg }: ChannelPosition,
  courseDeg: number,
): Direction | null {
  const deviationDeg = Math.abs(
    ((courseDeg - upboundBearingDeg + 540) % 360) - 180,
  );
  if (deviationDeg <= MAX_COURSE_DEVIATION_DEG) return "upbound";
  return deviationDeg >= 180 - MAX_COURSE_DEVIATION_DEG ? "downbound" : null;
}
