import { DAY_MS } from "@bascule/domain/time/durations";

import type { Database } from "../database/database";

/** A vessel's row outlives its position, so that its name survives a restart. */
export const VESSEL_RETENTION_MS = 30 * DAY_MS;

/** Over a year, so that a season starts with the previous one's measurements. */
export const RECORD_RETENTION_MS = 400 * DAY_MS;

export async function deleteExpiredVesselRows(
  database: Database,
  nowMs: number,
): Promise<void> {
  const recordCutoff = new Date(nowMs - RECORD_RETENTION_MS);
  await database
    .deleteFrom("vessels")
    .where("reportedAt", "<", new Date(nowMs - VESSEL_RETENTION_MS))
    .execute();
  await database
    .deleteFrom("liftSamples")
    .where("recordedAt", "<", recordCutoff)
    .execute();
  await database
    .deleteFrom("closureEstimates")
    .where("issuedAt", "<", recordCutoff)
    .execute();
  await database
    .deleteFrom("closingWarnings")
    .where("startedAt", "<", recordCutoff)
    .execute();
}
