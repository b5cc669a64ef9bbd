import { HOUR_MS, SECOND_MS } from "@bascule/domain/time/durations";
import type { Runner } from "graphile-worker";
import type { Pool } from "pg";

import { createPool } from "../database/database";
import { sleepUnlessAborted } from "../sleep";
import {
  JOB_CONCURRENCY,
  RETENTION_JOB_IDENTIFIER,
  startJobRunner,
} from "./jobRunner";
import type { PushContext } from "./pushTask";
import { addJob, addPushJob, loadDueTasks } from "./pushTaskRepository";
import { waitForRunner } from "./waitForRunner";

const SWEEP_INTERVAL_MS = 500;
const RETENTION_INTERVAL_MS = HOUR_MS;

/** The pause after a database error. */
const RECOVERY_DELAY_MS = SECOND_MS;

/** One connection listens for jobs, and one serves the queue's own queries. */
const JOB_POOL_SIZE = JOB_CONCURRENCY + 2;

const JOB_QUERY_TIMEOUT_MS = 10 * SECOND_MS;

/** Longer than a push batch, and shorter than the limit on the server's shutdown. */
const RUNNER_SHUTDOWN_TIMEOUT_MS = 12 * SECOND_MS;

export type PushHealth = {
  apns: "on" | "off";
  fcm: "on" | "off";
  dueTaskCount: number;
  oldestDueTaskAgeSec: number | null;
};

export type PushService = {
  getHealth(): Promise<PushHealth>;
  /** Finishes the batches in flight, then closes the transports. */
  stop(): Promise<void>;
};

export type PushServiceOptions = Omit<PushContext, "stopSignal"> & {
  databaseUrl: string;
};

/**
 * Adds a job for each task that has become due: a delay, a retry, a refresh,
 * or the unfinished work of a process that died.
 */
async function runSweep(context: PushContext): Promise<void> {
  const { database, clock, logger, stopSignal } = context;
  let nextRetentionAtMs = clock();
  while (!stopSignal.aborted) {
    try {
      for (const { name, bridgeId } of await loadDueTasks(database, clock())) {
        await addPushJob(database, { name, bridgeId });
      }
      if (clock() >= nextRetentionAtMs) {
        await addJob(database, RETENTION_JOB_IDENTIFIER, "retention", {});
        nextRetentionAtMs = clock() + RETENTION_INTERVAL_MS;
      }
      await sleepUnlessAborted(SWEEP_INTERVAL_MS, stopSignal);
    } catch (error) {
      logger.error({ err: error }, "The sweep for due pushes failed");
      await sleepUnlessAborted(RECOVERY_DELAY_MS, stopSignal);
    }
  }
}

/** graphile-worker stops its runner after some database errors. */
async function superviseRunner(
  context: PushContext,
  pool: Pool,
  firstRunner: Runner,
): Promise<void> {
  const { logger, stopSignal } = context;
  let runner: Runner | null = firstRunner;
  do {
    try {
      runner ??= await startJobRunner(context, pool);
      await waitForRunner(runner, stopSignal, RUNNER_SHUTDOWN_TIMEOUT_MS);
    } catch (error) {
      logger.error({ err: error }, "The job runner failed");
    }
    runner = null;
    await sleepUnlessAborted(RECOVERY_DELAY_MS, stopSignal);
  } while (!stopSignal.aborted);
}

async function getPushHealth({
  database,
  transports,
  clock,
}: PushContext): Promise<PushHealth> {
  const nowMs = clock();
  const dueTasks = await loadDueTasks(database, nowMs);
  const [oldestTask] = dueTasks;
  return {
    apns: transports.ios ? "on" : "off",
    fcm: transports.android ? "on" : "off",
    dueTaskCount: dueTasks.length,
    oldestDueTaskAgeSec: oldestTask
      ? Math.floor((nowMs - oldestTask.dueAt.getTime()) / SECOND_MS)
      : null,
  };
}

/** Start it before the ingest, which needs the job queue's schema. */
export async function startPushService({
  databaseUrl,
  ...dependencies
}: PushServiceOptions): Promise<PushService> {
  const stopController = new AbortController();
  const context = { ...dependencies, stopSignal: stopController.signal };
  const pool = createPool(databaseUrl, {
    max: JOB_POOL_SIZE,
    query_timeout: JOB_QUERY_TIMEOUT_MS,
    // pg would reuse a connection whose query timed out. This makes it too old.
    maxLifetimeSeconds: JOB_QUERY_TIMEOUT_MS / SECOND_MS,
  });
  const runner = await startJobRunner(context, pool).catch(async (error) => {
    await pool.end();
    throw error;
  });
  const loops = [superviseRunner(context, pool, runner), runSweep(context)];
  return {
    getHealth: () => getPushHealth(context),
    async stop() {
      stopController.abort();
      await Promise.all(loops);
      await pool.end();
      await context.transports.ios?.close();
      await context.transports.android?.close();
    },
  };
}
