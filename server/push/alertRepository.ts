import type { BridgeAlert } from "@bascule/domain/schemas/alert";
import { sql } from "kysely";

import type { Database } from "../database/database";
import { convertDueTime } from "./pushTaskRepository";

/** Stores `alert` as due. It supersedes a pending alert of the same kind. */
export async function insertAlert(
  database: Database,
  alert: BridgeAlert,
  nowMs: number,
): Promise<void> {
  const { id, bridgeId, kind } = alert;
  const occurredAt = new Date(nowMs);
  await database
    .updateTable("alerts")
    .set({ dueAt: null })
    .where("bridgeId", "=", bridgeId)
    .where("kind", "=", kind)
    .where("dueAt", "is not", null)
    .execute();
  await database
    .insertInto("alerts")
    .values({
      id,
      bridgeId,
      kind,
      content: alert,
      occurredAt,
      dueAt: occurredAt,
    })
    .execute();
}

/** At most one per kind, the oldest first. */
export function loadPendingAlerts(database: Database, bridgeId: string) {
  return database
    .selectFrom("alerts")
    .selectAll()
    .select((query) =>
      query
        .selectFrom("alerts as previous")
        .select(({ fn }) => fn.max("previous.firstSentAt").as("firstSentAt"))
        .whereRef("previous.bridgeId", "=", "alerts.bridgeId")
        .whereRef("previous.kind", "=", "alerts.kind")
        .whereRef("previous.id", "!=", "alerts.id")
        .as("previousSentAt"),
    )
    .where("bridgeId", "=", bridgeId)
    .where("dueAt", "is not", null)
    .$narrowType<{ dueAt: Date }>()
    .orderBy("occurredAt")
    .execute();
}
export type PendingAlertRow = Awaited<
  ReturnType<typeof loadPendingAlerts>
>[number];

/**
 * Records the start of a batch, which opens the deduplication window. Returns
 * false when a newer alert has superseded `alert`.
 */
export async function markAlertSent(
  database: Database,
  alert: BridgeAlert,
  nowMs: number,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable("alerts")
    .set({
      content: alert,
      firstSentAt: sql`coalesce(first_sent_at, ${new Date(nowMs)})`,
    })
    .where("id", "=", alert.id)
    .where("dueAt", "is not", null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** A superseded alert stays finished. `Infinity` finishes the alert. */
export async function rescheduleAlert(
  database: Database,
  alertId: string,
  { dueAtMs, failureCount }: { dueAtMs: number; failureCount: number },
): Promise<void> {
  await database
    .updateTable("alerts")
    .set({ dueAt: convertDueTime(dueAtMs), failureCount })
    .where("id", "=", alertId)
    .where("dueAt", "is not", null)
    .execute();
}
