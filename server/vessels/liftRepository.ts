import type { ClosureRecord } from "@bascule/domain/schemas/closure";
import type { ActiveClosure } from "@bascule/domain/status/activeClosure";
import {
  getCalibration,
  type Calibration,
} from "@bascule/domain/vessels/calibration";
import {
  measureLift,
  measureLiftStart,
} from "@bascule/domain/vessels/liftMeasurement";
import type { VesselTrack } from "@bascule/domain/vessels/vesselTrack";

import type { Database } from "../database/database";

/** Enough for 20 measurements per direction when some rows are incomplete. */
const MAX_LOADED_SAMPLE_COUNT = 200;

export async function loadCalibration(
  database: Database,
  bridgeId: string,
): Promise<Calibration> {
  const samples = await database
    .selectFrom("liftSamples")
    .select(["direction", "liftDistanceMeters", "clearanceMs"])
    .where("bridgeId", "=", bridgeId)
    .orderBy("recordedAt", "desc")
    .limit(MAX_LOADED_SAMPLE_COUNT)
    .execute();
  return getCalibration(samples);
}

export async function recordLiftStart(
  database: Database,
  tracks: readonly VesselTrack[],
  closure: ActiveClosure,
): Promise<void> {
  const start = measureLiftStart(tracks, closure);
  if (start === null) return;
  const row = { ...start, bridgeId: closure.bridgeId, closureId: closure.id };
  await database
    .insertInto("liftStarts")
    .values(row)
    .onConflict((conflict) => conflict.column("bridgeId").doUpdateSet(row))
    .execute();
}

export async function recordLiftEnd(
  database: Database,
  tracks: readonly VesselTrack[],
  closure: ClosureRecord,
  nowMs: number,
): Promise<void> {
  const start = await database
    .deleteFrom("liftStarts")
    .where("closureId", "=", closure.id)
    .returning(["vesselMmsi", "direction", "liftDistanceMeters"])
    .executeTakeFirst();
  const sample = measureLift(tracks, closure, start ?? null);
  if (sample === null) return;
  await database
    .insertInto("liftSamples")
    .values({
      ...sample,
      closureId: closure.id,
      bridgeId: closure.bridgeId,
      recordedAt: new Date(nowMs),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
