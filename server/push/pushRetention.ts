import { MAX_ACTIVITY_DURATION_MS } from "@bascule/domain/activity/activityLimits";
import { DAY_MS, HOUR_MS } from "@bascule/domain/time/durations";

import type { Database } from "../database/database";
import { ALERT_RETENTION_MS } from "./deliveryRepository";

const INSTALL_RETENTION_MS = 90 * DAY_MS;

/** The time for which an `end` push that keeps failing is retried. */
const END_RETRY_DURATION_MS = HOUR_MS;

/** One statement per alert, because each cascades to all of its deliveries. */
async function deleteExpiredAlerts(
  database: Database,
  nowMs: number,
): Promise<void> {
  const alerts = await database
    .selectFrom("alerts")
    .select("id")
    .where("occurredAt", "<", new Date(nowMs - ALERT_RETENTION_MS))
    .execute();
  for (const { id } of alerts) {
    await database.deleteFrom("alerts").where("id", "=", id).execute();
  }
}

export async function deleteExpiredPushData(
  database: Database,
  nowMs: number,
): Promise<void> {
  await deleteExpiredAlerts(database, nowMs);
  await database
    .deleteFrom("liveActivities")
    .where(
      "startedAt",
      "<",
      new Date(nowMs - MAX_ACTIVITY_DURATION_MS - END_RETRY_DURATION_MS),
    )
    .execute();
  await database
    .deleteFrom("installs")
    .where("pushToken", "is", null)
    .where("widgetPushToken", "is", null)
    .where("lastSeenAt", "<", new Date(nowMs - INSTALL_RETENTION_MS))
    .execute();
}
