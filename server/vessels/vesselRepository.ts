import type { Vessel } from "@bascule/domain/schemas/vessel";
import { POSITION_MAX_AGE_MS } from "@bascule/domain/vessels/vesselExpiry";
import type { VesselTrack } from "@bascule/domain/vessels/vesselTrack";

import type { Database } from "../database/database";

/** The tracks that were reported since `sinceMs`, oldest first. */
export async function loadTracks(
  database: Database,
  sinceMs: number,
): Promise<VesselTrack[]> {
  const rows = await database
    .selectFrom("vessels")
    .select("track")
    .where("reportedAt", ">=", new Date(sinceMs))
    .orderBy("reportedAt")
    .execute();
  return rows.map((row) => row.track);
}

/** The vessels whose position has not expired at `nowMs`. */
export async function loadVessels(
  database: Database,
  nowMs: number,
): Promise<Vessel[]> {
  const tracks = await loadTracks(database, nowMs - POSITION_MAX_AGE_MS);
  return tracks.map((track) => track.vessel);
}

export async function saveTracks(
  database: Database,
  tracks: readonly VesselTrack[],
): Promise<void> {
  await database
    .insertInto("vessels")
    .values(
      tracks.map((track) => ({
        mmsi: track.vessel.mmsi,
        track: JSON.stringify(track),
        reportedAt: new Date(track.report.receivedAtMs),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .column("mmsi")
        .doUpdateSet(({ ref }) => ({
          track: ref("excluded.track"),
          reportedAt: ref("excluded.reportedAt"),
        }))
        .whereRef("vessels.reportedAt", "<=", "excluded.reportedAt"),
    )
    .execute();
}
