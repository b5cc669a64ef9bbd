import type { PoolClient } from "pg";

import type { PushTaskName } from "../installs/tables";
import type { PushContext, PushTask, PushTaskRun } from "./pushTask";
import {
  completeTaskRun,
  formatTaskKey,
  loadDueTasks,
  type PushTaskKey,
} from "./pushTaskRepository";
import { reloadWidgets } from "./reloadWidgets";
import { FIRST_RETRY_DELAY_MS } from "./retryDelay";
import { sendAlerts } from "./sendAlerts";
import { updateActivities } from "./updateActivities";

const PUSH_TASKS: Record<PushTaskName, PushTask> = {
  send_alerts: sendAlerts,
  update_activities: updateActivities,
  reload_widgets: reloadWidgets,
};

async function findDueRun(
  { database, clock }: PushContext,
  { name, bridgeId }: PushTaskKey,
): Promise<PushTaskRun | undefined> {
  const tasks = await loadDueTasks(database, clock());
  return tasks.find((task) => task.name === name && task.bridgeId === bridgeId);
}

/** Runs again at once for a request that arrives during a run. */
async function runLatestRevision(
  context: PushContext,
  key: PushTaskKey,
): Promise<void> {
  const { database, clock, logger, stopSignal } = context;
  let isComplete = false;
  while (!isComplete && !stopSignal.aborted) {
    const run = await findDueRun(context, key);
    if (run === undefined) return;
    const nextDueAtMs = await PUSH_TASKS[key.name](context, run).catch(
      (error: unknown) => {
        if (stopSignal.aborted) return clock();
        logger.error({ err: error, ...key }, "The push task failed");
        return clock() + FIRST_RETRY_DELAY_MS;
      },
    );
    isComplete = await completeTaskRun(database, key.name, run, nextDueAtMs);
  }
}

/**
 * Runs the task unless another worker is running it. The lock is an advisory
 * lock on `lockClient`, which PostgreSQL releases when the process dies;
 * graphile-worker's own job and queue locks would stay for 4 hours.
 */
export async function runPushTask(
  context: PushContext,
  key: PushTaskKey,
  lockClient: PoolClient,
): Promise<void> {
  const lockParameters = [formatTaskKey(key)];
  const { rows } = await lockClient.query<{ acquired: boolean }>(
    "select pg_try_advisory_lock(hashtextextended($1, 0)) as acquired",
    lockParameters,
  );
  if (!rows[0]?.acquired) return;
  try {
    await runLatestRevision(context, key);
  } finally {
    await lockClient.query(
      "select pg_advisory_unlock(hashtextextended($1, 0))",
      lockParameters,
    );
  }
}
