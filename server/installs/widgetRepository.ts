import type { WidgetRegistration } from "@bascule/domain/schemas/install";

import type { Database } from "../database/database";
import { isOneOf } from "../database/isOneOf";
import { releaseToken } from "./installRepository";

/** Replaces the widget token and the bridges of the install's widgets. */
export async function saveWidgets(
  transaction: Database,
  installId: string,
  { pushToken, bridgeIds }: WidgetRegistration,
): Promise<void> {
  await releaseToken(transaction, "widgetPushToken", pushToken, installId);
  await transaction
    .updateTable("installs")
    .set({ widgetPushToken: pushToken })
    .where("id", "=", installId)
    .execute();
  await transaction
    .deleteFrom("widgetSubscriptions")
    .where("installId", "=", installId)
    .where(({ not }) => not(isOneOf("bridgeId", bridgeIds)))
    .execute();
  if (bridgeIds.length === 0) return;
  await transaction
    .insertInto("widgetSubscriptions")
    .values(bridgeIds.map((bridgeId) => ({ bridgeId, installId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
