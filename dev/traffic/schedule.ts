import { HOUR_MS, MINUTE_MS } from "@bascule/domain/time/durations";

import type { Alignment, Route } from "./routes";
import { createSeededRandom } from "./seededRandom";
import { buildTransit, delayTransit, type Lift, type Transit } from "./transit";

/** About 12 lifts a day at each bridge. */
const HEADWAY_MS = 2 * HOUR_MS;
const MAX_DEPARTURE_DEVIATION_MS = 40 * MINUTE_MS;

/** Bounds on a transit's effects, relative to its nominal departure. */
const MAX_EFFECT_LEAD_MS = 3 * HOUR_MS;
const MAX_EFFECT_LAG_MS = 14 * HOUR_MS;

const MAX_CACHED_TRANSIT_COUNT = 50;

/** The span stays raised when the next ship's lift would start within this time. */
const MIN_REOPENING_MS = 2 * MINUTE_MS;

/** With this seed, no other ship extends the lifts that `ROUTES` aligns. */
export const DEFAULT_SEED = "development-13";

export type ScheduleOptions = { originMs: number; seed: string };

/** Returns a function that lists the transits that can affect an interval. */
export function createSchedule(route: Route, options: ScheduleOptions) {
  const { originMs, seed } = options;
  const transitsByIndex = new Map<number, Transit>();

  function getAlignedDepartureMs(alignment: Alignment): number {
    const lift = buildTransit(route, alignment.transitIndex, seed).lifts.find(
      ({ bridgeId }) => bridgeId === alignment.bridgeId,
    );
    if (lift === undefined) {
      throw new Error(`No lift of bridgeId="${alignment.bridgeId}" to align`);
    }
    return originMs + alignment.minuteOffset * MINUTE_MS - lift.startedAtMs;
  }

  const [firstAlignment] = route.alignments;
  const baseDepartureMs =
    getAlignedDepartureMs(firstAlignment) -
    firstAlignment.transitIndex * HEADWAY_MS;

  function getDepartureMs(transitIndex: number): number {
    const alignment = route.alignments.find(
      (candidate) => candidate.transitIndex === transitIndex,
    );
    if (alignment !== undefined) return getAlignedDepartureMs(alignment);
    const getRandom = createSeededRandom(
      `${seed}/${route.channelId}/${transitIndex}/departure`,
    );
    return (
      baseDepartureMs +
      transitIndex * HEADWAY_MS +
      getRandom(-1, 1) * MAX_DEPARTURE_DEVIATION_MS
    );
  }

  function getTransit(transitIndex: number): Transit {
    if (transitsByIndex.size > MAX_CACHED_TRANSIT_COUNT)
      transitsByIndex.clear();
    const transit =
      transitsByIndex.get(transitIndex) ??
      delayTransit(
        buildTransit(route, transitIndex, seed),
        getDepartureMs(transitIndex),
      );
    transitsByIndex.set(transitIndex, transit);
    return transit;
  }

  return function listTransits(fromMs: number, toMs: number): Transit[] {
    const firstIndex = Math.floor(
      (fromMs - MAX_EFFECT_LAG_MS - baseDepartureMs) / HEADWAY_MS,
    );
    const lastIndex = Math.ceil(
      (toMs + MAX_EFFECT_LEAD_MS - baseDepartureMs) / HEADWAY_MS,
    );
    return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
      getTransit(firstIndex + index),
    );
  };
}

/** The lifts of `bridgeId`, earliest first. */
export function listLifts(transits: readonly Transit[], bridgeId: string) {
  return transits
    .flatMap(({ lifts }) => lifts.filter((lift) => lift.bridgeId === bridgeId))
    .sort((first, second) => first.startedAtMs - second.startedAtMs);
}

/** Joins the `lifts` of one bridge between which the road does not reopen. */
export function mergeLifts(lifts: readonly Lift[]): Lift[] {
  const mergedLifts: Lift[] = [];
  for (const lift of lifts) {
    const previous = mergedLifts.at(-1);
    if (!previous || lift.startedAtMs - previous.endedAtMs > MIN_REOPENING_MS) {
      mergedLifts.push(lift);
    } else if (lift.endedAtMs > previous.endedAtMs) {
      const { warnedAtMs, startedAtMs } = previous;
      mergedLifts.splice(-1, 1, { ...lift, warnedAtMs, startedAtMs });
    }
  }
  return mergedLifts;
}
