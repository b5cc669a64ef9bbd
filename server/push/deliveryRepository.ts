import type { BridgeAlert } from "@bascule/domain/schemas/alert";
import { DAY_MS } from "@bascule/domain/time/durations";
import { sql } from "kysely";

import type { Database } from "../database/database";
import { isOneOf } from "../database/isOneOf";
import type { PendingAlertRow } from "./alertRepository";
import { BATCH_SIZE, type BatchCursor } from "./pushBatches";

export const ALERT_RETENTION_MS = 7 * DAY_MS;

/** The next subscribers that have a token and no final result for `alert`. */
export function loadPendingSubscribers(
  database: Database,
  alert: PendingAlertRow,
  { platform, afterInstallId }: BatchCursor,
) {
  const query = database
    .selectFrom("subscriptions")
    .innerJoin("installs", "installs.id", "subscriptions.installId")
    .leftJoin("alertDeliveries", (join) =>
      join
        .onRef("alertDeliveries.installId", "=", "subscriptions.installId")
        .on("alertDeliveries.alertId", "=", alert.id)
        .on("alertDeliveries.installId", ">", afterInstallId),
    )
    .select([
      "subscriptions.installId",
      "includesClosingSoon",
      "schedule",
      "lastAlertKind",
      "isAwaitingReopening",
      "locale",
      "pushToken",
    ])
    .where("bridgeId", "=", alert.bridgeId)
    .where("subscriptions.installId", ">", afterInstallId)
    .where("installs.id", ">", afterInstallId)
    .where("platform", "=", platform)
    .where("pushToken", "is not", null)
    .where("alertDeliveries.installId", "is", null)
    .$narrowType<{ pushToken: string }>()
    .orderBy("subscriptions.installId")
    .limit(BATCH_SIZE);
  // A retry excludes the subscriptions that were created after the first attempt.
  return alert.firstSentAt === null
    ? query.execute()
    : query.where("createdAt", "<=", alert.firstSentAt).execute();
}
export type SubscriberRow = Awaited<
  ReturnType<typeof loadPendingSubscribers>
>[number];

/**
 * Call before `alert` is sent. A push can arrive although its result is lost in
 * a timeout or a crash, so each device's last alert is unknown from here on.
 */
export async function markDeliveriesStarted(
  database: Database,
  { bridgeId, kind }: BridgeAlert,
  installIds: readonly string[],
): Promise<void> {
  await database
    .updateTable("subscriptions")
    .set({
      lastAlertKind: null,
      ...(kind === "closed" && { isAwaitingReopening: true }),
    })
    .where("bridgeId", "=", bridgeId)
    .where(isOneOf("installId", installIds))
    .execute();
}

/** Skips an install that was deleted while its push was in flight. */
async function insertDeliveries(
  database: Database,
  alertId: string,
  installIds: readonly string[],
  isAccepted: boolean,
): Promise<void> {
  if (installIds.length === 0) return;
  await sql`
    insert into alert_deliveries (alert_id, install_id, is_accepted)
    select ${alertId}, id, ${isAccepted} from installs
    where id = any(${installIds})
    for key share
    on conflict do nothing
  `.execute(database);
}

export function recordRejectedDeliveries(
  database: Database,
  alert: BridgeAlert,
  installIds: readonly string[],
): Promise<void> {
  return insertDeliveries(database, alert.id, installIds, false);
}

export function recordAcceptedDeliveries(
  database: Database,
  { id, bridgeId, kind }: BridgeAlert,
  installIds: readonly string[],
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await insertDeliveries(transaction, id, installIds, true);
    await transaction
      .updateTable("subscriptions")
      .set({
        lastAlertKind: kind,
        ...(kind === "reopened" && { isAwaitingReopening: false }),
      })
      .where("bridgeId", "=", bridgeId)
      .where(isOneOf("installId", installIds))
      .execute();
  });
}

/** The accepted alerts of the retention period, the newest first. */
export async function loadAlertHistory(
  database: Database,
  installId: string,
  nowMs: number,
): Promise<BridgeAlert[]> {
  const rows = await database
    .selectFrom("alertDeliveries")
    .innerJoin("alerts", "alerts.id", "alertDeliveries.alertId")
    .select("content")
    .where("installId", "=", installId)
    .where("isAccepted", "=", true)
    .where("occurredAt", ">=", new Date(nowMs - ALERT_RETENTION_MS))
    .orderBy("occurredAt", "desc")
    .execute();
  return rows.map(({ content }) => content);
}
