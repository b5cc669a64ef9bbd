import type { SubscriptionOptions } from "@bascule/domain/schemas/install";

import type { Database } from "../database/database";

type SubscriptionKey = { installId: string; bridgeId: string };

/** New options keep the record of the alerts that the device has received. */
export async function saveSubscription(
  database: Database,
  key: SubscriptionKey,
  options: SubscriptionOptions,
  nowMs: number,
): Promise<void> {
  await database
    .insertInto("subscriptions")
    .values({ ...key, ...options, createdAt: new Date(nowMs) })
    .onConflict((conflict) =>
      conflict.columns(["bridgeId", "installId"]).doUpdateSet(options),
    )
    .execute();
}

export async function deleteSubscription(
  database: Database,
  { installId, bridgeId }: SubscriptionKey,
): Promise<void> {
  await database
    .deleteFrom("subscriptions")
    .where("installId", "=", installId)
    .where("bridgeId", "=", bridgeId)
    .execute();
}
