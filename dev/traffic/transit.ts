import { MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";
import type { Direction } from "@bascule/domain/vessels/channelGeometry";
import { SPANS, type Span } from "@bascule/domain/vessels/spans";

import { buildLegs, getPassingMs, type Leg } from "./motion";
import { TYPICAL_LIFTS, type Route, type Ship } from "./routes";
import { createSeededRandom, type GetRandom } from "./seededRandom";

// The ranges that were observed in 10 recorded Welland lifts.
const CLEARANCE_RANGE_SEC = [165, 222] as const;
const LOWERING_RANGE_SEC = [80, 140] as const;

/** At a lock with two spans, the first is lowered before the second is raised. */
const SPAN_CHANGEOVER_MS = MINUTE_MS;

/** One closure for one ship. */
export type Lift = {
  bridgeId: string;
  vesselMmsi: string;
  warnedAtMs: number;
  startedAtMs: number;
  passedAtMs: number;
  loweringAtMs: number;
  endedAtMs: number;
};

/** One ship's trip through one channel. */
export type Transit = {
  ship: Ship;
  channelId: string;
  direction: Direction;
  startedAtMs: number;
  legs: Leg[];
  lifts: Lift[];
};

type LiftInput = {
  span: Span;
  vesselMmsi: string;
  passedAtMs: number;
  pace: number;
  earliestStartMs: number;
};

function buildLift(input: LiftInput, getRandom: GetRandom): Lift {
  const { span, vesselMmsi, passedAtMs, pace, earliestStartMs } = input;
  const typical = TYPICAL_LIFTS[span.bridgeId];
  if (typical === undefined) {
    throw new Error(`No typical lift for bridgeId="${span.bridgeId}"`);
  }
  const clearanceMs = getRandom(...CLEARANCE_RANGE_SEC) * SECOND_MS;
  // The operator acts on the ship's position, so a slow ship takes longer.
  const leadMs =
    ((typical.closureMinutes * MINUTE_MS - clearanceMs) * getRandom(0.8, 1.2)) /
    pace;
  const startedAtMs = Math.max(passedAtMs - leadMs, earliestStartMs);
  const endedAtMs = passedAtMs + clearanceMs;
  return {
    bridgeId: span.bridgeId,
    vesselMmsi,
    warnedAtMs:
      startedAtMs - typical.warningMinutes * getRandom(0.7, 1.3) * MINUTE_MS,
    startedAtMs,
    passedAtMs,
    loweringAtMs: endedAtMs - getRandom(...LOWERING_RANGE_SEC) * SECOND_MS,
    endedAtMs,
  };
}

/** A transit that starts at time 0. An even `transitIndex` is upbound. */
export function buildTransit(
  route: Route,
  transitIndex: number,
  seed: string,
): Transit {
  const { channelId, ships } = route;
  const getRandom = createSeededRandom(`${seed}/${channelId}/${transitIndex}`);
  const ship = ships.at(transitIndex % ships.length);
  if (ship === undefined)
    throw new Error(`No ship on channelId="${channelId}"`);
  const direction = transitIndex % 2 === 0 ? "upbound" : "downbound";
  const pace = getRandom(0.8, 1.15);
  const legs = buildLegs(route, direction, pace, getRandom);

  const passages = SPANS.filter((span) => span.channelId === channelId)
    .map((span) => ({
      span,
      passedAtMs: getPassingMs(legs, span.offsetMeters),
    }))
    .sort((first, second) => first.passedAtMs - second.passedAtMs);
  const lifts: Lift[] = [];
  for (const [index, { span, passedAtMs }] of passages.entries()) {
    const isSecondSpan =
      span.lockId !== null && span.lockId === passages[index - 1]?.span.lockId;
    const previousLift = isSecondSpan ? lifts.at(-1) : undefined;
    const earliestStartMs =
      (previousLift?.endedAtMs ?? -Infinity) + SPAN_CHANGEOVER_MS;
    const input = { span, vesselMmsi: ship.mmsi, passedAtMs, pace };
    lifts.push(buildLift({ ...input, earliestStartMs }, getRandom));
  }
  return { ship, channelId, direction, startedAtMs: 0, legs, lifts };
}

/** Returns `transit`, later by `delayMs`. */
export function delayTransit(transit: Transit, delayMs: number): Transit {
  return {
    ...transit,
    startedAtMs: transit.startedAtMs + delayMs,
    lifts: transit.lifts.map((lift) => ({
      ...lift,
      warnedAtMs: lift.warnedAtMs + delayMs,
      startedAtMs: lift.startedAtMs + delayMs,
      passedAtMs: lift.passedAtMs + delayMs,
      loweringAtMs: lift.loweringAtMs + delayMs,
      endedAtMs: lift.endedAtMs + delayMs,
    })),
  };
}
