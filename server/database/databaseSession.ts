import type { Logger } from "pino";

import { sleepUnlessAborted } from "../sleep";
import {
  createDatabase,
  createPool,
  QUERY_TIMEOUTS,
  type Database,
} from "./database";

const RECONNECT_DELAY_MS = 1000;

export type SessionOptions = {
  databaseUrl: string;
  /** Appears in `pg_stat_activity` and in the log. */
  name: string;
  logger: Logger;
  signal: AbortSignal;
  onNotification?: () => void;
  /** Must query regularly, so that it rejects when the connection is lost. */
  run(connection: Database): Promise<void>;
};

async function runOneSession(options: SessionOptions): Promise<void> {
  const { databaseUrl, name, onNotification, run } = options;
  const pool = createPool(databaseUrl, {
    ...QUERY_TIMEOUTS,
    application_name: name,
    max: 1,
  });
  if (onNotification) {
    pool.on("connect", (client) => client.on("notification", onNotification));
  }
  const database = createDatabase(pool);
  try {
    await database.connection().execute(run);
  } finally {
    await database.destroy();
  }
}

/**
 * Calls `run` with a dedicated connection, which `LISTEN` and advisory locks
 * need, and again with a new one after each failure, until `signal` aborts.
 */
export async function runDatabaseSession(
  options: SessionOptions,
): Promise<void> {
  const { name, logger, signal } = options;
  while (!signal.aborted) {
    try {
      await runOneSession(options);
    } catch (error) {
      logger.error({ err: error, session: name }, "Database session failed");
    }
    await sleepUnlessAborted(RECONNECT_DELAY_MS, signal);
  }
}
