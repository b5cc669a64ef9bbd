import { CATALOG_BRIDGES } from "@bascule/domain/catalog/bridges";
import type { ClosureRecord } from "@bascule/domain/schemas/closure";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@bascule/domain/time/durations";
import { formatInstant } from "@bascule/domain/time/instants";

import { ROUTES } from "./routes";
import {
  createSchedule,
  DEFAULT_SEED,
  listLifts,
  mergeLifts,
} from "./schedule";
import type { Lift } from "./transit";

const HISTORY_DURATION_MS = 90 * DAY_MS;

/** The server observes the closures after this time by itself. */
const HISTORY_END_AGE_MS = 45 * MINUTE_MS;

function convertToClosure(lift: Lift): ClosureRecord {
  const startedAtSec = Math.round(lift.startedAtMs / SECOND_MS);
  const endedAtSec = Math.round(lift.endedAtMs / SECOND_MS);
  return {
    id: `${lift.bridgeId}-${startedAtSec * SECOND_MS}`,
    bridgeId: lift.bridgeId,
    startedAt: formatInstant(startedAtSec * SECOND_MS),
    endedAt: formatInstant(endedAtSec * SECOND_MS),
    durationSec: endedAtSec - startedAtSec,
    vesselMmsi: lift.vesselMmsi,
    reason: "vessel",
  };
}

/** The earlier closures of the simulation whose `originMs` is `nowMs`. */
export function buildSeedClosures(nowMs: number): ClosureRecord[] {
  const fromMs = nowMs - HISTORY_DURATION_MS;
  const toMs = nowMs - HISTORY_END_AGE_MS;
  const options = { originMs: nowMs, seed: DEFAULT_SEED };
  const transits = ROUTES.flatMap((route) =>
    createSchedule(route, options)(fromMs, toMs),
  );
  return CATALOG_BRIDGES.flatMap(({ id }) =>
    mergeLifts(listLifts(transits, id)),
  )
    .filter((lift) => lift.startedAtMs >= fromMs && lift.endedAtMs <= toMs)
    .map(convertToClosure);
}
