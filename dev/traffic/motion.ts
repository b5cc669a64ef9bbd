import { MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";
import {
  METERS_PER_SECOND_PER_KNOT,
  type Direction,
} from "@bascule/domain/vessels/channelGeometry";
import { SPANS } from "@bascule/domain/vessels/spans";

import { ROUTES, type LockStop, type Route } from "./routes";
import type { GetRandom } from "./seededRandom";

const STEP_METERS = 50;

/** A ship enters and leaves a lock at this speed, and gains 1 kn per 250 m. */
const LOCK_SPEED_KN = 0.5;
const METERS_PER_KNOT_GAINED = 250;

/** A ship passes a span at this fraction of its cruise speed. */
const SPAN_SPEED_FRACTION = 0.75;
const SPAN_APPROACH_METERS = 800;

/** Constant speed between two offsets, which are equal during a stop. */
export type Leg = {
  /** Relative to the start of the transit. */
  startMs: number;
  durationMs: number;
  fromMeters: number;
  toMeters: number;
  speedKn: number;
};

type Waypoint = { offsetMeters: number; speedKn: number; lock?: LockStop };

function getMinDistance(
  points: readonly { offsetMeters: number }[],
  offsetMeters: number,
) {
  return Math.min(
    ...points.map((point) => Math.abs(point.offsetMeters - offsetMeters)),
  );
}

/** The usual speed every 50 m of `route`, in upbound order. */
function buildWaypoints(route: Route): Waypoint[] {
  const { channelId, locks, cruiseSpeedKn, minOffsetMeters } = route;
  const spans = SPANS.filter((span) => span.channelId === channelId);
  const stepCount = (route.maxOffsetMeters - minOffsetMeters) / STEP_METERS;
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const offsetMeters = minOffsetMeters + index * STEP_METERS;
    const spanFraction =
      SPAN_SPEED_FRACTION +
      ((1 - SPAN_SPEED_FRACTION) * getMinDistance(spans, offsetMeters)) /
        SPAN_APPROACH_METERS;
    const lockLimitKn =
      LOCK_SPEED_KN +
      getMinDistance(locks, offsetMeters) / METERS_PER_KNOT_GAINED;
    return {
      offsetMeters,
      speedKn: Math.min(cruiseSpeedKn * Math.min(1, spanFraction), lockLimitKn),
      lock: locks.find(
        (lock) => getMinDistance([lock], offsetMeters) < STEP_METERS / 2,
      ),
    };
  });
}

const WAYPOINTS_BY_ROUTE = new Map(
  ROUTES.map((route) => [route, buildWaypoints(route)]),
);

/** The movement of one ship. `pace` scales all of its speeds. */
export function buildLegs(
  route: Route,
  direction: Direction,
  pace: number,
  getRandom: GetRandom,
): Leg[] {
  const waypoints = WAYPOINTS_BY_ROUTE.get(route) ?? buildWaypoints(route);
  const isUpbound = direction === "upbound";
  const nextWaypoints = isUpbound
    ? waypoints.slice(1)
    : waypoints.slice(0, -1).reverse();
  const legs: Leg[] = [];
  let startMs = 0;
  let fromMeters = isUpbound ? route.minOffsetMeters : route.maxOffsetMeters;
  let speedDrift = 0;

  function addLeg(toMeters: number, speedKn: number, durationMs: number) {
    legs.push({ startMs, durationMs, fromMeters, toMeters, speedKn });
    startMs += durationMs;
    fromMeters = toMeters;
  }

  for (const { offsetMeters, lock, speedKn: usualSpeedKn } of nextWaypoints) {
    speedDrift = 0.95 * speedDrift + getRandom(-0.04, 0.04);
    const speedKn = usualSpeedKn * pace * (1 + speedDrift);
    const durationSec = STEP_METERS / (speedKn * METERS_PER_SECOND_PER_KNOT);
    addLeg(offsetMeters, speedKn, durationSec * SECOND_MS);
    if (lock !== undefined) {
      addLeg(
        offsetMeters,
        0,
        lock.durationMinutes * getRandom(0.8, 1.3) * MINUTE_MS,
      );
    }
  }
  return legs;
}

/** The position `elapsedMs` after the start, or null outside the transit. */
export function findMotion(legs: readonly Leg[], elapsedMs: number) {
  const leg = legs.find(
    ({ startMs, durationMs }) =>
      elapsedMs >= startMs && elapsedMs < startMs + durationMs,
  );
  if (leg === undefined) return null;
  const fraction = (elapsedMs - leg.startMs) / leg.durationMs;
  return {
    offsetMeters: leg.fromMeters + fraction * (leg.toMeters - leg.fromMeters),
    speedKn: leg.speedKn,
  };
}

/** The time from the start until the ship passes `offsetMeters`. */
export function getPassingMs(legs: readonly Leg[], offsetMeters: number) {
  const leg = legs.find(
    ({ fromMeters, toMeters }) =>
      (offsetMeters - fromMeters) * (offsetMeters - toMeters) <= 0,
  );
  if (leg === undefined) {
    throw new RangeError(`offsetMeters=${offsetMeters} is outside the route`);
  }
  const fraction =
    (offsetMeters - leg.fromMeters) / (leg.toMeters - leg.fromMeters);
  return leg.startMs + fraction * leg.durationMs;
}
