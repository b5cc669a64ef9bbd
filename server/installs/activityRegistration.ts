import { MAX_ACTIVITY_COUNT } from "@bascule/domain/activity/activityLimits";
import type { ActivityRegistration } from "@bascule/domain/schemas/install";

import type { Database } from "../database/database";
import { RequestError } from "../http/requestError";
import { requestPushTask } from "../push/pushTaskRepository";

type ActivityKey = { installId: string; activityId: string };

function loadInstallActivities(database: Database, installId: string) {
  return database
    .selectFrom("liveActivities")
    .select(["activityId", "bridgeId"])
    .where("installId", "=", installId)
    .orderBy("bridgeId")
    .execute();
}

export async function deleteActivity(
  database: Database,
  { installId, activityId }: ActivityKey,
): Promise<void> {
  await database
    .deleteFrom("liveActivities")
    .where("installId", "=", installId)
    .where("activityId", "=", activityId)
    .execute();
}

/** Keeps the start time and the timestamp; the new token gets the full content. */
async function replaceActivityToken(
  transaction: Database,
  { installId, activityId }: ActivityKey,
  pushToken: string,
): Promise<void> {
  await transaction
    .updateTable("liveActivities")
    .set({ pushToken, sentContent: null, retryAt: null, failureCount: 0 })
    .where("installId", "=", installId)
    .where("activityId", "=", activityId)
    .where("pushToken", "!=", pushToken)
    .execute();
}

/** `transaction` must hold the lock on the install, which guards the limit. */
export async function registerActivity(
  transaction: Database,
  key: ActivityKey,
  { bridgeId, pushToken }: ActivityRegistration,
  nowMs: number,
): Promise<void> {
  const { installId, activityId } = key;
  const activities = await loadInstallActivities(transaction, installId);
  const existing = activities.find((row) => row.activityId === activityId);
  const replaced = activities.find((row) => row.bridgeId === bridgeId);
  if (existing && existing.bridgeId !== bridgeId) {
    throw new RequestError(
      "invalid_request",
      "activityId is registered with another bridgeId",
    );
  }
  if (!replaced && activities.length >= MAX_ACTIVITY_COUNT) {
    throw new RequestError(
      "activity_limit_reached",
      `An install has at most ${MAX_ACTIVITY_COUNT} activities`,
    );
  }

  if (existing) {
    await replaceActivityToken(transaction, key, pushToken);
  } else {
    if (replaced)
      await deleteActivity(transaction, {
        installId,
        activityId: replaced.activityId,
      });
    await transaction
      .insertInto("liveActivities")
      .values({ ...key, bridgeId, pushToken, startedAt: new Date(nowMs) })
      .execute();
  }
  await requestPushTask(
    transaction,
    { name: "update_activities", bridgeId },
    nowMs,
  );
}

/** Lets the install's activities pick up a new locale. */
export async function requestActivityUpdates(
  database: Database,
  installId: string,
  nowMs: number,
): Promise<void> {
  for (const { bridgeId } of await loadInstallActivities(database, installId)) {
    await database
      .transaction()
      .execute((transaction) =>
        requestPushTask(
          transaction,
          { name: "update_activities", bridgeId },
          nowMs,
        ),
      );
  }
}
