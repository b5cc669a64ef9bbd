import type { Database } from "../database/database";
import { runDatabaseSession } from "../database/databaseSession";
import { tryIngestLock } from "../database/ingestLock";
import { sleepUnlessAborted } from "../sleep";
import { findInvalidStateIds } from "./bridgeStateRepository";
import { runIngest, type IngestOptions } from "./runIngest";

const LOCK_RETRY_INTERVAL_MS = 1000;

export type IngestElection = {
  isIngesting(): boolean;
  /** Resolves when this instance no longer ingests or holds the lock. */
  stop(): Promise<void>;
};

/** Competes for the ingest lock, and ingests whenever this instance holds it. */
export function startIngestElection(
  options: Omit<IngestOptions, "signal">,
): IngestElection {
  const { configuration, logger } = options;
  const controller = new AbortController();
  const { signal } = controller;
  let isIngesting = false;

  async function ingestWhenElected(connection: Database): Promise<void> {
    while (!(await tryIngestLock(connection))) {
      await sleepUnlessAborted(LOCK_RETRY_INTERVAL_MS, signal);
      if (signal.aborted) return;
    }
    const bridgeIds = await findInvalidStateIds(connection);
    if (bridgeIds.length > 0) {
      logger.warn({ bridgeIds }, "Invalid stored states restart as unknown");
    }
    isIngesting = true;
    logger.info("Ingest started");
    try {
      await runIngest(connection, { ...options, signal });
    } finally {
      isIngesting = false;
      logger.info("Ingest stopped");
    }
  }

  const session = runDatabaseSession({
    databaseUrl: configuration.databaseUrl,
    name: "bascule-ingest",
    logger,
    signal,
    run: ingestWhenElected,
  });
  return {
    isIngesting: () => isIngesting,
    stop() {
      controller.abort();
      return session;
    },
  };
}
