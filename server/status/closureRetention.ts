import { DAY_MS } from "@bascule/domain/time/durations";
import type { Clock } from "@bascule/domain/time/instants";
import type { Logger } from "pino";

import type { Database } from "../database/database";
import { sleepUnlessAborted } from "../sleep";
import { deleteClosuresEndedBefore } from "./closureRepository";

/** Closures hold no personal data, and ten years are about 600,000 rows. */
export const CLOSURE_RETENTION_MS = 3653 * DAY_MS;

/** Deletes expired closures now and once a day, until `signal` aborts. */
export async function runClosureRetention(options: {
  database: Database;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
}): Promise<void> {
  const { database, clock, logger, signal } = options;
  while (!signal.aborted) {
    try {
      await deleteClosuresEndedBefore(database, clock() - CLOSURE_RETENTION_MS);
    } catch (error) {
      logger.error({ err: error }, "Closure retention failed");
    }
    await sleepUnlessAborted(DAY_MS, signal);
  }
}
