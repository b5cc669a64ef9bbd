import { sql } from "kysely";

import type { Database } from "../database/database";
import { isOneOf } from "../database/isOneOf";
import {
  BATCH_SIZE,
  listInstallIds,
  selectByOutcome,
  sendInBatches,
  type BatchCursor,
} from "./pushBatches";
import { buildWidgetReloadMessage } from "./pushMessages";
import type { PushTask, PushTaskRun } from "./pushTask";
import { getRetryDelayMs } from "./retryDelay";

/** After these attempts, the widget's own 15-minute refresh takes over. */
const MAX_ATTEMPT_COUNT = 6;

function loadOutdatedWidgets(
  database: Database,
  { bridgeId, revision }: PushTaskRun,
  { platform, afterInstallId }: BatchCursor,
) {
  const token = sql<string>`coalesce(widget_push_token, push_token)`;
  return database
    .selectFrom("widgetSubscriptions")
    .innerJoin("installs", "installs.id", "widgetSubscriptions.installId")
    .select(["installId", "widgetPushToken", token.as("token")])
    .where("bridgeId", "=", bridgeId)
    .where("installId", ">", afterInstallId)
    .where("installs.id", ">", afterInstallId)
    .where("pushedRevision", "<", revision)
    .where("platform", "=", platform)
    .where(token, "is not", null)
    .orderBy("installId")
    .limit(BATCH_SIZE)
    .execute();
}

async function markWidgetsPushed(
  database: Database,
  { bridgeId, revision }: PushTaskRun,
  installIds: readonly string[],
): Promise<void> {
  await database
    .updateTable("widgetSubscriptions")
    .set({ pushedRevision: revision })
    .where("bridgeId", "=", bridgeId)
    .where(isOneOf("installId", installIds))
    .execute();
}

/** Each status change of the bridge starts a new revision of this task. */
export const reloadWidgets: PushTask = async (context, run) => {
  const { database, clock } = context;
  const results = await sendInBatches(context, {
    loadRows: (cursor) => loadOutdatedWidgets(database, run, cursor),
    preparePushes: async (rows) =>
      rows.map(({ installId, token, widgetPushToken }) => ({
        installId,
        token,
        message: buildWidgetReloadMessage(widgetPushToken !== null, clock()),
      })),
    recordResults: (pushes) =>
      markWidgetsPushed(
        database,
        run,
        listInstallIds(selectByOutcome(pushes, "accepted", "rejected")),
      ),
  });
  if (run.runCount + 1 >= MAX_ATTEMPT_COUNT) return Infinity;
  return clock() + getRetryDelayMs(results, run.runCount);
};
