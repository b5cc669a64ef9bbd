import { MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";
import {
  METERS_PER_SECOND_PER_KNOT,
  type Direction,
} from "@bascule/domain/vessels/channelGeometry";
import { SPANS } from "@bascule/domain/vessels/spans";

import type { Route } from "./routes";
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

function getMinDistance(offsets: readonly number[], offsetMeters: number) {
  return offsets.reduce(
    (minMeters, other) => Math.min(minMeters, Math.abs(other - offsetMeters)),
    Infinity,
  );
}

/** Returns the speed at an offset, for a ship that cruises at `cruiseSpeedKn`. */
function createSpeedProfile({ channelId, locks }: Route) {
  const lockOffsets = locks.map((lock) => lock.offsetMeters);
  const spanOffsets = SPANS.filter((span) => span.channelId === channelId).map(
    (span) => span.offsetMeters,
  );
  return function getSpeedKn(offsetMeters: number, cruiseSpeedKn: number) {
    const spanFraction =
      SPAN_SPEED_FRACTION +
      ((1 - SPAN_SPEED_FRACTION) * getMinDistance(spanOffsets, offsetMeters)) /
        SPAN_APPROACH_METERS;
    const lockLimitKn =
      LOCK_SPEED_KN +
      getMinDistance(lockOffsets, offsetMeters) / METERS_PER_KNOT_GAINED;
    return Math.min(cruiseSpeedKn * Math.min(1, spanFraction), lockLimitKn);
  };
}

/** The movement of one ship. `pace` scales all of its speeds. */
export function buildLegs(
  route: Route,
  direction: Direction,
  pace: number,
  getRandom: GetRandom,
): Leg[] {
  const getSpeedKn = createSpeedProfile(route);
  const isUpbound = direction === "upbound";
  const stepCount =
    (route.maxOffsetMeters - route.minOffsetMeters) / STEP_METERS;
  const legs: Leg[] = [];
  let startMs = 0;
  let fromMeters = isUpbound ? route.minOffsetMeters : route.maxOffsetMeters;
  let speedDrift = 0;

  function addLeg(toMeters: number, speedKn: number, durationMs: number) {
    legs.push({ startMs, durationMs, fromMeters, toMeters, speedKn });
    startMs += durationMs;
    fromMeters = toMeters;
  }

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const toMeters = fromMeters + (isUpbound ? STEP_METERS : -STEP_METERS);
    speedDrift = 0.95 * speedDrift + getRandom(-0.04, 0.04);
    const speedKn =
      getSpeedKn(toMeters, route.cruiseSpeedKn) * pace * (1 + speedDrift);
    const durationSec = STEP_METERS / (speedKn * METERS_PER_SECOND_PER_KNOT);
    addLeg(toMeters, speedKn, durationSec * SECOND_MS);
    const lock = route.locks.find(
      ({ offsetMeters }) => Math.abs(offsetMeters - toMeters) < STEP_METERS / 2,
    );
    if (lock !== undefined) {
      addLeg(
        toMeters,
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
