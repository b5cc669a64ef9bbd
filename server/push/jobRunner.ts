import {
  Logger as WorkerLogger,
  makeWorkerUtils,
  run,
  type Runner,
  type Task,
} from "graphile-worker";
import type { Pool } from "pg";
import type { Logger } from "pino";
import { z } from "zod";

import { deleteExpiredPushData } from "./pushRetention";
import type { PushContext } from "./pushTask";
import { PUSH_JOB_IDENTIFIER } from "./pushTaskRepository";
import { runPushTask } from "./runPushTask";

export const RETENTION_JOB_IDENTIFIER = "delete_expired_push_data";

/** Each running job holds one connection, for its lock. */
export const JOB_CONCURRENCY = 6;

/** Applies only while the queue's `LISTEN` connection is down. */
const JOB_POLL_INTERVAL_MS = 2000;

const pushJobSchema = z.object({
  name: z.enum(["send_alerts", "update_activities", "reload_widgets"]),
  bridgeId: z.string(),
});

/** Drops the metadata, because a PostgreSQL error there can quote row values. */
function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (["error", "warning"].includes(level)) logger.warn(message);
  });
}

/** The sweep adds a job again while its work is due, so the queue need not retry. */
function catchJobErrors(logger: Logger, task: Task): Task {
  return async (payload, helpers) => {
    try {
      await task(payload, helpers);
    } catch (error) {
      const identifier = helpers.job.task_identifier;
      logger.error({ err: error, identifier }, "The job failed");
    }
  };
}

/** Deletes the jobs that killed processes left, once their lock has expired. */
async function deleteAbandonedJobs(
  pgPool: Pool,
  logger: WorkerLogger,
): Promise<void> {
  const utilities = await makeWorkerUtils({ pgPool, logger });
  try {
    await utilities.cleanup({ tasks: ["DELETE_PERMAFAILED_JOBS"] });
  } finally {
    await utilities.release();
  }
}

/** Installs or migrates graphile-worker's schema, then runs jobs. */
export function startJobRunner(
  context: PushContext,
  pgPool: Pool,
): Promise<Runner> {
  const { database, clock, logger } = context;
  const workerLogger = createWorkerLogger(logger);
  const runPushJob: Task = (payload, { withPgClient }) =>
    withPgClient((client) =>
      runPushTask(context, pushJobSchema.parse(payload), client),
    );
  const runRetentionJob: Task = async () => {
    await deleteExpiredPushData(database, clock());
    await deleteAbandonedJobs(pgPool, workerLogger);
  };
  return run({
    pgPool,
    logger: workerLogger,
    concurrency: JOB_CONCURRENCY,
    pollInterval: JOB_POLL_INTERVAL_MS,
    noHandleSignals: true,
    parsedCronItems: [],
    // Without batching, a database outage at the end of a job is an unhandled
    // rejection. With it, the runner stops, and `pushService` starts another.
    preset: { worker: { completeJobBatchDelay: 0 } },
    taskList: {
      [PUSH_JOB_IDENTIFIER]: catchJobErrors(logger, runPushJob),
      [RETENTION_JOB_IDENTIFIER]: catchJobErrors(logger, runRetentionJob),
    },
  });
}
