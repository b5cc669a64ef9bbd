import type { ActivityContent } from "@bascule/domain/activity/activityContent";
import { getUnixTime } from "date-fns/getUnixTime";
import { sql, type RawBuilder } from "kysely";

import type { Database } from "../database/database";
import { BATCH_SIZE, type BatchCursor } from "./pushBatches";

export function loadActivities(
  database: Database,
  bridgeId: string,
  { platform, afterInstallId }: BatchCursor,
) {
  return database
    .selectFrom("liveActivities")
    .innerJoin("installs", "installs.id", "liveActivities.installId")
    .selectAll("liveActivities")
    .select("locale")
    .where("bridgeId", "=", bridgeId)
    .where("installId", ">", afterInstallId)
    .where("installs.id", ">", afterInstallId)
    .where("platform", "=", platform)
    .orderBy("installId")
    .limit(BATCH_SIZE)
    .execute();
}
export type ActivityRow = Awaited<ReturnType<typeof loadActivities>>[number];

/** Matches none of `activities` that has been replaced or has a new token. */
function matchActivities(
  activities: readonly ActivityRow[],
): RawBuilder<boolean> {
  const listValues = (column: keyof ActivityRow) =>
    activities.map((activity) => activity[column]);
  return sql<boolean>`
    (install_id, activity_id, push_token) in (
      select * from unnest(
        ${listValues("installId")}::uuid[],
        ${listValues("activityId")}::text[],
        ${listValues("pushToken")}::text[]
      )
    )`;
}

/**
 * Reserves a greater timestamp for each of `activities` and marks its push as
 * unconfirmed, so that both survive a crash. Returns timestamps by install id.
 */
export async function startActivityPushes(
  database: Database,
  activities: readonly ActivityRow[],
  nowMs: number,
): Promise<Map<string, number>> {
  if (activities.length === 0) return new Map();
  const rows = await database
    .updateTable("liveActivities")
    .set({
      timestampSec: sql`greatest(timestamp_sec + 1, ${getUnixTime(nowMs)})`,
      retryAt: new Date(nowMs),
    })
    .where(matchActivities(activities))
    .returning(["installId", "timestampSec"])
    .execute();
  return new Map(rows.map((row) => [row.installId, row.timestampSec]));
}

export async function recordSentContent(
  database: Database,
  activities: readonly ActivityRow[],
  sentContent: ActivityContent,
): Promise<void> {
  if (activities.length === 0) return;
  await database
    .updateTable("liveActivities")
    .set({ sentContent, retryAt: null, failureCount: 0 })
    .where(matchActivities(activities))
    .execute();
}

export async function scheduleActivityRetries(
  database: Database,
  activities: readonly ActivityRow[],
  retryAtMs: number,
): Promise<void> {
  await database
    .updateTable("liveActivities")
    .set((row) => ({
      retryAt: new Date(retryAtMs),
      failureCount: row("failureCount", "+", 1),
    }))
    .where(matchActivities(activities))
    .execute();
}

export async function deleteEndedActivities(
  database: Database,
  activities: readonly ActivityRow[],
): Promise<void> {
  if (activities.length === 0) return;
  await database
    .deleteFrom("liveActivities")
    .where(matchActivities(activities))
    .execute();
}
